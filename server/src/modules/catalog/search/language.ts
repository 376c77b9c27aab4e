import type { ChristmasCollection, Occasion, Recipient } from '@giftshop/contract/catalog/vocabulary';
import type { FieldType } from '@giftshop/contract/personalization/schemas';
import type { Language } from '@giftshop/contract/sites/schemas';

/** What search knows about a language. Words are written as people write them. */
export interface LanguageRules {
  /** Evens out the ways to spell a word that has lost its case and accents. */
  respell(word: string): string;
  /** Takes off the endings of plurals and cases. */
  stem(word: string): string;
  /** Each line is one meaning. */
  synonyms: string[];
  /** Words that no product has to have: they only help its rank. */
  fillers: string;
  /** A word is also found as a part of longer ones. */
  compounds: boolean;
  /** The words for tags whose ids do not already say them. */
  tagWords: Partial<Record<Occasion | Recipient | ChristmasCollection | FieldType, string>>;
}

const english: LanguageRules = {
  respell: (word) =>
    word
      .replace(/(?<=...[lmnr])is(?=e[ds]?$|ing$|ations?$|able$)/, 'iz')
      .replace(/(?<=col|fav|hon|flav|hum|neighb)our/, 'or'),
  stem: (word) =>
    word.length > 3 ? word.replace(/(?<=ss|x|ch|sh)es$|(?<![su])s$/, '').replace(/(?<=..)ie$/, 'y') : word,
  synonyms: [
    'christmas xmas',
    'jewelry jewellery',
    'mom mum mommy mummy mother mama',
    'dad daddy father',
    'grandma grandmother granny nana',
    'grandpa grandfather grandad granddad',
    'kid child children',
    'pillow cushion',
    'keychain keyring',
    'bodysuit onesie babygrow',
    'sweatshirt sweater jumper',
    'shirt tshirt tee',
    'photo photograph picture',
    'engraved engraving engrave',
    'embroidered embroidery',
    'decor decoration',
    'personalized customized custom',
    'gift present',
    'first 1st',
    'gray grey',
    'cozy cosy',
    'leaf leaves',
    'elf elves',
    'wife wives',
    'scarf scarves',
    'snowman snowmen',
    'man men',
    'woman women',
  ],
  fillers: 'a an and by for from gift idea in my of on or our personalized the to with your',
  compounds: false,
  tagWords: {
    valentines: 'valentine’s day',
    mothersDay: 'mother’s day',
    fathersDay: 'father’s day',
    newBaby: 'new baby newborn christening',
    newHome: 'new home housewarming',
    thankYou: 'thank you',
    her: 'her women',
    him: 'him men',
    couples: 'couples wife husband girlfriend boyfriend partner',
    grandparents: 'grandparents grandma grandpa',
    kids: 'kids boy girl son daughter niece nephew',
    birthFlower: 'birth flower',
    birthMonth: 'birth month',
    petName: 'pet name',
    ornaments: 'ornaments tree decoration',
  },
};

function stemGerman(word: string): string {
  const shorter = word.replace(/(?<=...)(e[mnrs]?|(?<=[lr])n|(?<!s)s)$/, '');
  return shorter === word ? word : stemGerman(shorter);
}

const german: LanguageRules = {
  respell: (word) => word.replace(/([aou])e/g, '$1').replaceAll('ph', 'f'),
  stem: stemGerman,
  synonyms: [
    'weihnachten xmas christmas weihnachtlich',
    'mama mutter mutti mami',
    'papa vater vati papi',
    'oma großmutter omi',
    'opa großvater opi',
    'freund freundin freundinnen',
    'kette halskette',
    'tasse becher',
    'shirt tshirt',
    'pullover pulli sweatshirt',
    'geldbörse geldbeutel portemonnaie',
    'foto bild',
    'gravur graviert gravieren',
    'bestickt stickerei',
    'deko dekoration',
    'weihnachtskugel christbaumkugel',
    'personalisiert personalisierbar individuell',
  ],
  fillers:
    'am an auf aus das dein dem den der des die ein für geschenk geschenkidee idee im in mein mit oder personalisiert und von zu zum zur',
  compounds: true,
  tagWords: {
    christmas: 'weihnachten',
    birthday: 'geburtstag',
    anniversary: 'jahrestag hochzeitstag',
    wedding: 'hochzeit',
    valentines: 'valentinstag',
    mothersDay: 'muttertag',
    fathersDay: 'vatertag',
    newBaby: 'geburt baby taufe',
    graduation: 'abschluss',
    newHome: 'einzug',
    thankYou: 'danke dankeschön',
    her: 'sie frauen damen',
    him: 'ihn männer herren',
    mom: 'mama',
    dad: 'papa',
    grandparents: 'großeltern oma opa',
    couples: 'paare ehefrau ehemann partner',
    kids: 'kinder jungen mädchen sohn tochter',
    friends: 'freunde',
    family: 'familie',
    pets: 'haustiere',
    ornaments: 'baumschmuck',
    stockings: 'strümpfe',
    decor: 'deko',
    gifts: 'geschenke',
    initials: 'initialen',
    photo: 'foto',
    birthFlower: 'geburtsblume',
    birthMonth: 'geburtsmonat',
    date: 'datum',
    color: 'farbe',
    font: 'schrift',
    number: 'zahl',
    zodiac: 'sternzeichen',
    petName: 'haustier name',
    message: 'botschaft',
  },
};

export const languageRules: Record<Language, LanguageRules> = { en: english, de: german };
