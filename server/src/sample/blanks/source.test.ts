import { contrastOf } from '@giftshop/contract/personalization/contrast';
import { canvasSize } from '@giftshop/contract/personalization/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { blankKey, shapes } from './shapes';
import { sampleBlanks } from './source';

const testSize = 100;

describe.each(Object.entries(shapes).map(([id, shape], index) => ({ id, ...shape, index })))(
  '$id',
  ({ id, area, finishes, index }) => {
    test('has its print area inside the canvas', () => {
      const reach = Math.hypot(area.width, area.height) / 2;
      expect(Math.min(area.cx, area.cy, canvasSize - area.cx, canvasSize - area.cy)).toBeGreaterThan(
        area.rotation ? reach : Math.min(area.width, area.height) / 2,
      );
      expect(Math.min(area.cx, canvasSize - area.cx)).toBeGreaterThan(area.width / 2);
      expect(Math.min(area.cy, canvasSize - area.cy)).toBeGreaterThan(area.height / 2);
    });

    // Finishes and moods take turns from shape to shape: every combination would take minutes.
    test('is drawn, with a face on which its ink can be read', async () => {
      const finish = finishes[index % finishes.length];
      const [scene] = finish.scenes[index % 2 ? 'festive' : 'everyday'];
      const { base } = await sampleBlanks(blankKey(id, finish.id, scene), testSize);

      const { data, info } = await sharp(base).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
      expect(info).toMatchObject({ width: testSize, height: testSize });
      const at =
        (Math.round((area.cy * testSize) / canvasSize) * testSize +
          Math.round((area.cx * testSize) / canvasSize)) *
        4;
      const face = `#${data.toString('hex', at, at + 3)}`;
      expect(contrastOf(face, finish.ink)).toBeGreaterThan(4.5);
      expect(contrastOf(face, finish.surface)).toBeLessThan(1.5);
    });
  },
);

test('a key always gives the same picture', async () => {
  const draw = () => sampleBlanks('cushion/red/festive-pine', testSize);
  expect(await draw()).toEqual(await draw());
});

test.each([
  '',
  'bauble',
  'teapot/red/festive-pine',
  'bauble/walnut/festive-pine',
  'bauble/red/festive-moon',
  'bauble/red/festive-pine/more',
  'constructor/red/festive-pine',
  'bauble/red/festive-constructor',
])('the unknown key "%s" gives null', async (key) => {
  expect(await sampleBlanks(key, testSize)).toBeNull();
});
