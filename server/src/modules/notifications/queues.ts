import type { Queue } from '../../jobs/queue';
import type { Update } from './wording/updates';

export const campaignQueue: Queue<{ campaignId: string }> = { name: 'send-campaign' };

export const welcomeQueue: Queue<{ userId: string }> = { name: 'welcome-subscriber' };

export interface UpdateJob {
  /** The same for every run of the job, so that it tells the shopper once. */
  eventId: string;
  userId: string;
  update: Update;
  /** The order's id or, for a reply, the support thread's. */
  subjectId: string;
  at: string;
}

export const updateQueue: Queue<UpdateJob> = { name: 'send-update' };
