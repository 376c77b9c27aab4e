import { byteCache } from '../../../modules/media/byte-cache';
import { canvasImage, toJpeg, toPng } from './pixels';
import { raster, withRasters } from './rasters';

const images = byteCache<string>(16, (image) => image.length);

/** An image that many blanks have in common, such as a shadow, worked out once. */
export const sharedImage = (key: string, make: () => Promise<string>) => raster(() => images(key, make));

/** The same for a drawing that no finish changes. It is kept pixel for pixel, so turning it would blur it. */
export const sharedDrawing = (key: string, ground: 'opaque' | 'clear', draw: () => string) =>
  raster((sizePx) =>
    images(`${key} ${sizePx}`, async () => {
      const [content = ''] = await withRasters(sizePx, () => [draw()]);
      return ground === 'opaque'
        ? canvasImage('jpeg', await toJpeg(content, sizePx))
        : canvasImage('png', await toPng(content, sizePx));
    }),
  );
