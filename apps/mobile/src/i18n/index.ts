import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: englishResources },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
