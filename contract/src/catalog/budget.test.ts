import { expect, test } from 'vitest';
import { splitBudget } from './budget';

test.each([
  ['mugs under $20', 'mugs', 2000],
  ['Under 25 pounds for dad', 'for dad', 2500],
  ['Tasse bis 19,95 € für Oma', 'Tasse für Oma', 1995],
  ['under 30', '', 3000],
])('%s has a budget', (phrase, q, maxPrice) => {
  expect(splitBudget(phrase, 'EUR')).toEqual({ q, maxPrice });
});

test.each([
  'under the tree',
  'kids under 5 years',
  'up to 8 names',
  'thunder 20',
  'under 1,000',
  'bis 24.12.',
])('%s has none', (q) => expect(splitBudget(q, 'EUR')).toEqual({ q }));
