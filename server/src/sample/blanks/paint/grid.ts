import { canvasSize } from '@giftshop/contract/personalization/limits';
import sharp from 'sharp';
import { canvasImage } from './pixels';
import { element, svgDocument } from './svg';

/** For each set of white marks, how much of each cell of a grid over the canvas it covers, from 0 to 255. */
export async function coverages(markSets: string[], grid: number): Promise<Float32Array[]> {
  // One under another in a single picture, since each call of the renderer has a price of its own.
  const sheets = markSets.map((marks, index) => svgDocument(grid, marks, { y: index * grid }));
  const size = { width: grid, height: grid * markSets.length };
  const svg = element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', ...size },
    element('rect', size),
    ...sheets,
  );
  const levels = await sharp(Buffer.from(svg)).extractChannel(0).raw().toBuffer();
  const cells = grid * grid;
  return markSets.map((_, index) => new Float32Array(levels.subarray(index * cells, (index + 1) * cells)));
}

/** Averages each row over a sliding window and writes it as a column, so that two calls cover both axes. */
function averageAndTranspose(from: Float32Array, to: Float32Array, grid: number, reach: number) {
  const [last, share] = [grid - 1, 1 / (2 * reach + 1)];
  for (let row = 0; row < grid; row++) {
    const start = row * grid;
    let sum = 0;
    for (let column = -reach; column <= reach; column++) sum += from[start + Math.max(0, column)] ?? 0;
    for (let column = 0; column < grid; column++) {
      to[column * grid + row] = sum * share;
      sum += from[start + Math.min(last, column + reach + 1)] ?? 0;
      sum -= from[start + Math.max(0, column - reach)] ?? 0;
    }
  }
}

/** Blurs in floating point: the 8-bit steps of an SVG or sharp blur would show as terraces once lit. */
export function soften(field: Float32Array, grid: number, softness: number) {
  const reach = Math.max(1, Math.round((softness * grid) / canvasSize));
  const spare = new Float32Array(field.length);
  for (let pass = 0; pass < (reach > 1 ? 3 : 1); pass++) {
    averageAndTranspose(field, spare, grid, reach);
    averageAndTranspose(spare, field, grid, reach);
  }
}

/** A grid of RGBA pixels as an image that covers the canvas. */
export async function gridImage(pixels: Uint8ClampedArray, grid: number): Promise<string> {
  const png = await sharp(pixels, { raw: { width: grid, height: grid, channels: 4 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
  return canvasImage('png', png);
}
