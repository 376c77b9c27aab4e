import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { sampleProducts } from '../catalog';
import { sampleBlanks } from './source';
import { blanksFrom, stockBlanks } from './stock';

vi.mock('./source', { spy: true });

const folder = mkdtempSync(join(tmpdir(), 'giftshop-blanks-'));
const blanks = blanksFrom(folder);
const products = [...sampleProducts({ id: 'us', locale: 'en-US', currency: 'USD' }, 1000, new Date(0))];
const sold = new Set(products.flatMap(({ variants }) => variants.map(({ artwork }) => artwork.blank)));
const mugs = [...sold].filter((key) => key.startsWith('mug/'));

beforeAll(() => stockBlanks(folder, ['mug']), 30_000);
afterAll(() => rmSync(folder, { recursive: true }));

test('no blank of a stocked shape is drawn for a card, and each is what drawing gives', async () => {
  sampleBlanks.mockClear();
  const stocked = await Promise.all(mugs.map((key) => blanks(key, 400)));
  expect(mugs.length).toBeGreaterThan(10);
  expect(sampleBlanks).not.toHaveBeenCalled();
  for (const [index, key] of mugs.slice(0, 3).entries()) {
    const { base, lighting } = await sampleBlanks(key, 400);
    expect([stocked[index].base.equals(base), stocked[index].lighting.equals(lighting)]).toEqual([
      true,
      true,
    ]);
  }
});

test('another size is drawn when it is asked for', async () => {
  const { base } = await blanks(mugs[0], 600);
  expect(await sharp(base).metadata()).toMatchObject({ width: 600 });
});

test.each(['../../etc/passwd', '\ud800', '\0', 'é'.repeat(160)])('the key %j gives null', async (key) => {
  expect(await blanks(key, 400)).toBeNull();
});
