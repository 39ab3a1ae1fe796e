import { mkdir } from 'node:fs/promises';

import { templateBySlug } from '@rackside/domain/library';
import sharp from 'sharp';

import { formFrames, formThumbnail } from '../src';
import { PALETTE } from '../src/drawing/palette';
import { FAMILIES } from '../src/movements';

const FOLDER = 'artifacts/contact-sheets';
const FRAME = 310;
const THUMBNAIL = 96;
const EXERCISES_PER_SHEET = 8;

interface Grid {
  columns: number;
  width: number;
  height: number;
}

const EXERCISE_GRID: Grid = { columns: 2, width: FRAME * 3 + 20, height: FRAME + 50 };
const THUMBNAIL_GRID: Grid = { columns: 17, width: THUMBNAIL + 10, height: THUMBNAIL + 10 };

function placed(svg: string, x: number, y: number, size: number): string {
  return svg.replace('<svg ', `<svg x="${x}" y="${y}" width="${size}" height="${size}" `);
}

function label(text: string, x: number, y: number, size: number): string {
  return `<text x="${x}" y="${y}" font-family="sans-serif" font-size="${size}" fill="${PALETTE.skin}">${text}</text>`;
}

function exerciseCell(slug: string): string {
  const frames = formFrames(slug).map(({ svg, cue }, index) => {
    const x = 8 + index * FRAME;
    return placed(svg, x, 22, FRAME) + label(cue, x, FRAME + 38, 13);
  });
  return label(templateBySlug(slug).name, 8, 20, 17) + frames.join('');
}

async function writeSheet(
  name: string,
  cells: string[],
  { columns, width, height }: Grid,
): Promise<void> {
  const card = `<rect width="${width - 4}" height="${height - 4}" rx="8" fill="${PALETTE.ground}"/>`;
  const content = cells.map((cell, index) => {
    const [x, y] = [(index % columns) * width, Math.floor(index / columns) * height];
    return `<g transform="translate(${x + 2} ${y + 2})">${card}${cell}</g>`;
  });
  const size = `width="${columns * width}" height="${Math.ceil(cells.length / columns) * height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content.join('')}</svg>`;
  const file = `${FOLDER}/${name}.png`;
  await sharp(Buffer.from(svg)).flatten({ background: 'white' }).toFile(file);
  console.log(file);
}

async function writeSheets(chosen: string[]): Promise<void> {
  const slugs = chosen.length > 0 ? chosen : FAMILIES.flatMap((family) => Object.keys(family));
  const prefix = chosen.length > 0 ? 'chosen' : 'all';
  await mkdir(FOLDER, { recursive: true });
  for (let first = 0; first < slugs.length; first += EXERCISES_PER_SHEET) {
    const cells = slugs.slice(first, first + EXERCISES_PER_SHEET).map(exerciseCell);
    const number = String(first / EXERCISES_PER_SHEET + 1).padStart(2, '0');
    await writeSheet(`${prefix}-${number}`, cells, EXERCISE_GRID);
  }
  const thumbnails = slugs.map((slug) => placed(formThumbnail(slug) ?? '', 3, 3, THUMBNAIL));
  await writeSheet(`${prefix}-thumbnails`, thumbnails, THUMBNAIL_GRID);
}

void writeSheets(process.argv.slice(2));
