import { minuteMs } from '../calendar/dates';

export const orderStatuses = [
  'pendingPayment',
  'paid',
  'inProduction',
  'shipped',
  'delivered',
  'cancelled',
  'paymentFailed',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const maxOrderNoteLength = 300;
export const paymentWindowMs = 60 * minuteMs;

/** Every way in which an order's status can change. */
export const orderMoves = {
  pay: { from: ['pendingPayment'], to: 'paid' },
  failPayment: { from: ['pendingPayment'], to: 'paymentFailed' },
  expire: { from: ['pendingPayment'], to: 'cancelled' },
  cancel: { from: ['pendingPayment', 'paid'], to: 'cancelled' },
  startProduction: { from: ['paid'], to: 'inProduction' },
  /** The shop cannot make the order. */
  refund: { from: ['paid', 'inProduction'], to: 'cancelled' },
  ship: { from: ['paid', 'inProduction'], to: 'shipped' },
  deliver: { from: ['shipped'], to: 'delivered' },
} as const satisfies Record<string, { from: OrderStatus[]; to: OrderStatus }>;
export type OrderMove = keyof typeof orderMoves;

export const canMove = (status: OrderStatus, move: OrderMove) =>
  orderMoves[move].from.some((from) => from === status);

/** Nothing more will be made or sent. */
export const isClosed = (status: OrderStatus) =>
  Object.values(orderMoves).every(({ from }) => from.every((open) => open !== status));

export const isCalledOff = ({ status }: { status: OrderStatus }) =>
  status === 'cancelled' || status === 'paymentFailed';
