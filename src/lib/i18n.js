import 'intl-pluralrules';
import 'dayjs/locale/tr';
import { createInstance } from 'i18next';
import en from '../locales/en.json';
import tr from '../locales/tr.json';

/** Creates the i18next instance. An unsupported `language` falls back to English. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    supportedLngs: ['en', 'tr'],
    resources: { en: { translation: en }, tr: { translation: tr } },
    initAsync: false,
    // React renders text as text, and the print templates escape whole strings.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
