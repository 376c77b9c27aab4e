/** The sample shop writes American English, British English (also for Australia) and German. */
export type Dialect = 'us' | 'gb' | 'de';

export type Phrase = Readonly<Record<Dialect, string>>;

/** Builds a phrase; American variants are written inline as `{British|American}`. */
export function phrase(english: string, german: string): Phrase {
  const variant = /\{([^|{}]*)\|([^|{}]*)\}/g;
  return { gb: english.replace(variant, '$1'), us: english.replace(variant, '$2'), de: german };
}

export const dialectOf = (locale: string): Dialect =>
  locale.startsWith('de') ? 'de' : locale === 'en-US' ? 'us' : 'gb';
