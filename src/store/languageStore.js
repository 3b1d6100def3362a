import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLanguage, i18n } from '../i18n';
import { isRtlLanguage } from '../i18n/languages';
import { getServices } from '../services/registry';

// The language belongs to the phone, so this store survives a logout.
export const useLanguageStore = create(
  persist(() => ({ selectedLanguage: null }), {
    name: 'posy.language',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

async function applyLanguage() {
  const language =
    useLanguageStore.getState().selectedLanguage ?? getDeviceLanguage();
  getServices().system.setRtl(isRtlLanguage(language));
  await i18n.changeLanguage(language);
  return language;
}

export async function restoreLanguage() {
  await useLanguageStore.persist.rehydrate();
  await applyLanguage();
}

/** `code` null follows the phone's language. Resolves the language now in use. */
export async function selectLanguage(code) {
  await useLanguageStore.setState({ selectedLanguage: code });
  return applyLanguage();
}
