import { inSlices, numberIn, remember } from '../catalog/snapshot/work';
import type { Signal } from './history';

/**
 * Every product's categories and tags as numbers, for the cosine between two products. A product has two groups of
 * such features. Far fewer groups differ than products do, and each is held and summed once.
 */
export interface Likeness {
  /** Product n has the groups at 2n and 2n + 1. */
  groups: Int32Array;
  /** Group n has the features from `first[n]` up to `first[n + 1]`. */
  first: Int32Array;
  features: Int32Array;
  /** By feature: its squared inverse document frequency, so that rare tags count more. */
  rarity: Float64Array;
  /** By product: one over the length of its vector. */
  scale: Float64Array;
}

/** How a product's tags are parted changes no match, only the time that it takes. */
export async function buildLikeness<Product>(
  products: Product[],
  tagsOf: (product: Product) => [string[], string[]],
): Promise<Likeness> {
  const featureNumbers = new Map<string, number>();
  const groupNumbers = new Map<string, number>();
  const groups = new Int32Array(products.length * 2);
  const counts: number[] = [];
  const features: number[] = [];
  const first = [0];
  await inSlices(products, (product, index) => {
    const own: number[] = [];
    tagsOf(product).forEach((tags, half) => {
      const start = own.length;
      for (const tag of tags) {
        const feature = numberIn(featureNumbers, tag);
        if (!own.includes(feature)) own.push(feature);
      }
      const group = own.slice(start);
      groups[index * 2 + half] = remember(groupNumbers, group.join(), () => {
        first.push(features.push(...group));
        return groupNumbers.size;
      });
    });
    for (const feature of own) counts[feature] = (counts[feature] ?? 0) + 1;
  });
  const likeness = {
    groups,
    first: Int32Array.from(first),
    features: Int32Array.from(features),
    rarity: Float64Array.from(counts, (count) => Math.log((products.length + 1) / count) ** 2),
    scale: new Float64Array(products.length),
  };
  await inSlices(products, (_, product) => {
    likeness.scale[product] = 1 / (Math.sqrt(sumOverProduct(likeness, product, likeness.rarity)) || 1);
  });
  return likeness;
}

function sumOverGroup({ first, features }: Likeness, group: number, values: Float64Array): number {
  let sum = 0;
  for (let at = first[group] ?? 0, end = first[group + 1] ?? 0; at < end; at++)
    sum += values[features[at] ?? 0] ?? 0;
  return sum;
}

const sumOverProduct = (likeness: Likeness, product: number, values: Float64Array) =>
  sumOverGroup(likeness, likeness.groups[product * 2] ?? 0, values) +
  sumOverGroup(likeness, likeness.groups[product * 2 + 1] ?? 0, values);

type Pull = Pick<Signal, 'product' | 'weight'>;

/** The signals summed into one vector, so that a product is matched against all of them in one pass. */
function profileOf({ groups, first, features, rarity, scale }: Likeness, signals: Pull[]): Float64Array {
  const profile = new Float64Array(rarity.length);
  for (const { product, weight } of signals) {
    for (const group of [groups[product * 2] ?? 0, groups[product * 2 + 1] ?? 0]) {
      for (let at = first[group] ?? 0; at < (first[group + 1] ?? 0); at++) {
        const feature = features[at] ?? 0;
        profile[feature] = (profile[feature] ?? 0) + weight * (scale[product] ?? 0) * (rarity[feature] ?? 0);
      }
    }
  }
  return profile;
}

/** Writes for each of the products the sum, over the signals, of weight times match. A match runs from 0 to 1. */
export function writeMatches(
  likeness: Likeness,
  signals: Pull[],
  products: Int32Array,
  matches: Float64Array,
): void {
  const { groups, first, scale } = likeness;
  if (signals.length === 0) return void matches.fill(0);
  const profile = profileOf(likeness, signals);
  const sums = new Float64Array(first.length).fill(-1);
  for (let at = 0; at < products.length; at++) {
    const product = products[at] ?? 0;
    const shared = groups[product * 2] ?? 0;
    const own = groups[product * 2 + 1] ?? 0;
    if (sums[shared] === -1) sums[shared] = sumOverGroup(likeness, shared, profile);
    if (sums[own] === -1) sums[own] = sumOverGroup(likeness, own, profile);
    matches[at] = ((sums[shared] ?? 0) + (sums[own] ?? 0)) * (scale[product] ?? 0);
  }
}

/** Below this, "because you viewed" would puzzle more than it explains. */
const tellingMatch = 0.2;

/** The signal that best explains a product, if any is close enough. */
export function closestSignal(likeness: Likeness, signals: Signal[], product: number): Signal | undefined {
  const profile = profileOf(likeness, [{ product, weight: 1 }]);
  let closest: Signal | undefined;
  let strongest = 0;
  for (const signal of signals) {
    if (signal.product === product) continue;
    const match = sumOverProduct(likeness, signal.product, profile) * (likeness.scale[signal.product] ?? 0);
    const strength = signal.weight * match ** 2;
    if (match >= tellingMatch && strength > strongest) [closest, strongest] = [signal, strength];
  }
  return closest;
}
