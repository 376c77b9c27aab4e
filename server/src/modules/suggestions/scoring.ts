import { add, emptySet, has } from '../catalog/snapshot/bitset';
import type { Shapes } from '../catalog/snapshot/entries';
import type { Signal } from './history';
import { matchOf, profileOf, type Likeness } from './likeness';

export type Scorer = (product: number) => number;

/** The trend score plus each signal's weight times its match. A product earns nothing from matching itself. */
export function scorerOf(likeness: Likeness, trends: Float64Array, signals: Signal[]): Scorer {
  if (signals.length === 0) return (product) => trends[product] ?? 0;
  const profile = profileOf(likeness, signals);
  const sources = emptySet(trends.length);
  const ownWeights = new Map<number, number>();
  for (const { product, weight } of signals) {
    add(sources, product);
    ownWeights.set(product, (ownWeights.get(product) ?? 0) + weight);
  }
  return (product) => {
    const own = has(sources, product) ? (ownWeights.get(product) ?? 0) : 0;
    return (trends[product] ?? 0) + Math.max(0, matchOf(likeness, profile, product) - own);
  };
}

interface Scored {
  product: number;
  score: number;
}

const bestFirst = (a: Scored, b: Scored) => b.score - a.score || a.product - b.product;

/** Answers the score that the next candidate has to beat. */
function admit(best: Scored[], size: number, candidate: Scored): number {
  best.splice(best.findLastIndex(({ score }) => score >= candidate.score) + 1, 0, candidate);
  best.length = Math.min(best.length, size);
  return best[size - 1]?.score ?? -Infinity;
}

/** The best candidates. No shape fills more than a third of the row while there are others to show. */
export function pickRow(candidates: Int32Array, scoreOf: Scorer, shapes: Shapes, size: number): number[] {
  const perShape = Math.ceil(size / 3);
  const byShape = Array.from({ length: shapes.sizes.length }, (): Scored[] => []);
  const shapeBars = new Float64Array(shapes.sizes.length).fill(-Infinity);
  const overall: Scored[] = [];
  let overallBar = -Infinity;
  for (let at = 0; at < candidates.length; at++) {
    const product = candidates[at] ?? 0;
    const score = scoreOf(product);
    const shape = shapes.numbers[product] ?? 0;
    if (score > (shapeBars[shape] ?? 0))
      shapeBars[shape] = admit(byShape[shape] ?? [], perShape, { product, score });
    if (score > overallBar) overallBar = admit(overall, size, { product, score });
  }
  const ranked = [...byShape.flat().sort(bestFirst).slice(0, size), ...overall];
  return [...new Set(ranked.map(({ product }) => product))].slice(0, size);
}
