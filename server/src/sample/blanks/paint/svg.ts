import { canvasSize } from '@giftshop/contract/personalization/limits';
import { hash } from 'node:crypto';

/** A gradient, pattern or clip. An element that uses one brings its markup along. */
interface Definition {
  id: string;
  markup: string;
}
type Paint = string | Definition;
type Attributes = Record<string, Paint | number>;
export type Stop = readonly [offset: number, colour: string, opacity?: number];

export function element(name: string, attributes: Attributes, ...children: string[]): string {
  let definitions = '';
  let written = '';
  for (const [key, value] of Object.entries(attributes)) {
    if (typeof value === 'object') definitions += value.markup;
    written += ` ${key}="${typeof value === 'object' ? `url(#${value.id})` : value}"`;
  }
  return `${definitions}<${name}${written}>${children.join('')}</${name}>`;
}

/** Named after its content, so that two drawings can never clash over an id. */
function define(name: string, attributes: Attributes, ...children: string[]): Definition {
  const id = `d${hash('md5', element(name, attributes, ...children)).slice(0, 10)}`;
  return { id, markup: element(name, { id, ...attributes }, ...children) };
}

export const svgDocument = (pixels: number, content: string, more: Attributes = {}) =>
  element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: pixels,
      height: pixels,
      viewBox: `0 0 ${canvasSize} ${canvasSize}`,
      'color-interpolation-filters': 'sRGB',
      'stroke-linejoin': 'round',
      ...more,
    },
    content,
  );

export const group = (attributes: Attributes, ...children: string[]) => element('g', attributes, ...children);

export const fill = (d: string, paint: Paint, opacity = 1) =>
  element('path', { d, fill: paint, 'fill-opacity': opacity });

export const stroke = (d: string, paint: Paint, width: number, opacity = 1, more: Attributes = {}) =>
  element('path', {
    d,
    fill: 'none',
    stroke: paint,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    ...more,
  });

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const place = (x: number, y: number, content: string, degrees = 0, scale = 1) =>
  group({ transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})` }, content);

export const turn = (degrees: number, x: number, y: number, ...content: string[]) =>
  group({ transform: `rotate(${degrees} ${x} ${y})` }, ...content);

/** The content and its mirror image across the middle of the canvas. */
export const bothSides = (...content: string[]) =>
  content.join('') + group({ transform: `matrix(-1 0 0 1 ${canvasSize} 0)` }, ...content);

export const within = (outline: string, ...content: string[]) =>
  group({ 'clip-path': define('clipPath', {}, element('path', { d: outline })) }, ...content);

const stopsOf = (stops: Stop[]) =>
  stops.map(([offset, colour, opacity = 1]) =>
    element('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );
const directions = { across: { x2: 1, y2: 0 }, down: { x2: 0, y2: 1 }, diagonal: { x2: 1, y2: 1 } };

export const linear = (direction: keyof typeof directions, ...stops: Stop[]) =>
  define('linearGradient', directions[direction], ...stopsOf(stops));

export const radial = ([cx, cy, r]: [number, number, number], ...stops: Stop[]) =>
  define('radialGradient', { cx, cy, r }, ...stopsOf(stops));

export const tile = (width: number, height: number, content: string) =>
  define('pattern', { width, height, patternUnits: 'userSpaceOnUse' }, content);
