import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zh } from './zh';

export const LANGUAGES = ['en', 'zh'];
export const DEFAULT_LANGUAGE = 'en';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next applies the English plural rule to
// every language. Chinese plural keys therefore need both _one and _other.
i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});
