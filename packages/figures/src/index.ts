export type { Phase } from './movement.types';
export { type FormFrame, formFrames, formThumbnail } from './pictures';
