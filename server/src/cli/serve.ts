import { productionSettings } from '../config/production-settings';
import { readSettings } from '../config/settings';
import { openProductionShop } from '../shop/open-production-shop';
import { checkPort, listen } from './listen';

export async function runServe(): Promise<void> {
  const settings = readSettings(productionSettings, process.env);
  await checkPort(settings);
  await listen(await openProductionShop(settings));
}
