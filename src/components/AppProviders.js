import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPaperTheme } from '../constants/theme/libraryThemes';
import { createTheme, ThemeContext } from '../constants/theme/ThemeContext';
import { ServicesContext } from '../services/ServicesContext';

export function AppProviders({ services, children }) {
  const { language } = useTranslation().i18n;
  const isDark = useColorScheme() === 'dark';
  const { isRtl } = services.system;
  const theme = useMemo(
    () => createTheme({ isDark, isRtl, language }),
    [isDark, isRtl, language],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme}>
                <StatusBar
                  barStyle={isDark ? 'light-content' : 'dark-content'}
                />
                {children}
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
