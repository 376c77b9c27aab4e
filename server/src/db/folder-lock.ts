import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from '../config/startup-error';

function isAlive(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/**
 * Two processes on one embedded database lose commits. Each writes its own claim before it looks for others,
 * so two that start together cannot both win, and a killed one leaves nothing that blocks the next.
 */
export function lockFolder(folder: string): () => void {
  const claims = join(folder, 'lock');
  const drop = (pid: number) => rmSync(join(claims, String(pid)), { force: true });
  mkdirSync(claims, { recursive: true });
  writeFileSync(join(claims, String(process.pid)), '');
  const others = readdirSync(claims)
    .map(Number)
    .filter((pid) => pid > 0 && pid !== process.pid);
  const holder = others.find(isAlive);
  if (holder !== undefined) {
    drop(process.pid);
    throw new StartupError(
      `The data folder ${folder} is in use by process ${holder}. Stop it, or set another DATA_DIR.`,
    );
  }
  others.forEach(drop);
  return () => drop(process.pid);
}
