import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { resolve } from 'node:path';
import { folderMediaStore } from '../adapters/folder-media-store';
import type { MediaStore } from '../adapters/media-store';
import { storeSettings } from '../config/production-settings';
import { mediaFolderOf, readSettings } from '../config/settings';
import { StartupError } from '../config/startup-error';
import { dumpDatabase, loadDump } from '../db/dump';
import { openStores } from '../shop/open-stores';
import { counted } from './counted';

const layoutOf = (folder: string) => ({
  dump: resolve(folder, 'database.dump'),
  media: resolve(folder, 'media'),
});

async function copyMedia(from: MediaStore, to: MediaStore): Promise<number> {
  let copied = 0;
  for await (const key of from.keys()) {
    const bytes = await from.get(key);
    if (!bytes) continue;
    await to.put(key, bytes);
    copied += 1;
  }
  return copied;
}

export async function runBackup(folder: string): Promise<void> {
  const settings = readSettings(storeSettings, process.env);
  if (existsSync(folder)) throw new StartupError(`${folder} exists already. Name a new folder.`);
  // DATA_DIR is relative by default, so a backup run from elsewhere would save no picture and call it done.
  const pictures = mediaFolderOf(settings);
  if (!settings.S3_ENDPOINT && !existsSync(pictures))
    throw new StartupError(`There is no ${pictures}. Give the DATA_DIR or S3 settings that the shop has.`);
  const { database, mediaStore } = await openStores(settings);
  await database.close();
  const { dump, media } = layoutOf(folder);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // The database goes first, so that every picture it names exists when the pictures are copied.
  await dumpDatabase(settings.DATABASE_URL, `${dump}.unfinished`);
  const copied = await copyMedia(mediaStore, await folderMediaStore(media));
  await rename(`${dump}.unfinished`, dump);
  console.log(`Saved the database and ${counted(copied, 'picture file')} in ${folder}.`);
}

export async function runRestore(folder: string): Promise<void> {
  const settings = readSettings(storeSettings, process.env);
  const { dump, media } = layoutOf(folder);
  if (!existsSync(dump))
    throw new StartupError(`${folder} is not a finished backup: it has no database.dump.`);
  const { database, mediaStore } = await openStores(settings);
  const { rows } = await database.executeSql(
    `select from pg_tables where schemaname in ('public', 'drizzle', 'pgboss')`,
  );
  await database.close();
  if (rows.length > 0)
    throw new StartupError('The database at DATABASE_URL is not empty. Restore into a new one.');
  // The database goes last and in one transaction, so that an interrupted restore can be repeated.
  const copied = await copyMedia(await folderMediaStore(media), mediaStore);
  await loadDump(settings.DATABASE_URL, dump);
  console.log(`Restored the database and ${counted(copied, 'picture file')}.`);
}
