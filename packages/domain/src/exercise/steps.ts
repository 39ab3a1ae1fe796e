const LIST_MARKER = /^(\d+[.)]|[-*•])\s+/;

/** One step per line. Steps are numbered when shown, so typed numbers and bullets are dropped. */
export function instructionSteps(instructions: string): string[] {
  return instructions
    .split('\n')
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
}
