import { canvasSize } from '@giftshop/contract/personalization/limits';
import { white } from './colour';
import { coverage, gridImage, soften } from './grid';
import type { HeightLayer, Marks } from './heights';
import type { Shader, SurfacePoint } from './shaders';
import { fill, stroke, within } from './svg';

/** Shading is smooth, so it is worked out on a coarse grid and cut to a sharp outline afterwards. */
const fineGrid = 500;

async function addMarks(heights: Float32Array, grid: number, { marks, softness, height, domed }: Marks) {
  const field = await coverage(marks, grid);
  soften(field, grid, softness);
  for (let at = 0; at < field.length; at++) {
    const level = (field[at] ?? 0) / 255;
    heights[at] = (heights[at] ?? 0) + height * (domed ? 1 - 4 * (1 - level) ** 2 : level);
  }
}

async function heightsOf(layers: HeightLayer[], grid: number): Promise<Float32Array> {
  const heights = new Float32Array(grid * grid);
  const cell = canvasSize / grid;
  // In order, since floating-point sums differ with it and a blank must not.
  for (const layer of layers) {
    if (typeof layer !== 'function') await addMarks(heights, grid, layer);
    else
      for (let at = 0; at < heights.length; at++)
        heights[at] =
          (heights[at] ?? 0) + layer(((at % grid) + 0.5) * cell, (Math.floor(at / grid) + 0.5) * cell);
  }
  return heights;
}

/** Builds a surface from layers of height, lights it, and gives it as an image cut to `outline`. */
export async function relief(
  outline: string,
  layers: HeightLayer[],
  shader: Shader,
  grid = fineGrid,
): Promise<string> {
  const cell = canvasSize / grid;
  const [heights, visible] = await Promise.all([
    heightsOf(layers, grid),
    coverage(fill(outline, white) + stroke(outline, white, cell * 3), grid),
  ]);
  const heightAt = (column: number, row: number) =>
    heights[Math.min(grid - 1, Math.max(0, row)) * grid + Math.min(grid - 1, Math.max(0, column))] ?? 0;
  const pixels = new Uint8ClampedArray(grid * grid * 4);
  const point: SurfacePoint = { x: 0, y: 0, nx: 0, ny: 0, nz: 1 };
  for (let row = 0; row < grid; row++) {
    for (let column = 0; column < grid; column++) {
      if (!visible[row * grid + column]) continue;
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
  return within(outline, await gridImage(pixels, grid));
}
