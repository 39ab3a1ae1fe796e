import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { HttpError } from '../../../errors';
import { inSlices } from '../../../slices';
import { describeNearMiss, layoutOf, type Column, type Layout } from './dialects';

export type Row = { line: number; cells: string[] };

/** The rows beneath a file's header that hold anything. */
export type Sheet = Layout & {
  rows: Row[];
  /** A row with more cells than this has slipped, and its values are under the wrong headers. */
  width: number;
  cell: (row: Row, column: Column) => string;
};

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { rows: 30, characters: 16_384 };
const SLICE_CHARACTERS = 65_536;
const MAX_SLICES_PER_ROW = 4;
const MAX_ROWS = 600_000;

const UNKNOWN_FORMAT = 'This is not a CSV export from Strong, Hevy, FitNotes or Rackside';

const brokenQuote = (line: number): HttpError =>
  new HttpError(400, `A quotation mark on line ${line} is never closed`);

function findHeader(text: string): { layout: Layout; delimiter: string; rowIndex: number } {
  let nearMiss: string | undefined;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_WITHIN.characters), {
      delimiter,
      newline: '\n',
      preview: HEADER_WITHIN.rows,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const layout = layoutOf(cells);
      if (layout) return { layout, delimiter, rowIndex };
      nearMiss ??= describeNearMiss(cells);
    }
  }
  throw new HttpError(400, text.trim() ? (nearMiss ?? UNKNOWN_FORMAT) : 'The file is empty');
}

function lineBreaksIn(cells: string[]): number {
  return cells.reduce(
    (sum, cell) => (cell.includes('\n') ? sum + cell.split('\n').length - 1 : sum),
    0,
  );
}

function eachRow(text: string, delimiter: string, onRow: (row: Row) => void): Promise<void> {
  const slices = Readable.from(inSlices(text, SLICE_CHARACTERS));
  let line = 1;
  let slicesWithoutRow = 0;

  function chunk({ data, errors }: Papa.ParseResult<string[]>): void {
    slicesWithoutRow = data.length === 0 ? slicesWithoutRow + 1 : 0;
    if (slicesWithoutRow > MAX_SLICES_PER_ROW) throw brokenQuote(line);
    const faults = new Map(errors.map(({ row, code }) => [row, code]));
    for (const [index, cells] of data.entries()) {
      const breaks = lineBreaksIn(cells);
      // A stray quote inside one line does no harm. One that swallows the next lines would.
      if (faults.get(index) === 'MissingQuotes' || (faults.has(index) && breaks > 0))
        throw brokenQuote(line);
      onRow({ line, cells });
      line += 1 + breaks;
    }
  }

  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(slices, {
      delimiter,
      newline: '\n',
      chunk,
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => slices.destroy());
}

export async function readSheet(file: string): Promise<Sheet> {
  const text = file.replace(/\r\n?/g, '\n');
  const { layout, delimiter, rowIndex } = findHeader(text);
  const cell: Sheet['cell'] = ({ cells }, column) => {
    const position = layout.positions[column];
    return position === undefined ? '' : (cells[position]?.trim() ?? '');
  };

  const startHeader = layout.headers[layout.positions.start!]!.trim();
  const rows: Row[] = [];
  let index = 0;
  await eachRow(text, delimiter, (row) => {
    if (index++ > MAX_ROWS) throw new HttpError(413, `A file can have at most ${MAX_ROWS} rows`);
    const isData = index > rowIndex && cell(row, 'start') !== startHeader;
    if (isData && row.cells.some((each) => each.trim())) rows.push(row);
  });
  const { length } = layout.headers;
  const hasTrailingDelimiter = rows.every(({ cells }) => cells[length]?.trim() === '');
  return { ...layout, rows, width: length + Number(hasTrailingDelimiter), cell };
}
