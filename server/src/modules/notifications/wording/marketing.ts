import type { CalendarDate } from '@giftshop/contract/calendar/dates';
import { formatCalendarDate } from '@giftshop/contract/calendar/format';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { formatMoney } from '@giftshop/contract/money/format';
import type { Language, Site } from '@giftshop/contract/sites/schemas';
import type { PromotionRow } from '../../promotions/tables';

const english = {
  exclusive: (percent: number | null, day: string) =>
    `${percent ? `${percent}% off` : 'Exclusive prices on'} selected gifts until ${day}, only with Offers on.`,
  digestTitle: 'New in the shop',
  digest: (title: string, others: number, amount: string) =>
    others === 0
      ? `Just in: ${title}.`
      : `${title} and ${amount} more new ${others === 1 ? 'gift' : 'gifts'}.`,
  saved: (percent: number) => `A gift you saved is ${percent}% off`,
  carted: (percent: number) => `A gift in your cart is ${percent}% off`,
  taste: (percent: number) => `${percent}% off a gift you may like`,
  reduced: (title: string, price: string, day: string) => `${title} is ${price} until ${day}.`,
  lastDayTitle: (day: string) => `Order by ${day} for Christmas`,
  lastDay: (title: string, method: string) =>
    `${title} from your wishlist can still arrive in time (${method}).`,
};

const german: typeof english = {
  exclusive: (percent, day) =>
    `${percent ? `${percent} % auf` : 'Exklusive Preise für'} ausgewählte Geschenke bis ${day}, nur mit eingeschalteten Angeboten.`,
  digestTitle: 'Neu im Shop',
  digest: (title, others, amount) =>
    others === 0
      ? `Gerade eingetroffen: ${title}.`
      : `${title} und ${others === 1 ? 'eine weitere Neuheit' : `${amount} weitere Neuheiten`}.`,
  saved: (percent) => `${percent} % auf ein Geschenk deiner Wunschliste`,
  carted: (percent) => `${percent} % auf ein Geschenk in deinem Warenkorb`,
  taste: (percent) => `${percent} % auf ein Geschenk, das zu dir passt`,
  reduced: (title, price, day) => `${title} kostet bis ${day} nur ${price}.`,
  lastDayTitle: (day) => `Für Weihnachten: bestelle bis ${day}`,
  lastDay: (title, method) => `${title} von deiner Wunschliste kommt noch rechtzeitig an (${method}).`,
};

const words: Record<Language, typeof english> = { en: english, de: german };

const lastDayOf = ({ endsAt }: PromotionRow, { timeZone, locale }: Site) =>
  formatCalendarDate(siteDate(new Date(endsAt.getTime() - 1), timeZone), locale, 'long');

export function wordExclusiveOffer(site: Site, promotion: PromotionRow) {
  // Under the EU rule the percentage that may be shown differs from product to product.
  const percent = site.euPriceRule ? null : promotion.percentOff;
  return { title: promotion.name, body: words[site.language].exclusive(percent, lastDayOf(promotion, site)) };
}

export function wordDigest({ language, locale }: Site, title: string, others: number) {
  const { digestTitle, digest } = words[language];
  return { title: digestTitle, body: digest(title, others, others.toLocaleString(locale)) };
}

export function wordReduction(
  site: Site,
  reason: 'saved' | 'carted' | 'taste',
  card: ProductCard,
  promotion: PromotionRow,
) {
  const body = words[site.language].reduced(
    card.title,
    formatMoney(card.price, site),
    lastDayOf(promotion, site),
  );
  return { title: words[site.language][reason](card.shownPercent), body };
}

export function wordLastOrderDay(site: Site, card: ProductCard, orderBy: CalendarDate, methodName: string) {
  const { lastDayTitle, lastDay } = words[site.language];
  return {
    title: lastDayTitle(formatCalendarDate(orderBy, site.locale, 'long')),
    body: lastDay(card.title, methodName),
  };
}
