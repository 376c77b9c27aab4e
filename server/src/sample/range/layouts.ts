import type { Mask, Slot } from '@giftshop/contract/personalization/design';
import type { Shape } from '../blanks/shape';
import { phrase, type Phrase } from '../wording/phrase';
import {
  formatOf,
  headline,
  isTiny,
  monogram,
  photo,
  picture,
  smallPrint,
  wreathAround,
  type Composer,
  type Format,
  type Part,
} from './compositions';
import { adults, type Dedication, type Season } from './dedications';
import type { Good } from './goods';
import type { Theme, ThemeKind } from './themes';

/** What the shopper is asked. `name` becomes a pet's or a family's name where that is whose it is. */
export type Question =
  | 'name'
  | 'initials'
  | 'year'
  | 'date'
  | 'age'
  | 'message'
  | 'photo'
  | 'font'
  | 'narrowFont'
  | 'ink'
  | 'birthFlower'
  | 'birthMonth'
  | 'zodiac'
  | 'charm'
  | 'heading'
  | 'members'
  | 'memberFlowers'
  | 'memberMonths';

export interface Layout {
  id: string;
  /** `THEME` and `GOOD` stand for their names. */
  title: Phrase;
  themeKind: ThemeKind;
  questions: Question[];
  /** How often it appears, relative to other layouts. */
  weight: number;
  /** In dollars. */
  surcharge: number;
  /** A range opens with these layouts, which read best on a card. */
  showcase?: boolean;
  season?: Season;
  fits?(shape: Shape, good: Good): boolean;
  suits?(dedication: Dedication, theme: Theme): boolean;
  /** `name` is the template of the name's field. */
  arrange(compose: Composer, name: string, shape: Shape): Slot[];
}

export const holdsMembers = ({ questions }: Layout) =>
  questions.some((question) => question.startsWith('member'));

const inFormats =
  (...formats: Format[]) =>
  (shape: Shape) =>
    formats.includes(formatOf(shape));
const holdsWreath = inFormats('round', 'oval', 'square', 'tall');
const holdsName = (shape: Shape) => shape.area.widthMm > 15;
const hasSmallPrint = (shape: Shape) => !isTiny(shape) && formatOf(shape) !== 'strip';
const isRoomy = (shape: Shape) => hasSmallPrint(shape) && formatOf(shape) !== 'oval';
const isJewel = (shape: Shape, good: Good) => good.category === 'jewelry' && holdsName(shape);
const takesPhotos = (_: Shape, good: Good) => good.takesPhotos;
const holdsFamily = (shape: Shape) => isRoomy(shape) && shape.area.widthMm > 60 && shape.area.height >= 300;

const hasInitials = ({ wearer }: Dedication) => adults.includes(wearer) || wearer === 'child';
const headsFamily = ({ wearer, knownAs }: Dedication) => wearer === 'family' || knownAs !== undefined;

const namedTitle = phrase('THEME GOOD with Name', 'GOOD „THEME“ mit Namen');
const motif = picture('{motif}');
const signAmongStars: Part = (box) => [...picture('star-ring')(box), ...picture('zodiac-{zodiac}', 0.5)(box)];
const flowerOn = ({ decoration }: Shape) =>
  decoration === 'printed' || decoration === 'embroidered' ? 'flower' : 'flower-line';

const framedPhoto = (mask: Mask, english: string, german: string): Layout => ({
  id: `${mask}-photo`,
  title: phrase(`GOOD with ${english} Photo`, `GOOD mit ${german}`),
  themeKind: 'own',
  questions: ['photo', 'name', 'font'],
  weight: 0.6,
  surcharge: 4,
  fits: (shape, good) => good.takesPhotos && (mask !== 'arch' || shape.area.outline === 'rect'),
  arrange: (compose, name) => compose.portrait(photo(mask), headline(name)),
});

// A layout with a name also asks for its font, since some fonts lack the letters of some names.
// prettier-ignore
export const layouts: Layout[] = [
  {
    id: 'name', showcase: true, title: namedTitle,
    themeKind: 'emblem', questions: ['name', 'font', 'ink'], weight: 5, surcharge: 0, fits: holdsName,
    arrange: (compose, name) => compose.emblem(motif, headline(name), '{caption}'),
  },
  {
    id: 'wreath-name', showcase: true, title: namedTitle,
    themeKind: 'wreath', questions: ['name', 'font'], weight: 1.5, surcharge: 0,
    fits: (shape) => holdsWreath(shape) && holdsName(shape) && (formatOf(shape) !== 'oval' || !isTiny(shape)),
    arrange: (compose, name, shape) => compose.fill(isTiny(shape)
      ? wreathAround([headline(name), [0, 0, 0.62, 0.28]])
      : wreathAround([picture('heart-rule'), [0, -0.2, 0.34, 0.06]], [headline(name), [0, -0.02, 0.62, 0.25]], [smallPrint('{caption}', 2), [0, 0.19, 0.44, 0.125]])),
  },
  {
    id: 'year', showcase: true, title: phrase('THEME GOOD with Name & Year', 'GOOD „THEME“ mit Namen und Jahr'),
    themeKind: 'emblem', questions: ['name', 'year', 'font'], weight: 3, surcharge: 0, season: 'festive', fits: hasSmallPrint,
    arrange: (compose, name) => compose.keepsake(motif, headline(name), '{year}'),
  },
  {
    id: 'birth-flower', showcase: true, title: phrase('Birth Flower GOOD', 'GOOD mit Geburtsblume'),
    themeKind: 'birthFlower', questions: ['name', 'birthFlower', 'font'], weight: 2, surcharge: 2,
    fits: (shape) => holdsName(shape) && (isTiny(shape) || formatOf(shape) !== 'strip'),
    arrange: (compose, name, shape) => compose.emblem(picture(`${flowerOn(shape)}-{birthFlower}`), headline(name)),
  },
  {
    id: 'date', title: phrase('THEME GOOD with Name & Date', 'GOOD „THEME“ mit Namen und Datum'),
    themeKind: 'emblem', questions: ['name', 'date', 'font'], weight: 2, surcharge: 0, season: 'everyday', fits: hasSmallPrint,
    suits: ({ forEvent, wearer }) => forEvent || !adults.includes(wearer),
    arrange: (compose, name) => compose.keepsake(motif, headline(name), '{date}'),
  },
  {
    id: 'garden', showcase: true, title: phrase('Birth Flower Family Garden GOOD', 'GOOD „Familiengarten“ mit Geburtsblumen'),
    themeKind: 'own', questions: ['heading', 'memberFlowers', 'narrowFont'], weight: 1.4, surcharge: 6, season: 'everyday', fits: holdsFamily,
    suits: (dedication) => headsFamily(dedication) && dedication.wearer !== 'man',
    arrange: (compose, _, shape) => compose.family(`${flowerOn(shape)}-{flower#}`),
  },
  {
    id: 'wreath-initials', title: phrase('THEME Monogram GOOD', 'GOOD „THEME“ mit Monogramm'),
    themeKind: 'wreath', questions: ['initials'], weight: 1, surcharge: 0, fits: holdsWreath, suits: hasInitials,
    arrange: (compose) => compose.fill(wreathAround([monogram, [0, 0, 0.54, 0.32]])),
  },
  {
    id: 'wreath-initial-name', showcase: true, title: phrase('THEME Initial & Name GOOD', 'GOOD „THEME“ mit Initiale und Namen'),
    themeKind: 'wreath', questions: ['initials', 'name', 'font'], weight: 1, surcharge: 0,
    fits: inFormats('square', 'tall', 'wide'), suits: (dedication) => hasInitials(dedication) || dedication.wearer === 'baby',
    arrange: (compose, name) => compose.emblem(wreathAround([monogram, [0, 0, 0.52, 0.38]]), headline(name)),
  },
  {
    id: 'birthstone', title: phrase('Birthstone GOOD', 'GOOD mit Geburtsstein'),
    themeKind: 'birthMonth', questions: ['name', 'birthMonth', 'font'], weight: 2, surcharge: 6, fits: isJewel,
    arrange: (compose, name) => compose.emblem(picture('stone-{birthMonth}', 0.7), headline(name)),
  },
  {
    id: 'message', title: phrase('THEME GOOD with Your Message', 'GOOD „THEME“ mit Wunschtext'),
    themeKind: 'emblem', questions: ['name', 'message', 'font'], weight: 2, surcharge: 2,
    fits: (shape, good) => isRoomy(shape) && good.category !== 'clothing' && shape.decoration !== 'embroidered',
    suits: ({ wearer }) => wearer !== 'pet',
    arrange: (compose, name) => compose.letter(motif, headline(name)),
  },
  {
    id: 'family', title: phrase('THEME GOOD with All Their Names', 'GOOD „THEME“ mit allen Namen'),
    themeKind: 'emblem', questions: ['heading', 'members', 'narrowFont'], weight: 0.8, surcharge: 4, fits: holdsFamily,
    suits: (dedication, theme) => theme.figure === true && headsFamily(dedication),
    arrange: (compose) => compose.family('{motif}'),
  },
  {
    id: 'family-stones', title: phrase('Family Birthstone GOOD', 'GOOD mit Geburtssteinen der Familie'),
    themeKind: 'own', questions: ['memberMonths', 'narrowFont'], weight: 1, surcharge: 12,
    fits: (shape, good) => isJewel(shape, good) && inFormats('round', 'tall')(shape), suits: headsFamily,
    arrange: (compose) => compose.family('stone-{month#}'),
  },
  {
    id: 'wreath-photo', title: phrase('THEME Photo GOOD', 'GOOD „THEME“ mit Foto'),
    themeKind: 'wreath', questions: ['photo'], weight: 1, surcharge: 4, fits: takesPhotos,
    arrange: (compose) => compose.fill(wreathAround([photo('ellipse'), [0, 0, 0.68, 0.68]])),
  },
  {
    id: 'postcard', title: phrase('THEME GOOD with Photo & Name', 'GOOD „THEME“ mit Foto und Namen'),
    themeKind: 'emblem', questions: ['photo', 'name', 'font'], weight: 1.2, surcharge: 4,
    fits: (shape, good) => good.takesPhotos && shape.area.outline === 'rect',
    arrange: (compose, name) => compose.postcard(headline(name)),
  },
  framedPhoto('heart', 'Heart-Shaped', 'Foto in Herzform'),
  framedPhoto('ellipse', 'Round', 'rundem Foto'),
  framedPhoto('arch', 'Arched', 'Foto im Bogen'),
  {
    id: 'initials', title: phrase('THEME GOOD with Initials', 'GOOD „THEME“ mit Initialen'),
    themeKind: 'emblem', questions: ['initials', 'ink'], weight: 1.6, surcharge: 0, suits: hasInitials,
    arrange: (compose) => compose.emblem(motif, (box) => monogram({ ...box, height: Math.round(box.height * 0.8) })),
  },
  {
    id: 'zodiac', title: phrase('{Star Sign|Zodiac} GOOD', 'GOOD mit Sternzeichen'),
    themeKind: 'zodiac', questions: ['name', 'zodiac', 'font'], weight: 1.2, surcharge: 0, fits: holdsName,
    arrange: (compose, name, shape) => compose.emblem(hasSmallPrint(shape) ? signAmongStars : picture('zodiac-{zodiac}', 0.92), headline(name)),
  },
  {
    id: 'charm', title: phrase('Charm GOOD', 'GOOD mit Symbol'),
    themeKind: 'charm', questions: ['name', 'charm', 'font'], weight: 1.4, surcharge: 2,
    fits: (shape) => isTiny(shape) && holdsName(shape),
    arrange: (compose, name) => compose.emblem(picture('charm-{charm}', 0.82), headline(name)),
  },
  {
    id: 'age', title: phrase('THEME GOOD with Name & Age', 'GOOD „THEME“ mit Namen und Alter'),
    themeKind: 'wreath', questions: ['name', 'age', 'font'], weight: 0.7, surcharge: 0, season: 'everyday',
    fits: (shape) => isRoomy(shape) && shape.area.outline === 'rect',
    suits: ({ forEvent, occasions }) => forEvent && occasions.includes('birthday'),
    arrange: (compose, name) => compose.emblem(wreathAround([smallPrint('{age}'), [0, 0, 0.54, 0.48]]), headline(name), '{caption}'),
  },
];
