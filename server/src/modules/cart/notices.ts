import { randomUUID } from 'node:crypto';
import { maxCartLines, maxQuantity } from '@giftshop/contract/cart/limits';
import { isObtainable, type Overflow } from '@giftshop/contract/cart/lines';
import type { CartLine, CartNotice, LineProblem } from '@giftshop/contract/cart/schemas';
import { formatMoney } from '@giftshop/contract/money/format';
import { displayValue } from '@giftshop/contract/personalization/values';
import type { Site } from '@giftshop/contract/sites/schemas';
import { conflict } from '../../shop/refusal';
import type { PricedStyle } from './styles';
import type { StoredLine } from './tables';

/** Enough for a full guest cart that finds no room. */
const maxStoredNotices = 2 * maxCartLines;

type Stocked = Pick<CartLine, 'title' | 'stock'>;

const problemMessages: Record<LineProblem, (line: Stocked) => string> = {
  unavailable: ({ title }) => `${title} is no longer available.`,
  soldOut: ({ title }) => `${title} is sold out.`,
  notEnoughStock: ({ title, stock }) => `Only ${stock} left of ${title}.`,
  needsEdit: ({ title }) => `The options of ${title} have changed. Edit it before you order.`,
};

export const problemRefusal = (problem: LineProblem, { title, stock }: Stocked) =>
  conflict(problem, problemMessages[problem]({ title, stock }), { title, stock });

/** Names the new price, so that acknowledging one change cannot acknowledge the next. */
export const priceNoticeId = (lineId: string, price: number) => `${lineId}:${price}`;

export function noticesOfLine(line: CartLine, seenPrice: number, site: Site): CartNotice[] {
  const { id: lineId, title, problem, unitPrice } = line;
  const notices: CartNotice[] = [];
  if (problem) {
    notices.push({
      id: `${lineId}:${problem}`,
      kind: problem,
      lineId,
      title,
      message: problemMessages[problem](line),
    });
  }
  if (unitPrice !== seenPrice && isObtainable(line)) {
    notices.push({
      id: priceNoticeId(lineId, unitPrice),
      kind: 'priceChanged',
      lineId,
      title,
      from: seenPrice,
      to: unitPrice,
      message: `The price of ${title} changed from ${formatMoney(seenPrice, site)} to ${formatMoney(unitPrice, site)}.`,
    });
  }
  return notices;
}

export function withOverflow(
  notices: CartNotice[],
  overflow: Overflow | undefined,
  line: StoredLine,
  style: PricedStyle,
): CartNotice[] {
  if (!overflow) return notices;
  // The values tell this gift from others of its style, and let the shopper make it again.
  const values = style.fields.map((field) =>
    displayValue(field, line.personalization[field.id] ?? '', style.locale),
  );
  const shown = values.filter(Boolean).join(', ');
  const title = shown ? `${style.title} (${shown})` : style.title;
  const limit =
    overflow.kind === 'lineLimit' ? `A cart holds ${maxCartLines} lines` : `A line holds ${maxQuantity}`;
  const message = `${limit}, so ${overflow.quantity} of ${title} did not fit.`;
  return [...notices, { id: randomUUID(), title, message, ...overflow }].slice(-maxStoredNotices);
}
