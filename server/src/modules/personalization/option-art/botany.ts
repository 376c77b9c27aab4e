export type Point = readonly [x: number, y: number];

/** A piece of a plant. Pieces are listed from back to front. */
export interface Part {
  outline: Point[];
  colour: string;
  /** Open lines on top of it: veins and creases. */
  veins?: Point[][];
  /** A stalk or a speck has no edge: in a line drawing it is this one stroke. */
  stroke?: Point[];
}

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** `count + 1` points as `t` runs from 0 to 1. */
export const sample = (count: number, at: (t: number) => Point) =>
  times(count + 1, (index) => at(index / count));

/** Angles are in degrees, clockwise from straight up. */
export function step([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance];
}

/** From -1 to 1, always the same for the same number, so that no two petals are quite alike. */
export const jitter = (seed: number) => Math.sin(seed * 12.9898 + 4.1) * Math.cos(seed * 3.71);

export type Curve = (t: number) => Point;

export const curve =
  (start: Point, pull: Point, push: Point, end: Point): Curve =>
  (t) => {
    const blend = (axis: 0 | 1) =>
      (1 - t) ** 3 * start[axis] +
      3 * (1 - t) ** 2 * t * pull[axis] +
      3 * (1 - t) * t ** 2 * push[axis] +
      t ** 3 * end[axis];
    return [blend(0), blend(1)];
  };

/** The point `offset` to the right of a curve. */
function beside(spine: Curve, t: number, offset: number): Point {
  const [[x, y], [aheadX, aheadY]] = [spine(t), spine(t + 0.001)];
  const scale = offset / Math.hypot(aheadX - x, aheadY - y);
  return [x - (aheadY - y) * scale, y + (aheadX - x) * scale];
}

function ribbon(spine: Curve, halfWidth: (t: number) => number, count: number): Point[] {
  // Denser towards both ends, where outlines turn fastest.
  const eased = (t: number) => (1 - Math.cos(t * Math.PI)) / 2;
  const side = (sign: number) => sample(count, (t) => beside(spine, eased(t), sign * halfWidth(eased(t))));
  return [...side(1), ...side(-1).reverse()];
}

export function stem(spine: Curve, colour: string, width = 11): Part {
  return {
    outline: ribbon(spine, (t) => (width / 2) * (1 - t * 0.25), 24),
    colour,
    stroke: sample(32, spine),
  };
}

/** A blade's width from base (0) to tip (1), as a share of its greatest width. */
export type Profile = (t: number) => number;
const swell =
  (widestAt: number, fullness: number): Profile =>
  (t) =>
    Math.max(0, Math.sin(Math.PI * t ** (Math.log(0.5) / Math.log(widestAt)))) ** fullness;

export const profiles = {
  pointed: swell(0.42, 0.95),
  oval: swell(0.5, 0.7),
  spoon: swell(0.68, 0.5),
  toothed: (t) => swell(0.42, 0.9)(t) * (0.86 + 0.18 * ((t * 8) % 1)),
  lobed: (t) => swell(0.58, 0.85)(t) * (0.5 + 0.55 * ((t * 4) % 1) ** 0.6),
  spiny: (t) =>
    swell(0.5, 0.55)(t) * (1 - 0.42 * Math.abs(Math.sin(t * 4 * Math.PI))) * Math.min(1, (1 - t) * 9, t * 9),
} satisfies Record<string, Profile>;

export interface Blade {
  length: number;
  width: number;
  profile: Profile;
  colour: string;
  /** Degrees that it turns from base to tip. */
  bend?: number;
  /** 0 draws the midrib alone; more adds pairs of side veins. */
  ribs?: number;
}

/** A leaf or a long petal. */
export function blade(
  base: Point,
  angle: number,
  { length, width, profile, colour, bend = 0, ribs }: Blade,
): Part {
  const pull = step(base, angle, length / 3);
  const push = step(pull, angle + bend / 2, length / 3);
  const spine = curve(base, pull, push, step(push, angle + bend, length / 3));
  const sideVeins = times((ribs ?? 0) * 2, (index) => {
    const from = 0.14 + (0.56 * Math.floor(index / 2)) / (ribs ?? 1);
    const reach = (index % 2 ? 1 : -1) * width * 0.29 * Math.max(profile(from + 0.17), 0.6);
    return sample(4, (t) => beside(spine, from + 0.17 * t ** 1.3, reach * t));
  });
  return {
    outline: ribbon(spine, (t) => (width / 2) * profile(t), length > 130 ? 64 : 28),
    colour,
    veins:
      ribs === undefined ? [] : [sample(12, (t) => spine(0.02 + t * (ribs ? 0.84 : 0.66))), ...sideVeins],
  };
}

export interface Fan {
  radius: number;
  /** Degrees from edge to edge. */
  spread: number;
  colour: string;
  /** How many waves run along the rim, and how deep they are as a share of the radius. */
  ruffle?: readonly [count: number, depth: number];
  creases?: number;
}

/** A broad petal. */
export function fan(
  base: Point,
  angle: number,
  { radius, spread, colour, ruffle = [0, 0], creases = 0 }: Fan,
): Part {
  const [waves, depth] = ruffle;
  const rim = sample(Math.max(36, waves * 8), (t) => {
    const across = -Math.cos(t * Math.PI);
    const wave =
      Math.sin(across * waves * Math.PI + angle) + 0.5 * Math.sin(across * waves * 1.3 + angle * 3);
    return step(
      base,
      angle + (across * spread) / 2,
      radius * (1 - Math.abs(across) ** 2.6) ** 0.3 * (1 + depth * wave),
    );
  });
  const veins = times(creases, (index) => {
    const turn = ((index + 0.5) / creases - 0.5) * spread * 0.5;
    return sample(4, (t) =>
      step(base, angle + turn * (0.8 + t * 0.2), radius * (0.22 + t * (index % 2 ? 0.42 : 0.28))),
    );
  });
  return { outline: rim, colour, veins };
}

export function disc(
  centre: Point,
  radius: number,
  colour: string,
  frill: readonly [number, number] = [0, 0],
): Part {
  const count = Math.max(radius > 12 ? 32 : 10, frill[0] * 8);
  const outline = sample(count, (t) =>
    step(centre, t * 360, radius * (1 + frill[1] * Math.sin(t * frill[0] * 2 * Math.PI))),
  );
  return {
    outline,
    colour,
    ...(radius < 9 && { stroke: [centre, step(centre, 90, 0.5), step(centre, 90, 1)] }),
  };
}

/** Moves parts drawn around 0,0 to `centre`, as if turned by `angle` and leaning away by `squash`. */
export function pose(parts: readonly Part[], centre: Point, angle = 0, squash = 1, scale = 1): Part[] {
  const move = ([x, y]: Point) => step(step(centre, angle + 90, x * scale), angle, -y * squash * scale);
  return parts.map((part) => ({
    ...part,
    outline: part.outline.map(move),
    stroke: part.stroke?.map(move),
    veins: part.veins?.map((vein) => vein.map(move)),
  }));
}
