export * from './alternatives';
export * from './catalog';
export * from './filters';
export type { LibraryFilter, Template } from './library.types';
export { nameWords, plainWords, templateByName } from './names';
export * from './search';
export * from './sections';
