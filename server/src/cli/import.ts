import { createWriteStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import {
  importTooLarge,
  maxImportBytes,
  type Encoding,
  type ImportProgress,
  type ImportReport,
} from '@giftshop/contract/import/protocol';
import { StartupError } from '../config/startup-error';
import { exportProducts } from '../modules/import/export';
import { failedImport, importProducts } from '../modules/import/service';
import { siteOf } from '../modules/sites/service';
import { Refusal } from '../shop/refusal';
import { counted } from './counted';
import { withShop } from './with-shop';

export interface ImportFlags {
  site: string;
  encoding: Encoding;
  dryRun?: boolean;
  json?: boolean;
}

const fileFault = (doing: string) => (error: NodeJS.ErrnoException) => {
  throw error.syscall ? new StartupError(`Cannot ${doing} the file: ${error.message}`) : error;
};

function showProgress({ stage, percent }: ImportProgress) {
  if (process.stderr.isTTY) process.stderr.write(`${stage} ${percent}%`.padEnd(16) + '\r');
}

async function importFile(path: string, flags: ImportFlags): Promise<ImportReport> {
  try {
    if ((await stat(path).catch(fileFault('read'))).size > maxImportBytes)
      return failedImport([importTooLarge]);
    const file = await readFile(path).catch(fileFault('read'));
    return await withShop((shop) =>
      importProducts(shop, siteOf(shop, flags.site), file, { ...flags, onProgress: showProgress }),
    );
  } catch (error) {
    if (error instanceof StartupError || error instanceof Refusal) return failedImport([error.message]);
    throw error;
  }
}

export async function runImport(path: string, flags: ImportFlags): Promise<void> {
  const { products, variants, created, changed, unchanged, warnings, errors } = await importFile(path, flags);
  if (errors.length > 0) process.exitCode = 1;
  if (flags.json) return console.log(JSON.stringify({ products, variants, warnings, errors }));
  for (const warning of warnings) console.error(`Warning: ${warning}`);
  for (const error of errors) console.error(`Error: ${error}`);
  if (errors.length > 0) return console.error('Nothing was stored.');
  console.log(
    `${counted(products, 'product')} with ${counted(variants, 'style')}: ${created} new, ${changed} changed, ${unchanged} unchanged.`,
  );
  if (flags.dryRun) console.log('This was a dry run, so nothing was stored.');
}

export const runExport = (path: string | undefined, siteId: string) =>
  withShop(async (shop) => {
    const csv = exportProducts(shop, siteOf(shop, siteId));
    await pipeline(csv, path ? createWriteStream(path) : process.stdout).catch(fileFault('write'));
  });
