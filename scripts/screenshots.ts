// Writes docs/images/app.jpg from the built demo: npm run build && npx tsx scripts/screenshots.ts
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chromiumOptions } from './chromium';
import { freePort } from './free-port';
import { spawnShop } from './shop-process';

const [width, height, gap] = [390, 844, 20];
const DATA_DIR = mkdtempSync(join(tmpdir(), 'giftshop-screenshots-'));
const shop = spawnShop(
  { DATA_DIR, PORT: String(await freePort()), DEMO_NOW: '2027-12-06T15:00:00Z' },
  'demo',
);
const browser = await chromium.launch(chromiumOptions());
const shots: Buffer[] = [];

try {
  const url = await shop.serving();
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 2, locale: 'en-US' });
  page.setDefaultTimeout(120_000);
  async function shoot() {
    await page.waitForLoadState('networkidle');
    // After a tap the network counts as idle already, and the demo draws its pictures on first request.
    await page.waitForTimeout(6000);
    await page.evaluate('Promise.all([...document.images].map((image) => image.decode()))');
    shots.push(
      await sharp(await page.screenshot())
        .resize(width)
        .toBuffer(),
    );
  }

  await page.goto(url);
  await page.getByText('United States').click();
  await shoot();
  await page.goto(`${url}/christmas`);
  await shoot();
  await page.goto(`${url}/search?q=snowflake+ornament&personalizationTypes=name`);
  await shoot();
  await page
    .getByRole('button', { name: /Ball Ornament/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Name' }).first().fill('Olivia');
  await shoot();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await shoot();
} finally {
  await browser.close();
  await shop.stop();
  rmSync(DATA_DIR, { recursive: true });
}

const sheet = {
  width: shots.length * (width + gap) + gap,
  height: height + 2 * gap,
  channels: 3,
  background: '#E4E4E7',
} as const;
await sharp({ create: sheet })
  .composite(shots.map((input, index) => ({ input, left: gap + index * (width + gap), top: gap })))
  .jpeg({ quality: 86, mozjpeg: true })
  .toFile('docs/images/app.jpg');
