import { describe, expect, it } from 'vitest';
import { charactersOf } from './characters';
import { errorMessage } from './errors';
import { fieldOf } from './fields';
import { validateFields } from './validate';
import { madeValues, previewValues } from './values';

const check = (type, value, more = {}) => validateFields([fieldOf(type, more)], { [type]: value });

describe('validation', () => {
  it('says "Up to 3 letters" and cuts nothing short', () => {
    const { ok, values, errors } = check('initials', 'ABCD');
    expect([ok, values.initials]).toEqual([false, 'ABCD']);
    expect(errorMessage(errors.initials, 'en')).toBe('Up to 3 letters');
    expect(errorMessage(errors.initials, 'de')).toBe('Bis zu 3 Buchstaben');
  });

  it.each([
    ['name', 'Zoe\u0308', { maxLength: 3 }, 'Zoë'],
    ['name', ' O’Brien\u00a0', {}, 'O’Brien'],
    ['name', 'mcDONALD', {}, 'mcDONALD'],
    ['initials', 'Łø李', {}, 'Łø李'],
    ['text', '#1 Dad * 2027 ®', {}, '#1 Dad * 2027 ®'],
    ['text', '👨‍👩‍👧🇩🇪', { maxLength: 2, allowEmoji: true }, '👨‍👩‍👧🇩🇪'],
    ['message', 'Love,\r\nMum', {}, 'Love,\nMum'],
    ['number', '007', {}, '007'],
    ['date', '2028-02-29', {}, '2028-02-29'],
    ['birthFlower', 'Lily of the valley', {}, 'Lily of the valley'],
    ['photo', 'abc#0.5,0.5,1,360', {}, 'abc'],
    ['photo', 'abc#0.25000,0.5,2,-90', {}, 'abc#0.25,0.5,2,270'],
  ])('accepts the %s %j', (type, value, more, normalized) => {
    expect(check(type, value, more)).toEqual({ ok: true, values: { [type]: normalized }, errors: {} });
  });

  it.each([
    ['name', '  ', {}, 'required'],
    ['name', 'Zoey', { maxLength: 3 }, 'tooManyCharacters'],
    ['initials', 'A1', {}, 'lettersOnly'],
    ['initials', 'A B', {}, 'lettersOnly'],
    ...['😀', '🇩🇪', '1️⃣', '♥', '👍🏽'].map((emoji) => ['name', `Ava${emoji}`, {}, 'noEmoji']),
    ...['A\nB', 'A\0', '\u200b', 'A\u202eB', 'A\ud83d', '\u200d'].map((text) => [
      'name',
      text,
      {},
      'hiddenCharacter',
    ]),
    ['number', '1e3', {}, 'digitsOnly'],
    ['date', '2027-02-29', {}, 'invalidDate'],
    ['date', '24.12.2027', {}, 'invalidDate'],
    ['birthMonth', 'May', { options: ['June'] }, 'notAnOption'],
    ['birthMonth', 'Smarch', {}, 'notAnOption'],
    ['text', 'XXL', { options: ['S', 'M'] }, 'notAnOption'],
    ['photo', '../other', {}, 'invalidPhoto'],
    ['photo', 'abc#0.5,0.5,0.1,0', {}, 'invalidPhoto'],
  ])('refuses the %s %j', (type, value, more, code) => {
    expect(check(type, value, more).errors[type as string].code).toBe(code);
  });

  it('refuses unknown fields and drops empty optional ones', () => {
    const fields = [
      fieldOf('name', { required: false }),
      fieldOf('text', { id: 'constructor', required: false }),
    ];
    expect(validateFields(fields, { name: ' ' })).toEqual({ ok: true, values: {}, errors: {} });
    expect(validateFields(fields, { ink: 'Red' }).errors).toEqual({ ink: { code: 'unknownField' } });
  });

  it('wants a flower for each further name of a family, and a name for each flower', () => {
    const fields = [
      fieldOf('name', { id: 'name3', required: false }),
      fieldOf('birthFlower', { id: 'flower3', required: false }),
    ];
    expect(validateFields(fields, {}).ok).toBe(true);
    expect(validateFields(fields, { name3: 'Leo' }).errors).toEqual({ flower3: { code: 'required' } });
    expect(validateFields(fields, { flower3: 'Rose' }).errors).toEqual({ name3: { code: 'required' } });
  });

  it.each(['Nguyễn'.normalize('NFD'), '👩🏽‍🚀🇬🇧🇩🇪1️⃣❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿 Ólafur', 'Ольга 李明'])(
    'counts %s as the platform does',
    (text) => {
      expect(charactersOf(text)).toEqual(
        [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment),
      );
    },
  );
});

describe('the values that are drawn', () => {
  const fields = [
    fieldOf('name'),
    fieldOf('date', { required: false }),
    fieldOf('font', { required: false }),
  ];
  const style = {
    fields,
    preset: { name: 'Olivia', date: '01/02/2020', font: 'Cinzel', caption: 'Noel' },
    locale: 'en-US',
  };

  it('never make an example, but keep the default font and the fixed caption', () => {
    expect(madeValues({ ...style, values: {} })).toEqual({
      name: '',
      date: '',
      font: 'Cinzel',
      caption: 'Noel',
    });
  });

  it('drop an optional example from the preview once the shopper starts', () => {
    expect(previewValues({ ...style, values: {} })).toEqual(style.preset);
    expect(previewValues({ ...style, values: { name: 'A' } })).toMatchObject({ name: 'A', date: '' });
  });

  it.each([
    ['en-US', '12/24/2027'],
    ['en-GB', '24/12/2027'],
    ['de-DE', '24.12.2027'],
  ])('write a date as %s does', (locale, made) => {
    expect(madeValues({ ...style, locale, values: { date: '2027-12-24' } }).date).toBe(made);
  });
});
