import type { Pose } from '../body/pose.types';
import type { Point } from '../drawing/geometry';
import type { Family } from '../movement.types';
import { backrest, seat } from '../props/benches';
import { cableColumn } from '../props/cables';
import { handle } from '../props/hardware';
import { gantry, lever, leverArc, leverPlate, weightStack } from '../props/machines';
import { along, each, onBall, rigid, SEATED, SPLIT_STANCE } from './stances';

function pushUp(lean: number): Pose {
  const hands: Point = [-10, 3];
  return {
    ...rigid(onBall([-130, 0], 70), lean),
    head: -6,
    arm: { to: hands, palm: 90, depth: 8, flare: 30 },
  };
}

export const CHEST_PRESSES: Family = {
  'machine-chest-press': () => {
    const { pivot, path } = leverArc([17, 97], [54, 101], 76);
    return {
      poses: along(path, { ...SEATED, lean: -8 }, { depth: 14, flare: 35 }),
      cues: [
        'Handles level with mid-chest.',
        'Shoulder blades stay on the pad.',
        'Press to straight arms.',
      ],
      props: [weightStack(-50, 150), gantry(-36, pivot), lever(pivot), seat, backrest(), handle],
    };
  },
  'incline-machine-press': () => {
    const { pivot, path } = leverArc([-3, 105], [24, 139], -62);
    return {
      poses: along(path, { ...SEATED, lean: -28 }, { depth: 14, flare: 30 }),
      cues: [
        'Handles level with the upper chest.',
        'Press up and forward.',
        'Arms straight, back on the pad.',
      ],
      props: [weightStack(96, 140), gantry(82, pivot), lever(pivot), seat, backrest(82), handle],
    };
  },
  'iso-lateral-chest-press': () => {
    const { pivot, path } = leverArc([12, 96], [49, 106], 80);
    return {
      poses: along(path, { ...SEATED, lean: -14 }, { depth: 14, flare: 35 }),
      cues: [
        'Load both arms evenly.',
        'Press both sides at one speed.',
        'Finish with straight arms.',
      ],
      props: [gantry(-48, pivot), leverPlate(pivot, 0.45), lever(pivot), seat, backrest(), handle],
    };
  },
  'cable-chest-press': () => ({
    poses: along(
      [
        [28, 126],
        [52, 129],
        [73, 132],
      ],
      { ...SPLIT_STANCE, lean: 12, head: -10 },
      { depth: 12, flare: 40 },
    ),
    cues: [
      'Split stance, handles at your chest.',
      'Press forward, trunk still.',
      'Hands meet on straight arms.',
    ],
    props: cableColumn([-62, 132], 'stirrup'),
  }),
  'push-up': () => ({
    poses: each([71.4, 78.5, 85.5], pushUp),
    cues: [
      'One line from head to heels.',
      'Elbows back at 45 degrees.',
      'Chest just above the floor.',
    ],
    props: [],
    thumbnail: 'start',
  }),
};
