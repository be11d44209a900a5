import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FONT_ASSETS } from './src/constants/fontAssets';
import { AppProviders } from './src/contexts/AppProviders';
import { useAccountStore, useLibraryStore, useStores } from './src/contexts/StoresContext';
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
  const isDataLoaded = useStoredData();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // If a font fails to load, the app still opens, in the system font.
  const isReady = isDataLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>;
}

/** Starts the stores, and returns whether they have read what the first screen shows. */
function useStoredData() {
  const stores = useStores();
  const status = useAccountStore((state) => state.status);
  const isLibraryLoaded = useLibraryStore((state) => state.isLoaded);
  const [hasLaunched, setHasLaunched] = useState(false);
  const isAccountLoaded = status !== 'loading';

  useEffect(() => stores.startSync(), [stores]);
  if (!hasLaunched && isAccountLoaded && (status !== 'ready' || isLibraryLoaded)) {
    setHasLaunched(true);
  }
  return hasLaunched && isAccountLoaded;
}
