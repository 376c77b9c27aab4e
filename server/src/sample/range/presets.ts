import { birthFlowers, months, type FontName } from '@giftshop/contract/personalization/options';
import { formatMadeDate, type DesignValues } from '@giftshop/contract/personalization/values';
import type { Finish } from '../blanks/shape';
import { shapes } from '../blanks/shapes';
import { cycle, scramble } from '../chance';
import { inColour } from '../motifs/library';
import { exampleInitials, exampleMessages, exampleNames, festiveMessages } from '../wording/examples';
import type { Dialect } from '../wording/phrase';
import type { Idea } from './assortment';
import type { Wearer } from './dedications';
import { holdsMembers } from './layouts';
import type { Template } from './templates';

export interface Setting {
  dialect: Dialect;
  locale: string;
  year: number;
}

const scripts: FontName[] = [
  'Great Vibes',
  'Dancing Script',
  'Great Vibes',
  'Dancing Script',
  'Playfair Display',
];
const playful: FontName[] = ['Dancing Script', 'Caveat', 'Dancing Script', 'Playfair Display'];
const fonts: Record<Wearer, FontName[]> = {
  woman: scripts,
  man: ['Playfair Display', 'Cinzel', 'Dancing Script'],
  child: playful,
  baby: scripts,
  couple: ['Great Vibes', 'Dancing Script'],
  family: ['Great Vibes', 'Dancing Script'],
  pet: playful,
};
const memberFonts: FontName[] = ['Dancing Script', 'Dancing Script', 'Caveat'];
/** Script capitals tangle when they stand together. */
const monogramFonts: FontName[] = ['Playfair Display', 'Cinzel'];

function headingFor({ layout, dedication }: Idea, dialect: Dialect, name: string): string {
  if (!dedication.knownAs) return name;
  if (dialect === 'de') return `${name}s ${layout.id === 'garden' ? 'Garten' : 'Schätze'}`;
  return `${name}’s ${layout.id === 'garden' ? 'Garden' : 'Little Ones'}`;
}

/** The example values and fixed parts that all styles of a product share. */
export function examplesFor(
  idea: Idea,
  template: Template,
  { dialect, locale, year }: Setting,
  seed: number,
): DesignValues {
  const { layout, theme, dedication, season } = idea;
  const { wearer } = dedication;
  const pick = <Item>(items: readonly Item[], salt: number) => cycle(items, scramble(seed, salt));
  const name = dedication.knownAs?.[dialect] ?? cycle(exampleNames[dialect][wearer], seed);
  const lettersOnly = layout.questions.includes('initials');
  const suited = lettersOnly ? monogramFonts : holdsMembers(layout) ? memberFonts : fonts[wearer];
  const values: DesignValues = { font: pick(suited, 2) };
  if (template.hasCaption) values.caption = dedication.caption[dialect];

  const addMembers = (key?: string, options: readonly string[] = []) => {
    for (let member = 1; member <= 3 + (seed % 2); member++) {
      values[`name${member}`] = cycle(exampleNames[dialect].child, seed + member);
      if (key) values[key + member] = cycle(options, seed + member * 5);
    }
  };

  for (const question of layout.questions) {
    switch (question) {
      case 'name':
        template.nameIds.forEach((id, index) => (values[id] = name.split(' & ')[index] ?? name));
        break;
      case 'initials':
        values.initials = layout.questions.includes('name') ? name.charAt(0) : pick(exampleInitials, 3);
        break;
      case 'year':
        values.year = String(year);
        break;
      case 'date':
        values.date = formatMadeDate(`${year - 1}-0${1 + (seed % 9)}-${10 + (seed % 19)}`, locale);
        break;
      case 'age':
        values.age = pick(
          wearer === 'child' ? ['3', '5', '6', '8'] : ['18', '21', '30', '40', '50', '60'],
          4,
        );
        break;
      case 'message':
        values.message = pick(season === 'festive' ? festiveMessages : exampleMessages, 5)[dialect];
        break;
      case 'photo': {
        const subject =
          wearer === 'pet'
            ? 'pet'
            : wearer === 'couple' || (['woman', 'man'].includes(wearer) && !dedication.knownAs)
              ? 'couple'
              : 'family';
        values.snapshot = `snapshot-${season === 'festive' ? 'snow' : 'summer'}-${subject}`;
        break;
      }
      case 'heading':
        values.heading = headingFor(idea, dialect, name);
        break;
      case 'members':
        addMembers();
        break;
      case 'memberFlowers':
        addMembers('flower', birthFlowers);
        break;
      case 'memberMonths':
        addMembers('month', months);
        break;
      case theme.kind:
        values[question] = theme.value;
    }
  }
  return values;
}

/** Muted colours need a ground that is close to white. */
const nearWhite = new Set<Finish['id']>(['white', 'ivory', 'natural', 'birch']);

/** A style's preset: the product's examples, with the ink and the motif that suit the finish. */
export function presetFor(
  { shapeId, theme }: Idea,
  template: Template,
  finish: Finish,
  examples: DesignValues,
): DesignValues {
  const { decoration, finishes } = shapes[shapeId];
  const dark = finish.tone === 'dark';
  const values: DesignValues = { ink: finish.ink, ...examples };
  if (template.inkId) values.surface = finish.surface;
  // Bright foil is lost on a pale product, which takes the finish's own ink.
  if (decoration === 'foil' && dark) values.material = 'Gold foil';
  if (template.inkId === 'color') values.color = dark ? 'Ivory' : (threads[finish.id] ?? 'Burgundy');
  if (theme.kind === 'emblem' || theme.kind === 'wreath') {
    const paleFace = finishes.every(({ tone }) => tone === 'light');
    const takesColour = decoration === 'printed' || (decoration === 'embroidered' && !template.inkId);
    values.motif =
      takesColour && (paleFace || nearWhite.has(finish.id)) ? inColour(theme.value) : theme.value;
  }
  return values;
}

const threads: Partial<Record<Finish['id'], string>> = {
  red: 'Red',
  forest: 'Green',
  sage: 'Green',
  navy: 'Navy',
  grey: 'Navy',
};
