import type { Equipment, Exercise, Muscle, Tracking } from '../exercise';

/** A template as it is written down. */
export type TemplateEntry = {
  /** Decides the template's id and pictures, so it never changes once released. */
  slug: string;
  name: string;
  /** What lifters and other apps also call it. The equipment need not be repeated. */
  otherNames?: string[];
  /** The primary muscle, then the secondary ones. */
  muscles: [Muscle, ...Muscle[]];
  equipment: Equipment;
  tracking?: Tracking;
  steps: string[];
};

export type Template = Exercise & { ownerId: null; slug: string; otherNames: string[] };

export type LibraryFilter = {
  muscle: Muscle | null;
  /** Whether `muscle` also matches an exercise's secondary muscles. */
  includeSecondary: boolean;
  equipment: Equipment | null;
};
