import type { Shape } from '../blanks/shape';
import { shapes } from '../blanks/shapes';
import type { Idea } from '../range/assortment';
import type { Question } from '../range/layouts';
import { goodWording } from './goods';
import { phrase, type Dialect, type Phrase } from './phrase';

export function titleOf({ layout, theme, shapeId, season, dedication }: Idea, dialect: Dialect): string {
  const name = layout.title[dialect]
    .replace('THEME', theme.name[dialect])
    .replace('GOOD', goodWording[shapeId].names[season][dialect]);
  return `${name} ${dedication.titleEnding[dialect]}`.trimEnd();
}

const methods: Record<Shape['decoration'], Phrase> = {
  engraved: phrase('{Personalised|Personalized} by engraving with', 'Personalisiert per Gravur mit'),
  printed: phrase('Custom printed with', 'Personalisiert und bedruckt mit'),
  foil: phrase('{Personalised|Personalized} in foil with', 'Personalisiert in Folienprägung mit'),
  embroidered: phrase('Custom embroidered with', 'Personalisiert und bestickt mit'),
};

const additions: Partial<Record<Question, Phrase>> = {
  name: phrase('the name you choose', 'deinem Wunschnamen'),
  initials: phrase('a monogram of up to three initials', 'einem Monogramm aus bis zu drei Buchstaben'),
  year: phrase('the year', 'der Jahreszahl'),
  date: phrase('a date to remember', 'einem besonderen Datum'),
  age: phrase('their new age', 'dem neuen Alter'),
  message: phrase('your own message', 'deiner Botschaft'),
  photo: phrase('your own photo', 'deinem Foto'),
  birthFlower: phrase('the birth flower of any month', 'der Geburtsblume deiner Wahl'),
  birthMonth: phrase('a glass birthstone for any month', 'einem Geburtsstein aus Glas für jeden Monat'),
  zodiac: phrase('any star sign', 'dem Sternzeichen deiner Wahl'),
  charm: phrase('one of twelve charm symbols', 'einem von zwölf Symbolen'),
  heading: phrase('your heading', 'deiner Überschrift'),
  members: phrase('two to eight names', 'zwei bis acht Namen'),
  memberFlowers: phrase(
    'two to eight names, each under its birth flower',
    'zwei bis acht Namen samt Geburtsblume',
  ),
  memberMonths: phrase(
    'two to eight names, each with a glass birthstone',
    'zwei bis acht Namen samt Geburtsstein aus Glas',
  ),
};

const and = phrase(' and ', ' und ');
const captionNote = phrase('The design reads “CAPTION”.', 'Dazu der Schriftzug „CAPTION“.');
const closing = {
  festive: phrase('A Christmas gift to keep.', 'Ein Geschenk zu Weihnachten, das bleibt.'),
  everyday: phrase('A gift made for them alone.', 'Ein ganz persönliches Geschenk.'),
};

/** `caption` is the fixed wording in the design, if it has any. */
export function descriptionOf({ layout, shapeId, season }: Idea, dialect: Dialect, caption?: string): string {
  const added = layout.questions
    .flatMap((question) => additions[question]?.[dialect] ?? [])
    .join(and[dialect]);
  const fixed = caption ? ` ${captionNote[dialect].replace('CAPTION', caption)}` : '';
  const method = methods[shapes[shapeId].decoration][dialect];
  return `${method} ${added}.${fixed} ${closing[season][dialect]}\n\n${goodWording[shapeId].details[dialect]}`;
}
