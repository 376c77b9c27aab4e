import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runStep } from './commands';
import { freePort } from './free-port';
import { findOnPath } from './system-packages';

const ownCopy = resolve('.cache/seaweedfs/bin/weed');

export const findSeaweed = () => findOnPath('weed') ?? (existsSync(ownCopy) ? ownCopy : undefined);

/** Installs it from conda-forge where micromamba is at hand. Answers whether there is one now. */
export async function ensureSeaweed(): Promise<boolean> {
  if (!findSeaweed() && findOnPath('micromamba')) {
    await runStep(
      'Installing SeaweedFS',
      'micromamba create -q -y -p ./.cache/seaweedfs -c conda-forge seaweedfs',
    );
  }
  return findSeaweed() !== undefined;
}

/** A throw-away S3-compatible store on loopback, with the settings that reach it. */
export async function startSeaweed(program: string) {
  const folder = mkdtempSync(join(tmpdir(), 'giftshop-s3-'));
  const credentials = { accessKey: 'giftshop', secretKey: randomUUID() };
  const identities = [
    { name: 'giftshop', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const s3Port = await freePort();
  const flags = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-dir=.',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=16',
    '-volume.max=40',
  ];
  flags.push('-s3', '-s3.config=s3.json', `-s3.port=${s3Port}`, '-s3.port.iceberg=0');
  for (const name of [
    'master.port',
    'master.port.grpc',
    'volume.port',
    'volume.port.grpc',
    'filer.port',
    'filer.port.grpc',
    's3.port.grpc',
  ]) {
    flags.push(`-${name}=${await freePort()}`);
  }
  const server = spawn(program, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const exited = once(server, 'exit');
  const stop = async () => {
    server.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true });
  };

  const endpoint = `http://127.0.0.1:${s3Port}`;
  for (let tries = 0; !(await fetch(endpoint).catch(() => null)); tries += 1) {
    if (tries === 300) await stop().then(() => Promise.reject(new Error('SeaweedFS did not start')));
    await sleep(200);
  }
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: 'giftshop',
    S3_ACCESS_KEY: credentials.accessKey,
    S3_SECRET_KEY: credentials.secretKey,
  };
  return { env, stop };
}
