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

// Cutter and print software often reads only SVG 1.1, which has no plain `href`.
const irregularNames: Record<string, string> = {
  href: 'xlink:href',
  gradientUnits: 'gradientUnits',
  preserveAspectRatio: 'preserveAspectRatio',
};

const svgName = (name: string) =>
  irregularNames[name] ?? name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

function markup({ tag, attributes, children = [] }: Shape): string {
  const written = Object.entries(attributes).map(
    ([name, value]) => ` ${svgName(name)}="${escape(String(value))}"`,
  );
  return `<${tag}${written.join('')}>${children.map(markup).join('')}</${tag}>`;
}

/** An SVG file that shows `view`. The size is in pixels, or a length such as `80mm`. */
export function toSvg(shapes: readonly Shape[], view: Box, width: number | string, height = width): string {
  const viewBox = [view.x - view.width / 2, view.y - view.height / 2, view.width, view.height].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${width}" height="${height}" viewBox="${viewBox}">${shapes.map(markup).join('')}</svg>`;
}
