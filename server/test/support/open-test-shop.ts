import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../src/app';
import { createLog } from '../../src/config/log';
import { demoSettings, readSettings } from '../../src/config/settings';
import { addStaff } from '../../src/modules/staff/accounts';
import { openDemoShop } from '../../src/shop/open-demo-shop';
import { openTestDatabase } from './databases';

function clientOf(app, ownHeaders: Record<string, string>) {
  const call =
    (method) =>
    async (path: string, payload?: any, headers = {}) => {
      const answer = await app.inject({
        method,
        url: `/api/v1${path}`,
        payload,
        headers: { ...ownHeaders, ...headers },
      });
      const isJson = String(answer.headers['content-type']).includes('json');
      return {
        status: answer.statusCode,
        body: isJson ? answer.json() : answer.body,
        bytes: answer.rawPayload,
        headers: answer.headers,
      };
    };
  return {
    headers: ownHeaders,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The real server with the sample sites and no products. Its clock stands still unless `ticking` is set. */
export async function openTestShop({
  now = '2027-11-10T15:00:00Z',
  ticking = false,
  env = {},
  ...overrides
}: any = {}) {
  const elapsed = () => (ticking ? Date.now() : 0);
  let time = new Date(now).getTime() - elapsed();
  const dataDir = mkdtempSync(join(tmpdir(), 'giftshop-'));
  const settings = readSettings(demoSettings, { DATA_DIR: dataDir, RATE_LIMIT: '0', ...env });
  const log = overrides.log ?? createLog('error');
  const database = await openTestDatabase(log);
  const { shop, runner, close } = await openDemoShop(settings, {
    log,
    database,
    clock: { now: () => new Date(time + elapsed()) },
    ...overrides,
  });
  const app = await buildApp(shop);
  const anonymous = clientOf(app, {});
  const signedIn = (session) => ({
    ...clientOf(app, { authorization: `Bearer ${session.token}` }),
    ...session,
  });

  return {
    shop,
    app,
    runner,
    async close() {
      await app.close();
      await close();
      rmSync(dataDir, { recursive: true });
    },
    anonymous,
    guest: (deviceId = randomUUID()) => ({ ...clientOf(app, { 'x-device-id': deviceId }), deviceId }),
    shopper: async (subject = randomUUID()) =>
      signedIn((await anonymous.post('/auth/session', { subject })).body),
    /** The sign-in lasts 12 hours on the shop's clock: ask for a new one after a longer jump. */
    staff: async () =>
      signedIn((await anonymous.post('/admin/session', await addStaff(shop, randomUUID()))).body),
    setTime: (instant: string | Date) => void (time = new Date(instant).getTime() - elapsed()),
    advance: (ms: number) => void (time += ms),
    runJobs: () => runner.drain(),
    /** Runs the named sweeps, or all of them, and then the jobs that they queued. */
    async runSweeps(...names: string[]) {
      for (const sweep of shop.modules.flatMap(({ sweeps = [] }) => sweeps)) {
        if (names.length === 0 || names.includes(sweep.name)) await sweep.run(shop);
      }
      await runner.drain();
    },
  };
}
