import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type ShopProcess = ReturnType<typeof spawnShop>;

/** The built command line as a process of its own, as an operator runs it. */
export function spawnShop(env: NodeJS.ProcessEnv, ...command: string[]) {
  const child = spawn(process.execPath, ['bin/giftshop.js', ...command], {
    // Playwright forces colours, and Node prints a warning if NO_COLOR is set as well.
    env: { ...process.env, FORCE_COLOR: undefined, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const lines: string[] = [];
  const readers = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }).on('line', (line) => lines.push(line)),
  );
  const exited = once(child, 'close').then(([code]) => code as number | null);

  /** The first line of output that matches, whether it has come yet or not. */
  const printed = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const look = (line: string) => {
        const match = pattern.exec(line);
        if (match) resolve(match);
      };
      lines.forEach(look);
      for (const reader of readers) reader.on('line', look);
      void exited.then(() => reject(new Error(`The shop stopped:\n${lines.join('\n')}`)));
    });

  return {
    pid: child.pid ?? 0,
    lines,
    exited,
    printed,
    /** Answers its address once it serves. */
    serving: async () => (await printed(/(?<=^The shop is at )\S+/))[0],
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited),
  };
}
