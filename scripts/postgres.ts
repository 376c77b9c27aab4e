import { execFile } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';
import { canInstallPackages, findOnPath, installPackage, isRoot } from './system-packages';

const run = promisify(execFile);
const debianHome = '/usr/lib/postgresql';

function findPrograms(): string | undefined {
  const debian = existsSync(debianHome)
    ? readdirSync(debianHome).map((version) => join(debianHome, version, 'bin/initdb'))
    : [];
  const initdb = findOnPath('initdb') ?? debian.findLast(existsSync);
  return initdb && dirname(realpathSync(initdb));
}

/** The folder of PostgreSQL's programs. They are installed first where that is possible. */
export async function ensurePostgres(): Promise<string> {
  if (!findPrograms() && canInstallPackages()) await installPackage('postgresql');
  const programs = findPrograms();
  if (!programs) throw new Error('PostgreSQL is needed: install it and put initdb on PATH.');
  return programs;
}

/** PostgreSQL refuses to run as root. */
async function unprivileged() {
  if (!isRoot) return undefined;
  const idOf = async (flag: string) => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throw-away server on loopback. `durable: false` skips fsync, which is right for tests but not for benchmarks. */
export async function startPostgres({ durable = true } = {}) {
  const programs = await ensurePostgres();
  const folder = mkdtempSync(join(tmpdir(), 'giftshop-postgres-'));
  const owner = await unprivileged();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const call = (program: string, ...args: string[]) =>
    run(join(programs, program), ['-D', folder, ...args], { ...owner, cwd: folder });
  const port = await freePort();
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=200 -c shared_buffers=512MB -c fsync=${durable}`;
  const start = () => call('pg_ctl', '-l', join(folder, 'log'), '-o', options, '-w', 'start');
  const halt = () => call('pg_ctl', '-m', 'immediate', '-w', 'stop');

  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops without a checkpoint, as a crash would, and starts again. */
    crash: () => halt().then(start),
    async stop() {
      await halt();
      rmSync(folder, { recursive: true });
    },
  };
}
