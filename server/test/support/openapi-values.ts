import fc from 'fast-check';

const awkwardText = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  'a\u0000b',
  '🎁'.repeat(30),
  "'; --",
  '%',
  '\\',
  '<svg onload=x>',
  '../..',
  '..',
  '__proto__',
  'constructor',
  'x'.repeat(900),
  'NaN',
  '1e999',
  '{}',
  '[]',
  'null',
];
const awkwardNumbers = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308];
const nested = JSON.parse(`${'['.repeat(200)}${']'.repeat(200)}`);
const wrong = fc.constantFrom(
  ...awkwardText,
  ...awkwardNumbers,
  null,
  true,
  [],
  {},
  [null],
  nested,
  undefined,
);

const byFormat = {
  date: ['2027-11-10', '2027-11-30', '2027-02-30', '0000-01-01', '0001-01-01', '9999-12-31'],
  'date-time': [
    '2027-11-10T15:00:00Z',
    '2027-11-12T15:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ],
};

/** `known` lists real values by property name, so that requests get past the first lookup. */
export function valuesFor(
  schema,
  known: Record<string, unknown[]>,
  name = '',
  depth = 0,
): fc.Arbitrary<unknown> {
  const inner = (part, partName = name) => valuesFor(part, known, partName, depth + 1);

  function fitting(): fc.Arbitrary<unknown> {
    const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (known[name] && schema.type !== 'array') return fc.constantFrom(...known[name]);
    if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    switch (schema.type) {
      case 'object':
        if (!schema.properties)
          return fc.dictionary(
            fc.constantFrom('name', 'photo', 'constructor'),
            inner(schema.additionalProperties ?? {}, ''),
            { maxKeys: 2 },
          );
        return fc.record(
          Object.fromEntries(Object.entries(schema.properties).map(([key, part]) => [key, inner(part, key)])),
          { requiredKeys: schema.required ?? [] },
        );
      case 'array':
        return fc.array(inner(schema.items ?? {}), {
          minLength: schema.minItems ?? 0,
          maxLength: (schema.minItems ?? 0) + 2,
        });
      case 'integer':
      case 'number':
        return fc.constantFrom(
          ...[schema.minimum, schema.maximum, 1, 2].filter((bound) => bound !== undefined),
        );
      case 'boolean':
        return fc.boolean();
      case 'null':
        return fc.constant(null);
    }
    if (schema.format === 'uuid') return fc.uuid({ version: 4 });
    if (byFormat[schema.format]) return fc.constantFrom(...byFormat[schema.format]);
    return fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom('ava', 'AB', 'x'.repeat(schema.maxLength ?? 5)) },
      fc.constantFrom(...awkwardText),
    );
  }

  return depth > 9 ? wrong : fc.oneof({ weight: 12, arbitrary: fitting() }, wrong);
}
