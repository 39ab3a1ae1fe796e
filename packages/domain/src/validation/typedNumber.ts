import { z } from 'zod';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[12],\d{3}$/;

/** A phone's keypad and its number formats follow the region: "٨٢٫٥" in Egypt, "−2,5" in Sweden. */
function inAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .replace('\u2212', '-');
}

/** Reads a number as people type it, with a point or a comma. `NaN` when it is not one. */
export function parseDecimal(text: string): number {
  const trimmed = inAscii(text).trim();
  return DECIMAL.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

const numberText = z.string().transform((input, context): number | null => {
  const text = input.trim();
  if (text === '') return null;
  const value = parseDecimal(text);
  if (Number.isNaN(value)) context.addIssue('Enter a number');
  else if (THOUSANDS_OR_DECIMAL.test(text)) {
    context.addIssue(`${text} could mean ${value} or ${value * 1000}. Leave out the comma.`);
  }
  return value;
});

/** A numeric form field: reads its text, empty as `null`, and then applies the field's rule. */
export function typedNumber<Output>(rule: z.ZodType<Output>): z.ZodType<Output, string> {
  return numberText.pipe(rule as z.ZodType<Output, number | null>);
}
