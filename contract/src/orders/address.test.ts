import { expect, test } from 'vitest';
import { addressLines, addressSchema } from './address';

const address = {
  name: 'Ava Stone',
  lines: ['12 Holly Lane'],
  city: 'Albany',
  postcode: '12207',
  country: 'US',
};
const faultsOf = (change) =>
  addressSchema.safeParse({ ...address, ...change }).error?.issues.map(({ path }) => path.join('.')) ?? [];

test.each([
  { postcode: ' 12207-1234 ' },
  { country: 'gb', postcode: 'ls11aa' },
  { country: 'GB', postcode: 'EC1A 1BB' },
  { country: 'DE', postcode: '01067', name: 'Zoë O’Brien-Müller' },
  { country: 'JP', postcode: '100-0001' },
  { phone: '\u202A+1 (518) 555‑0142\u202C' },
  { lines: ['12 Holly Lane', ''] },
])('%j is accepted as people type it', (change) => expect(faultsOf(change)).toEqual([]));

test('every fault is named at once, each at its own field', () => {
  const faults = faultsOf({
    name: ' ',
    lines: ['', 'Flat 2'],
    city: 'Al\nbany',
    postcode: '1220',
    phone: 'none',
  });
  expect(faults.sort()).toEqual(['city', 'lines.0', 'name', 'phone', 'postcode']);
});

test("the town and postcode stand in the country's order", () => {
  const lastLine = (change) => addressLines(addressSchema.parse({ ...address, ...change })).at(-1);
  expect(lastLine({ region: 'NY' })).toBe('Albany NY 12207');
  expect(lastLine({ country: 'DE', city: 'Berlin', postcode: '10115' })).toBe('10115 Berlin');
});
