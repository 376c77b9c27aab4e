import { channels, hexOf } from '@giftshop/contract/personalization/colour';

export const white = '#ffffff';
/** Shadows are a warm brown, since black turns cream and blush to grey. */
export const umber = '#2a180c';
export const cream = '#f8f1e3';

/** Darker and richer, as a colour looks in shade. `amount` runs from 0 to 1. */
export const deepen = (colour: string, amount: number) =>
  hexOf(
    channels(colour).map(
      (value, at) => 255 * (value / 255) ** (1 + amount * 0.9) * (1 - amount * (0.56 + at * 0.06)),
    ),
  );

/** Brighter without turning chalky, as a colour looks in full light. */
export const brighten = (colour: string, amount: number) =>
  hexOf(channels(colour).map((value) => value * (1 + amount * 0.7) + amount * 48));

export function isDark(colour: string): boolean {
  const [red, green, blue] = channels(colour);
  return red * 0.3 + green * 0.6 + blue * 0.1 < 125;
}
