import { isSameGift } from '@giftshop/contract/cart/lines';
import type { CartChange, LineItem } from '@giftshop/contract/cart/schemas';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { cartKey, onCartAnswer, syncCart } from '../services/api/cart';
import type { ApiError } from '../services/api/errors';
import { queryClient } from '../services/cache/queryClient';
import { newId } from '../services/device/ids';
import { useCartQueue, type CartGift, type QueuedChange } from '../store/cartQueue';
import { forgetCheckout } from '../store/checkout';
import { toast } from '../store/overlays';
import { useSession } from '../store/session';
import { useSiteStore } from '../store/site';
import { errorText, toastError } from './errors';
import { useResending } from './network';
import { expireSuggestions } from './suggestions';

/** How long a form waits for the server before it tells the shopper that the gift is queued. */
const patienceMs = 4000;

/** A failure leaves the queue as it is, and the cart shows that. */
const trySync = () => syncCart().catch(() => undefined);

function enqueue(change: CartChange, about?: Pick<QueuedChange, 'gift' | 'target'>): Promise<void> {
  const siteId = useSiteStore.getState().site?.id;
  const ofAccount = useSession.getState().token !== null;
  if (siteId)
    useCartQueue.setState(({ queue }) => ({ queue: [...queue, { siteId, change, ofAccount, ...about }] }));
  return trySync();
}

/** By change id: the forms that are waiting to show a refusal beside their fields. */
const waiting = new Map<string, (refusal?: ApiError) => void>();

function submit(change: CartChange, gift: CartGift): Promise<'saved' | 'queued'> {
  return new Promise((resolve, reject) => {
    const giveUp = () => waiting.delete(change.id) && resolve('queued');
    const timer = setTimeout(giveUp, onlineManager.isOnline() ? patienceMs : 0);
    waiting.set(change.id, (refusal) => (refusal ? reject(refusal) : resolve('saved')));
    void enqueue(change, { gift }).then(() => {
      clearTimeout(timer);
      giveUp();
    });
  });
}

/** Rejects with the server's refusal. Without an answer the gift stays queued, through a restart too. */
export function addToCart(gift: CartGift) {
  const { variantId, quantity, personalization } = gift;
  return submit({ id: newId(), kind: 'add', variantId, quantity, personalization }, gift);
}

export function editCartLine(lineId: string, gift: CartGift) {
  const { variantId, quantity, personalization } = gift;
  return submit({ id: newId(), kind: 'update', lineId, variantId, quantity, personalization }, gift);
}

const targeting = ({ variantId, personalization, quantity }: LineItem) => ({
  target: { variantId, personalization, quantity },
});

export const setQuantity = (line: LineItem, quantity: number) =>
  void enqueue({ id: newId(), kind: 'update', lineId: line.id, quantity }, targeting(line));

/** An add that is still queued stays in the queue: the server may have it, and only its answer be lost. */
export const removeCartLine = (line: LineItem) =>
  void enqueue({ id: newId(), kind: 'remove', lineId: line.id }, targeting(line));

export const acknowledgeNotices = (noticeIds: string[]) =>
  void enqueue({ id: newId(), kind: 'acknowledge', noticeIds });

/** Call it before the site changes. */
export function emptyCart(): void {
  forgetCheckout();
  void enqueue({ id: newId(), kind: 'clear' });
}

const isToBeRemoved = (gift: CartGift) =>
  useCartQueue
    .getState()
    .queue.some(({ change, target }) => change.kind === 'remove' && target && isSameGift(target, gift));

function hearAnswer({ change, gift, siteId, ofAccount }: QueuedChange, refusal?: ApiError): void {
  const form = waiting.get(change.id);
  waiting.delete(change.id);
  form?.(refusal);
  if (!refusal) {
    if (change.kind === 'add') void expireSuggestions();
    return;
  }
  void queryClient.invalidateQueries({ queryKey: cartKey(siteId) });
  if (form) return;
  if (!gift) return toastError(refusal);
  if (isToBeRemoved(gift)) return;
  const refusedGift = { id: change.id, siteId, gift, ofAccount, reason: errorText(refusal) };
  useCartQueue.setState(({ refused }) => ({ refused: [...refused, refusedGift] }));
  toast(t('cart.refused', { title: gift.title }), { tone: 'danger' });
}

/** Keeps trying for as long as the server has something to be told. */
export function useCartSync(): void {
  useEffect(() => onCartAnswer(hearAnswer), []);
  useResending(
    trySync,
    useSession((session) => session.guestDeviceId),
  );
}
