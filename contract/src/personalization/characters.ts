// Hermes has no Intl.Segmenter. This covers what names hold: accents, flags and joined emoji.
const extender = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}\\u200C]';
const character = new RegExp(
  `[\\u{1F1E6}-\\u{1F1FF}]{2}|[^](?:${extender}|\\u200D\\p{Extended_Pictographic}?)*`,
  'gu',
);

/** The characters of a text as people count them. */
export function charactersOf(text: string): string[] {
  return text.match(character) ?? [];
}

const pictograph = /\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]|[\u{1F3FB}-\u{1F3FF}]|\u20E3/u;
const typographicSigns = new Set(['©', '®', '™']);

export function isEmoji(character: string): boolean {
  return pictograph.test(character) && !typographicSigns.has(character);
}

export function hasEmoji(text: string): boolean {
  return pictograph.test(text) && charactersOf(text).some(isEmoji);
}
