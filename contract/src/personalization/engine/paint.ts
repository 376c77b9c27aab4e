import type { Motif, MotifPath } from '../design';
import type { Ink } from '../inks';
import { type Box, group, round, type Shape } from './shapes';

const stops = new WeakMap<readonly string[], Shape[]>();

/** Draws with an ink: a banded one gets a gradient that slants across `box`. */
export function withInk(ink: Ink, box: Box, id: string, draw: (paint: string) => Shape[]): Shape[] {
  if (typeof ink === 'string') return draw(ink);
  const children =
    stops.get(ink) ??
    ink.map((stopColor, index): Shape => ({
      tag: 'stop',
      attributes: { offset: index / (ink.length - 1), stopColor },
    }));
  stops.set(ink, children);
  const reach = (box.width + box.height * 0.6) / 2 / 1.36;
  const attributes = {
    id,
    gradientUnits: 'userSpaceOnUse',
    x1: round(box.x - reach),
    y1: round(box.y - reach * 0.6),
    x2: round(box.x + reach),
    y2: round(box.y + reach * 0.6),
  };
  return [
    { tag: 'defs', attributes: {}, children: [{ tag: 'linearGradient', attributes, children }] },
    ...draw(`url(#${id})`),
  ];
}

function motifPath(
  { d, fill, evenOdd, stroke, strokeWidth = 1, opacity, transform }: MotifPath,
  ink: string,
): Shape {
  const paint = (value: string) => (value === 'ink' ? ink : value);
  return {
    tag: 'path',
    attributes: {
      d,
      fill: paint(fill ?? 'none'),
      ...(evenOdd && { fillRule: 'evenodd' }),
      ...(stroke && { stroke: paint(stroke), strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' }),
      ...(opacity !== undefined && { opacity }),
      ...(transform && { transform }),
    },
  };
}

// The same object comes back while the paint stays, so a keystroke re-renders none of a motif's paths.
const painted = new WeakMap<Motif, { paint: string; shape: Shape }>();

function paintMotif(motif: Motif, paint: string): Shape {
  const last = painted.get(motif);
  if (last?.paint === paint) return last.shape;
  const shape = group(
    {},
    motif.paths.map((path) => motifPath(path, paint)),
  );
  painted.set(motif, { paint, shape });
  return shape;
}

/** `fit` is Math.min to keep the motif inside the box, or Math.max to cover it. */
export function drawMotif(motif: Motif, box: Box, ink: Ink, id: string, fit = Math.min): Shape {
  const { width, height } = motif;
  const scale = fit(box.width / width, box.height / height);
  const corner = `${round(box.x - (width * scale) / 2)} ${round(box.y - (height * scale) / 2)}`;
  const usesInk = motif.paths.some(({ fill, stroke }) => fill === 'ink' || stroke === 'ink');
  return group(
    { transform: `translate(${corner}) scale(${scale.toFixed(5)})` },
    withInk(usesInk ? ink : 'none', { x: width / 2, y: height / 2, width, height }, id, (paint) => [
      paintMotif(motif, paint),
    ]),
  );
}
