/** Browser entry point, loaded by public/app.html. */
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { FONT_FILES } from '../src/assets/fonts';
import { isRtlLanguage } from '../src/i18n/languages';
import { navigationRef } from '../src/navigation/navigationRef';
import { setServices } from '../src/services/registry';
import { hydrateStores, resetMemberStores } from '../src/store/createStore';
import { selectLanguage } from '../src/store/languageStore';
import { useSessionStore } from '../src/store/sessionStore';
import { createBrowserServices } from './browser/createBrowserServices';
import { simulateSystemSettings } from './simulateSystemSettings';

const ICON_FONT_FILE = require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

const { apiUrl, token, language, signOut } = window.posyLaunchOptions;
const services = createBrowserServices({ apiUrl });
simulateSystemSettings(services.system);

/** Changes the language and, unlike a phone, the layout direction without a restart. */
function setLanguage(code) {
  services.system.isRtl = isRtlLanguage(code);
  return selectLanguage(code);
}

async function applyLaunchOptions() {
  setServices(services);
  await hydrateStores();
  if (token || signOut) {
    resetMemberStores();
  }
  if (token) {
    const response = await fetch(`${apiUrl}/me`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    useSessionStore.getState().signIn({ token, user: await response.json() });
  }
  if (language) {
    await setLanguage(language);
  }
}

function Preview() {
  const { i18n } = useTranslation();
  const direction = services.system.isRtl ? 'rtl' : 'ltr';

  // Modals render outside this component's element.
  useEffect(() => {
    document.documentElement.dir = direction;
    document.documentElement.lang = i18n.language;
  }, [direction, i18n.language]);

  return (
    <View dir={direction} style={styles.root}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

window.posyPreview = { navigationRef, setLanguage };

Promise.all([
  loadAsync({ ...FONT_FILES, MaterialDesignIcons: ICON_FONT_FILE }),
  applyLaunchOptions(),
]).then(() => registerRootComponent(Preview));
