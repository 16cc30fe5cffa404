import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createId } from '../secrets';

/** Photos never change once saved. */
export type PhotoStore = {
  /** Returns the path under which the JPEG is stored. */
  savePhoto: (jpeg: Buffer) => Promise<string>;
  readPhoto: (path: string) => Promise<Buffer>;
  deletePhoto: (path: string) => Promise<void>;
};

export function createPhotoFileStore(directory: string): PhotoStore {
  return {
    async savePhoto(jpeg) {
      const path = `${createId()}.jpg`;
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(join(directory, path), jpeg, { flush: true });
      return path;
    },
    readPhoto: (path) => readFile(join(directory, path)),
    deletePhoto: (path) => rm(join(directory, path), { force: true }),
  };
}
