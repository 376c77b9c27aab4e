import { channels } from './colour';
import { inkOf } from './inks';
import type { DesignValues } from './values';

/** Large lettering on a product needs less than text on a screen; below this it starts to vanish. */
const leastContrast = 2;

/** Relative luminance, as WCAG defines it. */
function luminanceOf(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channels(colour).map((channel) => {
    const level = channel / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** From 1 to 21, between two inks or `#rrggbb` colours. A banded ink counts as its median band: a few glints make no letter legible. */
export function contrastOf(one: string, other: string): number | null {
  const levels = [one, other].flatMap((name) => {
    const bands = [inkOf(name) ?? []].flat().map((band) => luminanceOf(band) + 0.05);
    return bands.sort((a, b) => a - b)[Math.floor(bands.length / 2)] ?? [];
  });
  return levels.length === 2 ? Math.max(...levels) / Math.min(...levels) : null;
}

/** Whether a colour or material is too close to the style's `surface`. Where either is unknown, it is not. */
export const isHardToSee = (option: string, { surface = '' }: DesignValues) =>
  (contrastOf(option, surface) ?? Infinity) < leastContrast;
