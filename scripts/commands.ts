import { spawn } from 'node:child_process';
import { once } from 'node:events';

const expoOffline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const secondsSince = (start: number) => Math.round((performance.now() - start) / 1000);

/** Runs a command of ours and answers its output. A long one reports that it is still at work. */
export async function runStep(title: string, command: string, env: NodeJS.ProcessEnv = {}): Promise<string> {
  const start = performance.now();
  console.error(`${title}...`);
  const ticker = setInterval(() => console.error(`${title}: ${secondsSince(start)} s so far`), 30_000);
  const child = spawn(command, {
    shell: true,
    env: { ...process.env, ...expoOffline, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => chunks.push(chunk));
  const [code] = (await once(child, 'close').finally(() => clearInterval(ticker))) as [number];
  const output = Buffer.concat(chunks).toString();
  if (code !== 0) throw new Error(`${title} failed (${command})\n${output}`);
  console.error(`${title}: done in ${secondsSince(start)} s`);
  return output;
}
