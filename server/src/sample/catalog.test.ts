import {
  categorySlugs,
  christmasCollections,
  occasions,
  recipients,
} from '@giftshop/contract/catalog/vocabulary';
import { isHardToSee } from '@giftshop/contract/personalization/contrast';
import { designSchema, motifSchema } from '@giftshop/contract/personalization/design';
import { validateForMaking } from '@giftshop/contract/personalization/engine/makeable';
import { needsOf } from '@giftshop/contract/personalization/needs';
import { cardValuesFor, formValuesFor } from '@giftshop/contract/personalization/person';
import { personPart } from '@giftshop/contract/personalization/person-places';
import { fieldSchema, fieldTypes } from '@giftshop/contract/personalization/schemas';
import { contentOf, keysOf, slotsOf } from '@giftshop/contract/personalization/template';
import { isHonestCompareAt } from '@giftshop/contract/promotions/price';
import { describe, expect, test } from 'vitest';
import { fonts } from '../modules/personalization/fonts';
import { optionMotif } from '../modules/personalization/option-art/option-motifs';
import { sampleProducts } from './catalog';
import { drawMotifs } from './motifs/library';
import { defaultProducts } from './seed';

const now = new Date('2027-11-10T15:00:00Z');
const sites = {
  us: { id: 'us', locale: 'en-US', currency: 'USD' },
  gb: { id: 'gb', locale: 'en-GB', currency: 'GBP' },
  de: { id: 'de', locale: 'de-DE', currency: 'EUR' },
};
const generate = (site, count = defaultProducts) => [...sampleProducts(site, count, now)];
const shop = generate(sites.us);
const german = generate(sites.de);
const distinct = (values) => [...new Set(values)].sort();
const count = (matches) => shop.filter(matches).length;

describe('the full catalogue', () => {
  test('has the promised numbers in every category and Christmas collection', () => {
    expect(shop.length).toBeGreaterThan(36_000);
    expect(count(({ product }) => product.occasionTags.includes('christmas'))).toBeGreaterThan(7300);
    for (const slug of categorySlugs) {
      expect(
        count(({ product }) => product.categoryIds.includes(`us-${slug}`)),
        slug,
      ).toBeGreaterThan(3000);
    }
    for (const name of christmasCollections) {
      expect(
        count(({ product }) => product.christmasCollection === name),
        name,
      ).toBeGreaterThan(1000);
    }
    expect(distinct(shop.flatMap(({ product }) => product.occasionTags))).toEqual(distinct(occasions));
    expect(distinct(shop.flatMap(({ product }) => product.recipientTags))).toEqual(distinct(recipients));
  });

  test('never repeats a title', () => {
    for (const products of [shop, german]) {
      expect(new Set(products.map(({ product }) => product.title)).size).toBe(products.length);
    }
  });

  test('has one to six styles, each with its own picture, the first being the cheapest', () => {
    expect(distinct(shop.map(({ variants }) => variants.length))).toEqual([1, 2, 3, 4, 5, 6]);
    expect(
      count(({ variants }) => new Set(variants.map((it) => it.artwork.blank)).size < variants.length),
    ).toBe(0);
    expect(count(({ variants }) => variants.some(({ price }) => price < variants[0].price))).toBe(0);
  });

  test('is mostly made to order within a week, with honest former prices', () => {
    const styles = shop.flatMap(({ variants }) => variants);
    expect(distinct(styles.map((it) => it.productionDays))).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(styles.filter(({ stock }) => stock === null).length / styles.length).toBeGreaterThan(0.9);
    expect(styles.some(({ stock }) => stock === 0)).toBe(true);
    const reduced = styles.filter(({ compareAtPrice }) => compareAtPrice !== null);
    expect(distinct(reduced.map((it) => isHonestCompareAt(it.price, it.compareAtPrice)))).toEqual([true]);
  });

  const lists = {
    ...Object.fromEntries(categorySlugs.map((slug) => [slug, (it) => it.categoryIds.includes(`us-${slug}`)])),
    ...Object.fromEntries(
      christmasCollections.map((name) => [name, (it) => it.christmasCollection === name]),
    ),
  };
  const sorts = {
    trending: ({ product }) => -product.trendScore,
    newest: ({ product }) => -product.createdAt.getTime(),
    cheapest: ({ variants }) => variants[0].price,
    dearest: ({ variants }) => -variants[0].price,
  };
  const lookOf = ({ product, variants: [{ styleName, artwork }] }) =>
    [product.shape, styleName, product.tags[0] ?? artwork.designId].join();

  test.each(Object.keys(lists))('shows no theme twice on the same object on a first page of %s', (list) => {
    const listed = shop.filter(({ product }) => lists[list](product));
    for (const [sort, rank] of Object.entries(sorts)) {
      const looks = [...listed]
        .sort((a, b) => rank(a) - rank(b))
        .slice(0, 24)
        .map(lookOf);
      expect(looks.sort(), sort).toEqual(distinct(looks));
    }
  });
});

describe('a catalogue of 300', () => {
  const small = generate(sites.us, 300);

  test('is the same every time, and is how the full one starts', () => {
    expect(small).toEqual(shop.slice(0, 300));
  });

  test('has every shape and type of field, families, and styles that differ in price', () => {
    expect(distinct(small.map(({ product }) => product.shape))).toEqual(
      distinct(shop.map(({ product }) => product.shape)),
    );
    expect(distinct(small.flatMap(({ fields }) => fields.map(({ type }) => type)))).toEqual(
      distinct(fieldTypes),
    );
    expect(small.some(({ product }) => product.familySet)).toBe(true);
    expect(small.some(({ variants }) => distinct(variants.map(({ price }) => price)).length > 1)).toBe(true);
  });

  test('is spelt as each site spells', () => {
    const wording = (products) =>
      products.map(({ product }) => `${product.title} ${product.description}`).join();
    expect(wording(small)).not.toMatch(/personalised|jewellery|\bmum\b|[{|}*]/i);
    expect(wording(generate(sites.gb, 300))).not.toMatch(/personalized|jewelry|\bmom\b|[{|}*]/i);
    expect(wording(german.slice(0, 300))).not.toMatch(/\b(with|for|and|christmas)\b|[{|}*]/i);
  });
});

describe('the designs', () => {
  const oneOfEach = [...new Map(german.map((it) => [it.template.designId, it])).values()];

  test('are valid, and draw only motifs that exist', () => {
    const motifs = drawMotifs();
    for (const motif of motifs.values()) motifSchema.parse(motif);
    for (const { template, fields } of oneOfEach) {
      designSchema.parse(template.design);
      for (const field of fields) fieldSchema.parse(field);
    }
    const needed = shop.flatMap(
      ({ template, variants }) => needsOf(template.design, variants[0].artwork.preset).motifIds,
    );
    expect(distinct(needed).filter((id) => !motifs.has(id) && !optionMotif(id))).toEqual([]);
  });

  function refusals(valueOf, fontsOf) {
    return oneOfEach.flatMap(({ template, fields, variants: [{ artwork }] }) => {
      const typed = fields.filter(({ type, options }) => !options && type !== 'photo' && type !== 'date');
      const values = Object.fromEntries(
        typed.map((field) => [field.id, valueOf(field, artwork.preset) ?? '']),
      );
      return fontsOf(fields, artwork.preset).flatMap((font) => {
        const personalized = { fields, preset: { ...artwork.preset, font }, values, locale: 'de-DE' };
        const { errors } = validateForMaking(personalized, template.design, fonts);
        return typed.flatMap(({ id }) => (errors[id] ? `${template.designId} ${id} ${errors[id].code}` : []));
      });
    });
  }

  test('offer no white thread for a white cuff', () => {
    const threads = shop
      .filter(({ product }) => product.shape.endsWith('stocking'))
      .flatMap(({ fields }) => fields.find(({ type }) => type === 'color')?.options ?? []);
    expect(distinct(threads)).toContain('Red');
    expect(distinct(threads)).not.toContain('White');
  });

  test('never start in an ink that is hard to see on the style', () => {
    const faint = shop
      .flatMap(({ variants }) => variants.map(({ artwork }) => artwork))
      .filter(({ preset }) => isHardToSee(preset.material ?? preset.color ?? preset.ink, preset));
    expect(distinct(faint.map(({ blank }) => blank))).toEqual([]);
    const choosable = shop.filter(({ template }) => template.inkId);
    expect(choosable.every(({ variants }) => variants.every(({ artwork }) => artwork.preset.surface))).toBe(
      true,
    );
  });

  test('show the name of whoever is shopped for wherever they have lettering, and fill the form alike', () => {
    const person = { name: 'Wren', birthMonth: null };
    for (const { template, fields, variants } of oneOfEach) {
      const { preset } = variants[0].artwork;
      const theirs = cardValuesFor(
        person,
        fields.map(({ type }) => type),
        preset,
      );
      const keys = slotsOf(personPart(template.design)).flatMap((slot) =>
        keysOf(contentOf(slot).replace('#', '1')),
      );
      const hasLettering = slotsOf(template.design).some((slot) => 'text' in slot);
      expect(Object.keys(theirs).length > 0, template.designId).toBe(hasLettering);
      expect(keys).toEqual(expect.arrayContaining(Object.keys(theirs)));
      expect(formValuesFor(person, fields, preset)).toEqual(theirs);
    }
  });

  test('accept their own examples', () => {
    expect(
      refusals(
        ({ id }, preset) => preset[id],
        (_, { font }) => [font],
      ),
    ).toEqual([]);
  });

  test('accept ordinary text of the full length in the widest font', () => {
    const samples = {
      initials: 'MWM',
      number: '2088',
      message: 'Warm wishes from all of us, at home and away, now and always',
    };
    const widest = (fields) => {
      const offered = fields.find(({ type }) => type === 'font')?.options;
      return !offered || offered.includes('Montserrat') ? ['Montserrat'] : offered;
    };
    expect(
      refusals(
        ({ type, maxLength }) => (samples[type] ?? 'Alexandra Rosemarie Bo').slice(0, maxLength),
        widest,
      ),
    ).toEqual([]);
    const names = oneOfEach.flatMap(({ fields }) =>
      fields.filter(({ type }) => type === 'name' || type === 'petName'),
    );
    expect(Math.min(...names.map(({ maxLength }) => maxLength))).toBeGreaterThanOrEqual(10);
  });
});
