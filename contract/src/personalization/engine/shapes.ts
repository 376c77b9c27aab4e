/**
 * One SVG element, limited to what react-native-svg draws alike on every platform. Attributes are
 * named as React names them. The app renders these as components and the server writes them as text.
 */
export interface Shape {
  tag: 'g' | 'path' | 'image' | 'defs' | 'clipPath' | 'linearGradient' | 'stop';
  attributes: Record<string, string | number>;
  children?: readonly Shape[];
}

/** `x` and `y` give the centre. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const round = (value: number) => Math.round(value * 100) / 100;

export function group(attributes: Shape['attributes'], children: readonly Shape[]): Shape {
  return { tag: 'g', attributes, children };
}

const escape = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const capitalsKept = new Set(['gradientUnits', 'preserveAspectRatio']);

/** An attribute as SVG itself names it. */
export const svgName = (name: string) =>
  capitalsKept.has(name) ? name : name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

// Cutter and print software often reads only SVG 1.1, which has no plain `href`.
const nameInFile = (name: string) => (name === 'href' ? 'xlink:href' : svgName(name));

export const viewBoxOf = ({ x, y, width, height }: Box) =>
  `${x - width / 2} ${y - height / 2} ${width} ${height}`;

function markup({ tag, attributes, children = [] }: Shape): string {
  const written = Object.entries(attributes).map(
    ([name, value]) => ` ${nameInFile(name)}="${escape(String(value))}"`,
  );
  return `<${tag}${written.join('')}>${children.map(markup).join('')}</${tag}>`;
}

/** An SVG file that shows `view`. The size is in pixels, or a length such as `80mm`. */
export function toSvg(shapes: readonly Shape[], view: Box, width: number | string, height = width): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${width}" height="${height}" viewBox="${viewBoxOf(view)}">${shapes.map(markup).join('')}</svg>`;
}
