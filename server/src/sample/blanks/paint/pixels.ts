import { canvasSize } from '@giftshop/contract/personalization/limits';
import sharp from 'sharp';
import { element, svgDocument } from './svg';

const rasterize = (content: string, sizePx: number) => sharp(Buffer.from(svgDocument(sizePx, content)));

export const toJpeg = (content: string, sizePx: number) =>
  rasterize(content, sizePx)
    .jpeg({ quality: 94, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();

export const toPng = (content: string, sizePx: number) =>
  rasterize(content, sizePx).png({ compressionLevel: 1 }).toBuffer();

/** An image that covers the canvas. */
export const canvasImage = (format: 'jpeg' | 'png', bytes: Buffer) =>
  element('image', {
    width: canvasSize,
    height: canvasSize,
    href: `data:image/${format};base64,${bytes.toString('base64')}`,
  });
