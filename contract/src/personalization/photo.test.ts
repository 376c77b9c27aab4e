import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitCrop, isLowPrintQuality, moveCrop, wholePhoto } from './photo';

const size = fc.record({
  width: fc.integer({ min: 20, max: 6000 }),
  height: fc.integer({ min: 20, max: 6000 }),
});
const between = (min, max) => fc.double({ min, max, noNaN: true });
const square = { width: 300, height: 300 };

it('leaves no gap in the mask, however the photo is moved, zoomed and turned', () => {
  const crops = fc.record({
    x: between(0, 1),
    y: between(0, 1),
    zoom: between(0, 9),
    rotation: between(-360, 360),
  });
  fc.assert(
    fc.property(crops, size, size, (wanted, photo, mask) => {
      const { crop, scale } = fitCrop(wanted, photo, mask);
      const angle = (-crop.rotation * Math.PI) / 180;
      for (const [across, down] of [
        [1, 1],
        [1, -1],
        [-1, 1],
        [-1, -1],
      ]) {
        const [x, y] = [(across * mask.width) / 2 / scale, (down * mask.height) / 2 / scale];
        expect(
          Math.abs(crop.x + (x * Math.cos(angle) - y * Math.sin(angle)) / photo.width - 0.5),
        ).toBeLessThan(0.500001);
        expect(
          Math.abs(crop.y + (x * Math.sin(angle) + y * Math.cos(angle)) / photo.height - 0.5),
        ).toBeLessThan(0.500001);
      }
    }),
    { seed: 3 },
  );
});

it('follows the finger on a turned photo', () => {
  const moved = moveCrop({ ...wholePhoto, zoom: 2, rotation: 90 }, 60, 0, square, square);
  expect([moved.x, moved.y]).toEqual([expect.closeTo(0.5), expect.closeTo(0.6)]);
});

it('warns below 800 px on the short side of the crop', () => {
  expect(isLowPrintQuality(wholePhoto, { width: 1200, height: 800 }, square)).toBe(false);
  expect(isLowPrintQuality(wholePhoto, { width: 1200, height: 799 }, square)).toBe(true);
  expect(isLowPrintQuality({ ...wholePhoto, zoom: 2 }, { width: 2000, height: 1500 }, square)).toBe(true);
});
