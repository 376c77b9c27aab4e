import fc from 'fast-check';
import { expect, test } from 'vitest';
import { discountedPrice } from '../promotions/price';
import { addLine, totalsOf, withoutBought } from './lines';

const seeded = { seed: 2412, numRuns: 200 };
const quantity = fc.integer({ min: 1, max: 10 });
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const units = (lines) => sum(lines.map((line) => line.quantity));

test('totals add up, unit by unit, and never take off more than 30%', () => {
  const line = fc.record({ listPrice: fc.nat(4_000_000), percentOff: fc.nat(30), quantity });
  const method = fc.record({ fee: fc.nat(5000), freeAbove: fc.option(fc.nat(50_000_000)) });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 50 }), method, (given, shippingMethod) => {
      const lines = given.map((one) => ({
        ...one,
        unitPrice: discountedPrice(one.listPrice, one.percentOff),
      }));
      const each = lines.flatMap((one) => Array(one.quantity).fill(one));
      const goods = sum(each.map(({ unitPrice }) => unitPrice));
      const { subtotal, discount, shipping, total } = totalsOf(lines, shippingMethod);

      expect(subtotal).toBe(sum(each.map(({ listPrice }) => listPrice)));
      expect(total).toBe(subtotal - discount + shipping);
      expect(total - shipping).toBe(goods);
      expect(shipping).toBe(goods >= (shippingMethod.freeAbove ?? Infinity) ? 0 : shippingMethod.fee);
      // Rounding may add half a minor unit for each one bought.
      expect(discount * 100).toBeLessThanOrEqual(subtotal * 30 + each.length * 50);
      expect(total).toBeLessThan(2 ** 31);
    }),
    seeded,
  );
});

test('whatever is added is either in the cart or reported, and the limits hold', () => {
  const gift = fc.record({
    variantId: fc.constantFrom('a', 'b'),
    personalization: fc.nat(40).map((n) => ({ name: `Elf ${n}` })),
    quantity,
  });
  fc.assert(
    fc.property(fc.array(gift, { maxLength: 150, size: 'max' }), (gifts) => {
      let lines: readonly any[] = [];
      let reported = 0;
      for (const added of gifts) {
        const result = addLine(lines, added);
        lines = result.lines;
        reported += result.overflow?.quantity ?? 0;
      }
      expect(units(lines) + reported).toBe(units(gifts));
      expect(lines.length).toBeLessThanOrEqual(50);
      expect(lines.filter((line) => line.quantity > 10)).toEqual([]);
      expect(new Set(lines.map((line) => line.variantId + line.personalization.name)).size).toBe(
        lines.length,
      );
      expect(withoutBought(lines, gifts)).toEqual([]);
    }),
    seeded,
  );
});
