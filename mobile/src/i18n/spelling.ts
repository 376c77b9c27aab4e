import type { Messages } from './messages';

const british: [RegExp, string][] = [
  [/\b(personali|customi|anonymi|recogni)z/gi, '$1s'],
  [/\b(colo|favo)r/gi, '$1ur'],
  [/\b(jewel)ry/gi, '$1lery'],
  [/\b(m)om\b/gi, '$1um'],
  [/\b(cent)er\b/gi, '$1re'],
  [/\b(gr)ay\b/gi, '$1ey'],
];

const respellText = (text: string) =>
  text
    .split(/(\{\{.*?\}\})/)
    .map((part) =>
      part.startsWith('{{') ? part : british.reduce((out, [from, to]) => out.replace(from, to), part),
    )
    .join('');

/** Messages are written in American English; Britain and Australia get these spellings. */
export function inBritishSpelling(messages: Messages): Messages {
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [
      key,
      typeof value === 'string' ? respellText(value) : inBritishSpelling(value),
    ]),
  );
}
