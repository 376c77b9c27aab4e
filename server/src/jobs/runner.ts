import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { queryRows, type RawSql } from '../db/database';
import type { Jobs } from './queue';

export interface Task {
  name: string;
  cron?: string;
  run(data: object): Promise<unknown>;
}

export interface JobRunner extends Jobs {
  /** Creates the queues. Sending works from here on. */
  open(tasks: Task[]): Promise<void>;
  startWorking(): Promise<void>;
  /** Runs what is queued, and what that queues, to the end. For a shop whose workers are not started. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

const batchSize = 25;

export function createJobRunner(database: RawSql, log: Logger): JobRunner {
  // Maintenance is what hands a killed process's jobs to another.
  const boss = new PgBoss({ db: database, maintenanceIntervalSeconds: 20 });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  let known: Task[] = [];
  let working = false;
  const loops: Promise<void>[] = [];
  const sleepers = new Map<string, () => void>();

  /** Jobs fail one by one: pg-boss's own workers would fail the whole batch with them. */
  async function runBatch(task: Task, onError: (error: unknown) => void): Promise<number> {
    const jobs = await boss.fetch<object>(task.name, { batchSize });
    const done: string[] = [];
    for (const job of jobs) {
      try {
        await task.run(job.data);
        done.push(job.id);
      } catch (error) {
        await boss.fail(task.name, job.id);
        onError(error);
      }
    }
    // Deleted, where pg-boss would archive it for a week: its data can name an account that is gone by then.
    if (done.length > 0) await boss.deleteJob(task.name, done);
    return jobs.length;
  }

  const rest = (name: string, ms: number) =>
    new Promise<void>((resolve) => {
      const wake = () => {
        clearTimeout(timer);
        sleepers.delete(name);
        resolve();
      };
      const timer = setTimeout(wake, ms);
      sleepers.set(name, wake);
    });

  async function work(task: Task) {
    const report = (err: unknown) => log.error({ err, job: task.name }, 'A job failed');
    while (working) {
      const count = await runBatch(task, report).catch(report);
      if (working) await rest(task.name, count === batchSize ? 0 : task.cron ? 5000 : 400);
    }
  }

  return {
    async open(tasks) {
      known = tasks;
      await boss.start();
      const existing = new Set((await boss.getQueues()).map(({ name }) => name));
      for (const { name, cron } of tasks.filter((task) => !existing.has(task.name))) {
        // A sweep is not retried or piled up: its next turn does the same work.
        const options = cron
          ? { policy: 'short' as const, retryLimit: 0, expireInSeconds: 900 }
          : { retryLimit: 12, retryDelay: 2, retryBackoff: true, expireInSeconds: 60 };
        await boss.createQueue(name, { name, ...options });
      }
    },
    async send(tx, { name }, ...jobs) {
      if (!known.some((task) => task.name === name))
        throw new Error(`No worker is listed for the queue ${name}`);
      const db: RawSql = {
        executeSql: async (text, values) => ({ rows: await queryRows(tx, text, values) }),
      };
      if (jobs.length > 0)
        await boss.insert(
          jobs.map((data) => ({ name, data })),
          { db },
        );
    },
    hurry: ({ name }) => sleepers.get(name)?.(),
    backlog: () =>
      Promise.all(
        known.map(async ({ name }): Promise<[string, number]> => [name, await boss.getQueueSize(name)]),
      ),
    async startWorking() {
      working = true;
      for (const task of known) {
        if (task.cron) await boss.schedule(task.name, task.cron);
        loops.push(work(task));
      }
    },
    async drain() {
      const rethrow = (error: unknown) => {
        throw error;
      };
      for (let ran = 1; ran > 0;) {
        ran = 0;
        for (const task of known) if (!task.cron) ran += await runBatch(task, rethrow);
      }
    },
    async stop() {
      working = false;
      sleepers.forEach((wake) => wake());
      await Promise.all(loops);
      await boss.stop({ graceful: false, wait: true });
    },
  };
}
