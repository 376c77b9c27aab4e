import { randomUUID } from 'node:crypto';
import { dayMs } from '@giftshop/contract/calendar/dates';
import type { Upload } from '@giftshop/contract/media/schemas';
import type { Db } from '../../db/database';
import type { Queue } from '../../jobs/queue';
import type { StaffMember, Visitor } from '../../shop/caller';
import { fromNow } from '../../shop/clock';
import { notFound, Refusal } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { cleanImage, shrinkToWebp } from './clean-image';
import { pictureLane } from './image-work';
import {
  countUploadsSince,
  deletePhotos,
  disownPhotos,
  findPhoto,
  insertPhoto,
  keepPhotos,
  lockDuePhotos,
} from './repository';

type Viewer = Visitor | StaffMember;

const halfHourMs = 1_800_000;
/** How long a photo may wait in a draft on the phone. */
const draftDays = 14;
const uploadsPerDay = { guest: 30, shopper: 200, staff: Infinity };
const batchSize = 200;

export async function savePhoto(shop: Shop, owner: Viewer, upload: Buffer): Promise<Upload> {
  const quota = uploadsPerDay[owner.kind];
  if (owner.kind !== 'staff' && (await countUploadsSince(shop.db, owner, fromNow(shop, -dayMs))) >= quota) {
    const advice = owner.kind === 'guest' ? 'Sign in to add more.' : 'Try again tomorrow.';
    throw new Refusal(429, 'uploadQuota', `You can add ${quota} photos a day. ${advice}`);
  }
  const { bytes, format, width, height } = await cleanImage(upload);
  const key = randomUUID();
  // The row comes first: a file without one would never expire.
  await insertPhoto(shop.db, {
    key,
    userId: owner.kind === 'shopper' ? owner.userId : null,
    deviceId: owner.kind === 'guest' ? owner.deviceId : null,
    format,
    width,
    height,
    createdAt: shop.clock.now(),
    keepUntil: fromNow(shop, draftDays * dayMs),
  });
  await shop.mediaStore.put(key, bytes);
  return { key, width, height };
}

export async function describePhoto(shop: Shop, viewer: Viewer, key: string) {
  const photo = await findPhoto(shop.db, key, viewer);
  if (!photo) throw notFound('That photo');
  return photo;
}

/** The photo as stored, or as WebP no wider than `maxWidth`. */
export async function readPhoto(shop: Shop, viewer: Viewer, key: string, maxWidth?: number) {
  const { format } = await describePhoto(shop, viewer, key);
  const bytes = await shop.mediaStore.get(key);
  if (!bytes) throw notFound('That photo');
  if (!maxWidth) return { bytes, type: `image/${format}` };
  return { bytes: await pictureLane.run(() => shrinkToWebp(bytes, maxWidth)), type: 'image/webp' };
}

/** Answers those of the keys that are the caller's own, and keeps them from expiring while they are put to use. */
export async function claimPhotos(shop: Shop, db: Db, owner: Viewer, keys: string[]): Promise<string[]> {
  return keys.length === 0 ? [] : keepPhotos(db, keys, fromNow(shop, draftDays * dayMs), owner);
}

export const expiryQueue: Queue<object> = { name: 'expire-photos-now' };

export async function erasePhotosOf(shop: Shop, tx: Db, userId: string): Promise<void> {
  await disownPhotos(tx, userId, shop.clock.now());
  await shop.jobs.send(tx, expiryQueue, {});
}

async function expireBatch(shop: Shop, tx: Db): Promise<number> {
  const due = await lockDuePhotos(tx, shop.clock.now(), batchSize);
  if (due.length === 0) return 0;
  const keys = due.map(({ key }) => key);
  const used = new Set<string>();
  for (const module of shop.modules)
    for (const key of (await module.photosInUse?.(tx, keys)) ?? []) used.add(key);

  const unused = keys.filter((key) => !used.has(key));
  await deletePhotos(tx, unused);
  await Promise.all(unused.map((key) => shop.mediaStore.remove(key)));
  await keepPhotos(tx, keys, fromNow(shop, draftDays * dayMs));
  // A deleted account's photo goes as soon as its last order lets go of it.
  const ownerless = due.filter(({ userId, deviceId }) => !userId && !deviceId).map(({ key }) => key);
  await keepPhotos(tx, ownerless, fromNow(shop, halfHourMs));
  return due.length;
}

/** Removes the uploads that are due and that no cart, order or message uses. */
export async function expirePhotos(shop: Shop): Promise<void> {
  let found: number;
  do found = await shop.db.transaction((tx) => expireBatch(shop, tx));
  while (found === batchSize);
}
