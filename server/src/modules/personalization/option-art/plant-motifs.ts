import { mix } from '@giftshop/contract/personalization/colour';
import type { Motif, MotifPath } from '@giftshop/contract/personalization/design';
import { type Part, type Point, times } from './botany';
import { flowerSize } from './flowers';

const tolerance = 0.3;

/** Drops the points that a straight line passes close enough to (Douglas and Peucker). */
function simplify(points: readonly Point[]): Point[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < 3) return [...points];
  const [dx, dy] = [last[0] - first[0], last[1] - first[1]];
  const chord = Math.hypot(dx, dy);
  const distances = points.map(([x, y]) =>
    chord < 0.01
      ? Math.hypot(x - first[0], y - first[1])
      : Math.abs((x - first[0]) * dy - (y - first[1]) * dx) / chord,
  );
  const farthest = Math.max(...distances);
  if (farthest < tolerance) return [first, last];
  const split = distances.indexOf(farthest);
  return [...simplify(points.slice(0, split + 1)).slice(0, -1), ...simplify(points.slice(split))];
}

const pathOf = (points: readonly Point[]) =>
  `M${simplify(points)
    .map(([x, y]) => `${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`)
    .join(' ')}`;

export function inColour(parts: readonly Part[]): Motif {
  const paths = parts.flatMap(({ outline, colour, veins = [], stroke: thin }): MotifPath[] => {
    const d = `${pathOf(outline)}Z`;
    if (thin) return [{ d, fill: colour }];
    const stroke = mix(colour, '#3a2630', 0.42);
    const body = { d, fill: colour, stroke, strokeWidth: 3.6 };
    return veins.length > 0
      ? [body, { d: veins.map(pathOf).join(''), stroke, strokeWidth: 2.8, opacity: 0.6 }]
      : [body];
  });
  return { ...flowerSize, paths };
}

function hitTest(outline: readonly Point[]): (point: Point) => boolean {
  const corners = simplify(outline);
  const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  return ([x, y]) => {
    if (x < left || x > right || y < top || y > bottom) return false;
    let inside = false;
    corners.forEach(([ax, ay], index) => {
      const [bx, by] = corners.at(index - 1) ?? [ax, ay];
      if (ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay)) inside = !inside;
    });
    return inside;
  };
}

const stride = 2.5;

function visibleStretches(line: readonly Point[], isHidden: (point: Point) => boolean): Point[][] {
  const stretches: Point[][] = [[]];
  line.forEach(([x, y], index) => {
    const [fromX, fromY] = line[index - 1] ?? [x, y];
    const count = Math.max(1, Math.ceil(Math.hypot(x - fromX, y - fromY) / stride));
    for (const point of times(count, (at): Point => [
      fromX + ((x - fromX) * (at + 1)) / count,
      fromY + ((y - fromY) * (at + 1)) / count,
    ])) {
      if (!isHidden(point)) stretches.at(-1)?.push(point);
      else if (stretches.at(-1)?.length) stretches.push([]);
    }
  });
  return stretches.filter((stretch) => stretch.length > 2);
}

/** An engraver has no white to paint over with, so the lines that a nearer part covers are really removed. */
export function inLine(parts: readonly Part[]): Motif {
  const covers = parts.map(({ outline }) => hitTest(outline));
  const traced = parts.map(({ outline, veins = [], stroke }, index) => {
    const nearer = covers.slice(index + 1);
    const trace = (line: readonly Point[]) =>
      visibleStretches(line, (point) => nearer.some((hit) => hit(point)))
        .map(pathOf)
        .join('');
    return { edge: trace(stroke ?? [...outline, ...outline.slice(0, 1)]), veins: veins.map(trace).join('') };
  });
  const layers = [
    { d: traced.map(({ edge }) => edge).join(''), strokeWidth: 7.5 },
    { d: traced.map(({ veins }) => veins).join(''), strokeWidth: 5 },
  ];
  return { ...flowerSize, paths: layers.filter(({ d }) => d).map((layer) => ({ ...layer, stroke: 'ink' })) };
}
