import type { Palette } from '@/theme';

/** The meanings that a tinted surface can have. */
export type Tint = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
/** The colours that text and icons can have. */
export type Tone = Tint | 'muted' | 'onAccent' | 'onSelected';

export const INK: Record<Tone, keyof Palette> = {
  neutral: 'text',
  muted: 'muted',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  onAccent: 'onAccent',
  onSelected: 'onSelected',
};

export const WASH: Record<Tint, keyof Palette> = {
  neutral: 'fill',
  accent: 'accentSoft',
  success: 'successSoft',
  warning: 'warningSoft',
  danger: 'dangerSoft',
};
