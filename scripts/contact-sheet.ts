// Writes docs/images/contact-sheet.jpg: the top sample product of each shape, as the shop draws it.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { demoSettings, readSettings } from '../server/src/config/settings';
import { pictureOf } from '../server/src/modules/personalization/pictures';
import { siteOf } from '../server/src/modules/sites/service';
import { sampleProducts } from '../server/src/sample/catalog';
import { seedSampleShop } from '../server/src/sample/seed';
import { openDemoShop } from '../server/src/shop/open-demo-shop';

const [ACROSS, DOWN, TILE, GAP] = [8, 6, 240, 8];
const PRODUCTS = 300;
const file = join(import.meta.dirname, '../docs/images/contact-sheet.jpg');

const DATA_DIR = mkdtempSync(join(tmpdir(), 'giftshop-sheet-'));
const { shop, close } = await openDemoShop(readSettings(demoSettings, { DATA_DIR }));
await seedSampleShop(shop, PRODUCTS);

const trending = [...sampleProducts(siteOf(shop, 'us'), PRODUCTS, shop.clock.now())].sort(
  (a, b) => b.product.trendScore - a.product.trendScore,
);
const firstOfShape = trending.filter(
  (it) => it === trending.find(({ product }) => product.shape === it.product.shape),
);
const artworks = [...new Set([...firstOfShape, ...trending])].flatMap(
  ({ variants }) => variants[0]?.artwork ?? [],
);

const tiles = await Promise.all(
  artworks.slice(0, ACROSS * DOWN).map(async (artwork) =>
    sharp(await pictureOf(shop, artwork, 'front', 400))
      .resize(TILE)
      .png()
      .toBuffer(),
  ),
);
mkdirSync(dirname(file), { recursive: true });
await sharp(tiles, { join: { across: ACROSS, shim: GAP, background: 'white' } })
  .jpeg({ quality: 82, mozjpeg: true })
  .toFile(file);

await close();
rmSync(DATA_DIR, { recursive: true });
console.log(`Wrote ${file}`);
