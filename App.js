import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FONT_ASSETS } from './src/constants/fontAssets';
import { AppProviders } from './src/contexts/AppProviders';
import { useAccountStore, useStores } from './src/contexts/StoresContext';
import { RootNavigator } from './src/navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

/** `services` holds the Firebase clients, the guest page's origin and the device's modules. */
export function App({ services }) {
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}

function AppContent() {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isAccountLoaded = useAccountStore((state) => state.status !== 'loading');
  // If a font fails to load, the app still opens, in the system font.
  const isReady = isAccountLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => stores.startSync(), [stores]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>;
}
