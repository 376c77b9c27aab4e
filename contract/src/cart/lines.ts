import { shippingFee } from '../delivery/calculator';
import type { Personalization } from '../personalization/schemas';
import type { ShippingMethod } from '../sites/schemas';
import { maxCartLines, maxQuantity } from './limits';
import type { LineItem, LineProblem, Totals } from './schemas';

type Gift = Pick<LineItem, 'variantId' | 'personalization' | 'quantity'>;

function isSamePersonalization(a: Personalization, b: Personalization): boolean {
  const ids = Object.keys(a);
  return ids.length === Object.keys(b).length && ids.every((id) => a[id] === b[id]);
}

/** A line is a style with its normalized values, so "Ava" and "AVA" are two lines. */
export const isSameGift = (a: Gift, b: Gift) =>
  a.variantId === b.variantId && isSamePersonalization(a.personalization, b.personalization);

export interface Overflow {
  kind: 'quantityLimit' | 'lineLimit';
  quantity: number;
}

/** Adds to the line of the same gift, or else starts a new one at `index`. Answers what did not fit. */
export function addLine<Line extends Gift>(
  lines: readonly Line[],
  added: Line,
  index = lines.length,
): { lines: readonly Line[]; overflow?: Overflow } {
  const same = lines.find((line) => isSameGift(line, added));
  if (!same) {
    if (lines.length >= maxCartLines)
      return { lines, overflow: { kind: 'lineLimit', quantity: added.quantity } };
    return { lines: [...lines.slice(0, index), added, ...lines.slice(index)] };
  }
  const wanted = same.quantity + added.quantity;
  const quantity = Math.min(wanted, maxQuantity);
  return {
    lines: lines.map((line) => (line === same ? { ...same, quantity } : line)),
    overflow: wanted > quantity ? { kind: 'quantityLimit', quantity: wanted - quantity } : undefined,
  };
}

/** An edit that makes a line the same as another joins the two. */
export function replaceLine<Line extends Gift>(lines: readonly Line[], before: Line, after: Line) {
  const others = lines.filter((line) => line !== before);
  return addLine(others, after, lines.indexOf(before));
}

export function withoutBought<Line extends Gift>(lines: readonly Line[], bought: readonly Gift[]): Line[] {
  return lines.flatMap((line) => {
    const quantity = bought.reduce(
      (left, gift) => left - (isSameGift(line, gift) ? gift.quantity : 0),
      line.quantity,
    );
    if (quantity === line.quantity) return [line];
    return quantity > 0 ? [{ ...line, quantity }] : [];
  });
}

/** Stock is shared by every line of a style. */
export const quantityOfStyle = (lines: readonly Pick<Gift, 'variantId' | 'quantity'>[], variantId: string) =>
  lines.reduce((sum, line) => sum + (line.variantId === variantId ? line.quantity : 0), 0);

/** A line that the shopper can only remove is left out of totals and dates. */
export const isObtainable = ({ problem }: { problem: LineProblem | null }) =>
  problem !== 'unavailable' && problem !== 'soldOut';

type PricedLine = Pick<LineItem, 'listPrice' | 'unitPrice' | 'quantity'>;

export function totalsOf(
  lines: readonly PricedLine[],
  method: Pick<ShippingMethod, 'fee' | 'freeAbove'>,
): Totals {
  const subtotal = lines.reduce((sum, line) => sum + line.listPrice * line.quantity, 0);
  const goods = lines.reduce((sum, line) => sum + line.unitPrice * line.quantity, 0);
  const shipping = lines.length > 0 ? shippingFee(method, goods) : 0;
  return { subtotal, discount: subtotal - goods, shipping, total: goods + shipping };
}
