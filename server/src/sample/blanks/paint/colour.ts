export type Rgb = readonly [red: number, green: number, blue: number];

export const white = '#ffffff';
/** Shadows are a warm brown, since black turns cream and blush to grey. */
export const umber = '#2a180c';
export const cream = '#f8f1e3';

export function channels(colour: string): Rgb {
  const packed = Number.parseInt(colour.slice(1), 16);
  return [packed >> 16, (packed >> 8) & 255, packed & 255];
}

const hex = (values: number[]) =>
  '#' + values.map((value) => Math.round(Math.min(255, value)).toString(16).padStart(2, '0')).join('');

export function mix(from: string, to: string, amount: number): string {
  const target = channels(to);
  return hex(channels(from).map((value, at) => value + ((target[at] ?? 0) - value) * amount));
}

/** Darker and richer, as a colour looks in shade. `amount` runs from 0 to 1. */
export const deepen = (colour: string, amount: number) =>
  hex(
    channels(colour).map(
      (value, at) => 255 * (value / 255) ** (1 + amount * 0.9) * (1 - amount * (0.56 + at * 0.06)),
    ),
  );

/** Brighter without turning chalky, as a colour looks in full light. */
export const brighten = (colour: string, amount: number) =>
  hex(channels(colour).map((value) => value * (1 + amount * 0.7) + amount * 48));

export function isDark(colour: string): boolean {
  const [red, green, blue] = channels(colour);
  return red * 0.3 + green * 0.6 + blue * 0.1 < 125;
}
