import { createLog } from '../config/log';
import { demoSettings, readSettings } from '../config/settings';
import { settleFact } from '../db/facts';
import { openDatabase } from '../db/open';
import { refreshSites } from '../modules/sites/service';
import { clockStartingAt } from '../shop/clock';
import type { ShopData } from '../shop/shop';

/** Opens the database that the settings name for one command. It loads no server, job queue or adapter. */
export async function withShop<Result>(work: (shop: ShopData) => Promise<Result>): Promise<Result> {
  const settings = readSettings(demoSettings, process.env);
  const database = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  try {
    await database.migrate();
    // A database says which kind it is. A new one is for production if a production setting is given.
    const ifNew = settings.DATABASE_URL && process.env.SMTP_URL ? 'production' : 'demo';
    const isDemo = (await settleFact(database.db, 'mode', ifNew)) === 'demo';
    const shop = {
      database,
      db: database.db,
      clock: clockStartingAt(isDemo ? settings.DEMO_NOW : undefined),
    };
    if (isDemo) await (await import('../sample/sites')).setUpSampleSites(shop);
    await refreshSites(shop);
    return await work(shop);
  } finally {
    await database.close();
  }
}
