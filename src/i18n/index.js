// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLocales } from 'react-native-localize';

import { isolateText } from './bidi';
import { DEFAULT_LANGUAGE, getLanguage, isRtlLanguage } from './languages';

const localeBackend = {
  type: 'backend',
  read: (code, namespace, callback) => callback(null, getLanguage(code).load()),
};

/** The first of the phone's preferred languages that the app has. */
export function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) =>
    getLanguage(languageCode),
  );
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

/** Prepares a value, such as a member's name, to stand inside the interface's text. */
export function isolateValue(value) {
  return isolateText(String(value), isRtlLanguage(i18n.language));
}

i18n
  .use(localeBackend)
  .use(initReactI18next)
  .init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React Native renders no markup, so a value needs no escaping but that of its direction.
    interpolation: { escapeValue: true, escape: isolateValue },
    react: { useSuspense: false },
  });
