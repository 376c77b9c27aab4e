import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shelfWith } from '../../../../test/support/shelves';
import { membersOf } from '../snapshot/bitset';
import { completions } from './phrases';
import { search } from './search';

async function searcherOf(products, language) {
  const { catalogue } = await shelfWith(products, language);
  const index = await catalogue.words();
  const find = (query) => {
    const found = search(index, query);
    const ranked = [...membersOf(found.products)].sort((a, b) => found.relevanceOf(b) - found.relevanceOf(a));
    return { titles: ranked.map((product) => catalogue.entries[product].title), rewrite: found.rewrite };
  };
  return { index, find };
}

describe('English', async () => {
  const [dish, ring, necklace, ornament, mug, globe, keyring, sign] = [
    'Trinket Dish',
    'Gold Signet Ring',
    'Personalized Gold Name Necklace',
    'Baby’s First Christmas Ornament',
    'Café Mug for Mom',
    'Colorful Snow Globe',
    'Leather Keychain',
    'King Charles Sign',
  ];
  const { index, find } = await searcherOf(
    [
      { title: dish, shape: 'dish', description: 'Holds a ring or other accessories.' },
      { title: ring, shape: 'ring', categoryIds: ['us-jewelry'] },
      { title: necklace, shape: 'necklace' },
      { title: ornament, shape: 'ornament' },
      { title: mug, shape: 'mug', occasionTags: ['birthday'] },
      { title: globe, shape: 'globe' },
      { title: keyring, shape: 'keyring' },
      { title: sign, shape: 'sign' },
    ],
    'en',
  );

  test.each([
    ['rings', [ring, dish]],
    ['neckl', [necklace]],
    ["baby's", [ornament]],
    ['BABIES xmas', [ornament]],
    ['cafe', [mug]],
    ['cafe\u0301!', [mug]],
    ['birthday gifts for mum', [mug]],
    ['jewellery', [ring]],
    ['personalised necklaces', [necklace]],
    ['colourful', [globe]],
    ['snowglobe', [globe]],
    ['key ring', [keyring]],
    ['king', [sign]],
  ])('%s is found as it is', (query, titles) => {
    expect(find(query)).toEqual({ titles, rewrite: null });
  });

  test.each([
    ['neckless', 'necklace', necklace],
    ['ornamant', 'ornament', ornament],
    ['rign', 'ring', ring],
    ['lether', 'leather', keyring],
    ['acessory', 'accessories', dish],
  ])('%s is corrected to %s', (from, to, title) => {
    expect(find(from).titles[0]).toBe(title);
    expect(find(from).rewrite).toEqual({ query: to, corrected: [{ from, to }], dropped: [] });
  });

  test('a short word is not taken for one that starts with another letter', () => {
    expect(find('flobe').titles).toEqual([]);
    expect(find('tring').titles[0]).toBe(ring);
  });

  test.each(['gold mug', 'mug in gold'])('%s keeps the object and drops the colour', (query) => {
    expect(find(query).titles).toEqual([mug]);
    expect(find(query).rewrite.dropped).toEqual(['gold']);
  });

  test.each(['tractor', 'gifts for tractors', 'wing', 'rug'])('%s finds nothing', (query) => {
    expect(find(query)).toEqual({ titles: [], rewrite: null });
  });

  test('a completion goes on from a joining word', () => {
    expect(completions(index, 'mug for ', [mug])).toEqual(['mug for mom']);
  });

  test('no text is an error, and a rewrite always finds something', () => {
    const text = fc.array(
      fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('mug', 'gold', 'for', 'ornamant')),
    );
    const property = fc.property(text, (parts) => {
      const { titles, rewrite } = find(parts.join(' '));
      expect(rewrite === null || titles.length > 0).toBe(true);
    });
    fc.assert(property, { seed: 4 });
  });
});

describe('what shoppers mean', async () => {
  const [zodiac, sign, bauble, candle, dog, poppy, ring, locket] = [
    'Leo Zodiac Mug',
    'North Star Wooden Sign',
    'Christmas Ball Ornament',
    'Christmas Tree Candle',
    'Dog Mug',
    'Poppy Cupcake Apron for a Birthday',
    'Golf Ring',
    'Birthstone Locket for a Birthday',
  ];
  const { find } = await searcherOf(
    [
      { title: zodiac, shape: 'mug' },
      { title: sign, shape: 'sign' },
      { title: bauble, shape: 'ball', christmasCollection: 'ornaments' },
      { title: candle, shape: 'candle', description: 'A decoration in a glass jar.' },
      { title: dog, shape: 'mug', description: 'A cup.' },
      { title: poppy, shape: 'apron' },
      { title: ring, shape: 'ring' },
      { title: locket, shape: 'locket', description: 'On a chain of 50 cm.' },
      { title: 'Plain Locket', shape: 'locket' },
    ],
    'en',
  );

  test.each([
    ['star signs', [zodiac], 'zodiac'],
    ['christmas tree decorations', [bauble], 'christmas ornament'],
    ['north star sign', [sign], undefined],
    ['puppy', [dog], 'dog'],
    ['unique dog lover gifts', [dog], undefined],
    ['golfer', [ring], 'golf'],
    ['cup', [zodiac, dog], undefined],
    ['ring with birthstone', [ring], 'ring'],
    ['50 birthday', [poppy, locket], 'birthday'],
    ['glass', [candle], undefined],
    ['wine glass', [], undefined],
  ])('%s', (query, titles, instead) => {
    expect(find(query).titles).toEqual(titles);
    expect(find(query).rewrite?.query).toBe(instead);
  });

  test('a first name, an age and goods that the shop lacks are taken for no slips', async () => {
    const [olive, named, kids] = ['Olive Bear Mug', 'Mug with Name', 'Chain for Kids'];
    const own = await searcherOf([{ title: olive }, { title: named }, { title: kids }], 'en');
    expect(own.find('Olivia mug')).toMatchObject({ titles: [named], rewrite: { query: 'name mug' } });
    expect(own.find('gift for 5-year-old').titles).toEqual([kids]);
    for (const query of ['beer', 'chairs']) expect(own.find(query)).toEqual({ titles: [], rewrite: null });
    expect(own.find('olivve').titles).toEqual([olive]);
  });

  test('a real word is corrected only to one that it is confused with', async () => {
    const [angel, pet] = ['Silver Angel Pendant', 'Merry Sunrise Pet Mug with Name for a Daughter'];
    const own = await searcherOf([{ title: angel }, { title: pet, description: 'For a living room.' }], 'en');
    for (const query of ['loving memory', 'witch', 'poet', 'surprise', 'laughter'])
      expect(own.find(query), query).toEqual({ titles: [], rewrite: null });
    for (const query of ['angle', 'sliver', 'pendent']) expect(own.find(query).titles).toEqual([angel]);
  });

  test('a pastime is found by a whole word, never by a stump', async () => {
    const own = await searcherOf([{ title: 'Little Baking Apron' }], 'en');
    expect(own.find('baker').rewrite.query).toBe('baking');
    expect(own.find('litter').titles).toEqual([]);
  });

  test('a word or phrase that the catalogue says is not replaced', async () => {
    const titles = ['Star Sign Mug', 'Puppy Bowl', 'Zodiac Dog Tag'];
    const own = await searcherOf(
      titles.map((title) => ({ title })),
      'en',
    );
    expect(own.find('star sign')).toEqual({ titles: [titles[0]], rewrite: null });
    expect(own.find('puppy')).toEqual({ titles: [titles[1]], rewrite: null });
  });
});

describe.each([
  [
    'en',
    'Birthday Mug',
    ['60th birthday', '21st bday mug', '40 birthday', 'mug for 60 year old'],
    ['1st birthday', 'first birthday', '17th birthday', '5yo'],
  ],
  [
    'de',
    'Tasse zum Geburtstag',
    ['60. Geburtstag', 'Tasse für 18-Jährige'],
    ['Geschenk zum 3. Geburtstag', '5jährige'],
  ],
])('an age in %s', async (language, title, adultQueries, childQueries) => {
  const [forAdult, forChild] = [`${title} A`, `${title} B`];
  const { find } = await searcherOf(
    [
      { title: forAdult, recipientTags: ['dad'] },
      { title: forChild, recipientTags: ['kids'] },
    ],
    language,
  );
  const only = (found) => ({ titles: [found], rewrite: { dropped: [] } });

  test.each(adultQueries)('%s finds gifts for adults', (query) =>
    expect(find(query)).toMatchObject(only(forAdult)),
  );
  test.each(childQueries)('%s finds gifts for children', (query) =>
    expect(find(query)).toMatchObject(only(forChild)),
  );
});

describe('German', async () => {
  const [bauble, stocking, keyring, cup, chain] = [
    'Weihnachtskugel mit Namen',
    'Strumpf für Oma',
    'Schlüsselanhänger „Großstadt“',
    'Tasse mit Foto',
    'Halskette',
  ];
  const { find } = await searcherOf(
    [
      { title: bauble, occasionTags: ['christmas'] },
      { title: stocking, description: 'Er bringt Freude.' },
      { title: keyring },
      { title: cup, occasionTags: ['christmas'] },
      { title: chain, categoryIds: ['us-jewelry'] },
    ],
    'de',
  );

  test.each([
    ['Kugeln', [bauble]],
    ['Christbaumkugel', [bauble]],
    ['Strümpfe', [stocking]],
    ['Geschenk fuer Großmutter', [stocking]],
    ['schluesselanhaenger', [keyring]],
    ['anhanger grossstadt', [keyring]],
    ['Weihnachtstassen', [cup]],
    ['Phototasse', [cup]],
    ['Kette', [chain]],
    ['Ring', []],
  ])('%s is found as it is', (query, titles) => {
    expect(find(query)).toEqual({ titles, rewrite: null });
  });

  test('a compound may end in a word that titles have only as a part', async () => {
    const disc = { title: 'Plättchenkette', description: 'Eine Halskette.', styles: [{ styleName: 'Gold' }] };
    expect((await searcherOf([disc], 'de')).find('Goldkette').titles).toEqual([disc.title]);
  });

  test.each([
    ['Kaffeetasse', 'tasse'],
    ['Omatasse', 'tasse'],
  ])('%s falls back to its last part', (query, instead) => {
    expect(find(query)).toMatchObject({ titles: [cup], rewrite: { query: instead } });
  });

  test('an ending that only looks like a word is not searched for', async () => {
    const own = await searcherOf([{ title: 'Ring' }], 'de');
    expect(own.find('Heilsbringer').titles).toEqual([]);
    expect(own.find('Edelstahlringe').titles).toEqual(['Ring']);
  });

  test('a compound that only a description has also finds what has its parts', async () => {
    const products = [{ title: 'Kerze', description: 'Passt zur Fototasse.' }, { title: cup }];
    expect((await searcherOf(products, 'de')).find('Fototasse').titles).toEqual([cup, 'Kerze']);
  });

  test('a slip is corrected to the word with its umlauts', () => {
    expect(find('schlüselanhänger').rewrite.query).toBe('schlüsselanhänger');
  });
});
