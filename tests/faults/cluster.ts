import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../scripts/free-port';
import { startPostgres } from '../../scripts/postgres';
import { spawnShop } from '../../scripts/shop-process';
import { productionSettings } from '../../server/src/config/production-settings';
import { readSettings } from '../../server/src/config/settings';
import { signIn } from '../../server/src/modules/account/sessions';
import { standInSignIn } from '../../server/src/adapters/stand-in-sign-in';
import { setUpSampleSites } from '../../server/src/sample/sites';
import { openProductionShop } from '../../server/src/shop/open-production-shop';
import { startUnrulyGateway } from './unruly-gateway';

/** Two production processes on one PostgreSQL server, all on loopback. */
export async function startCluster() {
  const postgres = await startPostgres();
  const ports = [await freePort(), await freePort()];
  let retries = 0;

  /** As the app and a gateway do: the same request again, to either process, until one gives an answer. */
  async function insist(method, path, body, headers: () => object) {
    for (let tries = 0; tries < 300; tries += 1) {
      try {
        const answer = await fetch(`http://127.0.0.1:${ports[Math.round(Math.random())]}/api/v1${path}`, {
          method,
          body,
          headers: { ...(body && { 'content-type': 'application/json' }), ...headers() },
        });
        const text = await answer.text();
        if (answer.status < 500) return { status: answer.status, body: text && JSON.parse(text) };
      } catch {
        // The process is down.
      }
      retries += 1;
      await sleep(200);
    }
    throw new Error(`${method} ${path} got no answer`);
  }

  const gateway = await startUnrulyGateway(async (body, headers) => {
    const { status } = await insist('POST', '/payments/callback', body, headers);
    if (status !== 204) throw new Error(`A callback was answered ${status}`);
  });
  const env = {
    ...gateway.env,
    DATABASE_URL: postgres.url,
    DATA_DIR: mkdtempSync(join(tmpdir(), 'giftshop-faults-')),
    PUBLIC_URL: 'https://shop.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hello@shop.example',
    RATE_LIMIT: '0',
    LOG_LEVEL: 'silent',
  };
  // A third handle on the database, for setting up and reading the books. It serves nothing and runs no job.
  const { shop, close } = await openProductionShop(readSettings(productionSettings, env));
  await setUpSampleSites(shop);
  const start = (port) => spawnShop({ ...env, PORT: String(port) }, 'serve');
  const processes = ports.map(start);
  await Promise.all(processes.map((process) => process.serving()));

  return {
    shop,
    gateway,
    retries: () => retries,
    crashDatabase: postgres.crash,
    async kill(index) {
      // No exit code means that the signal ended it: it had not died by itself before.
      if ((await processes[index].stop('SIGKILL')) !== null)
        throw new Error(processes[index].lines.join('\n'));
      processes[index] = start(ports[index]);
      await processes[index].serving();
    },
    async shopper() {
      const { token } = await signIn({ ...shop, signIn: standInSignIn }, { subject: randomUUID() });
      const call = (method) => (path, body?, headers?) =>
        insist(method, path, JSON.stringify(body), () => ({ ...headers, authorization: `Bearer ${token}` }));
      return { get: call('GET'), put: call('PUT'), post: call('POST') };
    },
    async stop() {
      const codes = await Promise.all(processes.map((process) => process.stop()));
      await close();
      await gateway.close();
      await postgres.stop();
      rmSync(env.DATA_DIR, { recursive: true });
      return codes;
    },
  };
}
