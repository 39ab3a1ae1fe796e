import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { palettes } from '../apps/mobile/src/theme/colors';

const FOLDER = join(__dirname, '../apps/mobile/assets/brand');
const { page: NAVY, text: STEEL, accentText: PLATE } = palettes.navy;

type Picture = {
  size: number;
  /** How large the mark is drawn, where 1 suits an app icon. */
  scale: number;
  ground?: { cornerRadius: number };
  plate?: string;
};

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, scale: 1, ground: { cornerRadius: 0 } },
  // A launcher may crop an adaptive icon to a circle 61% as wide.
  'adaptive-icon': { size: 1024, scale: 0.66 },
  'monochrome-icon': { size: 1024, scale: 0.66, plate: STEEL },
  'notification-icon': { size: 96, scale: 1.4, plate: STEEL },
  splash: { size: 1024, scale: 1.1 },
  favicon: { size: 96, scale: 1.2, ground: { cornerRadius: 22 } },
};

/** An R seen at the side of the rack: the upright, a plate on the bar, and the brace. */
function draw({ size, scale, ground, plate = PLATE }: Picture): string {
  const pinHoles = [62, 68.5, 75].map((y) => `<circle cx="33" cy="${y}" r="1.9" />`).join('');
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      ${ground ? `<rect width="100" height="100" rx="${ground.cornerRadius}" fill="${NAVY}" />` : ''}
      <g transform="translate(50 50) scale(${scale}) translate(-50.5 -50)">
        <mask id="rack">
          <rect width="100" height="100" fill="white" />
          <circle cx="52.5" cy="38.5" r="21.5" />
          ${pinHoles}
        </mask>
        <mask id="plate">
          <rect width="100" height="100" fill="white" />
          <circle cx="52.5" cy="38.5" r="14.5" fill="none" stroke="black" stroke-width="1.3" />
          <circle cx="52.5" cy="38.5" r="5.6" />
        </mask>
        <g mask="url(#rack)" fill="${STEEL}">
          <rect x="26.5" y="19" width="13" height="62" rx="2" />
          <path d="M44 52h13l17 28H61z" stroke="${STEEL}" stroke-width="2" stroke-linejoin="round" />
        </g>
        <circle mask="url(#plate)" cx="52.5" cy="38.5" r="19.5" fill="${plate}" />
        <circle cx="52.5" cy="38.5" r="3.2" fill="${STEEL}" />
      </g>
    </svg>`;
}

async function drawIcons(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  for (const [name, picture] of Object.entries(PICTURES)) {
    await sharp(Buffer.from(draw(picture))).toFile(join(FOLDER, `${name}.png`));
  }
}

void drawIcons();
