import { randomUUID } from 'node:crypto';
import { maxCartLines } from '@giftshop/contract/cart/limits';
import { addLine, replaceLine } from '@giftshop/contract/cart/lines';
import type { CartChange } from '@giftshop/contract/cart/schemas';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { conflict, notFound } from '../../shop/refusal';
import { priceNoticeId, problemRefusal, withOverflow } from './notices';
import type { StoredCart } from './repository';
import { styleOfLine, type PricedStyle, type Styles } from './styles';
import type { StoredLine } from './tables';
import { supplyProblem } from './view';

export interface ChangeContext {
  styles: Styles;
  /** Refuses values that cannot be made. */
  check(
    style: PricedStyle,
    values: Personalization,
  ): Promise<{ values: Personalization; photoKeys: string[] }>;
}

type ChangeOf<Kind> = Extract<CartChange, { kind: Kind }>;

export const nextPosition = ({ lines }: StoredCart) => (lines.at(-1)?.position ?? 0) + 1;

function requestedStyle(styles: Styles, variantId: string): PricedStyle {
  const style = styles.get(variantId);
  if (!style) throw notFound('That style');
  return style;
}

function requireSupply(style: PricedStyle, lines: readonly StoredLine[]): void {
  const problem = supplyProblem(style, lines);
  if (problem) throw problemRefusal(problem, style);
}

async function add(cart: StoredCart, change: ChangeOf<'add'>, { styles, check }: ChangeContext) {
  const style = requestedStyle(styles, change.variantId);
  const { values, photoKeys } = await check(style, change.personalization);
  const line = {
    id: randomUUID(),
    position: nextPosition(cart),
    variantId: style.id,
    quantity: change.quantity,
    personalization: values,
    photoKeys,
    unitPrice: style.quote.salePrice,
  };
  const { lines, overflow } = addLine(cart.lines, line);
  if (overflow?.kind === 'lineLimit') {
    throw conflict('cartFull', `A cart holds ${maxCartLines} lines. Remove one first.`, {
      max: maxCartLines,
    });
  }
  requireSupply(style, lines);
  return { lines, notices: withOverflow(cart.notices, overflow, line, style) };
}

async function update(cart: StoredCart, change: ChangeOf<'update'>, { styles, check }: ChangeContext) {
  const before = cart.lines.find(({ id }) => id === change.lineId);
  if (!before) throw notFound('That line');
  const style = requestedStyle(styles, change.variantId ?? before.variantId);
  const restyled = style.id !== before.variantId;
  const line = { ...before, variantId: style.id, quantity: change.quantity ?? before.quantity };
  if (restyled) line.unitPrice = style.quote.salePrice;
  if (restyled || change.personalization) {
    const { values, photoKeys } = await check(style, change.personalization ?? before.personalization);
    Object.assign(line, { personalization: values, photoKeys });
  }
  const { lines, overflow } = replaceLine(cart.lines, before, line);
  // Asking for fewer is always allowed: it is the way out of a shortage.
  if (restyled || line.quantity > before.quantity) requireSupply(style, lines);
  return { lines, notices: withOverflow(cart.notices, overflow, line, style) };
}

function acknowledge(cart: StoredCart, { noticeIds }: ChangeOf<'acknowledge'>, { styles }: ChangeContext) {
  const lines = cart.lines.map((line) => {
    const unitPrice = styleOfLine(styles, line).quote.salePrice;
    return noticeIds.includes(priceNoticeId(line.id, unitPrice)) ? { ...line, unitPrice } : line;
  });
  return { lines, notices: cart.notices.filter(({ id }) => !noticeIds.includes(id)) };
}

export async function applyChange(
  cart: StoredCart,
  change: CartChange,
  context: ChangeContext,
): Promise<StoredCart> {
  switch (change.kind) {
    case 'add':
      return add(cart, change, context);
    case 'update':
      return update(cart, change, context);
    case 'remove':
      return { ...cart, lines: cart.lines.filter(({ id }) => id !== change.lineId) };
    case 'acknowledge':
      return acknowledge(cart, change, context);
    case 'clear':
      return { lines: [], notices: [] };
  }
}
