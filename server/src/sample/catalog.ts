import { dayMs } from '@giftshop/contract/calendar/dates';
import type { CategorySlug } from '@giftshop/contract/catalog/vocabulary';
import type { Site } from '@giftshop/contract/sites/schemas';
import type { FieldRow, ProductRow, VariantRow } from '../modules/catalog/tables';
import type { Finish } from './blanks/shape';
import { blankKey, shapes } from './blanks/shapes';
import { cycle, fraction, scramble } from './chance';
import { isEverPromoted, sampleProductId } from './product-ids';
import { ideaFor, type Idea } from './range/assortment';
import { goods } from './range/goods';
import { holdsMembers } from './range/layouts';
import { examplesFor, presetFor, type Setting } from './range/presets';
import { templateOf, type Template } from './range/templates';
import { finishNames } from './wording/goods';
import { descriptionOf, titleOf } from './wording/listing';
import { dialectOf } from './wording/phrase';

export interface SampleProduct {
  product: ProductRow;
  variants: VariantRow[];
  fields: FieldRow[];
  template: Template;
}

type SampleSite = Pick<Site, 'id' | 'locale' | 'currency'>;

/** Rough shop prices for a dollar, and the cents that a price ends in. */
const currencies: Record<string, [rate: number, ending: number]> = {
  GBP: [0.8, 99],
  EUR: [0.95, 95],
  AUD: [1.5, 95],
};

function priceIn(currency: string, dollars: number): number {
  const [rate, ending] = currencies[currency] ?? [1, 99];
  return (Math.round(dollars * rate) - 1) * 100 + ending;
}

/** What a finish adds, as a share of the plainest price. */
const premiums: Partial<Record<Finish['id'], number>> = {
  gold: 0.12,
  'rose-gold': 0.15,
  walnut: 0.2,
  cherry: 0.1,
  burgundy: 0.12,
  navy: 0.1,
  forest: 0.1,
  black: 0.1,
};

/** Only fresh looks take the lowest and highest tier, so a list by price starts with no two cards alike. */
const priceTier = ({ freshLook, depth }: Idea, number: number) =>
  depth < 4 ? 1.06 : cycle(freshLook ? [1, 1, 1.5] : [1.12, 1.16, 1.2], scramble(number, 1));

function categoriesOf({ shapeId, dedication }: Idea): CategorySlug[] {
  const { category } = goods[shapeId];
  if (category === null) return ['occasions'];
  return [category, dedication.forEvent ? 'occasions' : 'everyone'];
}

/** Fresh looks lead the newest list for the same reason that they lead by price. */
function ageInDays({ freshLook }: Idea, number: number): number {
  const share = fraction(number, 2);
  return freshLook ? 0.05 + 730 * share ** 1.2 : 60 + 670 * share;
}

/** Each range's first products come before any range's tenth, so the top of a list mixes shapes. */
function trendOf({ shapeId, season, depth }: Idea, number: number): number {
  const { appeal, weights } = goods[shapeId];
  const lead = season === 'festive' && weights.festive < 3 ? 0.85 : 1;
  return (
    Math.round(appeal * lead * (0.97 + 0.03 * fraction(number, 3)) * (1 + depth / 8) ** -0.7 * 1e6) / 1e6
  );
}

function stockOf(number: number, position: number): number | null {
  const draw = scramble(number, position, 4) % 100;
  if (draw === 0 && position > 0) return 0;
  return draw < 4 ? 3 + (scramble(number, 5) % 60) : null;
}

function productionDaysOf({ shapeId, layout }: Idea, number: number): number {
  const slower = layout.surcharge >= 4 ? 1 : 0;
  return Math.min(
    7,
    Math.max(1, goods[shapeId].productionDays + slower + cycle([-1, 0, 0, 1], scramble(number, 6))),
  );
}

const noUploads: string[] = [];
const styleCounts = [1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 3, 3, 4, 6];

function variantsOf(
  idea: Idea,
  number: number,
  productId: string,
  site: SampleSite,
  setting: Setting,
): VariantRow[] {
  const { shapeId, season, layout, finishAt, depth } = idea;
  const { finishes } = shapes[shapeId];
  const template = templateOf(idea);
  const examples = examplesFor(idea, template, setting, number);
  const dollars = goods[shapeId].dollars * priceTier(idea, number) + layout.surcharge;
  // The card shows the first style, so no other may undercut it.
  const leastPremium = premiums[cycle(finishes, finishAt).id] ?? 0;
  const reduced = !isEverPromoted(number) && scramble(number, 7) % 20 === 0;
  const count = depth < 12 ? 6 : cycle(styleCounts, scramble(number, 8));
  const productionDays = productionDaysOf(idea, number);

  return finishes.slice(0, count).map((_, position) => {
    const finish = cycle(finishes, finishAt + position);
    const asked = dollars * (1 + Math.max(leastPremium, premiums[finish.id] ?? 0));
    const scene = cycle(finish.scenes[season], scramble(number, 9));
    return {
      id: `${productId}-${position + 1}`,
      productId,
      position,
      styleName: finishNames[finish.id][setting.dialect],
      sku: null,
      imageUrls: noUploads,
      artwork: {
        designId: template.designId,
        blank: blankKey(shapeId, finish.id, scene),
        preset: presetFor(idea, template, finish, examples),
      },
      price: priceIn(site.currency, asked),
      compareAtPrice: reduced ? priceIn(site.currency, asked * 1.2) : null,
      stock: stockOf(number, position),
      productionDays,
      active: true,
    };
  });
}

/** A site's sample products. The same site, count and time always give the same ones. */
export function* sampleProducts(site: SampleSite, count: number, now: Date): Generator<SampleProduct> {
  const dialect = dialectOf(site.locale);
  const setting: Setting = { dialect, locale: site.locale, year: now.getUTCFullYear() };

  for (let number = 1; number <= count; number++) {
    const idea = ideaFor(number);
    const { shapeId, season, layout, theme, dedication } = idea;
    const id = sampleProductId(site.id, number);
    const template = templateOf(idea);
    const product: ProductRow = {
      id,
      siteId: site.id,
      handle: id,
      title: titleOf(idea, dialect),
      description: descriptionOf(
        idea,
        dialect,
        template.hasCaption ? dedication.caption[dialect] : undefined,
      ),
      shape: shapeId,
      categoryIds: categoriesOf(idea).map((slug) => `${site.id}-${slug}`),
      occasionTags: dedication.occasions,
      recipientTags: dedication.recipients,
      tags: theme.kind === 'own' ? [] : [theme.name[dialect].toLowerCase()],
      christmasCollection: season === 'festive' ? goods[shapeId].collection : null,
      familySet: holdsMembers(layout),
      trendScore: trendOf(idea, number),
      active: true,
      createdAt: new Date(now.getTime() - Math.round(ageInDays(idea, number) * dayMs)),
    };
    const fields = template.fields[dialect].map((field, position) => ({ productId: id, position, ...field }));
    yield { product, variants: variantsOf(idea, number, id, site, setting), fields, template };
  }
}
