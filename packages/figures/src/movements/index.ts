import type { Family, Movement } from '../movement.types';
import { BENCH_PRESSES } from './benchPresses';
import { CALF_RAISES } from './calfRaises';
import { CHEST_PRESSES } from './chestPresses';
import { CRUNCHES } from './crunches';
import { CURLS } from './curls';
import { DEADLIFTS } from './deadlifts';
import { DIPS } from './dips';
import { FLIES } from './flies';
import { FOREARMS } from './forearms';
import { HANGS } from './hangs';
import { HIP_EXTENSIONS } from './hipExtensions';
import { LEG_MACHINES } from './legMachines';
import { LEG_PRESSES } from './legPresses';
import { LEG_RAISES } from './legRaises';
import { LUNGES } from './lunges';
import { OLYMPIC_LIFTS } from './olympicLifts';
import { OVERHEAD_PRESSES } from './overheadPresses';
import { PLANKS } from './planks';
import { PULLDOWNS } from './pulldowns';
import { RAISES } from './raises';
import { ROWS } from './rows';
import { SHRUGS } from './shrugs';
import { SQUATS } from './squats';
import { TRICEPS_EXTENSIONS } from './tricepsExtensions';

export const FAMILIES: Family[] = [
  BENCH_PRESSES,
  CHEST_PRESSES,
  FLIES,
  DIPS,
  ROWS,
  PULLDOWNS,
  HANGS,
  OVERHEAD_PRESSES,
  RAISES,
  SHRUGS,
  CURLS,
  FOREARMS,
  TRICEPS_EXTENSIONS,
  SQUATS,
  LEG_PRESSES,
  LUNGES,
  LEG_MACHINES,
  CALF_RAISES,
  DEADLIFTS,
  OLYMPIC_LIFTS,
  HIP_EXTENSIONS,
  CRUNCHES,
  PLANKS,
  LEG_RAISES,
];

export function movementOf(slug: string): Movement | undefined {
  return FAMILIES.find((family) => Object.keys(family).includes(slug))?.[slug]?.();
}
