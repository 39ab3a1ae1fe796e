export type { SampleLogin } from './cast';
export { generateHistory } from './history';
export { createSampleGym, loadSamples } from './loadSamples';
