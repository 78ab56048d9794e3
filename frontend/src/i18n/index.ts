// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales, useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect, useState } from 'react';

import { en } from './en';
import { ru } from './ru';

export type Language = 'en' | 'ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function selectLanguage(locales: readonly { languageCode: string | null }[]): Language {
  return locales.map((locale) => locale.languageCode).find((code) => code === 'en' || code === 'ru') ?? 'en';
}

export const i18n = createInstance();

void i18n.init({
  lng: selectLanguage(getLocales()),
  resources: { en: { translation: en }, ru: { translation: ru } },
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;

export function getLanguage(): Language {
  return i18n.language === 'ru' ? 'ru' : 'en';
}

/** Follows the phone's language, which Android changes without restarting the app. */
export function useDeviceLanguage(): Language {
  const deviceLanguage = selectLanguage(useLocales());
  const [language, setLanguage] = useState(getLanguage);
  useEffect(() => {
    void i18n.changeLanguage(deviceLanguage, () => setLanguage(deviceLanguage));
  }, [deviceLanguage]);
  return language;
}
