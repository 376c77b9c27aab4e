import type { Occasion } from '@giftshop/contract/catalog/vocabulary';
import {
  birthFlowers,
  birthstones,
  charms,
  months,
  optionName,
  zodiacSigns,
} from '@giftshop/contract/personalization/options';
import type { ShapeId } from '../blanks/shapes';
import { cycle } from '../chance';
import type { MotifId } from '../motifs/library';
import { phrase, type Phrase } from '../wording/phrase';
import { adults, everyone, households, individuals, people, type Season, type Wearer } from './dedications';

/** An emblem stands beside the lettering and a wreath surrounds it; the rest are the shopper's choice. */
export type ThemeKind = 'emblem' | 'wreath' | 'birthFlower' | 'birthMonth' | 'zodiac' | 'charm' | 'own';

/** The picture on a product. */
export interface Theme {
  kind: ThemeKind;
  /** A motif's id, or the option that the catalogue picture shows. */
  value: string;
  name: Phrase;
  /** For a title, where the picture shows only one of the shopper's options. */
  choice?: Phrase;
  wearers: Wearer[];
  /** The best-looking themes come first in a range, and so lead the trending lists. */
  showcase?: boolean;
  /** A row of these reads as a family. */
  figure?: boolean;
  onlyFor?: Occasion[];
  onlyOn?: ShapeId[];
}

type Traits = Pick<Theme, 'showcase' | 'figure' | 'onlyFor' | 'onlyOn'>;
type Row = [MotifId, english: string, german: string, Wearer[], Traits?];

const drawn = (kind: ThemeKind, rows: Row[]): Theme[] =>
  rows.map(([value, english, german, wearers, traits]) => ({
    kind,
    value,
    name: phrase(english, german),
    wearers,
    ...traits,
  }));

const showcase = { showcase: true };
const figure = { figure: true };
const showcaseFigure = { showcase: true, figure: true };
const young: Wearer[] = ['child', 'baby'];
const gentle: Wearer[] = ['woman', ...young];
const grown: Wearer[] = [...adults, ...households];
const floral: Wearer[] = ['woman', ...households];
const kitchen: Traits = {
  onlyOn: ['mug', 'cutting-board', 'apron', 'coaster', 'hanging-sign', 'notebook', 'tote-bag'],
};

// prettier-ignore
const festiveEmblems = drawn('emblem', [
  ['snowflake', 'Snowflake', 'Schneeflocke', everyone, showcaseFigure],
  ['fir-forest', 'Winter Forest', 'Winterwald', everyone, showcase],
  ['reindeer', 'Reindeer', 'Rentier', people, showcaseFigure],
  ['village', 'Snowy Village', 'Winterdorf', people, showcase],
  ['holly', 'Holly', 'Stechpalme', everyone, showcase],
  ['mistletoe', 'Mistletoe', 'Mistelzweig', grown, showcase],
  ['bells', 'Jingle Bells', 'Glöckchen', everyone, showcase],
  ['guiding-star', 'North Star', 'Polarstern', everyone, showcaseFigure],
  ['christmas-tree', 'Starlit Tree', 'Tannenbaum', everyone, showcaseFigure],
  ['angel', 'Angel', 'Engel', [...gentle, 'family'], showcaseFigure],
  ['winter-fox', 'Winter Fox', 'Winterfuchs', people, showcase],
  ['baubles', 'Deck the Halls', 'Festschmuck', people, showcase],
  ['nordic-star', 'Nordic Star', 'Norwegerstern', everyone, figure],
  ['mittens', '{Cosy|Cozy} Mittens', 'Fäustlinge', people, figure],
  ['santa-hat', 'Santa Hat', 'Nikolausmütze', everyone, figure],
  ['poinsettia', 'Poinsettia', 'Christstern', floral],
  ['snowman', 'Snowman', 'Schneemann', people, figure],
  ['gingerbread', 'Gingerbread', 'Lebkuchenmann', people, showcaseFigure],
  ['candy-canes', 'Candy Cane', 'Zuckerstangen', people],
  ['penguin', 'Penguin', 'Pinguin', people, figure],
  ['polar-bear', 'Polar Bear', 'Eisbär', people, figure],
  ['ice-skate', 'Ice Skate', 'Schlittschuh', ['woman', 'child']],
  ['dove', 'Peace Dove', 'Friedenstaube', people],
  ['present', 'Little Parcel', 'Päckchen', everyone, figure],
  ['snowy-owl', 'Snowy Owl', 'Schneeeule', people],
]);

// prettier-ignore
const petEmblems = drawn('emblem', [
  ['paw', 'Paw Print', 'Pfote', ['pet']],
  ['cat', 'Cat', 'Katze', ['pet', 'woman', 'child']],
  ['dog', 'Dog', 'Hund', ['pet', ...individuals]],
]);

// prettier-ignore
const everydayEmblems = drawn('emblem', [
  ['wildflowers', 'Wildflower', 'Wildblumen', [...floral, 'child'], showcase],
  ['moon', 'Moon & Stars', 'Mond und Sterne', [...gentle, 'couple', 'pet'], showcase],
  ['mountains', 'Mountain', 'Berge', [...grown, 'pet'], showcase],
  ['tree-of-life', 'Tree of Life', 'Lebensbaum', people, showcaseFigure],
  ['butterfly', 'Butterfly', 'Schmetterling', gentle, showcaseFigure],
  ['bee', 'Honey Bee', 'Biene', [...gentle, 'family'], showcaseFigure],
  ['sun', 'Sunshine', 'Sonne', everyone, showcase],
  ['rainbow', 'Rainbow', 'Regenbogen', [...gentle, 'pet'], showcase],
  ['lavender', 'Lavender', 'Lavendel', floral, showcase],
  ['seaside', 'Ocean Sunrise', 'Meeresrauschen', grown, showcase],
  ['fox', 'Woodland Fox', 'Fuchs', [...individuals, 'baby'], showcase],
  ['hearts', 'Two Hearts', 'Zwei Herzen', [...floral, 'baby', 'pet'], figure],
  ['daisy', 'Daisy', 'Margerite', [...gentle, 'pet'], figure],
  ['cottage', 'Cottage', 'Häuschen', households, showcase],
  ['stardust', 'Shooting Star', 'Sternschnuppe', [...gentle, 'couple', 'pet']],
  ['rabbit', 'Bunny', 'Häschen', young, showcase],
  ['squirrel', 'Squirrel', 'Eichhörnchen', young],
  ['elephant', 'Elephant', 'Elefant', young, figure],
  ['dinosaur', 'Dinosaur', 'Dino', young, figure],
  ['unicorn', 'Unicorn', 'Einhorn', young],
  ['koala', 'Koala', 'Koala', young],
  ['balloon', 'Hot Air Balloon', 'Heißluftballon', people, figure],
  ['hummingbird', 'Hummingbird', 'Kolibri', floral],
  ['dragonfly', 'Dragonfly', 'Libelle', ['woman', 'child']],
  ['swan', 'Swan', 'Schwan', [...gentle, 'couple']],
  ['feather', 'Feather', 'Feder', [...adults, 'baby']],
  ['lotus', 'Lotus', 'Lotusblüte', ['woman']],
  ['olive-branch', 'Olive Branch', 'Olivenzweig', [...grown, 'baby']],
  ['sunflower', 'Sunflower', 'Sonnenblume', floral],
  ['sailboat', 'Sailboat', 'Segelboot', ['man', ...young, 'couple'], showcase],
  ['turtle', 'Sea Turtle', 'Schildkröte', [...individuals, 'baby']],
  ['seashell', 'Seashell', 'Muschel', floral],
  ['anchor', 'Anchor', 'Anker', [...grown, 'pet']],
  ['compass', 'Compass', 'Kompass', [...adults, 'couple']],
  ['tent', 'Camping', 'Camping', [...grown, 'child']],
  ['bicycle', 'Bicycle', 'Fahrrad', individuals],
  ['guitar', 'Guitar', 'Gitarre', adults],
  ['golf', 'Golf', 'Golf', adults],
  ['book', 'Book Lover', 'Bücherwurm', individuals],
  ['teapot', 'Teatime', 'Teezeit', grown, kitchen],
  ['chef', 'Head Chef', 'Küchenchef', grown, kitchen],
  ['cupcake', 'Cupcake', 'Törtchen', ['woman', 'child'], { onlyFor: ['birthday'] }],
  ['rings', 'Linked Rings', 'Trauringe', ['couple'], { onlyFor: ['wedding', 'anniversary'] }],
  ['mortarboard', 'Mortarboard', 'Doktorhut', adults, { onlyFor: ['graduation'] }],
]);

// prettier-ignore
const festiveWreaths = drawn('wreath', [
  ['berry-wreath', 'Berry Wreath', 'Beerenkranz', everyone, showcase],
  ['holly-wreath', 'Holly Wreath', 'Stechpalmenkranz', everyone, showcase],
  ['ribbon-wreath', 'Ribbon Wreath', 'Schleifenkranz', everyone, showcase],
  ['fir-wreath', 'Evergreen Wreath', 'Tannenkranz', everyone],
  ['snow-ring', 'Snowfall', 'Flockentanz', everyone],
  ['star-ring', 'Starry Night', 'Sternennacht', everyone],
]);

// prettier-ignore
const everydayWreaths = drawn('wreath', [
  ['laurel', 'Laurel', 'Lorbeer', everyone, showcase],
  ['eucalyptus', 'Eucalyptus', 'Eukalyptus', people, showcase],
  ['flower-ring', 'Blossom Wreath', 'Blütenkranz', [...gentle, ...households, 'pet'], showcase],
  ['heart-vine', 'Heart Vine', 'Herzranke', [...gentle, ...households, 'pet']],
  ['star-ring', 'Circle of Stars', 'Sternenkreis', everyone],
]);

const german = (option: string) => optionName(option, 'de');
const titleCase = (words: string) => words.replace(/\b(?!of|the)[a-z]/g, (letter) => letter.toUpperCase());

const slender = ['Larkspur', 'Lily of the valley', 'Violet'];

const chosen: Theme[] = [
  ...birthFlowers.map((value): Theme => ({
    kind: 'birthFlower',
    value,
    wearers: gentle,
    showcase: !slender.includes(value),
    name: phrase(`${titleCase(value)} Birth Flower`, german(value)),
  })),
  ...months.map((value, month): Theme => ({
    kind: 'birthMonth',
    value,
    wearers: ['woman', 'child'],
    name: phrase(`${value} Birthstone`, german(cycle(birthstones, month))),
  })),
  ...zodiacSigns.map((value): Theme => ({
    kind: 'zodiac',
    value,
    wearers: [...individuals, 'baby'],
    name: phrase(`${value} {Star Sign|Zodiac}`, german(value)),
  })),
  ...charms.map((value): Theme => ({
    kind: 'charm',
    value,
    wearers: ['woman', 'child', 'pet'],
    name: phrase(`${titleCase(value)} Charm`, german(value)),
  })),
].map((theme) => ({
  ...theme,
  choice: phrase(`(${titleCase(theme.value)} or Your Choice)`, `(${german(theme.value)} oder nach Wahl)`),
}));

/** For layouts whose only picture is the shopper's own. */
const own: Theme = { kind: 'own', value: 'own', name: phrase('', ''), wearers: everyone };

export const themes: Record<Season, Theme[]> = {
  festive: [...festiveEmblems, ...petEmblems, ...festiveWreaths, own],
  everyday: [...everydayEmblems, ...petEmblems, ...everydayWreaths, ...chosen, own],
};
