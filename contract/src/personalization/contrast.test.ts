import { expect, test } from 'vitest';
import { contrastOf, isHardToSee } from './contrast';

const [navy, ivory, red] = ['#26385f', '#f3ead8', '#9c1f2a'];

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
  ['Red glitter', red, true],
  ['Gold glitter', red, false],
  ['Red glitter', ivory, false],
  ['Pink', ivory, false],
  ['Oak', ivory, false],
  ['White', undefined, false],
])('%s on %s is hard to see: %s', (option, surface, hard) => {
  expect(isHardToSee(option, { surface })).toBe(hard);
});
