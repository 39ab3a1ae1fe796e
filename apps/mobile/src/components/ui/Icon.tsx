import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '@/theme';

import { INK, type Tone } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Decoration only: whatever it stands for is also said in words or in a label. */
export function Icon({ name, size = 20, tone = 'neutral' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[INK[tone]]} />;
}
