import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Fonts } from '@giftshop/contract/personalization/engine/run';
import { openTypeface } from '@giftshop/contract/personalization/engine/typeface';
import type { TypefaceName } from '@giftshop/contract/personalization/options';

const require = createRequire(import.meta.url);

const files: Record<TypefaceName, string> = {
  'Great Vibes': 'great-vibes/400Regular/GreatVibes_400Regular.ttf',
  'Dancing Script': 'dancing-script/600SemiBold/DancingScript_600SemiBold.ttf',
  'Playfair Display': 'playfair-display/500Medium/PlayfairDisplay_500Medium.ttf',
  Cinzel: 'cinzel/600SemiBold/Cinzel_600SemiBold.ttf',
  Caveat: 'caveat/600SemiBold/Caveat_600SemiBold.ttf',
  Montserrat: 'montserrat/500Medium/Montserrat_500Medium.ttf',
  'Noto Emoji': 'noto-emoji/500Medium/NotoEmoji_500Medium.ttf',
};

export const typefaceNames = Object.keys(files) as TypefaceName[];

export const fontFile = (name: TypefaceName) =>
  readFileSync(require.resolve(`@expo-google-fonts/${files[name]}`));

/** Every typeface of the shop. Each is opened when it is first read, which keeps it out of the start. */
export const fonts: Fonts = {};

for (const name of typefaceNames) {
  let typeface: Fonts[TypefaceName];
  Object.defineProperty(fonts, name, { get: () => (typeface ??= openTypeface(name, fontFile(name))) });
}
