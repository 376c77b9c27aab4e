import type { BlankSource } from '../../adapters/blank-source';
import { composeBlank } from './compose';
import { toJpeg, toPng } from './paint/pixels';
import { withRasters } from './paint/rasters';

/** Draws the sample shop's blanks. The caller caches them. */
export const sampleBlanks: BlankSource = async (key, sizePx) => {
  const [body, shading] = await withRasters(sizePx, () => composeBlank(key));
  if (!body) return null;
  const [base, lighting] = await Promise.all([toJpeg(body, sizePx), shading ? toPng(shading, sizePx) : null]);
  return { base, lighting };
};
