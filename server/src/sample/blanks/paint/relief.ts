import { canvasSize } from '@giftshop/contract/personalization/limits';
import { white } from './colour';
import { coverages, gridImage, soften } from './grid';
import type { HeightLayer, Marks } from './heights';
import { raster } from './rasters';
import type { Shader, SurfacePoint } from './shaders';
import { fill, stroke, within } from './svg';

/** Shading is smooth, so it is worked out on a grid coarser than the picture and cut to a sharp outline afterwards. */
const gridFor = (sizePx: number, detail: number) => Math.ceil(Math.min(500, sizePx * 0.625) * detail);

const isMarks = (layer: HeightLayer) => typeof layer !== 'function';

function addMarks(
  heights: Float32Array,
  field: Float32Array,
  grid: number,
  { softness, height, domed }: Marks,
) {
  soften(field, grid, softness);
  for (let at = 0; at < field.length; at++) {
    const level = (field[at] ?? 0) / 255;
    heights[at] = (heights[at] ?? 0) + height * (domed ? 1 - 4 * (1 - level) * (1 - level) : level);
  }
}

/** `fields` holds the coverage of each layer of marks, in order. */
function heightsOf(layers: HeightLayer[], fields: Float32Array[], grid: number): Float32Array {
  const heights = new Float32Array(grid * grid);
  const cell = canvasSize / grid;
  layers
    .filter(isMarks)
    .forEach((marks, index) => fields[index] && addMarks(heights, fields[index], grid, marks));
  for (const layer of layers.filter((layer) => typeof layer === 'function')) {
    for (let at = 0; at < heights.length; at++)
      heights[at] =
        (heights[at] ?? 0) + layer(((at % grid) + 0.5) * cell, (Math.floor(at / grid) + 0.5) * cell);
  }
  return heights;
}

async function litSurface(
  outline: string,
  layers: HeightLayer[],
  shader: Shader,
  grid: number,
): Promise<string> {
  const cell = canvasSize / grid;
  const [visible, ...fields] = await coverages(
    [
      fill(outline, white) + stroke(outline, white, cell * 3),
      ...layers.filter(isMarks).map(({ marks }) => marks),
    ],
    grid,
  );
  const heights = heightsOf(layers, fields, grid);
  const heightAt = (column: number, row: number) =>
    heights[Math.min(grid - 1, Math.max(0, row)) * grid + Math.min(grid - 1, Math.max(0, column))] ?? 0;
  const pixels = new Uint8ClampedArray(grid * grid * 4);
  const point: SurfacePoint = { x: 0, y: 0, nx: 0, ny: 0, nz: 1 };
  for (let row = 0; row < grid; row++) {
    for (let column = 0; column < grid; column++) {
      if (!visible?.[row * grid + column]) continue;
      const slopeX = (heightAt(column - 1, row) - heightAt(column + 1, row)) / (2 * cell);
      const slopeY = (heightAt(column, row - 1) - heightAt(column, row + 1)) / (2 * cell);
      point.x = column * cell;
      point.y = row * cell;
      point.nz = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
      point.nx = slopeX * point.nz;
      point.ny = slopeY * point.nz;
      shader(point, pixels, (row * grid + column) * 4);
    }
  }
  return gridImage(pixels, grid);
}

/** Builds a surface from layers of height, lights it, and gives it as an image cut to `outline`. */
export const relief = (outline: string, layers: HeightLayer[], shader: Shader, detail = 1) =>
  within(
    outline,
    raster((sizePx) => litSurface(outline, layers, shader, gridFor(sizePx, detail))),
  );
