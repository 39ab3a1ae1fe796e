import type { LegPose, Pose } from '../body/pose.types';
import type { Family, Prop } from '../movement.types';
import { post } from '../props/benches';
import { trace } from '../props/guides';
import { atAnkle, beam, pad, rod } from '../props/hardware';
import { aimed, each, ON_FLOOR } from './stances';

const inChair = (leg: LegPose): Pose => ({ hip: [0, 112], leg, roll: -2, arm: aimed(184, 90) });

const captainsChair: Prop = () => ({
  behind: [...post([-21, 168]), beam('-21,2.3 36,2.3'), beam('-21,40 12,3')],
  under: [pad('-15.5,112 -15.5,164')],
  held: [beam('-21,123 29,123'), pad('-8,125 18,125'), rod('29,123 29,143')],
});

function lyingRaise(legs: number): Pose {
  return {
    ...ON_FLOOR,
    roll: -4,
    leg: aimed(legs, legs + 2),
    arm: { to: [4, 3.4], palm: 90, flare: 90 },
  };
}

export const LEG_RAISES: Family = {
  'captains-chair-knee-raise': () => ({
    poses: each([aimed(178, 182), aimed(122, 186), aimed(68, 172)], inChair),
    cues: ['Forearms down, back on the pad.', 'Draw your knees up.', 'Curl your hips at the top.'],
    props: [captainsChair],
    thumbnail: 'middle',
  }),
  'captains-chair-leg-raise': () => ({
    poses: each([aimed(178, 180), aimed(132, 135), aimed(86, 89)], inChair),
    cues: ['Legs hanging straight.', 'Raise them without swinging.', 'Reach hip height or above.'],
    props: [captainsChair, trace(atAnkle)],
    thumbnail: 'middle',
  }),
  'lying-leg-raise': () => ({
    poses: each([88, 46, 2], lyingRaise),
    cues: [
      'Legs long, hands by your hips.',
      'Keep your lower back down.',
      'Legs vertical, then lower slowly.',
    ],
    props: [trace(atAnkle)],
    thumbnail: 'middle',
  }),
};
