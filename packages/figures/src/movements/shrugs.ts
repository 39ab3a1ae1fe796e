import type { Family } from '../movement.types';
import { lowCableBar } from '../props/cables';
import { barbell, dumbbells } from '../props/freeWeights';
import { weightStack } from '../props/machines';
import { aimed, each, STANDING_SQUARE } from './stances';

const shrugs = (arms: number) =>
  each([-2, 3, 8], (shrug) => ({ ...STANDING_SQUARE, shrug, arm: aimed(arms, arms + 3) }));

export const SHRUGS: Family = {
  'barbell-shrug': () => ({
    view: 'rear',
    poses: shrugs(171),
    cues: [
      'Stand tall, shoulders down.',
      'Lift straight up, arms long.',
      'Pause with shoulders high.',
    ],
    props: [barbell],
  }),
  'dumbbell-shrug': () => ({
    view: 'rear',
    poses: shrugs(170),
    cues: ['A dumbbell at each side.', 'Lift without rolling.', 'Pause with shoulders high.'],
    props: [dumbbells('endOn')],
  }),
  'cable-shrug': () => ({
    view: 'rear',
    poses: shrugs(173),
    cues: [
      'Close to the pulley, arms long.',
      'Shrug up, head still.',
      'Pause with shoulders high.',
    ],
    props: [weightStack(0, 190), lowCableBar],
  }),
};
