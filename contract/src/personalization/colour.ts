// Colours here are `#rrggbb`.

export type Rgb = readonly [red: number, green: number, blue: number];

export function channels(colour: string): Rgb {
  const packed = Number.parseInt(colour.slice(1), 16);
  return [packed >> 16, (packed >> 8) & 255, packed & 255];
}

export const hexOf = (levels: readonly number[]) =>
  '#' + levels.map((level) => Math.round(Math.min(255, level)).toString(16).padStart(2, '0')).join('');

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  return hexOf(channels(from).map((level, at) => level + ((target[at] ?? 0) - level) * share));
}
