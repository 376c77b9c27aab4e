import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { StartupError } from '../config/startup-error';

async function runTool(tool: string, databaseUrl: string, args: string[]) {
  // Any user of the machine can read a command's arguments, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await promisify(execFile)(
    tool,
    ['--no-password', '--no-owner', '--no-acl', `--dbname=${url.href}`, ...args],
    { env },
  ).catch(({ code, stderr }: { code?: string; stderr?: string }) => {
    throw new StartupError(
      code === 'ENOENT' ? `${tool} is not on PATH. Install PostgreSQL's client.` : stderr?.trim(),
    );
  });
}

export const dumpDatabase = (url: string, file: string) =>
  runTool('pg_dump', url, ['--format=custom', `--file=${file}`]);

export const loadDump = (url: string, file: string) =>
  runTool('pg_restore', url, ['--single-transaction', file]);
