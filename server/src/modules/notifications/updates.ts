import { randomUUID } from 'node:crypto';
import type { Content } from '@giftshop/contract/notifications/schemas';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop/shop';
import { findOrder, linesOfOrders } from '../orders/repository';
import { siteOf } from '../sites/service';
import { sendExempt, siteOfShopper } from './gate';
import { updateQueue, type UpdateJob } from './queues';
import { wordOrderUpdate, wordSupportReply } from './wording/updates';

/** Tells a shopper of their order, return or support thread, if the caller's transaction commits. */
export function queueUpdate(shop: Shop, tx: Db, job: Omit<UpdateJob, 'eventId' | 'at'>): Promise<void> {
  return shop.jobs.send(tx, updateQueue, {
    ...job,
    eventId: randomUUID(),
    at: shop.clock.now().toISOString(),
  });
}

async function contentOf(shop: Shop, { userId, update, subjectId }: UpdateJob): Promise<Content | undefined> {
  if (update === 'supportReplied') {
    const site = await siteOfShopper(shop, shop.db, userId);
    return site && { ...wordSupportReply(site), link: `/support/${subjectId}`, imageUrl: null };
  }
  const order = await findOrder(shop.db, subjectId);
  if (!order) return undefined;
  const [line] = await linesOfOrders(shop.db, [order.id]);
  const words = wordOrderUpdate(siteOf(shop, order.siteId), order, update);
  // A personalized gift's catalogue picture bears an example's name, which would look like a wrong order.
  const imageUrl = line?.fields.length === 0 ? line.imageUrl : null;
  return { ...words, link: `/orders/${order.id}`, imageUrl };
}

export async function sendUpdate(shop: Shop, job: UpdateJob): Promise<void> {
  const content = await contentOf(shop, job);
  if (!content) return;
  await sendExempt(shop, {
    userId: job.userId,
    kind: 'orderUpdates',
    reason: job.update === 'supportReplied' ? 'support' : 'order',
    topic: `update:${job.eventId}`,
    content,
    sentAt: new Date(job.at),
  });
}
