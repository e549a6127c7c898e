// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  // The namespace object is passed as it is, so each file is evaluated at its first use.
  resources: { en },
  initAsync: false,
  // React Native renders text as text. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
});
