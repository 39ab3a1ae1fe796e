import { download } from './sharing/download';

export type Files = { save(bytes: ArrayBuffer, name: string): void };

const TIME_TO_START_MS = 60_000;

export const browserFiles: Files = {
  save(bytes, name) {
    const address = URL.createObjectURL(new Blob([bytes]));
    download(address, name);
    setTimeout(() => URL.revokeObjectURL(address), TIME_TO_START_MS);
  },
};
