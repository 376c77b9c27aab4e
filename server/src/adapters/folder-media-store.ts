import { mkdir, opendir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from './media-store';

export async function folderMediaStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const fileOf = (key: string) => join(folder, encodeURIComponent(key));
  return {
    put: (key, bytes) => writeFile(fileOf(key), bytes, { flush: true }),
    get: (key) =>
      readFile(fileOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (key) => rm(fileOf(key), { force: true }),
    async *keys() {
      for await (const { name } of await opendir(folder)) yield decodeURIComponent(name);
    },
  };
}
