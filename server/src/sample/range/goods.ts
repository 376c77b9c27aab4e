import type { CategorySlug, ChristmasCollection } from '@giftshop/contract/catalog/vocabulary';
import type { ShapeId } from '../blanks/shapes';
import { adults, everyone, households, individuals, type Wearer } from './dedications';

/** How the shop sells a shape. */
export interface Good {
  /** Null for what is sold under Special Occasions alone. */
  category: CategorySlug | null;
  collection: ChristmasCollection;
  /** The plainest version, in whole US dollars. */
  dollars: number;
  productionDays: number;
  wearers: Wearer[];
  /** Its share of the Christmas range and of the everyday range, relative to other goods. */
  weights: { festive: number; everyday: number };
  /** From 0 to 1: how near the top of the trending list its first products start. */
  appeal: number;
  takesPhotos: boolean;
}

type Row = [
  dollars: number,
  days: number,
  festive: number,
  everyday: number,
  appeal: number,
  Wearer[],
  'photos'?,
];

const inRange =
  (category: Good['category'], collection: ChristmasCollection) =>
  (...[dollars, productionDays, festive, everyday, appeal, wearers, photos]: Row): Good => ({
    category,
    collection,
    dollars,
    productionDays,
    wearers,
    weights: { festive, everyday },
    appeal,
    takesPhotos: photos !== undefined,
  });

const ornament = inRange(null, 'ornaments');
const stocking = inRange(null, 'stockings');
const decor = inRange('home', 'decor');
const homeware = inRange('home', 'gifts');
const jewel = inRange('jewelry', 'gifts');
const accessory = inRange('accessories', 'gifts');
const garment = inRange('clothing', 'gifts');

const hangers: Wearer[] = [...individuals, 'baby', 'pet'];
const cooks: Wearer[] = [...adults, ...households];

export const goods: Record<ShapeId, Good> = {
  bauble: ornament(16, 2, 7, 0, 1, everyone),
  'wood-slice': ornament(14, 2, 5, 0, 0.98, everyone),
  'ceramic-disc': ornament(14, 2, 5, 0, 0.94, everyone, 'photos'),
  'ceramic-star': ornament(14, 2, 4, 0, 0.9, everyone),
  'ceramic-heart': ornament(14, 2, 4, 4, 0.86, everyone, 'photos'),

  'knit-stocking': stocking(26, 4, 4, 0, 0.99, hangers),
  'velvet-stocking': stocking(28, 4, 3.5, 0, 0.92, hangers),
  'plaid-stocking': stocking(26, 4, 3.5, 0, 0.9, hangers),
  'santa-sack': stocking(26, 3, 3, 0, 0.93, ['child', 'baby', 'family', 'pet']),

  'eve-box': decor(32, 4, 3, 0, 0.92, ['child', 'baby', ...households]),
  candle: decor(24, 2, 3, 10, 0.94, cooks),
  'hanging-sign': decor(24, 3, 3, 8, 0.9, ['child', 'baby', ...households]),
  'snow-globe': decor(32, 5, 3, 0, 0.95, everyone, 'photos'),
  cushion: decor(30, 3, 4, 12, 0.96, everyone, 'photos'),
  'framed-print': decor(34, 2, 2, 12, 0.95, everyone, 'photos'),

  mug: homeware(16, 1, 3, 14, 0.97, [...individuals, ...households, 'pet'], 'photos'),
  'cutting-board': homeware(34, 3, 1.5, 9, 0.93, cooks),
  tumbler: homeware(26, 2, 1, 10, 0.88, individuals),
  coaster: homeware(12, 1, 1.5, 8, 0.84, cooks),

  'disc-necklace': jewel(42, 4, 1.5, 16, 0.99, ['woman', 'child']),
  'bar-necklace': jewel(44, 4, 0.8, 13, 0.94, ['woman']),
  'heart-locket': jewel(48, 6, 0.8, 12, 0.95, ['woman', 'child']),
  'bar-bracelet': jewel(40, 4, 0.8, 13, 0.9, individuals),
  'signet-ring': jewel(48, 6, 0, 6, 0.88, adults),
  'dog-tag': jewel(40, 4, 0, 7, 0.85, ['man']),

  'tote-bag': accessory(22, 2, 1.5, 12, 0.95, individuals, 'photos'),
  keyring: accessory(12, 1, 1, 11, 0.9, [...individuals, ...households]),
  wallet: accessory(38, 3, 0, 8, 0.88, adults),
  pouch: accessory(16, 2, 1, 10, 0.89, ['woman', 'child']),
  cap: accessory(24, 4, 0, 8, 0.84, individuals),
  notebook: accessory(28, 2, 0.8, 11, 0.93, [...individuals, ...households]),
  'pet-tag': accessory(12, 1, 0.4, 3, 0.86, ['pet']),
  'phone-case': accessory(22, 2, 0.6, 10, 0.87, adults, 'photos'),

  't-shirt': garment(22, 2, 1.5, 13, 0.9, individuals, 'photos'),
  sweatshirt: garment(40, 5, 2.5, 13, 0.95, individuals),
  hoodie: garment(44, 5, 1, 12, 0.89, individuals),
  bodysuit: garment(20, 2, 1, 4, 0.93, ['baby']),
  apron: garment(28, 4, 1.5, 10, 0.91, individuals),
  beanie: garment(22, 3, 1.5, 7, 0.87, [...individuals, 'baby']),
};
