import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import type english from './locales/en.json';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
    ),
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Nothing is shown as HTML, so escaping would only garble names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
