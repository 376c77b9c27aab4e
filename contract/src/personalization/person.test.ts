import { describe, expect, test } from 'vitest';
import { cardValuesFor, formValuesFor } from './person';

const field = (type, more = {}) => ({
  id: type,
  type,
  label: type,
  required: true,
  maxLength: null,
  options: null,
  allowEmoji: false,
  ...more,
});
const person = { name: 'Zoë Anne-Marie Smith', birthMonth: 'May' };

describe('shopping for someone', () => {
  test('a card replaces only the examples that the product asks for', () => {
    const preset = { name: 'Olivia', birthFlower: 'Rose', birthMonth: 'June', year: '2027' };
    expect(cardValuesFor(person, ['name', 'birthFlower', 'number'], preset)).toEqual({
      name: person.name,
      birthFlower: 'Lily of the valley',
    });
    expect(cardValuesFor({ ...person, birthMonth: null }, ['birthFlower'], preset)).toEqual({});
    expect(cardValuesFor(person, ['name'], { name1: 'Mia', name2: 'Leo' })).toEqual({});
  });

  test('the card and the form take as many initials as the example has', () => {
    for (const [example, initials] of [
      ['N', 'Z'],
      ['JRS', 'ZAM'],
    ]) {
      const preset = { initials: example };
      expect(cardValuesFor(person, ['initials'], preset)).toEqual({ initials });
      expect(formValuesFor(person, [field('initials')], preset)).toEqual({ initials });
    }
  });

  test('a product without artwork fills its first field of each type, within its options', () => {
    const fields = [
      field('name', { id: 'front' }),
      field('name', { id: 'back' }),
      field('initials', { maxLength: 2 }),
      field('birthMonth', { options: ['June'] }),
    ];
    expect(formValuesFor(person, fields)).toEqual({ front: person.name, initials: 'ZA' });
  });
});
