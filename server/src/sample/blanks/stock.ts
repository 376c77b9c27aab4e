import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BlankSource } from '../../adapters/blank-source';
import { pictureLane } from '../../modules/media/image-work';
import { cardSize } from '../../modules/media/public-pictures';
import { blankKey, shapes, type ShapeId } from './shapes';
import { sampleBlanks } from './source';

const keysOf = (shape: ShapeId) =>
  shapes[shape].finishes.flatMap(({ id, scenes }) =>
    [...scenes.festive, ...scenes.everyday].map((scene) => blankKey(shape, id, scene)),
  );

function filesOf(folder: string, key: string, sizePx: number) {
  // Anyone can ask for any key, so it never becomes a path as it stands.
  const path = join(folder, `${sizePx}-${Buffer.from(key).toString('hex')}`);
  return { base: `${path}.jpg`, lighting: `${path}.png` };
}

/** Draws the blanks of these shapes at the size of cards, which costs several times as much as decorating them. */
export async function stockBlanks(
  folder: string,
  shapeIds = Object.keys(shapes) as ShapeId[],
): Promise<void> {
  await mkdir(folder, { recursive: true });
  async function stock(shape: ShapeId) {
    for (const key of keysOf(shape)) {
      const layers = await sampleBlanks(key, cardSize);
      if (!layers) throw new Error(`The sample blank ${key} has no drawing.`);
      const files = filesOf(folder, key, cardSize);
      if (layers.lighting) await writeFile(files.lighting, layers.lighting);
      await writeFile(files.base, layers.base);
    }
  }
  await Promise.all(shapeIds.map((shape) => pictureLane.run(() => stock(shape))));
}

/** Reads the blanks that are in stock, and draws the others. */
export const blanksFrom =
  (folder: string): BlankSource =>
  async (key, sizePx) => {
    const { base, lighting } = filesOf(folder, key, sizePx);
    if (!existsSync(base)) return sampleBlanks(key, sizePx);
    return { base: await readFile(base), lighting: existsSync(lighting) ? await readFile(lighting) : null };
  };
