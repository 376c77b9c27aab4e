import type { Occasion, Recipient } from '@giftshop/contract/catalog/vocabulary';
import { phrase, type Phrase } from '../wording/phrase';

/** Whose name goes on the product. Goods, themes and layouts each say whom they suit. */
export type Wearer = 'woman' | 'man' | 'child' | 'baby' | 'couple' | 'family' | 'pet';

export const adults: Wearer[] = ['woman', 'man'];
export const individuals: Wearer[] = [...adults, 'child'];
export const households: Wearer[] = ['couple', 'family'];
export const people: Wearer[] = [...individuals, 'baby', ...households];
export const everyone: Wearer[] = [...people, 'pet'];

export type Season = 'festive' | 'everyday';

/** Who or what a product is for. It ends the title and supplies the fixed words in the design. */
export interface Dedication {
  wearer: Wearer;
  titleEnding: Phrase;
  caption: Phrase;
  recipients: Recipient[];
  occasions: Occasion[];
  /** What the picture shows in place of a first name. */
  knownAs?: Phrase;
  /** Made for one event, rather than for a person at any time. */
  forEvent: boolean;
}

type Words = [english: string, german: string];
type Row = [Wearer, ending: Words, caption: Words, Recipient[], Occasion[], knownAs?: Words];

const build =
  (forEvent: boolean) =>
  ([wearer, ending, caption, recipients, occasions, knownAs]: Row): Dedication => ({
    wearer,
    titleEnding: phrase(...ending),
    caption: phrase(...caption),
    recipients,
    occasions,
    knownAs: knownAs && phrase(...knownAs),
    forEvent,
  });

const mum: Words = ['{Mum|Mom}', 'Mama'];
const dad: Words = ['Dad', 'Papa'];
const grandma: Words = ['Grandma', 'Oma'];
const grandpa: Words = ['{Grandad|Grandpa}', 'Opa'];
const to = ([english, german]: Words): Words => [`for ${english}`, `für ${german}`];

// prettier-ignore
const christmas: Row[] = [
  ['woman', ['', ''], ['Merry Christmas', 'Frohe Weihnachten'], ['her', 'friends'], []],
  ['child', to(['Kids', 'Kinder']), ['On the Nice List', 'Ganz brav gewesen'], ['kids'], []],
  ['family', to(['the Family', 'die Familie']), ['Home for Christmas', 'Weihnachten daheim'], ['family'], []],
  ['man', to(['Him', 'Männer']), ['Season’s Greetings', 'Frohes Fest'], ['him'], []],
  ['baby', ['for Baby’s First Christmas', 'fürs Baby'], ['My First Christmas', 'Mein erstes Fest'], ['baby'], ['newBaby']],
  ['woman', to(mum), ['With Love', 'In Liebe'], ['mom', 'her'], [], mum],
  ['couple', to(['Couples', 'Paare']), ['Together at Christmas', 'Fest der Liebe'], ['couples'], []],
  ['woman', to(['Her', 'Frauen']), ['Merry & Bright', 'Winterzauber'], ['her'], []],
  ['man', to(dad), ['Merry Christmas', 'Frohe Weihnachten'], ['dad', 'him'], [], dad],
  ['pet', to(['Pets', 'Haustiere']), ['Santa’s Little Helper', 'Kleiner Wichtel'], ['pets'], []],
  ['woman', to(grandma), ['Warmest Wishes', 'Frohe Festtage'], ['grandparents', 'her'], [], grandma],
  ['child', to(['Grandchildren', 'Enkelkinder']), ['Special Delivery', 'Vom Christkind'], ['kids'], []],
  ['man', to(grandpa), ['Comfort & Joy', 'Frohe Festtage'], ['grandparents', 'him'], [], grandpa],
  ['woman', to(['a Best Friend', 'die beste Freundin']), ['Joy to You', 'Schön, dass es dich gibt'], ['friends', 'her'], []],
  ['family', ['for a New Home', 'fürs neue Zuhause'], ['New Home Christmas', 'Erstes Fest daheim'], ['family', 'couples'], ['newHome']],
  ['woman', to(['a Sister', 'die Schwester']), ['Let It Snow', 'Leise rieselt der Schnee'], ['her', 'family'], []],
  ['couple', to(['Newlyweds', 'Frischvermählte']), ['Married & Merry', 'Frisch verheiratet'], ['couples'], ['wedding']],
  ['child', to(['a Godchild', 'das Patenkind']), ['Believe in Magic', 'Weihnachtszauber'], ['kids'], []],
  ['man', to(['Secret Santa', 'Wichtelfreunde']), ['From Secret Santa', 'Von deinem Wichtel'], ['friends', 'him'], []],
];

// prettier-ignore
const forPeople: Row[] = [
  ['woman', ['', ''], ['One of a Kind', 'Einzigartig'], ['her', 'friends'], ['birthday']],
  ['woman', to(['Her', 'Frauen']), ['Always Loved', 'Herzensmensch'], ['her'], ['birthday', 'valentines']],
  ['man', to(['Him', 'Männer']), ['The One & Only', 'Das Original'], ['him'], ['birthday']],
  ['woman', to(mum), ['Simply the Best', 'Einfach die Beste'], ['mom', 'her'], ['birthday', 'mothersDay'], mum],
  ['man', to(dad), ['Our Hero', 'Unser Held'], ['dad', 'him'], ['birthday', 'fathersDay'], dad],
  ['woman', to(grandma), ['We Love You', 'Wir haben dich lieb'], ['grandparents', 'her'], ['birthday', 'mothersDay'], grandma],
  ['man', to(grandpa), ['A True Legend', 'Einfach der Beste'], ['grandparents', 'him'], ['birthday', 'fathersDay'], grandpa],
  ['woman', to(['a Best Friend', 'die beste Freundin']), ['Friends Forever', 'Beste Freundin'], ['friends', 'her'], ['birthday', 'thankYou']],
  ['woman', to(['a Sister', 'die Schwester']), ['Sister & Friend', 'Schwesterherz'], ['her', 'family'], ['birthday']],
  ['man', to(['a Brother', 'den Bruder']), ['Best Brother', 'Bruderherz'], ['him', 'family'], ['birthday']],
  ['man', to(['a Husband', 'den Ehemann']), ['My Better Half', 'Lieblingsmensch'], ['him'], ['anniversary', 'valentines']],
  ['woman', to(['a Wife', 'die Ehefrau']), ['Love of My Life', 'Meine große Liebe'], ['her'], ['anniversary', 'birthday', 'valentines']],
  ['man', to(['a Boyfriend', 'den Freund']), ['You & Me', 'Mein Schatz'], ['him'], ['anniversary', 'birthday', 'valentines']],
  ['woman', to(['a Girlfriend', 'die Freundin']), ['My Sunshine', 'Mein Sonnenschein'], ['her'], ['anniversary', 'birthday', 'valentines']],
  ['child', to(['Kids', 'Kinder']), ['Dream Big', 'Träum groß'], ['kids'], ['birthday']],
  ['child', to(['a Godchild', 'das Patenkind']), ['Little Treasure', 'Kleiner Schatz'], ['kids'], ['birthday']],
  ['baby', ['for Baby', 'fürs Baby'], ['Little One', 'Kleines Wunder'], ['baby'], ['newBaby']],
  ['couple', to(['Couples', 'Paare']), ['Better Together', 'Du und ich'], ['couples'], ['anniversary', 'valentines']],
  ['family', to(['the Family', 'die Familie']), ['Gather Here', 'Hier wohnt das Glück'], ['family'], ['newHome']],
  ['pet', to(['Pets', 'Haustiere']), ['Best Friend', 'Treue Seele'], ['pets'], []],
  ['pet', ['for a New Pet', 'zum Einzug'], ['Welcome Home', 'Willkommen daheim'], ['pets'], []],
];

// prettier-ignore
const forEvents: Row[] = [
  ['woman', ['for Her Birthday', 'zum Geburtstag für sie'], ['Happy Birthday', 'Alles Liebe'], ['her', 'friends'], ['birthday']],
  ['man', ['for His Birthday', 'zum Geburtstag für ihn'], ['Happy Birthday', 'Alles Gute'], ['him', 'friends'], ['birthday']],
  ['child', ['for a Child’s Birthday', 'zum Kindergeburtstag'], ['Hip Hip Hooray', 'Hoch sollst du leben'], ['kids'], ['birthday']],
  ['couple', ['for an Anniversary', 'zum Jahrestag'], ['Always & Forever', 'Für immer'], ['couples'], ['anniversary']],
  ['couple', ['for a Wedding', 'zur Hochzeit'], ['Just Married', 'Wir sagen Ja'], ['couples'], ['wedding']],
  ['woman', to(['a Bridesmaid', 'die Trauzeugin']), ['Bridesmaid', 'Trauzeugin'], ['her', 'friends'], ['wedding', 'thankYou']],
  ['woman', ['for Valentine’s Day', 'zum Valentinstag'], ['Be Mine', 'Ich liebe dich'], ['her'], ['valentines']],
  ['woman', ['for Mother’s Day', 'zum Muttertag'], ['Thank You, Always', 'Danke für alles'], ['mom', 'her'], ['mothersDay'], mum],
  ['man', ['for Father’s Day', 'zum Vatertag'], ['Number One', 'Die Nummer eins'], ['dad', 'him'], ['fathersDay'], dad],
  ['baby', ['for a Newborn', 'zur Geburt'], ['Hello, World', 'Hallo, Welt'], ['baby'], ['newBaby']],
  ['baby', ['for a Christening', 'zur Taufe'], ['Loved & Blessed', 'Behütet und geliebt'], ['baby'], ['newBaby']],
  ['woman', ['for Her Graduation', 'zum Abschluss für sie'], ['So Proud of You', 'Du hast es geschafft'], ['her'], ['graduation']],
  ['man', ['for His Graduation', 'zum Abschluss für ihn'], ['Well Done', 'Geschafft'], ['him'], ['graduation']],
  ['family', ['for a Housewarming', 'zur Einweihung'], ['Home Sweet Home', 'Endlich zu Hause'], ['family', 'couples'], ['newHome']],
  ['woman', ['to Say Thank You', 'als Dankeschön'], ['Thank You', 'Von Herzen danke'], ['her', 'friends'], ['thankYou']],
];

export const dedications: Record<Season, Dedication[]> = {
  festive: christmas.map(build(true)).map((it) => ({ ...it, occasions: ['christmas', ...it.occasions] })),
  everyday: [...forPeople.map(build(false)), ...forEvents.map(build(true))],
};
