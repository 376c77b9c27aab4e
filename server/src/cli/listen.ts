import { once } from 'node:events';
import { createServer } from 'node:net';
import { buildApp } from '../app';
import type { Settings } from '../config/settings';
import { StartupError } from '../config/startup-error';
import { addFirstStaff } from '../modules/staff/accounts';
import type { OpenShop } from '../shop/open-shop';

/** Fails before the slow work of a first start, not after it. */
export async function checkPort({ PORT, HOST }: Settings): Promise<void> {
  const probe = createServer().listen(PORT, HOST);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what uses it, or set another PORT.`
        : `Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
    );
  });
  await once(probe.close(), 'close');
}

/** Serves until the process is told to stop, then lets requests and jobs finish. */
export async function listen({ shop, runner, close }: OpenShop): Promise<void> {
  const app = await buildApp(shop);
  const first = await addFirstStaff(shop);
  if (first)
    console.log(`Staff sign-in, shown only now: username ${first.username}, password ${first.password}`);
  const address = await app.listen({ port: shop.settings.PORT, host: shop.settings.HOST });
  await runner.startWorking();
  console.log(`The shop is at ${address} and the staff console at ${address}/admin`);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await app.close();
  await close();
}
