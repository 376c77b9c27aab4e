// The check lives in contract. Its test is here, beside the encoders.
import { isCutShort } from '@giftshop/contract/media/cut-short';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const [pixels] = fc.sample(fc.uint8Array({ minLength: 96 * 96 * 3, maxLength: 96 * 96 * 3 }), {
  seed: 1,
  numRuns: 1,
});
const photo = () => sharp(pixels, { raw: { width: 96, height: 96, channels: 3 } });

async function withThumbnail() {
  const [whole, thumbnail] = await Promise.all([
    photo().jpeg().toBuffer(),
    photo().resize(8).jpeg().toBuffer(),
  ]);
  const segment = Buffer.from([0xff, 0xe1, 0, 0]);
  segment.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([whole.subarray(0, 2), segment, thumbnail, whole.subarray(2)]);
}

test.each([
  ['a JPEG', () => photo().jpeg().toBuffer()],
  ['a progressive JPEG', () => photo().jpeg({ progressive: true }).toBuffer()],
  ['a JPEG with a thumbnail', withThumbnail],
  ['a PNG', () => photo().png().toBuffer()],
])('%s is cut short wherever it is cut, and whole whatever follows it', async (_, encode) => {
  const bytes = await encode();
  const property = fc.property(
    fc.integer({ min: 4, max: bytes.length - 1 }),
    fc.uint8Array(),
    (kept, video) => {
      expect(isCutShort(bytes.subarray(0, kept))).toBe(true);
      expect(isCutShort(Buffer.concat([bytes, video]))).toBe(false);
    },
  );
  fc.assert(property, { seed: 3 });
});
