import { createRequire } from 'node:module';
import type { Motif } from '@giftshop/contract/personalization/design';
import type { charms } from '@giftshop/contract/personalization/options';

const require = createRequire(import.meta.url);

/** The sets are several megabytes each, so they are read at first use. */
export function pathsOf(set: 'ph' | 'tabler' | 'game-icons', icon: string): string[] {
  const { icons } = require(`@iconify-json/${set}/icons.json`) as { icons: Record<string, { body: string }> };
  return [...(icons[icon]?.body ?? '').matchAll(/ d="([^"]+)"/g)].flatMap(([, d]) => d ?? []);
}

const charmIcons: Record<(typeof charms)[number], string> = {
  Heart: 'heart-fill',
  Star: 'star-fill',
  Moon: 'moon-stars-fill',
  Paw: 'paw-print-fill',
  Butterfly: 'butterfly-fill',
  Clover: 'clover-fill',
  Infinity: 'infinity-bold',
  Anchor: 'anchor-bold',
  Crown: 'crown-fill',
  Snowflake: 'snowflake',
  'Music note': 'music-notes-fill',
  Feather: 'feather-fill',
};

export function charm(name: keyof typeof charmIcons): Motif {
  return { width: 256, height: 256, paths: pathsOf('ph', charmIcons[name]).map((d) => ({ d, fill: 'ink' })) };
}

export function zodiacSign(name: string): Motif {
  const paths = pathsOf('tabler', `zodiac-${name.toLowerCase()}`);
  return { width: 24, height: 24, paths: paths.map((d) => ({ d, stroke: 'ink', strokeWidth: 1.15 })) };
}
