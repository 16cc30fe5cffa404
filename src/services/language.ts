import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { LANGUAGES, type Language } from '@contract/vocabulary';

/** The first of the device's languages that we have, else French. */
export function getDeviceLanguage(): Language {
  const supported = getLocales().flatMap((locale) => LANGUAGES.filter((language) => language === locale.languageCode));
  return supported[0] ?? 'fr';
}

/** Tells a browser's screen reader which voice to use. */
export function setDocumentLanguage(language: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
