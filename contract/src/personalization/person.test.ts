import { describe, expect, test } from 'vitest';
import { fieldOf } from './fields';
import { cardValuesFor, formValuesFor } from './person';
import { nameLimitOf } from './person-places';

const person = { name: 'Zoë Anne-Marie Smith', birthMonth: 'May' };

describe('shopping for someone', () => {
  test('a card replaces only the examples that the product asks for', () => {
    const preset = { name: 'Olivia', birthFlower: 'Rose', birthMonth: 'June', year: '2027' };
    expect(cardValuesFor(person, ['name', 'birthFlower', 'number'], preset)).toEqual({
      name: person.name,
      birthFlower: 'Lily of the valley',
    });
    expect(cardValuesFor({ ...person, birthMonth: null }, ['birthFlower'], preset)).toEqual({});
  });

  const { name } = person;
  test.each([
    ['a couple', { name: 'name', partner: 'name' }, { name }],
    [
      'a family',
      { text: 'text', name1: 'name', flower1: 'birthFlower', name2: 'name', flower2: 'birthFlower' },
      { name1: name, flower1: 'Lily of the valley' },
    ],
    ['a pet', { petName: 'petName', text: 'text' }, { petName: name }],
    ['a monogram over a line', { initials: 'initials', text: 'text' }, { initials: 'Z' }],
    ['a line of text', { text: 'text', message: 'message' }, { text: name }],
    ['a photo', { photo: 'photo', size: 'text' }, {}],
  ])('%s takes the name in one place, on the card and in the form', (_, types, theirs) => {
    const fields = Object.entries(types).map(([id, type]) => fieldOf(type, { id }));
    const preset = Object.fromEntries(fields.map(({ id }) => [id, 'X']));
    expect(cardValuesFor(person, Object.values(types), preset)).toEqual(theirs);
    expect(formValuesFor(person, fields, preset)).toEqual(theirs);
  });

  test('a line that is chosen from a list takes no name', () => {
    const fields = [fieldOf('text', { options: ['Noel'] })];
    expect(nameLimitOf(fields)).toBe(0);
    expect(formValuesFor(person, fields, { text: 'Noel' })).toEqual({});
  });

  test('the card and the form take as many initials as the example has', () => {
    for (const [example, initials] of [
      ['N', 'Z'],
      ['JRS', 'ZAM'],
    ]) {
      const preset = { initials: example };
      expect(cardValuesFor(person, ['initials'], preset)).toEqual({ initials });
      expect(formValuesFor(person, [fieldOf('initials')], preset)).toEqual({ initials });
    }
  });

  test('a product without artwork fills its first field of each type, within its options', () => {
    const fields = [
      fieldOf('name', { id: 'front' }),
      fieldOf('name', { id: 'back' }),
      fieldOf('initials', { maxLength: 2 }),
      fieldOf('birthMonth', { options: ['June'] }),
    ];
    expect(formValuesFor(person, fields)).toEqual({ front: person.name, initials: 'ZA' });
  });
});
