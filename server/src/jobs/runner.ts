import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { queryRows, type RawSql } from '../db/database';
import { repeat } from '../shop/repeat';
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
const pollMs = 300;

export function createJobRunner(database: RawSql, log: Logger): JobRunner {
  // Maintenance is what hands a killed process's jobs to another.
  const boss = new PgBoss({ db: database, maintenanceIntervalSeconds: 20 });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  let known: Task[] = [];
  /** Set while this process works. */
  let stopPolling: (() => Promise<void>) | undefined;
  const busy = new Map<string, Promise<void>>();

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

  async function workOff(task: Task) {
    const report = (err: unknown) => log.error({ err, job: task.name }, 'A job failed');
    while (stopPolling && (await runBatch(task, report).catch(report)) === batchSize);
  }

  function hurry({ name }: { name: string }) {
    const task = known.find((it) => it.name === name);
    if (!task || busy.has(name)) return;
    busy.set(
      name,
      workOff(task).finally(() => busy.delete(name)),
    );
  }

  /** One question for all queues: a fetch from each would keep an idle shop busy. */
  async function poll() {
    const { rows } = await database.executeSql(
      `select distinct name from pgboss.job where state < 'active' and start_after < now()`,
    );
    (rows as { name: string }[]).forEach(hurry);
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
    hurry,
    backlog: () =>
      Promise.all(
        known.map(async ({ name }): Promise<[string, number]> => [name, await boss.getQueueSize(name)]),
      ),
    async startWorking() {
      for (const { name, cron } of known) if (cron) await boss.schedule(name, cron);
      stopPolling = repeat({ log }, pollMs, poll);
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
      const stopped = stopPolling?.();
      stopPolling = undefined;
      await Promise.all([stopped, ...busy.values()]);
      await boss.stop({ graceful: false, wait: true });
    },
  };
}
