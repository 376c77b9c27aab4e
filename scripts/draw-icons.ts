/** Draws the app's icons and splash picture from one mark: `npx tsx scripts/draw-icons.ts`. The files are committed. */
import { writeFile } from 'node:fs/promises';
import { palettes } from '@giftshop/contract/tokens/palette';
import sharp from 'sharp';

const { night, gold, onNight } = palettes.light;

/** A wrapped gift with a sparkle, centred on 0,0 and 100 units across. */
const gift = (ink: string, sparkleInk: string) => `
  <g fill="none" stroke="${ink}" stroke-width="5.5" stroke-linejoin="round" stroke-linecap="round">
    <rect x="-45" y="-19" width="90" height="21" rx="5"/>
    <path d="M-38 2v37a7 7 0 0 0 7 7h62a7 7 0 0 0 7-7V2M0-19v65"/>
    <path d="M0-19c-4-17-13-28-23-26-13 3-11 26 23 26zM0-19c4-17 13-28 23-26 13 3 11 26-23 26z"/>
  </g>
  <path d="M19 12q1.5 10.5 11 12q-9.5 1.5-11 12q-1.5-10.5-11-12q9.5-1.5 11-12z" fill="${sparkleInk}"/>`;

interface Tile {
  /** The mark's share of the side. */
  share: number;
  /** The ground's corner radius, as a share of the side. Without it there is no ground. */
  corner?: number;
  ink?: string;
}

function tile({ share, corner, ink }: Tile): string {
  const ground =
    corner === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${corner * 100}" fill="${night}"/>`;
  const mark = `<g transform="scale(${share})">${gift(ink ?? gold, ink ?? onNight)}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${ground}${mark}</svg>`.replace(
    /\n\s*/g,
    '',
  );
}

const inMobile = (path: string) => new URL(`../mobile/${path}`, import.meta.url);

async function writePng(path: string, side: number, drawing: Tile): Promise<void> {
  const picture = sharp(Buffer.from(tile(drawing)), { density: (72 * side) / 100 }).resize(side, side);
  // The App Store refuses an icon with an alpha channel.
  const opaque = drawing.corner === 0;
  await writeFile(
    inMobile(path),
    await (opaque ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toBuffer(),
  );
}

const square = { share: 0.6, corner: 0 };
// Android may crop an adaptive icon to a circle of 61% of its side.
const adaptive = { share: 0.44 };

await writePng('assets/icon.png', 1024, square);
await writePng('assets/adaptive-icon.png', 432, adaptive);
await writePng('assets/monochrome-icon.png', 432, { ...adaptive, ink: onNight });
await writePng('assets/notification-icon.png', 96, { share: 0.9, ink: onNight });
await writePng('assets/splash.png', 512, { share: 0.6, corner: 0.24 });
await writePng('public/touch-icon.png', 180, square);
await writeFile(inMobile('public/icon.svg'), `${tile({ share: 0.72, corner: 0.22 })}\n`);
