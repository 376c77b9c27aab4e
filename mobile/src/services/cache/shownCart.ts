import { addLine, replaceLine } from '@giftshop/contract/cart/lines';
import type { CartLine, CartNotice } from '@giftshop/contract/cart/schemas';
import { aimedAt, type QueuedChange } from '../../store/cartQueue';

/** `queued` marks a gift that the server has not accepted yet, whole or in part. */
export type ShownLine = CartLine & { queued?: boolean };

interface Contents {
  lines: readonly ShownLine[];
  notices: CartNotice[];
}

const unknownFacts = { wasPrice: null, shownPercent: 0, stock: null, problem: null, delivery: [] };

function linesAfter({ lines }: Contents, { change, gift }: QueuedChange): readonly ShownLine[] {
  if (change.kind === 'clear') return [];
  if (change.kind === 'remove') return lines.filter(({ id }) => id !== change.lineId);
  if (change.kind === 'add' && gift) {
    const after = addLine<ShownLine>(lines, { ...unknownFacts, ...gift, id: change.id }).lines;
    return after.map((line) => (lines.includes(line) ? line : { ...line, queued: true }));
  }
  const before = change.kind === 'update' && lines.find(({ id }) => id === change.lineId);
  if (!before) return lines;
  const edited = gift ? { ...before, ...unknownFacts, ...gift, queued: true } : before;
  return replaceLine(lines, before, { ...edited, quantity: change.quantity ?? before.quantity }).lines;
}

function applyQueued(contents: Contents, queued: QueuedChange): Contents {
  const { change } = queued;
  const lines = linesAfter(contents, aimedAt(contents.lines, queued));
  const stands = (notice: CartNotice) =>
    !(change.kind === 'acknowledge' && change.noticeIds.includes(notice.id)) &&
    ('lineId' in notice ? lines.some(({ id }) => id === notice.lineId) : change.kind !== 'clear');
  return { lines, notices: contents.notices.filter(stands) };
}

/** The server's last answer as it will be once the queue has reached it. */
export const withQueued = (contents: Contents, queue: QueuedChange[]): Contents =>
  queue.reduce(applyQueued, contents);
