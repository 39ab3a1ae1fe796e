export const PALETTE = {
  /** What the pictures are shown on. It also outlines limbs that overlap. */
  ground: '#0F1C2E',
  skin: '#EEF2F7',
  farSkin: '#667993',
  hair: '#8FA0B7',
  shorts: '#B4C1D3',
  primary: '#FF7A52',
  secondary: '#FFB399',
  chrome: '#B8C4D4',
  steel: '#8496AE',
  pad: '#4A5F7D',
  frame: '#334965',
  shadow: '#22344E',
  band: '#5FC3A4',
} as const;
