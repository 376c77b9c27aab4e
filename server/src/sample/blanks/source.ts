import sharp from 'sharp';
import type { BlankSource } from '../../adapters/blank-source';
import { composeBlank } from './compose';
import { svgDocument } from './paint/svg';

const rasterize = (content: string, sizePx: number) =>
  sharp(Buffer.from(svgDocument(sizePx, content)))
    .png({ compressionLevel: 1 })
    .toBuffer();

/** Draws the sample shop's blanks. Nothing is kept here: the caller caches them. */
export const sampleBlanks: BlankSource = async (key, sizePx) => {
  const blank = await composeBlank(key);
  if (!blank) return null;
  const [base, lighting] = await Promise.all([
    rasterize(blank.base, sizePx),
    blank.lighting ? rasterize(blank.lighting, sizePx) : null,
  ]);
  return { base, lighting };
};
