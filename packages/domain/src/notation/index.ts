export * from './parseSets';
export * from './printSets';
export type { NotationProblem } from './reader';
