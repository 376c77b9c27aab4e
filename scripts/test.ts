import { availableParallelism } from 'node:os';
import { ensureChromium } from './chromium';
import { runStep, secondsSince } from './commands';
import { ensurePostgres, startPostgres } from './postgres';
import { ensureSeaweed } from './seaweedfs';
import { ensureBuilt, shopTargets } from './targets';

const plain = { NO_COLOR: '1', FORCE_COLOR: '0' };
const failures: string[] = [];

async function check(work: () => Promise<unknown>) {
  try {
    const output = await work();
    if (typeof output === 'string' && output.trim()) console.log(output.trimEnd());
  } catch (error) {
    const { message } = error as Error;
    console.log(message);
    failures.push(message.split('\n', 1).join());
  }
}

/** For checks that each use about one core. */
async function checkSideBySide(works: (() => Promise<unknown>)[]) {
  const lane = async () => {
    for (let work = works.shift(); work; work = works.shift()) await check(work);
  };
  await Promise.all(Array.from({ length: Math.min(4, availableParallelism()) }, lane));
}

async function apiTestsOnPostgres() {
  const server = await startPostgres({ durable: false });
  const env = { ...plain, TEST_DATABASE_URL: server.url };
  return runStep('API tests on PostgreSQL', 'vitest run server/test', env).finally(server.stop);
}

const start = performance.now();
await ensureChromium();
await ensurePostgres();
if (!(await ensureSeaweed()))
  console.log('Neither weed nor micromamba is on PATH: the S3 store is not tested.');
await checkSideBySide([
  ...[...shopTargets, 'ios', 'android'].map((target) => () => ensureBuilt(target)),
  () => runStep('Lint', 'eslint --max-warnings 0 .'),
  ...['mobile', 'server', 'admin', 'contract'].map(
    (workspace) => () => runStep(`Types of ${workspace}`, `tsc -p ${workspace}`),
  ),
  () => runStep('Import rules', 'depcruise contract/src server/src mobile/src admin/src'),
  () => runStep('Formatting', 'prettier --check --log-level warn .'),
]);
await check(() => runStep('Unit and API tests', 'vitest run', { ...plain, TEST_DATABASE_URL: '' }));
await check(apiTestsOnPostgres);
await check(() => runStep('App tests under the ios and android presets', 'npm test -w mobile', plain));
await check(() => runStep('Browser tests', 'playwright test', plain));

console.log(
  failures.length > 0 ? `\n${failures.join('\n')}` : `\nAll checks passed in ${secondsSince(start)} s.`,
);
process.exitCode = failures.length > 0 ? 1 : 0;
