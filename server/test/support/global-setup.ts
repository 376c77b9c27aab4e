import { emptyCluster } from '../../src/db/empty-cluster';

/** Before the test files, so that they do not each make one. */
export default async function setup() {
  await emptyCluster();
}
