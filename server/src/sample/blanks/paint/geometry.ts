import { canvasSize } from '@giftshop/contract/personalization/limits';
import { repeat } from './svg';

export type Point = readonly [x: number, y: number];
/** Gives the point at a share, from 0 to 1, of a curve. */
export type Curve = (share: number) => Point;

export const fullTurn = Math.PI * 2;

export const xy = (x: number, y: number) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export const ellipse = (cx: number, cy: number, rx: number, ry: number) =>
  `M${xy(cx - rx, cy)}a${xy(rx, ry)} 0 1 1 ${xy(2 * rx, 0)}a${xy(rx, ry)} 0 1 1 ${xy(-2 * rx, 0)}Z`;

export const circle = (cx: number, cy: number, radius: number) => ellipse(cx, cy, radius, radius);

/** Wound against the other outlines, so that appending it to one cuts it out. */
export const hole = (cx: number, cy: number, rx: number, ry = rx) =>
  `M${xy(cx - rx, cy)}a${xy(rx, ry)} 0 1 0 ${xy(2 * rx, 0)}a${xy(rx, ry)} 0 1 0 ${xy(-2 * rx, 0)}Z`;

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  const corner = (dx: number, dy: number) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${xy(x + radius, y)}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
}

export const wholeCanvas = box(0, 0, canvasSize, canvasSize);

export const bend =
  ([x0, y0]: Point, [x1, y1]: Point, [x2, y2]: Point): Curve =>
  (t) => [
    (1 - t) ** 2 * x0 + 2 * t * (1 - t) * x1 + t * t * x2,
    (1 - t) ** 2 * y0 + 2 * t * (1 - t) * y1 + t * t * y2,
  ];

export const trace = (curve: Curve, steps = 60) =>
  repeat(steps + 1, (step) => (step ? 'L' : 'M') + xy(...curve(step / steps)));

/** A closed outline whose radius is a function of the angle. */
export const polar = (cx: number, cy: number, radius: (angle: number) => number, steps = 120) =>
  trace((share) => {
    const angle = share * fullTurn;
    const reach = radius(angle);
    return [cx + reach * Math.cos(angle), cy + reach * Math.sin(angle)];
  }, steps) + 'Z';

/** Draws something at even distances along a curve, with the curve's heading there in degrees. */
export function along(
  curve: Curve,
  spacing: number,
  draw: (x: number, y: number, heading: number, index: number) => string,
): string {
  const steps = 500;
  let [lastX, lastY] = curve(0);
  let travelled = 0;
  let count = 0;
  return repeat(steps, (step) => {
    const [x, y] = curve((step + 1) / steps);
    const [dx, dy] = [x - lastX, y - lastY];
    [lastX, lastY] = [x, y];
    travelled += Math.hypot(dx, dy);
    return travelled < count * spacing ? '' : draw(x, y, (Math.atan2(dy, dx) * 360) / fullTurn, count++);
  });
}

/** A five-pointed star with softened points. */
export function star(cx: number, cy: number, outer: number, inner: number, softness = 0.2): string {
  const corner = (index: number): Point => {
    const [reach, angle] = [index % 2 ? inner : outer, (index * fullTurn) / 10];
    return [cx + reach * Math.sin(angle), cy - reach * Math.cos(angle)];
  };
  return (
    repeat(10, (index) => {
      const [x, y] = corner(index);
      const towards = ([toX, toY]: Point) => xy(x + (toX - x) * softness, y + (toY - y) * softness);
      return `${index ? 'L' : 'M'}${towards(corner(index + 9))}Q${xy(x, y)} ${towards(corner(index + 1))}`;
    }) + 'Z'
  );
}

/** A plump heart, measured from the dip between its lobes. */
export function heart(cx: number, dip: number, width: number): string {
  const at = (x: number, y: number) => xy(cx + x * width, dip + y * width);
  return (
    `M${at(0, 0)}C${at(0.14, -0.19)} ${at(0.5, -0.15)} ${at(0.5, 0.17)}` +
    `C${at(0.5, 0.45)} ${at(0.2, 0.65)} ${at(0.025, 0.77)}Q${at(0, 0.785)} ${at(-0.025, 0.77)}` +
    `C${at(-0.2, 0.65)} ${at(-0.5, 0.45)} ${at(-0.5, 0.17)}C${at(-0.5, -0.15)} ${at(-0.14, -0.19)} ${at(0, 0)}Z`
  );
}

const mirroredPoints = (path: string) =>
  path.replace(/([\d.]+) ([\d.]+)/g, (_, x: string, y: string) => `${canvasSize - Number(x)} ${y}`);

/** Lines in absolute coordinates, with their mirror image across the middle of the canvas. */
export const withMirror = (lines: string) => lines + mirroredPoints(lines);

/** Completes half an outline, given as an M and absolute C curves that start and end on the middle line. */
export function symmetric(half: string): string {
  const wayBack = mirroredPoints(half).match(/[\d.]+ [\d.]+/g) ?? [];
  return `${half}C${wayBack.reverse().slice(1).join(' ')}Z`;
}

/** A slender, pointed sliver. Thousands of these fill far faster than as many lines stroke. */
export function sliver(x: number, y: number, dx: number, dy: number, width: number): string {
  const share = width / 2 / (Math.hypot(dx, dy) || 1);
  const [midX, midY] = [x + dx * 0.55, y + dy * 0.55];
  return `M${xy(x, y)}L${xy(midX - dy * share, midY + dx * share)} ${xy(x + dx, y + dy)} ${xy(midX + dy * share, midY - dx * share)}Z`;
}
