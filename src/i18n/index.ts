import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getDeviceLanguage, setDocumentLanguage } from '@/services/language';

import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.on('languageChanged', setDocumentLanguage);
void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
  // React escapes text, and printed pages escape their own.
  interpolation: { escapeValue: false },
  initAsync: false,
});
