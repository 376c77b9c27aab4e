import { channels, umber, white } from './colour';
import { coverage, gridImage, soften } from './grid';
import { fill, place } from './svg';

/** An SVG blur at full size costs more than the rest of a picture, and a blur needs no detail. */
const shadowGrid = 250;

/** White marks, blurred and given a colour. */
export async function haze(
  marks: string,
  softness: number,
  colour: string,
  opacity: number,
): Promise<string> {
  const field = await coverage(marks, shadowGrid);
  soften(field, shadowGrid, softness);
  const rgb = channels(colour);
  const pixels = new Uint8ClampedArray(field.length * 4);
  field.forEach((level, cell) => {
    [pixels[cell * 4], pixels[cell * 4 + 1], pixels[cell * 4 + 2]] = rgb;
    pixels[cell * 4 + 3] = level * opacity;
  });
  return gridImage(pixels, shadowGrid);
}

/** The light is at the upper left, and `lift` is how far the object stands from what is behind it. */
export const shadow = (outline: string, lift: number, opacity = 0.35) =>
  haze(place(lift * 0.7, lift, fill(outline, white)), lift * 0.7, umber, opacity);

/** A wide, faint shadow with a tight, dark one where the object touches. */
export const restingShadow = async (outline: string, lift: number) =>
  (await shadow(outline, lift, 0.3)) + (await shadow(outline, Math.max(3, lift / 4), 0.36));
