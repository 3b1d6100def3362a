export const DEFAULT_LANGUAGE = 'en';

// `load` defers evaluating a locale until it is used.
export const LANGUAGES = [
  { code: 'en', name: 'English', load: () => require('./locales/en.json') },
  { code: 'es', name: 'Español', load: () => require('./locales/es.json') },
  { code: 'pt', name: 'Português', load: () => require('./locales/pt.json') },
  { code: 'fr', name: 'Français', load: () => require('./locales/fr.json') },
  { code: 'de', name: 'Deutsch', load: () => require('./locales/de.json') },
  { code: 'it', name: 'Italiano', load: () => require('./locales/it.json') },
  { code: 'nl', name: 'Nederlands', load: () => require('./locales/nl.json') },
  { code: 'pl', name: 'Polski', load: () => require('./locales/pl.json') },
  { code: 'tr', name: 'Türkçe', load: () => require('./locales/tr.json') },
  { code: 'ar', name: 'العربية', load: () => require('./locales/ar.json') },
  { code: 'hi', name: 'हिन्दी', load: () => require('./locales/hi.json') },
  { code: 'ja', name: '日本語', load: () => require('./locales/ja.json') },
  { code: 'ko', name: '한국어', load: () => require('./locales/ko.json') },
];

export function getLanguage(code) {
  return LANGUAGES.find(language => language.code === code);
}

/** The language's name in that language. */
export function getLanguageName(code) {
  return getLanguage(code).name;
}

export function isRtlLanguage(code) {
  return code === 'ar';
}
