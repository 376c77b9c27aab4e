import type { FieldType } from './schemas';

// An option's value is its English name, so it reads well in exports and on the workshop's screen.

// prettier-ignore
export const months = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
] as const;

/** In the order of the months. */
// prettier-ignore
export const birthFlowers = [
  'Carnation', 'Violet', 'Daffodil', 'Daisy', 'Lily of the valley', 'Rose',
  'Larkspur', 'Poppy', 'Aster', 'Marigold', 'Chrysanthemum', 'Holly',
] as const;

/** In the order of the months. A birthMonth field's value is the month, not the stone. */
// prettier-ignore
export const birthstones = [
  'Garnet', 'Amethyst', 'Aquamarine', 'Diamond', 'Emerald', 'Alexandrite',
  'Ruby', 'Peridot', 'Sapphire', 'Tourmaline', 'Citrine', 'Blue topaz',
] as const;

// prettier-ignore
export const zodiacSigns = [
  'Aries', 'Taurus', 'Gemini', 'Cancer', 'Leo', 'Virgo',
  'Libra', 'Scorpio', 'Sagittarius', 'Capricorn', 'Aquarius', 'Pisces',
] as const;

// prettier-ignore
export const charms = [
  'Heart', 'Star', 'Moon', 'Paw', 'Butterfly', 'Clover',
  'Infinity', 'Anchor', 'Crown', 'Snowflake', 'Music note', 'Feather',
] as const;

// prettier-ignore
export const colors = [
  'Red', 'Burgundy', 'Pink', 'Orange', 'Green', 'Sage',
  'Navy', 'Sky blue', 'Purple', 'Black', 'Ivory', 'White',
] as const;

// prettier-ignore
export const materials = [
  'Gold foil', 'Silver foil', 'Rose gold foil', 'Copper foil',
  'Gold glitter', 'Silver glitter', 'Red glitter',
  'Gold thread', 'Silver thread', 'Red thread',
] as const;

export const fontNames = [
  'Great Vibes',
  'Dancing Script',
  'Playfair Display',
  'Cinzel',
  'Caveat',
  'Montserrat',
] as const;
export type FontName = (typeof fontNames)[number];

/** Emoji are made as line art in the text's ink, from a font of their own. */
export type TypefaceName = FontName | 'Noto Emoji';

/** The options that the engine can draw, for each type of field that is a choice. */
export const standardOptions: Partial<Record<FieldType, readonly string[]>> = {
  birthFlower: birthFlowers,
  birthMonth: months,
  zodiac: zodiacSigns,
  charm: charms,
  color: colors,
  material: materials,
  font: fontNames,
};

type Translated = (
  | typeof months
  | typeof birthFlowers
  | typeof birthstones
  | typeof zodiacSigns
  | typeof charms
  | typeof colors
  | typeof materials
)[number];

// prettier-ignore
const german = new Map<string, string>(Object.entries({
  January: 'Januar', February: 'Februar', March: 'März', April: 'April', May: 'Mai', June: 'Juni',
  July: 'Juli', August: 'August', September: 'September', October: 'Oktober', November: 'November',
  December: 'Dezember',
  Carnation: 'Nelke', Violet: 'Veilchen', Daffodil: 'Narzisse', Daisy: 'Gänseblümchen',
  'Lily of the valley': 'Maiglöckchen', Rose: 'Rose', Larkspur: 'Rittersporn', Poppy: 'Mohn',
  Aster: 'Aster', Marigold: 'Ringelblume', Chrysanthemum: 'Chrysantheme', Holly: 'Stechpalme',
  Garnet: 'Granat', Amethyst: 'Amethyst', Aquamarine: 'Aquamarin', Diamond: 'Diamant',
  Emerald: 'Smaragd', Alexandrite: 'Alexandrit', Ruby: 'Rubin', Peridot: 'Peridot',
  Sapphire: 'Saphir', Tourmaline: 'Turmalin', Citrine: 'Citrin', 'Blue topaz': 'Blautopas',
  Aries: 'Widder', Taurus: 'Stier', Gemini: 'Zwillinge', Cancer: 'Krebs', Leo: 'Löwe',
  Virgo: 'Jungfrau', Libra: 'Waage', Scorpio: 'Skorpion', Sagittarius: 'Schütze',
  Capricorn: 'Steinbock', Aquarius: 'Wassermann', Pisces: 'Fische',
  Heart: 'Herz', Star: 'Stern', Moon: 'Mond', Paw: 'Pfote', Butterfly: 'Schmetterling',
  Clover: 'Kleeblatt', Infinity: 'Unendlichkeit', Anchor: 'Anker', Crown: 'Krone',
  Snowflake: 'Schneeflocke', 'Music note': 'Musiknote', Feather: 'Feder',
  Red: 'Rot', Burgundy: 'Bordeaux', Pink: 'Rosa', Orange: 'Orange', Green: 'Grün', Sage: 'Salbei',
  Navy: 'Marineblau', 'Sky blue': 'Himmelblau', Purple: 'Lila', Black: 'Schwarz',
  Ivory: 'Elfenbein', White: 'Weiß',
  'Gold foil': 'Goldfolie', 'Silver foil': 'Silberfolie', 'Rose gold foil': 'Roségoldfolie',
  'Copper foil': 'Kupferfolie', 'Gold glitter': 'Goldglitzer', 'Silver glitter': 'Silberglitzer',
  'Red glitter': 'Roter Glitzer', 'Gold thread': 'Goldgarn', 'Silver thread': 'Silbergarn',
  'Red thread': 'Rotes Garn',
} satisfies Record<Translated, string>));

/** An option or a birthstone in the shopper's language. A shop's own options show as listed. */
export function optionName(option: string, language: string): string {
  return (language.startsWith('de') ? german.get(option) : undefined) ?? option;
}
