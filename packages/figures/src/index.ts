export { formFrames, formThumbnail } from './pictures';
