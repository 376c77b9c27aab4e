import { channels } from '@giftshop/contract/personalization/colour';
import { umber, white } from './colour';
import { coverages, gridImage, soften } from './grid';
import { sharedImage } from './shared';
import { fill, place } from './svg';

/** An SVG blur at full size costs more than the rest of a picture, and the wider a blur the less detail it needs. */
const gridFor = (softness: number) => (softness < 12 ? 250 : 125);

async function blur(marks: string, softness: number, colour: string, opacity: number): Promise<string> {
  const grid = gridFor(softness);
  const [field = new Float32Array()] = await coverages([marks], grid);
  soften(field, grid, softness);
  const pixels = new Uint8ClampedArray(field.length * 4);
  Buffer.from(pixels.buffer).fill(Buffer.from([...channels(colour), 0]));
  for (let cell = 0; cell < field.length; cell++) pixels[cell * 4 + 3] = (field[cell] ?? 0) * opacity;
  return gridImage(pixels, grid);
}

/** White marks, blurred and given a colour. */
export const haze = (...recipe: Parameters<typeof blur>) => sharedImage(recipe.join(), () => blur(...recipe));

/** The light is at the upper left, and `lift` is how far the object stands from what is behind it. */
export const shadow = (outline: string, lift: number, opacity = 0.35) =>
  haze(place(lift * 0.7, lift, fill(outline, white)), lift * 0.7, umber, opacity);

/** A wide, faint shadow with a tight, dark one where the object touches. */
export const restingShadow = (outline: string, lift: number) =>
  shadow(outline, lift, 0.3) + shadow(outline, Math.max(3, lift / 4), 0.36);
