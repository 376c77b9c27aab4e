import { isHardToSee } from '@giftshop/contract/personalization/contrast';
import type { Design } from '@giftshop/contract/personalization/design';
import { maxFamily } from '@giftshop/contract/personalization/limits';
import { type Field, fieldOf } from '@giftshop/contract/personalization/fields';
import { type FontName, standardOptions } from '@giftshop/contract/personalization/options';
import type { FieldType } from '@giftshop/contract/personalization/schemas';
import { keysOf } from '@giftshop/contract/personalization/template';
import type { Shape } from '../blanks/shape';
import { shapes, type ShapeId } from '../blanks/shapes';
import { phrase, type Dialect, type Phrase } from '../wording/phrase';
import type { Idea } from './assortment';
import { composer, smallestLetterMm } from './compositions';
import type { Wearer } from './dedications';
import type { Question } from './layouts';

/** A design and the form that fills it, shared by every product with that shape, layout and kind of name. */
export interface Template {
  designId: string;
  design: Design;
  /** The field that holds the name, or a couple's two. */
  nameIds: string[];
  /** The field with which the shopper chooses the foil or the thread. */
  inkId: string | undefined;
  hasCaption: boolean;
  fields: Record<Dialect, Field[]>;
}

type Ask = Omit<Field, 'label'> & { label: Phrase };

function ask(id: string, type: FieldType, english: string, german: string, more: Partial<Ask> = {}): Ask {
  const options = standardOptions[type]?.slice() ?? null;
  return { ...fieldOf(type, { id, options }), label: phrase(english, german), ...more };
}

const optional = { required: false };

/** How a design writes whose it is: the fields, and the template that joins them. */
interface Naming {
  asks: Ask[];
  text: string;
}

const single = (field: Ask): Naming => ({ asks: [field], text: `{${field.id}}` });
const firstName = single(ask('name', 'name', 'Name', 'Name', { maxLength: 14 }));
const namings: Partial<Record<Wearer, Naming>> = {
  pet: single(ask('petName', 'petName', 'Pet’s name', 'Name des Tieres', { maxLength: 14 })),
  family: single(ask('text', 'text', 'Family name', 'Familienname', { maxLength: 22 })),
  couple: {
    asks: [
      ask('name', 'name', 'Name', 'Name', { maxLength: 12 }),
      ask('partner', 'name', 'Partner’s name', 'Zweiter Name', { maxLength: 12 }),
    ],
    text: '{name} & {partner}',
  },
};

const members = (each?: (number: number, more: Partial<Ask>) => Ask): Ask[] =>
  Array.from({ length: maxFamily }, (_, index) => {
    const [number, required] = [index + 1, index < 2];
    const name = ask(`name${number}`, 'name', `Name ${number}`, `Name ${number}`, {
      required,
      maxLength: 12,
    });
    return each ? [name, each(number, { required })] : [name];
  }).flat();

const inks: Partial<Record<Shape['decoration'], Ask>> = {
  foil: ask('material', 'material', 'Foil', 'Folie', {
    ...optional,
    options: standardOptions.material?.filter((material) => !material.endsWith('thread')),
  }),
  embroidered: ask('color', 'color', 'Thread {colour|color}', 'Garnfarbe', optional),
};

/** A colour that would vanish on every style, such as white on a stocking's cuff, is not offered. */
function inkFor({ decoration, finishes }: Shape): Ask[] {
  const ink = inks[decoration];
  if (!ink) return [];
  const shows = (option: string) => finishes.some(({ surface }) => !isHardToSee(option, { surface }));
  return [{ ...ink, options: ink.options?.filter(shows) ?? null }];
}

/** Eight names share the width of a family design, which the wider fonts would overrun. */
const narrowFonts: FontName[] = ['Dancing Script', 'Great Vibes', 'Caveat'];

const questions: Record<Exclude<Question, 'name' | 'ink'>, Ask[]> = {
  initials: [ask('initials', 'initials', 'Initials', 'Initialen', { maxLength: 3 })],
  year: [ask('year', 'number', 'Year', 'Jahr', { ...optional, maxLength: 4 })],
  age: [ask('age', 'number', 'Age', 'Alter', { maxLength: 3 })],
  date: [ask('date', 'date', 'Special date', 'Besonderes Datum')],
  message: [
    ask('message', 'message', 'Your message', 'Deine Botschaft', { maxLength: 60, allowEmoji: true }),
  ],
  photo: [ask('photo', 'photo', 'Your photo', 'Dein Foto')],
  font: [ask('font', 'font', 'Font', 'Schrift', optional)],
  narrowFont: [ask('font', 'font', 'Font', 'Schrift', { ...optional, options: narrowFonts })],
  birthFlower: [ask('birthFlower', 'birthFlower', 'Birth flower', 'Geburtsblume')],
  birthMonth: [ask('birthMonth', 'birthMonth', 'Birth month', 'Geburtsmonat')],
  zodiac: [ask('zodiac', 'zodiac', '{Star|Zodiac} sign', 'Sternzeichen')],
  charm: [ask('charm', 'charm', 'Charm', 'Symbol')],
  heading: [ask('heading', 'text', 'Heading', 'Überschrift', { maxLength: 22 })],
  members: members(),
  memberFlowers: members((n, more) =>
    ask(`flower${n}`, 'birthFlower', `Birth flower ${n}`, `Geburtsblume ${n}`, more),
  ),
  memberMonths: members((n, more) =>
    ask(`month${n}`, 'birthMonth', `Birth month ${n}`, `Geburtsmonat ${n}`, more),
  ),
};

const adultSize = ask('size', 'text', 'Size', 'Größe', { options: ['XS', 'S', 'M', 'L', 'XL', 'XXL'] });
const childSize = ask('size', 'text', 'Size (age in years)', 'Größe (Alter in Jahren)', {
  options: ['3-4', '5-6', '7-8', '9-11', '12-13'],
});

/** What the workshop must know besides the artwork. */
function fitting(shapeId: ShapeId, wearer: Wearer): Ask | undefined {
  switch (shapeId) {
    case 't-shirt':
    case 'sweatshirt':
    case 'hoodie':
      return wearer === 'child' ? childSize : adultSize;
    case 'bodysuit':
      return ask('size', 'text', 'Size (age in months)', 'Größe (Alter in Monaten)', {
        options: ['0-3', '3-6', '6-12', '12-18'],
      });
    case 'signet-ring':
      return ask('size', 'text', 'Inside diameter', 'Innendurchmesser', {
        options: [16, 17, 18, 19, 20, 21].map((mm) => `${mm} mm`),
      });
    case 'phone-case':
      return ask('model', 'text', 'Phone model', 'Handymodell', {
        options: ['iPhone 15', 'iPhone 16', 'iPhone 17', 'Galaxy S24', 'Galaxy S25', 'Pixel 9'],
      });
    default:
      return undefined;
  }
}

/** The width of an average letter in the widest font on offer. */
const wideLetterEms = 0.7;

function build({ shapeId, layout, dedication }: Idea, naming: Naming, fit: Ask | undefined): Template {
  const shape = shapes[shapeId];
  const { cx, cy, width, height, rotation, outline, widthMm } = shape.area;
  const minSizeMm = smallestLetterMm(shape);
  const slots = layout
    .arrange(composer(shape), naming.text, shape)
    .map((slot) => ('text' in slot ? { ...slot, minSizeMm } : slot));

  function withHonestLength(field: Ask): Ask {
    const slot = slots.find((it) => it.kind === 'text' && keysOf(it.text).includes(field.id));
    if (slot?.kind !== 'text' || field.maxLength === null) return field;
    const room = (slot.width * (slot.lines ?? 1) * widthMm) / width / (minSizeMm * wideLetterEms);
    return { ...field, maxLength: Math.min(field.maxLength, Math.floor(room / keysOf(slot.text).length)) };
  }

  const asked = layout.questions
    .flatMap((it) => (it === 'name' ? naming.asks : it === 'ink' ? inkFor(shape) : questions[it]))
    .concat(fit ?? [])
    .map(withHonestLength);
  const fieldsIn = (dialect: Dialect) => asked.map((field) => ({ ...field, label: field.label[dialect] }));
  const voice = layout.questions.includes('name') && naming !== firstName ? `-${dedication.wearer}` : '';
  return {
    designId: `${shapeId}-${layout.id}${voice}`,
    design: { areas: [{ x: cx, y: cy, width, height, rotation, shape: outline, widthMm, slots }] },
    nameIds: naming.asks.map(({ id }) => id),
    inkId: asked.find(({ type }) => type === 'color' || type === 'material')?.id,
    hasCaption: slots.some((slot) => 'text' in slot && slot.text === '{caption}'),
    fields: { us: fieldsIn('us'), gb: fieldsIn('gb'), de: fieldsIn('de') },
  };
}

const templates = new Map<string, Template>();

export function templateOf(idea: Idea): Template {
  const { wearer } = idea.dedication;
  const key = `${idea.shapeId} ${idea.layout.id} ${wearer}`;
  const template =
    templates.get(key) ?? build(idea, namings[wearer] ?? firstName, fitting(idea.shapeId, wearer));
  templates.set(key, template);
  return template;
}
