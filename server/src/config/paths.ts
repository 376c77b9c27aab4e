import { fileURLToPath } from 'node:url';

// The bundle in server/dist/bundle lies as deep as this file, so the same path serves both.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const paths = {
  migrations: fromRoot('server/migrations'),
  emptyCluster: fromRoot('server/dist/cluster/empty.tar'),
  sampleBlanks: fromRoot('server/dist/blanks'),
  webApp: fromRoot('mobile/dist/web'),
  console: fromRoot('admin/dist'),
};
