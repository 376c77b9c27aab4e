import type { Cart } from '@giftshop/contract/cart/schemas';
import { onlineManager } from '@tanstack/react-query';
import { advanceQueue, useCartQueue, type QueuedChange } from '../../store/cartQueue';
import { forgetGuestDevice, useSession } from '../../store/session';
import { useSiteStore } from '../../store/site';
import { keepAnswer } from '../cache/keepAnswer';
import { takingTurns } from '../turns';
import { api } from './client';
import { ApiError, isRefusal } from './errors';

export const cartKey = (siteId: string) => ['cart', siteId];

type AnswerListener = (queued: QueuedChange, refusal?: ApiError) => void;
const answerListeners = new Set<AnswerListener>();

export function onCartAnswer(listener: AnswerListener): () => void {
  answerListeners.add(listener);
  return () => answerListeners.delete(listener);
}

async function keep(cart: Cart, answeredId?: string): Promise<void> {
  await keepAnswer(cartKey(cart.siteId), cart);
  advanceQueue(cart.lines, answeredId);
}

async function send(queued: QueuedChange): Promise<void> {
  let refusal: ApiError | undefined;
  try {
    await keep(
      await api.put<Cart>('/cart', { siteId: queued.siteId, changes: [queued.change] }),
      queued.change.id,
    );
  } catch (error) {
    // After a 401 the change waits for the shopper to sign in again.
    if (!isRefusal(error) || error.status === 401) throw error;
    refusal = error;
    advanceQueue([], queued.change.id);
  }
  answerListeners.forEach((listener) => listener(queued, refusal));
}

async function sendAll(): Promise<void> {
  for (;;) {
    const { token, guestDeviceId } = useSession.getState();
    const next = useCartQueue.getState().queue.find(({ ofAccount }) => token || !ofAccount);
    if (!guestDeviceId && !next) return;
    if (!onlineManager.isOnline()) throw new ApiError('offline', 'The phone is offline.', 0);
    if (guestDeviceId) {
      const siteId = useSiteStore.getState().site?.id;
      await keep(await api.post<Cart>('/cart/merge', { deviceId: guestDeviceId, siteId }));
      forgetGuestDevice();
    } else if (next) await send(next);
  }
}

const inTurn = takingTurns();

/**
 * Merges the guest's cart if that is due, then sends the queued changes in order. It rejects when the server cannot
 * be reached; the server skips a change that it has seen, so whatever is left is safe to send again.
 */
export const syncCart = () => inTurn(sendAll);

/** Reads after the queue is empty, so that no change is counted both in the answer and in the queue. */
export async function fetchCart(site: string, signal: AbortSignal): Promise<Cart> {
  await syncCart();
  return api.get<Cart>('/cart', { params: { site }, signal });
}
