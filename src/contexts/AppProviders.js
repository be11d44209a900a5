import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { THEMES } from '../constants/theme';
import { createI18n } from '../lib/i18n';
import { createStores } from '../stores/createStores';
import { createOverlayStore } from '../stores/overlayStore';
import { ServicesContext, useServices } from './ServicesContext';
import { StoresContext, usePreferencesStore } from './StoresContext';
import { ThemeContext } from './ThemeContext';

export function AppProviders({ services, children }) {
  const [stores] = useState(() => ({ ...createStores(services), overlay: createOverlayStore() }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <LanguageProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </LanguageProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LanguageProvider({ children }) {
  const { getDeviceLocale } = useServices();
  const language =
    usePreferencesStore((state) => state.profile.language) ??
    getDeviceLocale().languageCode ??
    'en';
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function ThemeProvider({ children }) {
  const themeName = usePreferencesStore((state) => state.profile.theme);
  const systemTheme = useColorScheme() === 'light' ? THEMES.light : THEMES.dark;
  const theme = themeName === 'system' ? systemTheme : THEMES[themeName];
  const systemIconStyle = theme.isDark ? 'light' : 'dark';
  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemIconStyle} />
      <NavigationBar style={systemIconStyle} />
      {children}
    </ThemeContext>
  );
}
