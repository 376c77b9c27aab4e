import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { useSiteStore } from '../store/site';
import type { Messages } from './messages';
import { features } from './resources';
import { inBritishSpelling } from './spelling';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [F in keyof typeof features]: (typeof features)[F]['en'] } };
  }
}

function messagesFor(locale: string): Messages {
  const language = locale.startsWith('de') ? 'de' : 'en';
  const entries = Object.entries(features).map(([name, feature]): [string, Messages] => [
    name,
    feature[language],
  ]);
  const errors: Messages = Object.assign({}, ...entries.map(([, messages]) => messages.errors));
  const messages = { ...Object.fromEntries(entries), errors };
  return /^en-(GB|AU|NZ|IE)/.test(locale) ? inBritishSpelling(messages) : messages;
}

function followSite(): void {
  const { site } = useSiteStore.getState();
  const locale = site ? site.locale : getLocales()[0].languageTag;
  if (locale === i18next.language) return;
  i18next.addResourceBundle(locale, 'translation', messagesFor(locale));
  void i18next.changeLanguage(locale);
  if (Platform.OS === 'web') document.documentElement.lang = locale;
}

/** The app speaks the site's language, and the phone's until a site is chosen. */
export function startTranslations(): void {
  void i18next.use(initReactI18next).init({
    resources: {},
    fallbackLng: false,
    initAsync: false,
    // React escapes text, and a shopper's "{{" or "$t(" is never expanded.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  followSite();
  useSiteStore.subscribe(followSite);
}
