import { addDays, type CalendarDate } from '../calendar/dates';
import { siteDate } from '../calendar/site-time';
import type { OrderStatus } from '../orders/status';

export const returnDays = 99;
export const maxReturnNoteLength = 1000;

export const returnKinds = ['return', 'exchange'] as const;
export type ReturnKind = (typeof returnKinds)[number];

/** What the app offers. The API takes any short text. */
export const returnReasons = [
  'damaged',
  'personalization',
  'notAsExpected',
  'late',
  'changedMind',
  'other',
] as const;
export const isKnownReason = (reason: string): reason is (typeof returnReasons)[number] =>
  returnReasons.some((known) => known === reason);

export const returnStatuses = [
  'requested',
  'approved',
  'rejected',
  'received',
  'refunded',
  'exchangeShipped',
] as const;
export type ReturnStatus = (typeof returnStatuses)[number];

/** Every way in which a request's status can change. */
export const returnMoves = {
  approve: { from: ['requested'], to: 'approved' },
  /** Also after approval, for goods that never come back. */
  reject: { from: ['requested', 'approved'], to: 'rejected' },
  receive: { from: ['approved'], to: 'received' },
  shipExchange: { from: ['received'], to: 'exchangeShipped' },
  /** Also for an exchange that the shop can no longer make. */
  refund: { from: ['received'], to: 'refunded' },
} as const satisfies Record<string, { from: ReturnStatus[]; to: ReturnStatus }>;
export type ReturnMove = keyof typeof returnMoves;

export const movesOf = ({ kind, status }: { kind: ReturnKind; status: ReturnStatus }): ReturnMove[] =>
  (Object.keys(returnMoves) as ReturnMove[]).filter(
    (move) =>
      returnMoves[move].from.some((from) => from === status) &&
      (move !== 'shipExchange' || kind === 'exchange'),
  );

export const isOpenReturn = (status: ReturnStatus) => movesOf({ kind: 'return', status }).length > 0;

export interface ReturnableOrder {
  status: OrderStatus;
  deliveredAt: string | Date | null;
  createdAt: string | Date;
  timeZone: string;
}

/** Day 99 on the site's calendar, which still counts. Null for an order that has not left the shop. */
export function lastReturnDay({
  status,
  deliveredAt,
  createdAt,
  timeZone,
}: ReturnableOrder): CalendarDate | null {
  if (status !== 'shipped' && status !== 'delivered') return null;
  return addDays(siteDate(new Date(deliveredAt ?? createdAt), timeZone), returnDays);
}

export function isInReturnWindow(order: ReturnableOrder, now: Date): boolean {
  const lastDay = lastReturnDay(order);
  return lastDay !== null && siteDate(now, order.timeZone) <= lastDay;
}

/** The lines that have no open request and have not been refunded. A replacement can come back in its turn. */
export function returnableLines<Line extends { id: string }>(
  lines: Line[],
  requests: { status: ReturnStatus; lineIds: string[] }[],
): Line[] {
  const taken = new Set(
    requests.flatMap(({ status, lineIds }) => (isOpenReturn(status) || status === 'refunded' ? lineIds : [])),
  );
  return lines.filter(({ id }) => !taken.has(id));
}

/** What was paid for the lines, whatever they cost today. */
export const refundFor = (lines: { unitPrice: number; quantity: number }[]) =>
  lines.reduce((sum, { unitPrice, quantity }) => sum + unitPrice * quantity, 0);
