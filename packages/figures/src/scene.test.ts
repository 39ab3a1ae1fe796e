import { TEMPLATES } from '@rackside/domain/library';

import type { Aim, Reach } from './body/pose.types';
import type { Arm, Skeleton } from './body/skeleton';
import { distance, type Point } from './drawing/geometry';
import { boundsOf } from './drawing/shapes';
import { FAMILIES, movementOf } from './movements';
import { PHASES, repOf, sceneOf, shapesOf } from './scene';

/** Centimetres: about the width of a limb's outline. */
const TOLERANCE = 1.5;

const handOf = ({ isOpen, wrist, grip }: Arm) => (isOpen ? wrist : grip);

function missedTargets({ pose, arm, farArm, leg, farLeg }: Skeleton): [string, number][] {
  const miss = (limb: Reach | Aim | undefined, end: Point) =>
    limb && 'to' in limb ? distance(limb.to, end) : 0;
  return Object.entries({
    arm: miss(pose.arm, handOf(arm)),
    farArm: miss(pose.farArm, handOf(farArm)),
    leg: miss(pose.leg, leg.ankle),
    farLeg: miss(pose.farLeg, farLeg.ankle),
  }).filter(([, centimetres]) => centimetres > TOLERANCE);
}

it('has one movement for each template, and no others', () => {
  const posed = FAMILIES.flatMap((family) => Object.keys(family));
  expect(posed.sort()).toEqual(TEMPLATES.map(({ slug }) => slug).sort());
});

describe.each(TEMPLATES)('$name', (template) => {
  const movement = movementOf(template.slug)!;

  it('puts hands and feet on their targets', () => {
    expect(repOf(movement).map(missedTargets)).toEqual([[], [], []]);
  });

  it('keeps the athlete above the floor', () => {
    const bodies = PHASES.flatMap((phase) =>
      shapesOf({ ...sceneOf(movement, phase, template), props: [] }),
    );
    expect(boundsOf(bodies).bottom).toBeGreaterThan(-TOLERANCE);
  });
});
