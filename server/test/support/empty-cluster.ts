import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

/** Making a cluster takes seconds and loading one does not, so test files share a dump of an empty one. */
export default async function setup(project) {
  const { version } = JSON.parse(readFileSync('node_modules/@electric-sql/pglite/package.json', 'utf8'));
  const file = resolve(`.cache/empty-cluster-${version}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    mkdirSync('.cache', { recursive: true });
    writeFileSync(
      `${file}.${process.pid}`,
      Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()),
    );
    renameSync(`${file}.${process.pid}`, file);
    await client.close();
  }
  project.provide('emptyCluster', file);
}
