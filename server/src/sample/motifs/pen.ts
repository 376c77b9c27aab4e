import type { Motif, MotifPath } from '@giftshop/contract/personalization/design';
import { repeat } from '../blanks/paint/svg';

/** Paths around the origin. A finished motif spans about -50 to 50. */
export type Art = MotifPath[];

export interface Pose {
  x?: number;
  y?: number;
  /** Degrees clockwise. */
  turn?: number;
  scale?: number;
  /** Mirrors left and right, before turning. */
  flip?: boolean;
}

const round = (value: number) => Math.round(value * 10) / 10;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/**
 * Moves path data that uses only M, L, Q, C and Z. Baking the pose into the numbers lets a whole
 * wreath be one path, which a phone draws much faster than a hundred.
 */
export function place(d: string, { x = 0, y = 0, turn = 0, scale = 1, flip = false }: Pose): string {
  const [cos, sin] = [Math.cos(radians(turn)) * scale, Math.sin(radians(turn)) * scale];
  return d.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, first: string, second: string) => {
    const [across, down] = [flip ? -Number(first) : Number(first), Number(second)];
    return `${round(x + across * cos - down * sin)} ${round(y + across * sin + down * cos)}`;
  });
}

/** Moves finished art, whatever commands its paths use. */
export function put(art: Art, { x = 0, y = 0, turn = 0, scale = 1, flip = false }: Pose): Art {
  const pose = `translate(${x} ${y}) rotate(${turn}) scale(${flip ? -scale : scale} ${scale})`;
  return art.map((path) => ({ ...path, transform: `${pose} ${path.transform ?? ''}`.trim() }));
}

/** The point `radius` from the origin, `degrees` clockwise from straight up. */
export const polar = (radius: number, degrees: number) => ({
  x: round(radius * Math.sin(radians(degrees))),
  y: round(-radius * Math.cos(radians(degrees))),
});

export const mirrored = (d: string) => d + place(d, { flip: true });

export const radial = (count: number, d: string, offset = 0) =>
  repeat(count, (index) => place(d, { turn: offset + (index * 360) / count }));

const circlePath =
  'M0 -10C5.5 -10 10 -5.5 10 0C10 5.5 5.5 10 0 10C-5.5 10 -10 5.5 -10 0C-10 -5.5 -5.5 -10 0 -10Z';
export const dot = (x: number, y: number, radius: number) => place(circlePath, { x, y, scale: radius / 10 });

export const block = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}L${x + width} ${y}L${x + width} ${y + height}L${x} ${y + height}Z`;

/** A pointed leaf that grows upwards from the origin. */
export const leaf = (length: number, width: number) =>
  place(`M0 0Q${-width} ${-length * 0.45} 0 ${-length}Q${width} ${-length * 0.45} 0 0Z`, {});

/** A petal with a round tip that grows upwards from the origin. */
export const petal = (length: number, width: number) =>
  place(`M0 0C${-width} ${-length * 0.7} ${-width * 0.6} ${-length} 0 ${-length}`, {}) +
  place(`C${width * 0.6} ${-length} ${width} ${-length * 0.7} 0 0Z`, {});

export function star(x: number, y: number, radius: number, points = 5, waist = 0.42): string {
  const corners = repeat(points * 2, (index) => {
    const corner = polar(index % 2 ? radius * waist : radius, (index * 180) / points);
    return `${index ? 'L' : 'M'}${corner.x} ${corner.y}`;
  });
  return place(`${corners}Z`, { x, y });
}

export const twinkle = (x: number, y: number, radius: number) =>
  place('M0 -10Q1 -1 8 0Q1 1 0 10Q-1 1 -8 0Q-1 -1 0 -10Z', { x, y, scale: radius / 10 });

export const heart = (x: number, y: number, radius: number, turn = 0) =>
  place('M0 -5C2 -12 11 -11 11 -3C11 3 4 6 0 11C-4 6 -11 3 -11 -3C-11 -11 -2 -12 0 -5Z', {
    x,
    y,
    turn,
    scale: radius / 11,
  });

export const solid = (d: string, fill = 'ink', opacity?: number): MotifPath => ({ d, fill, opacity });

/** Shapes that lie inside another become holes, through which the product shows. */
export const cutOut = (d: string, fill = 'ink'): MotifPath => ({ d, fill, evenOdd: true });

export const line = (d: string, strokeWidth = 1.6, stroke = 'ink'): MotifPath => ({ d, stroke, strokeWidth });

export const toMotif = (art: Art, width = 104, height = width): Motif => ({
  width,
  height,
  paths: put(art, { x: width / 2, y: height / 2 }),
});
