import { StartupError } from '../config/startup-error';
import { settleFact } from '../db/facts';
import { createJobRunner, type JobRunner } from '../jobs/runner';
import { modules } from '../modules';
import type { Shop, ShopModule } from './shop';

export interface OpenShop {
  shop: Shop;
  runner: JobRunner;
  close(): Promise<void>;
}

type Parts = Omit<Shop, 'db' | 'jobs' | 'modules'>;

/** Migrates the database and starts every module. Workers and the HTTP server are the caller's to start. */
export async function openShop(parts: Parts, extraModules: ShopModule[] = []): Promise<OpenShop> {
  const { database, log, mode } = parts;
  const runner = createJobRunner(database, log);
  const shop: Shop = { ...parts, db: database.db, jobs: runner, modules: [...modules, ...extraModules] };

  await database.migrate();
  const storedMode = await settleFact(shop.db, 'mode', mode);
  if (storedMode !== mode) {
    await database.close();
    throw new StartupError(
      `This database belongs to a ${storedMode} shop and cannot be opened as a ${mode} shop.`,
    );
  }

  const tasks = shop.modules.flatMap(({ workers = [], sweeps = [] }) => [
    ...workers.map(({ name, run }) => ({ name, run: (data: object) => run(shop, data) })),
    ...sweeps.map(({ name, cron, run }) => ({ name, cron, run: () => run(shop) })),
  ]);
  await database.alone(() => runner.open(tasks));
  const stops: (() => unknown)[] = [];
  for (const module of shop.modules) if (module.start) stops.unshift(await module.start(shop));

  return {
    shop,
    runner,
    async close() {
      await runner.stop();
      for (const stop of stops) await stop();
      await database.close();
    },
  };
}
