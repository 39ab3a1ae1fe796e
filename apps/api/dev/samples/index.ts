export type { SampleLogin } from './cast';
export { createDice, type Dice } from './dice';
export { generateHistory, type HistoryOptions } from './history';
export { createSampleGym, loadSamples, type SampleGym } from './loadSamples';
