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

/** From 1 to 21, between two inks or `#rrggbb` colours. Foil and thread count as the mean of their bands. */
export function contrastOf(one: string, other: string): number | null {
  const levels = [one, other].flatMap((name) => {
    const bands = [inkOf(name) ?? []].flat();
    return bands.length > 0
      ? bands.reduce((sum, band) => sum + luminanceOf(band), 0) / bands.length + 0.05
      : [];
  });
  return levels.length === 2 ? Math.max(...levels) / Math.min(...levels) : null;
}

/** Whether a colour or material is too close to the style's `surface`. Where either is unknown, it is not. */
export const isHardToSee = (option: string, { surface = '' }: DesignValues) =>
  (contrastOf(option, surface) ?? Infinity) < leastContrast;
