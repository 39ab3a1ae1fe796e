import { axes, heading } from '../drawing/geometry';
import type { Family, Prop } from '../movement.types';
import { backrest, seat } from '../props/benches';
import { cableColumn, lowCableBar } from '../props/cables';
import { dumbbells, lightBarbell } from '../props/freeWeights';
import { trace, traceBothHands } from '../props/guides';
import { armsInView, rod, roller, wheel } from '../props/hardware';
import { weightStack } from '../props/machines';
import { aimed, SEATED_SQUARE, SPLIT_STANCE, STANDING, STANDING_SQUARE, withArms } from './stances';

const frontRaise = () => withArms(STANDING, aimed(168, 162), aimed(132, 124), aimed(92, 85));

const uprightRow = () =>
  withArms(
    STANDING_SQUARE,
    { to: [19, 79.8], flare: 180 },
    { to: [19, 104], depth: 10, flare: 180 },
    { to: [19, 127], depth: 14, flare: 160 },
  );

/** A pad outside each elbow, on a lever that turns behind the shoulder. */
const elbowPads: Prop = (body) => {
  const arms = armsInView(body).map(({ shoulder, elbow, side }) =>
    axes(shoulder, heading(shoulder, elbow), side),
  );
  return {
    behind: arms.flatMap((arm) => [
      rod([arm([0, 0]), arm([2, 11]), arm([26, 11])]),
      ...wheel(arm([0, 0])),
    ]),
    inFront: arms.flatMap((arm) => roller(arm([26, 11]))),
  };
};

export const RAISES: Family = {
  'lateral-raise': () => ({
    view: 'front',
    poses: withArms(STANDING_SQUARE, aimed(168, 174), aimed(130, 140), aimed(88, 97)),
    cues: ['Dumbbells at your sides.', 'Lead with soft elbows.', 'Stop at shoulder height.'],
    props: [dumbbells('endOn'), ...traceBothHands()],
  }),
  'cable-lateral-raise': () => ({
    view: 'front',
    poses: withArms(
      { ...STANDING_SQUARE, farArm: { to: [-61, 118], flare: 0 } },
      aimed(184, 200),
      aimed(134, 146),
      aimed(88, 97),
    ),
    cues: ['Handle in your far hand.', 'Lead with the elbow.', 'Stop at shoulder height.'],
    props: [...cableColumn([-56, 14], 'stirrup'), trace()],
  }),
  'machine-lateral-raise': () => ({
    view: 'front',
    poses: withArms(
      SEATED_SQUARE,
      aimed(168, 180, 1, 0.3),
      aimed(130, 150, 1, 0.3),
      aimed(90, 110, 1, 0.3),
    ),
    cues: [
      'Shoulders in line with the pivots.',
      'Push the pads with your elbows.',
      'Stop at shoulder height.',
    ],
    props: [weightStack(0, 150), elbowPads, backrest(66), seat],
  }),
  'front-raise': () => ({
    poses: frontRaise(),
    cues: [
      'Dumbbells in front of your thighs.',
      'Raise without leaning back.',
      'Stop at shoulder height.',
    ],
    props: [dumbbells('endOn'), trace()],
  }),
  'barbell-front-raise': () => ({
    poses: frontRaise(),
    cues: ['Bar against your thighs.', 'Lift on nearly straight arms.', 'Stop at shoulder height.'],
    props: [lightBarbell, trace()],
  }),
  'upright-row': () => ({
    view: 'front',
    poses: uprightRow(),
    cues: ['Overhand grip, shoulder width.', 'Keep the bar close.', 'Elbows to shoulder height.'],
    props: [lightBarbell],
  }),
  'cable-upright-row': () => ({
    view: 'front',
    poses: uprightRow(),
    cues: ['Stand close to the low pulley.', 'Lead with your elbows.', 'Bar to your lower chest.'],
    props: [lowCableBar],
  }),
  'face-pull': () => ({
    poses: withArms(
      { ...SPLIT_STANCE, lean: -4 },
      aimed(80, 78),
      aimed(95, 68, 0.25, 0.9),
      aimed(-88, 52, 0.55, 0.8),
    ),
    cues: [
      'Rope at head height, arms long.',
      'Pull with your elbows high.',
      'Spread the ends beside your ears.',
    ],
    props: cableColumn([100, 160], 'rope'),
  }),
};
