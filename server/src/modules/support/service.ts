import { dayMs } from '@giftshop/contract/calendar/dates';
import type { Page } from '@giftshop/contract/http/schemas';
import { photoKeysOf } from '@giftshop/contract/personalization/values';
import { maxMessagesPerThread, maxThreadsPerDay } from '@giftshop/contract/support/limits';
import type {
  AttachedDesign,
  DesignDraft,
  NewMessage,
  NewThread,
  StaffThreadQuery,
  SupportThread,
  ThreadSummary,
} from '@giftshop/contract/support/schemas';
import type { Db } from '../../db/database';
import type { Shopper } from '../../shop/caller';
import { later } from '../../shop/clock';
import { conflict, invalid, notFound, Refusal } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { lockAccount } from '../account/service';
import { productDetail } from '../catalog/service';
import { claimPhotos } from '../media/service';
import { queueUpdate } from '../notifications/updates';
import { findOrder } from '../orders/repository';
import { allSites, siteOf } from '../sites/service';
import * as repository from './repository';

const withTime = <Row extends { updatedAt: Date }>(row: Row) => ({
  ...row,
  updatedAt: row.updatedAt.toISOString(),
});

/** With a shopper, only their own. */
export async function readThread(db: Db, id: string, owner?: Shopper): Promise<SupportThread> {
  const thread = await repository.findThread(db, id);
  if (!thread || (owner && thread.userId !== owner.userId)) throw notFound('That thread');
  const messages = await repository.messagesOf(db, id);
  return { ...withTime(thread), messages: messages.map((row) => ({ ...row, at: row.at.toISOString() })) };
}

export const listThreads = async (shop: Shop, { userId }: Shopper): Promise<ThreadSummary[]> =>
  (await repository.threadsOf(shop.db, userId)).map(withTime);

export async function listThreadsForStaff(shop: Shop, query: StaffThreadQuery): Promise<Page<ThreadSummary>> {
  const { rows, total } = await repository.pageOfThreads(shop.db, query);
  return { items: rows.map(withTime), total };
}

async function copyDesign(shop: Shop, shopper: Shopper, draft: DesignDraft) {
  const {
    id: productId,
    siteId,
    title,
    variants,
    fields,
  } = await productDetail(shop, draft.productId, false);
  const style = variants.find(({ id }) => id === (draft.variantId ?? id));
  if (!style) throw notFound('That style');
  const photoKeys = await claimPhotos(shop, shop.db, shopper, photoKeysOf(fields, draft.personalization));
  // Someone else's photo is left out, or the thread would keep it alive and show it to staff as theirs.
  const kept = fields.filter((field) =>
    photoKeysOf([field], draft.personalization).every((key) => photoKeys.includes(key)),
  );
  const design: AttachedDesign = {
    productId,
    variantId: style.id,
    title,
    styleName: style.styleName,
    imageUrl: style.imageUrls[0] ?? null,
    artwork: style.artwork,
    fields,
    personalization: Object.fromEntries(
      Object.entries(draft.personalization).filter(([id]) => kept.some((field) => field.id === id)),
    ),
  };
  return { design, siteId, photoKeys };
}

/** Adds the shopper's message to the thread that `findThread` answers, unless it has arrived before. */
function receiveMessage(
  shop: Shop,
  shopper: Shopper,
  { messageId, body, photoKey }: NewMessage,
  findThread: (tx: Db, accountSiteId: string | null) => Promise<string>,
): Promise<SupportThread> {
  return shop.db.transaction(async (tx) => {
    const { siteId } = await lockAccount(tx, shopper.userId);
    const earlier = messageId && (await repository.threadIdOfMessage(tx, messageId));
    if (earlier) return readThread(tx, earlier, shopper);
    const threadId = await findThread(tx, siteId);
    if (photoKey && (await claimPhotos(shop, tx, shopper, [photoKey])).length === 0) {
      throw invalid('photoGone', 'That photo was not found. Upload it again.');
    }
    const at = shop.clock.now();
    await repository.insertMessage(tx, {
      id: messageId,
      threadId,
      fromStaff: false,
      body,
      photoKey: photoKey ?? null,
      at,
    });
    await repository.updateThread(tx, threadId, { status: 'open', updatedAt: at });
    return readThread(tx, threadId);
  });
}

export async function openThread(shop: Shop, shopper: Shopper, thread: NewThread): Promise<SupportThread> {
  const { userId } = shopper;
  const { topic, orderId = null } = thread;
  const gift = thread.design && (await copyDesign(shop, shopper, thread.design));
  return receiveMessage(shop, shopper, thread, async (tx, accountSiteId) => {
    const order = orderId ? await findOrder(tx, orderId) : undefined;
    if (orderId && order?.userId !== userId) throw notFound('That order');
    const now = shop.clock.now();
    if ((await repository.countThreadsSince(tx, userId, later(now, -dayMs))) >= maxThreadsPerDay) {
      throw new Refusal(429, 'tooManyThreads', `You can open ${maxThreadsPerDay} threads a day.`);
    }
    const siteId =
      order?.siteId ?? gift?.siteId ?? thread.siteId ?? accountSiteId ?? allSites(shop)[0]?.id ?? '';
    return repository.insertThread(tx, {
      userId,
      siteId: siteOf(shop, siteId).id,
      topic,
      status: 'open',
      orderId,
      design: gift?.design,
      photoKeys: gift?.photoKeys ?? [],
      createdAt: now,
      updatedAt: now,
    });
  });
}

export const writeAsShopper = (shop: Shop, shopper: Shopper, threadId: string, message: NewMessage) =>
  receiveMessage(shop, shopper, message, async (tx) => {
    if ((await readThread(tx, threadId, shopper)).messages.length >= maxMessagesPerThread) {
      throw conflict('threadFull', `A thread holds ${maxMessagesPerThread} messages. Open a new one.`);
    }
    return threadId;
  });

export function replyAsStaff(shop: Shop, threadId: string, body: string): Promise<SupportThread> {
  return shop.db.transaction(async (tx) => {
    const at = shop.clock.now();
    const thread = await repository.updateThread(tx, threadId, { status: 'answered', updatedAt: at });
    if (!thread) throw notFound('That thread');
    await repository.insertMessage(tx, { threadId, fromStaff: true, body, at });
    await queueUpdate(shop, tx, { userId: thread.userId, subjectId: threadId, update: 'supportReplied' });
    return readThread(tx, threadId);
  });
}

export async function closeThread(shop: Shop, threadId: string): Promise<SupportThread> {
  await repository.updateThread(shop.db, threadId, { status: 'closed', updatedAt: shop.clock.now() });
  return readThread(shop.db, threadId);
}
