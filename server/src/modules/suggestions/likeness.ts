import { inSlices, numberIn } from '../catalog/snapshot/work';
import type { Signal } from './history';

/** Every product's categories and tags as numbers, for the cosine between two products. */
export interface Likeness {
  /** Product n has the features from `first[n]` up to `first[n + 1]`. */
  first: Int32Array;
  features: Int32Array;
  /** By feature: its squared inverse document frequency, so that rare tags count more. */
  rarity: Float64Array;
  /** By product: one over the length of its vector. */
  scale: Float64Array;
}

export async function buildLikeness<Product>(
  products: Product[],
  tagsOf: (product: Product) => string[],
): Promise<Likeness> {
  const numbers = new Map<string, number>();
  const counts: number[] = [];
  const features: number[] = [];
  const first = new Int32Array(products.length + 1);
  await inSlices(products, (product, index) => {
    for (const tag of tagsOf(product)) {
      const feature = numberIn(numbers, tag);
      if (features.includes(feature, first[index])) continue;
      features.push(feature);
      counts[feature] = (counts[feature] ?? 0) + 1;
    }
    first[index + 1] = features.length;
  });
  const rarity = Float64Array.from(counts, (count) => Math.log((products.length + 1) / count) ** 2);
  const likeness = {
    first,
    features: Int32Array.from(features),
    rarity,
    scale: new Float64Array(products.length),
  };
  await inSlices(products, (_, product) => {
    likeness.scale[product] = 1 / (Math.sqrt(sumOver(likeness, product, rarity)) || 1);
  });
  return likeness;
}

function sumOver({ first, features }: Likeness, product: number, values: Float64Array): number {
  let sum = 0;
  for (let at = first[product] ?? 0, end = first[product + 1] ?? 0; at < end; at++)
    sum += values[features[at] ?? 0] ?? 0;
  return sum;
}

/** The signals summed into one vector, so that a product is matched against all of them in one pass. */
export function profileOf(
  { first, features, rarity, scale }: Likeness,
  signals: Pick<Signal, 'product' | 'weight'>[],
): Float64Array {
  const profile = new Float64Array(rarity.length);
  for (const { product, weight } of signals) {
    for (let at = first[product] ?? 0; at < (first[product + 1] ?? 0); at++) {
      const feature = features[at] ?? 0;
      profile[feature] = (profile[feature] ?? 0) + weight * (scale[product] ?? 0) * (rarity[feature] ?? 0);
    }
  }
  return profile;
}

/** The sum, over the profile's signals, of weight times match. A match runs from 0 to 1. */
export const matchOf = (likeness: Likeness, profile: Float64Array, product: number) =>
  sumOver(likeness, product, profile) * (likeness.scale[product] ?? 0);

/** Below this, "because you viewed" would puzzle more than it explains. */
const tellingMatch = 0.2;

/** The signal that best explains a product, if any is close enough. */
export function closestSignal(likeness: Likeness, signals: Signal[], product: number): Signal | undefined {
  const profile = profileOf(likeness, [{ product, weight: 1 }]);
  let closest: Signal | undefined;
  let strongest = 0;
  for (const signal of signals) {
    const match = signal.product === product ? 0 : matchOf(likeness, profile, signal.product);
    const strength = signal.weight * match ** 2;
    if (match >= tellingMatch && strength > strongest) [closest, strongest] = [signal, strength];
  }
  return closest;
}
