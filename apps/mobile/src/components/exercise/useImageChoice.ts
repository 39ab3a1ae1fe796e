import { imagePath } from '@rackside/domain/exercise';
import { LIMITS } from '@rackside/domain/validation';
import { useState } from 'react';

import type { StoredImage } from '@/data/repositories/images';
import { newId } from '@/services/ids';
import { pickImages, type ImageFault } from '@/services/imagePicker';

export type ImageChoice = {
  /** The images added in this form. They are stored only once it is saved. */
  added: StoredImage[];
  faults: ImageFault[];
  isPicking: boolean;
  add: () => Promise<void>;
  remove: (path: string) => void;
};

/** Adds to and removes from a form's list of image paths. */
export function useImageChoice(
  getPaths: () => string[],
  setPaths: (paths: string[]) => void,
): ImageChoice {
  const [added, setAdded] = useState<StoredImage[]>([]);
  const [faults, setFaults] = useState<ImageFault[]>([]);
  const [isPicking, setPicking] = useState(false);

  async function add(): Promise<void> {
    const room = LIMITS.images - getPaths().length;
    if (room === 0) return setFaults([{ kind: 'tooMany' }]);
    setPicking(true);
    try {
      const picked = await pickImages(room);
      const images = picked.dataUris.map((dataUri) => ({ path: imagePath(newId()), dataUri }));
      setAdded((before) => [...before, ...images]);
      setPaths([...getPaths(), ...images.map(({ path }) => path)]);
      setFaults(picked.faults);
    } catch {
      // The picker itself throws when it cannot read what was chosen.
      setFaults([{ kind: 'notAnImage' }]);
    }
    setPicking(false);
  }

  function remove(path: string): void {
    setPaths(getPaths().filter((other) => other !== path));
    setAdded((before) => before.filter((image) => image.path !== path));
    setFaults([]);
  }

  return { added, faults, isPicking, add, remove };
}
