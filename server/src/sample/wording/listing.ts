import type { Shape } from '../blanks/shape';
import { shapes } from '../blanks/shapes';
import type { Idea } from '../range/assortment';
import type { Wearer } from '../range/dedications';
import type { Question } from '../range/layouts';
import { goodWording } from './goods';
import { phrase, type Dialect, type Phrase } from './phrase';

export function titleOf({ layout, theme, shapeId, season, dedication }: Idea, dialect: Dialect): string {
  const ending = dedication.titleEnding[dialect];
  const { names } = goodWording[shapeId];
  const good = names[ending.includes('Christmas') ? 'everyday' : season];
  const name = layout.title[dialect].replace('THEME', theme.name[dialect]).replace('GOOD', good[dialect]);
  return [name, ending, theme.choice?.[dialect]].filter(Boolean).join(' ');
}

const methods: Record<Shape['decoration'], Phrase> = {
  engraved: phrase('Custom engraved with', 'Individuelle Gravur mit'),
  printed: phrase('Custom printed with', 'Individuell bedruckt mit'),
  foil: phrase('Custom foil stamped with', 'Individuelle Folienprägung mit'),
  embroidered: phrase('Custom embroidered with', 'Individuell bestickt mit'),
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

const namesOf: Partial<Record<Wearer, Phrase>> = {
  couple: phrase('both names', 'beiden Namen'),
  family: phrase('the family name', 'dem Familiennamen'),
  pet: phrase('the pet’s name', 'dem Namen des Tieres'),
};

const and = phrase(' and ', ' und ');
const captionNote = phrase('The design reads “CAPTION”.', 'Dazu der Schriftzug „CAPTION“.');
const closing = {
  festive: phrase(
    'A {personalised|personalized} Christmas gift to keep.',
    'Ein personalisiertes Geschenk zu Weihnachten, das bleibt.',
  ),
  everyday: phrase(
    'A {personalised|personalized} gift that is theirs alone.',
    'Ein personalisiertes Geschenk, das von Herzen kommt.',
  ),
};

/** `caption` is the fixed wording in the design, if it has any. */
export function descriptionOf(
  { layout, shapeId, season, dedication }: Idea,
  dialect: Dialect,
  caption?: string,
): string {
  const words = { ...additions, name: namesOf[dedication.wearer] ?? additions.name };
  const added = layout.questions.flatMap((question) => words[question]?.[dialect] ?? []).join(and[dialect]);
  const fixed = caption ? ` ${captionNote[dialect].replace('CAPTION', caption)}` : '';
  const method = methods[shapes[shapeId].decoration][dialect];
  return `${method} ${added}.${fixed} ${closing[season][dialect]}\n\n${goodWording[shapeId].details[dialect]}`;
}
