import type { Db } from '../db/database';

/** Names a queue and the data of its jobs. Declared apart from its worker, so that senders import no handler. */
export interface Queue<Data extends object> {
  name: string;
  /** Carries the type only. */
  data?: Data;
}

export interface Jobs {
  /** Queues in the caller's transaction, so a job exists exactly when its cause does. It may run more than once. */
  send<Data extends object>(tx: Db, queue: Queue<Data>, ...jobs: Data[]): Promise<void>;
  /** After the commit: has this process look at the queue now, not at its next turn. */
  hurry(queue: Queue<object>): void;
  /** How many jobs wait in each queue. */
  backlog(): Promise<[queue: string, count: number][]>;
}
