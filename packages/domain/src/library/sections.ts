import { MUSCLES, type Exercise, type Muscle } from '../exercise';

export type SectionKind = 'suggested' | 'custom' | Muscle;
export type LibrarySection = { kind: SectionKind; exercises: Exercise[] };

/** Lists each exercise once: among the suggested, the user's own, or under its primary muscle. */
export function sectionsOf(
  exercises: readonly Exercise[],
  { suggestedIds, firstMuscle }: { suggestedIds: readonly string[]; firstMuscle: Muscle | null },
): LibrarySection[] {
  const suggested = suggestedIds.flatMap((id) => exercises.find((each) => each.id === id) ?? []);
  const rest = exercises.filter((exercise) => !suggested.includes(exercise));
  const kinds = new Set<SectionKind>(['custom', firstMuscle ?? MUSCLES[0], ...MUSCLES]);

  const sections: LibrarySection[] = [
    { kind: 'suggested', exercises: suggested },
    ...[...kinds].map((kind) => ({
      kind,
      exercises: rest.filter((each) => (each.ownerId ? 'custom' : each.primaryMuscle) === kind),
    })),
  ];
  return sections.filter((section) => section.exercises.length > 0);
}
