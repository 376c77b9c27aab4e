import type {
  CategorySlug,
  ChristmasCollection,
  Occasion,
  Recipient,
} from '@giftshop/contract/catalog/vocabulary';

/** Whole words in English and German. A `*` stands for the rest of a compound. */
function clues<Key extends string>(lists: Record<Key, string>): (text: string) => Key[] {
  const patterns = (Object.keys(lists) as Key[]).map((key) => {
    const words = lists[key]
      .split(/,\s+/)
      .map((word) => word.replace(/^\*/, '[^ ]{0,30}').replace(/\*$/, '[^ ]*'));
    return [key, new RegExp(` (?:${words.join('|')})(?:e?s|n|en)? `)] as const;
  });
  return (text) => patterns.filter(([, pattern]) => pattern.test(text)).map(([key]) => key);
}

// Of several that fit, the last wins: "ring dish" is for the home.
const goodsIn = clues<Exclude<CategorySlug, 'occasions' | 'everyone'>>({
  jewelry: `jewelry, jewellery, necklace, bracelet, earring, ring, pendant, bangle, choker, anklet, brooch, locket,
    cufflink, schmuck, halskette, kette, armband, ohrring*`,
  clothing: `clothing, apparel, shirt, tee, top, blouse, hoodie, sweater, sweatshirt, jumper, pullover, cardigan, jacket,
    coat, vest, dress, skirt, pant, trouser, jeans, shorts, legging, pajama, pyjama, robe, sock, bodysuit, apron, tuxedo,
    shoe, boot, sneaker, kleidung, jacke, kleid, hose`,
  accessories: `accessory, accessories, accessoire, bag, backpack, tote, purse, wallet, pouch, keychain, keyring, key ring,
    hat, cap, beanie, scarf, glove, belt, watch, sunglasses, phone case, notebook, *tasche, *mütze, schlüsselanhänger`,
  home: `home, indoor, garden, kitchen, furniture, decor, decoration, mug, cup, tumbler, dish, coaster, cushion, pillow,
    blanket, towel, candle, lamp, lantern, vase, pot, frame, poster, sign, clock, rug, doormat, sofa, chair, table,
    ornament, bauble, stocking, wreath, wohnen, *deko, *tasse, *kissen, *decke, *kerze, *kugel`,
});

const occasionsIn = clues<Occasion>({
  christmas: 'christmas, xmas, santa, advent*, reindeer, bauble, weihnacht*, christbaum*, nikolaus*',
  birthday: 'birthday, geburtstag*',
  anniversary: 'anniversary, jahrestag, hochzeitstag',
  wedding: 'wedding, bridal, bride, bridesmaid, groom, groomsmen, engagement, hochzeit',
  valentines: 'valentine, valentinstag',
  mothersDay: 'mothers day, mothersday, muttertag',
  fathersDay: 'fathers day, fathersday, vatertag',
  newBaby: 'new baby, newborn, baby shower, christening, geburt, taufe',
  graduation: 'graduation, graduate, abitur',
  newHome: 'new home, housewarming, einzug',
  thankYou: 'thank you, danke*',
});

const recipientsIn = clues<Recipient>({
  her: 'for her, women, woman, ladies, wife, girlfriend, damen, frau',
  him: 'for him, men, husband, boyfriend, herren, männer',
  mom: 'mom, mum, mother(?! of pearl), mama, mutter',
  dad: 'dad, father(?! christmas), papa, vater',
  grandparents: 'grandma, grandpa, grandmother, grandfather, grandparent, oma, opa',
  couples: 'couple, paare',
  kids: 'kid, child, children, boy, girl, kinder*',
  baby: 'baby, newborn',
  friends: 'friend, friendship, freund, freundin',
  family: 'family, familie',
  pets: 'pet, dog, cat, hund, katze',
});

const collectionsIn = clues<Exclude<ChristmasCollection, 'gifts'>>({
  ornaments: 'ornament, bauble, *kugel, *baumschmuck',
  stockings: 'stocking(?! stuffer| filler), sack, *strumpf, *stiefel',
  decor: 'decor, decoration, wreath, garland, candle, lantern, sign, *deko, *kranz',
});

const wordsOf = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}]+/gu, ' ')} `;

/** Where a product belongs, from its texts with the most telling first, so that imported goods can be browsed. */
export function guessPlace(texts: string[]) {
  const sources = texts.filter(Boolean).map(wordsOf);
  const all = sources.join('|');
  const occasions = occasionsIn(all);
  let goods: CategorySlug | undefined;
  for (const source of sources) goods ??= goodsIn(source).at(-1);
  return {
    goods,
    occasions,
    recipients: recipientsIn(all),
    collection: (): ChristmasCollection => collectionsIn(all)[0] ?? 'gifts',
  };
}
