import type { Shapes } from '../catalog/snapshot/entries';
import { firstPosition } from '../catalog/snapshot/work';
import type { Signal } from './history';
import { writeMatches, type Likeness } from './likeness';

/**
 * For each candidate the trend score plus each signal's weight times its match. A product earns nothing from
 * matching itself. The candidates come in rising order. With `room`, the scores are written at its start.
 */
export function scoresOf(
  likeness: Likeness,
  trends: Float64Array,
  signals: Signal[],
  candidates: Int32Array,
  room: Float64Array = new Float64Array(candidates.length),
): Float64Array {
  const scores = room.subarray(0, candidates.length);
  writeMatches(likeness, signals, candidates, scores);
  for (const { product, weight } of signals) {
    const at = firstPosition(candidates.length, (position) => (candidates[position] ?? 0) >= product);
    if (candidates[at] === product) scores[at] = Math.max(0, (scores[at] ?? 0) - weight);
  }
  for (let at = 0; at < scores.length; at++)
    scores[at] = (scores[at] ?? 0) + (trends[candidates[at] ?? 0] ?? 0);
  return scores;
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
export function pickRow(
  candidates: Int32Array,
  scores: Float64Array,
  shapes: Shapes,
  size: number,
): number[] {
  const perShape = Math.ceil(size / 3);
  const byShape = shapes.sizes.map((): Scored[] => []);
  const shapeBars = new Float64Array(byShape.length).fill(-Infinity);
  const overall: Scored[] = [];
  let overallBar = -Infinity;
  for (let at = 0; at < candidates.length; at++) {
    const product = candidates[at] ?? 0;
    const score = scores[at] ?? 0;
    const shape = shapes.numbers[product] ?? 0;
    if (score > (shapeBars[shape] ?? 0))
      shapeBars[shape] = admit(byShape[shape] ?? [], perShape, { product, score });
    if (score > overallBar) overallBar = admit(overall, size, { product, score });
  }
  const ranked = [...byShape.flat().sort(bestFirst).slice(0, size), ...overall];
  return [...new Set(ranked.map(({ product }) => product))].slice(0, size);
}
