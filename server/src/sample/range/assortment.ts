import type { FinishId } from '../blanks/finishes';
import { shapes, type ShapeId } from '../blanks/shapes';
import { cycle, fraction, scramble } from '../chance';
import { dedications, type Dedication, type Season } from './dedications';
import { goods } from './goods';
import { layouts, type Layout } from './layouts';
import { openers } from './openers';
import { themes, type Theme } from './themes';

interface Combination {
  layout: Layout;
  theme: Theme;
  dedication: Dedication;
}

/** A product before it has a language or a price. Every site sells the same ideas. */
export interface Idea extends Combination {
  shapeId: ShapeId;
  season: Season;
  /** Its place among the products of its shape and season. */
  depth: number;
  /** Which of the shape's finishes its card shows. */
  finishAt: number;
  /** No earlier product of its range shows this theme on this finish. */
  freshLook: boolean;
}

interface Stream<Item> {
  weight: number;
  items: Iterator<Item>;
  /** How long its first item waits, in turns of a stream of weight 1. */
  delay?: number;
}

/** Takes from each stream in proportion to its weight, evenly spread, until all are used up. */
function* interleave<Item>(streams: Stream<Item>[]): Generator<Item> {
  let open = streams.map(({ weight, items, delay = 0 }) => ({ weight, items, due: delay }));
  while (open.length > 0) {
    const next = open.reduce((soonest, stream) => (stream.due < soonest.due ? stream : soonest));
    const { done, value } = next.items.next();
    next.due += 1 / next.weight;
    if (done) open = open.filter((stream) => stream !== next);
    else yield value;
  }
}

/** Every sensible use of a layout on a shape: each theme once, then each again for someone else. */
function* combinations(
  shapeId: ShapeId,
  season: Season,
  layout: Layout,
  seed: number,
): Generator<Combination> {
  const { wearers } = goods[shapeId];
  const [openingLayout, openingTheme] = openers[season][shapeId] ?? [];
  const opens = (theme: Theme) => layout.id === openingLayout && theme.value === openingTheme;
  const suits = (dedication: Dedication, theme: Theme) =>
    wearers.includes(dedication.wearer) &&
    theme.wearers.includes(dedication.wearer) &&
    (!theme.onlyFor ||
      (dedication.forEvent && theme.onlyFor.some((it) => dedication.occasions.includes(it)))) &&
    (layout.suits?.(dedication, theme) ?? true);

  const choices = themes[season]
    .filter((theme) => theme.kind === layout.themeKind && (theme.onlyOn?.includes(shapeId) ?? true))
    .map((theme, index) => ({
      theme,
      order: opens(theme) ? -1 : fraction(seed, index) + (theme.showcase ? 0 : 1),
      start: opens(theme) ? 0 : scramble(seed, index, 1),
      audience: dedications[season].filter((dedication) => suits(dedication, theme)),
    }))
    .sort((a, b) => a.order - b.order);

  for (let round = 0; round < dedications[season].length; round++) {
    for (const { theme, start, audience } of choices) {
      if (round < audience.length) yield { layout, theme, dedication: cycle(audience, start + round) };
    }
  }
}

/** Still offered as styles, but not on the card of a gift for a man. */
const pinks = new Set<FinishId>(['blush', 'rose-gold']);

/** The products of one shape in one season. A theme that comes round again moves on to the next finish. */
function* range(shapeId: ShapeId, season: Season, seed: number): Generator<Idea> {
  const shape = shapes[shapeId];
  const { finishes } = shape;
  const [openingLayout, , openingFinish] = openers[season][shapeId] ?? [];
  const firstFinish = openingFinish ? finishes.findIndex(({ id }) => id === openingFinish) : seed;
  const streams = layouts.flatMap((layout, index) =>
    (layout.season ?? season) === season && (layout.fits?.(shape, goods[shapeId]) ?? true)
      ? {
          weight: layout.weight,
          delay:
            layout.id === openingLayout
              ? 0
              : fraction(seed, index, 2) / layout.weight + (layout.showcase ? 0 : 0.15),
          items: combinations(shapeId, season, layout, scramble(seed, index)),
        }
      : [],
  );
  const seen = new Map<Theme, { first: number; uses: number }>();
  let depth = 0;
  for (const { layout, theme, dedication } of interleave(streams)) {
    const turn = seen.get(theme) ?? { first: firstFinish + depth, uses: 0 };
    seen.set(theme, turn);
    if (dedication.wearer === 'man' && pinks.has(cycle(finishes, turn.first + turn.uses).id)) turn.uses++;
    const finishAt = (turn.first + turn.uses) % finishes.length;
    const freshLook = turn.uses++ < finishes.length;
    yield { layout, theme, dedication, shapeId, season, depth: depth++, finishAt, freshLook };
  }
}

/** Ideas without end. Any stretch from the start is a balanced shop; titles repeat only once every idea is used. */
function* assortment(): Generator<Idea, never> {
  const shapeIds = Object.keys(goods) as ShapeId[];
  for (;;) {
    yield* interleave(
      (['festive', 'everyday'] as const).flatMap((season, half) =>
        shapeIds.flatMap((shapeId, index) => {
          const weight = goods[shapeId].weights[season];
          return weight > 0 ? { weight, items: range(shapeId, season, index + half * shapeIds.length) } : [];
        }),
      ),
    );
  }
}

const source = assortment();
const ideas: Idea[] = [];

/** The idea behind the product with this number, counting from 1. Sites share the work of finding it. */
export function ideaFor(number: number): Idea {
  while (ideas.length < number) ideas.push(source.next().value);
  return cycle(ideas, number - 1);
}
