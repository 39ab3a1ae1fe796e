const light = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  /** Chips, wells and other quiet fills. */
  fill: '#ECF0F5',
  border: '#E3E8EF',
  borderStrong: '#C3CDDA',
  text: '#0F1C2E',
  muted: '#56657A',
  /** The fill of the main action, under `onAccent`. */
  accent: '#CF3A17',
  onAccent: '#FFFFFF',
  /** The accent as text, an icon or a line. */
  accentText: '#C23413',
  accentSoft: '#FDECE7',
  success: '#0E7A4D',
  successSoft: '#E6F5EE',
  warning: '#8A5300',
  warningSoft: '#FDF1D8',
  danger: '#B42318',
  dangerSoft: '#FDEAE8',
  /** The fill of whatever is chosen, under `onSelected`. */
  selected: '#0F1C2E',
  onSelected: '#FFFFFF',
  hero: '#0F1C2E',
  heroBorder: '#0F1C2E',
  scrim: 'rgba(15, 28, 46, 0.6)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#080E17',
  card: '#131D2B',
  fill: '#202E42',
  border: '#223045',
  borderStrong: '#3B4E69',
  text: '#EEF2F7',
  muted: '#9EACC0',
  accent: '#CF3A17',
  onAccent: '#FFFFFF',
  accentText: '#FF7A52',
  accentSoft: '#371D18',
  success: '#4CCB92',
  successSoft: '#10301F',
  warning: '#F2BC5A',
  warningSoft: '#33270E',
  danger: '#FF8F85',
  dangerSoft: '#3A1A1B',
  selected: '#EEF2F7',
  onSelected: '#0F1C2E',
  hero: '#0F1C2E',
  heroBorder: '#263953',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** What stands on a hero, which is navy in both themes. */
const navy: Palette = {
  ...dark,
  page: '#0F1C2E',
  card: '#263A57',
  fill: '#263A57',
  border: '#263A57',
  text: '#FFFFFF',
  muted: '#B4C1D3',
  selected: '#FFFFFF',
};

export const palettes = { light, dark, navy };
