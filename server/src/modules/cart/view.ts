import { minuteMs } from '@giftshop/contract/calendar/dates';
import { isObtainable, quantityOfStyle, totalsOf } from '@giftshop/contract/cart/lines';
import type { Cart, CartLine, LineProblem } from '@giftshop/contract/cart/schemas';
import { deliveryOptions } from '@giftshop/contract/delivery/calculator';
import type { DeliveryOption } from '@giftshop/contract/delivery/schemas';
import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { validateFields } from '@giftshop/contract/personalization/validate';
import type { Site } from '@giftshop/contract/sites/schemas';
import { onlyRow } from '../../db/database';
import { noticesOfLine } from './notices';
import type { StoredCart } from './repository';
import { styleOfLine, type PricedStyle, type Pricing, type Styles } from './styles';
import type { StoredLine } from './tables';

export function supplyProblem(
  { id, active, stock }: PricedStyle,
  lines: readonly StoredLine[],
): LineProblem | null {
  if (!active) return 'unavailable';
  if (stock === 0) return 'soldOut';
  return stock !== null && quantityOfStyle(lines, id) > stock ? 'notEnoughStock' : null;
}

// Counting working days is slow, and its answer holds for a minute. Changed terms come as a new site object.
const recentOptions = new WeakMap<Site, { minute: number; byDays: Map<number, DeliveryOption[]> }>();

function deliveryAt(site: Site, now: Date): (productionDays: number) => DeliveryOption[] {
  const minute = Math.floor(now.getTime() / minuteMs);
  const known = recentOptions.get(site);
  const byDays = known?.minute === minute ? known.byDays : new Map<number, DeliveryOption[]>();
  recentOptions.set(site, { minute, byDays });
  return (productionDays) => {
    const options = byDays.get(productionDays) ?? deliveryOptions(site, productionDays, now);
    byDays.set(productionDays, options);
    return options;
  };
}

/** The cart as the shopper sees it now. An order is made from the same view. */
export function viewCart(cart: StoredCart, styles: Styles, { site, now }: Pricing): Cart {
  const optionsFor = deliveryAt(site, now);
  const notices = [...cart.notices];
  const lines = cart.lines.map((stored) => {
    const { id, variantId, personalization, quantity } = stored;
    const style = styleOfLine(styles, stored);
    const { productId, title, styleName, artwork, fields, stock, quote } = style;
    const line: CartLine = {
      id,
      productId,
      variantId,
      title,
      styleName,
      imageUrl: artwork ? pictureUrl(artwork) : (style.imageUrls[0] ?? null),
      artwork,
      fields,
      personalization,
      quantity,
      listPrice: style.price,
      unitPrice: quote.salePrice,
      wasPrice: quote.wasPrice,
      shownPercent: quote.shownPercent,
      stock,
      problem:
        supplyProblem(style, cart.lines) ?? (validateFields(fields, personalization).ok ? null : 'needsEdit'),
      delivery: optionsFor(style.productionDays),
    };
    notices.push(...noticesOfLine(line, stored.unitPrice, site));
    return line;
  });

  const counted = lines.filter(isObtainable);
  const slowest = Math.max(0, ...counted.map((line) => styleOfLine(styles, line).productionDays));
  const methods = optionsFor(slowest).map((option) => ({ ...option, ...totalsOf(counted, option) }));
  const { subtotal, discount, shipping, total } = onlyRow(methods);
  return { siteId: site.id, lines, subtotal, discount, shipping, total, notices, methods };
}
