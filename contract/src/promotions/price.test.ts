import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney } from '../money/format';
import { discountedPrice, quotePrice } from './price';

const runs = { seed: 2027, numRuns: 1000 };
const day = 86_400_000;
const promotion = (percentOff, from, to, audience = 'everyone') => ({
  id: `${percentOff}`,
  percentOff,
  startsAt: from * day,
  endsAt: to * day,
  audience,
});
const quote = (facts, today, context = {}) =>
  quotePrice(
    { price: 5000, compareAtPrice: null, promotions: [], formerPrices: [], ...facts },
    { now: today * day, hasOffers: false, euPriceRule: false, ...context },
  );
const eu = { euPriceRule: true };

describe('the price to pay', () => {
  it.each([
    [1295, 907],
    [1995, 1397],
    [5, 4],
  ])('of %i at 30%% is %i', (price, paid) => {
    expect(discountedPrice(price, 30)).toBe(paid);
  });

  it('is the nearest minor unit, halves up', () => {
    fc.assert(
      fc.property(fc.nat(4_000_000), fc.nat(30), (price, percent) => {
        const error = discountedPrice(price, percent) * 100 - price * (100 - percent);
        return error > -50 && error <= 50;
      }),
      runs,
    );
  });

  it('takes the best promotion alone, from its start until before its end', () => {
    const facts = { promotions: [promotion(10, 0, 20), promotion(20, 5, 10)] };
    expect([4.99, 5, 9.99, 10, 20].map((today) => quote(facts, today).salePrice)).toEqual([
      4500, 4000, 4000, 4500, 5000,
    ]);
  });

  it('is exclusive only with Offers on', () => {
    const facts = { promotions: [promotion(25, 0, 9, 'offers')] };
    expect([false, true].map((hasOffers) => quote(facts, 1, { hasOffers }).salePrice)).toEqual([5000, 3750]);
  });

  it("is shown with its currency's decimals", () => {
    expect(formatMoney(2980, { currency: 'JPY', locale: 'en-US' })).toBe('¥2,980');
    expect(formatMoney(2980, { currency: 'EUR', locale: 'de-DE' })).toBe('29,80\u00a0€');
  });
});

describe('the reduction shown', () => {
  it('strikes a compare-at price only up to 30%, and never under a promotion', () => {
    expect(quote({ price: 7000, compareAtPrice: 10_000 }, 0)).toMatchObject({
      wasPrice: 10_000,
      shownPercent: 30,
    });
    expect(quote({ price: 6999, compareAtPrice: 10_000 }, 0).wasPrice).toBeNull();
    expect(quote({ compareAtPrice: 6000, promotions: [promotion(10, 0, 9)] }, 1).wasPrice).toBe(5000);
  });

  it('under the EU rule starts from the lowest price of the 30 days before', () => {
    const earlier = promotion(20, 0, 10);
    expect(quote({ promotions: [earlier, promotion(30, 39, 50)] }, 45, eu)).toMatchObject({
      salePrice: 3500,
      wasPrice: 4000,
      shownPercent: 12,
    });
    expect(quote({ promotions: [earlier, promotion(30, 40, 50)] }, 45, eu)).toMatchObject({
      wasPrice: 5000,
      shownPercent: 30,
    });
  });

  it('under the EU rule ignores a price raised before the sale, and a compare-at price never charged', () => {
    const raised = { formerPrices: [{ price: 4000, until: 35 * day }], promotions: [promotion(20, 40, 50)] };
    expect(quote(raised, 45, eu)).toMatchObject({ salePrice: 4000, wasPrice: null });
    expect(quote({ compareAtPrice: 6000 }, 45, eu).wasPrice).toBeNull();
    expect(
      quote({ compareAtPrice: 6000, formerPrices: [{ price: 5500, until: 40 * day }] }, 45, eu).wasPrice,
    ).toBe(5500);
  });

  const promotions = fc.array(
    fc
      .tuple(fc.integer({ min: 1, max: 30 }), fc.nat(60), fc.nat(30), fc.constantFrom('everyone', 'offers'))
      .map(([percent, from, length, audience]) => promotion(percent, from, from + length, audience)),
    { maxLength: 4 },
  );
  const prices = fc.integer({ min: 500, max: 9000 });
  const formerPrices = fc
    .uniqueArray(fc.nat(50), { maxLength: 3 })
    .chain((days) =>
      fc.tuple(
        ...days
          .sort((a, b) => a - b)
          .map((until) => fc.record({ price: prices, until: fc.constant(until * day) })),
      ),
    );
  const facts = fc.record({ price: prices, compareAtPrice: fc.option(prices), promotions, formerPrices });

  it('is never above 30%, nor above what is really saved', () => {
    fc.assert(
      fc.property(facts, fc.boolean(), fc.boolean(), (given, hasOffers, euPriceRule) => {
        const { salePrice, wasPrice, shownPercent } = quote(given, 55, { hasOffers, euPriceRule });
        expect(salePrice).toBe(quote(given, 55, { hasOffers }).salePrice);
        expect(shownPercent).toBeLessThanOrEqual(30);
        expect(salePrice).toBeLessThanOrEqual(discountedPrice(wasPrice ?? salePrice, shownPercent));
        expect(salePrice).toBeGreaterThanOrEqual(discountedPrice(wasPrice ?? salePrice, 30));
      }),
      runs,
    );
  });

  it('under the EU rule is never struck from above a price charged in the 30 days before the promotion', () => {
    fc.assert(
      fc.property(facts, (given) => {
        const { wasPrice, promotion: applied } = quote(given, 55, eu);
        if (!applied || wasPrice === null) return;
        for (let today = applied.startsAt / day - 30; today < applied.startsAt / day; today += 1) {
          const price = given.formerPrices.find(({ until }) => until > today * day)?.price ?? given.price;
          expect(wasPrice).toBeLessThanOrEqual(
            quote({ ...given, price }, today, { hasOffers: true }).salePrice,
          );
        }
      }),
      runs,
    );
  });
});
