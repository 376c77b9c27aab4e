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

  test('a slip is corrected to the word with its umlauts', () => {
    expect(find('schlüselanhänger').rewrite.query).toBe('schlüsselanhänger');
  });
});
