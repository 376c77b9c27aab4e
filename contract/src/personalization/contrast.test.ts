import { expect, test } from 'vitest';
import { contrastOf, isHardToSee } from './contrast';

const [navy, ivory] = ['#26385f', '#f3ead8'];

test('contrast is that of WCAG, either way round', () => {
  expect(contrastOf('#000000', 'White')).toBeCloseTo(21);
  expect(contrastOf('White', '#767676')).toBeCloseTo(4.54);
});

test.each([
  ['Navy', navy, true],
  ['Black', navy, true],
  ['Ivory', navy, false],
  ['Gold foil', navy, false],
  ['White', ivory, true],
  ['Silver thread', ivory, true],
  ['Pink', ivory, false],
  ['Oak', ivory, false],
  ['White', undefined, false],
])('%s on %s is hard to see: %s', (option, surface, hard) => {
  expect(isHardToSee(option, { surface })).toBe(hard);
});
