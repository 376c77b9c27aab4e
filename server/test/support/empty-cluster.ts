import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';

const { version } = JSON.parse(readFileSync('node_modules/@electric-sql/pglite/package.json', 'utf8'));
export const emptyCluster = `.cache/empty-cluster-${version}.tar`;

/** Making a cluster takes seconds and loading one does not, so test files share a dump of an empty one. */
export default async function dumpEmptyCluster() {
  if (existsSync(emptyCluster)) return;
  const client = await PGlite.create();
  const unfinished = `${emptyCluster}.${process.pid}`;
  mkdirSync('.cache', { recursive: true });
  writeFileSync(unfinished, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
  renameSync(unfinished, emptyCluster);
  await client.close();
}
