import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns all stores, for event handlers that read state without subscribing to it. */
export function useStores() {
  return useContext(StoresContext);
}

function createStoreHook(storeName) {
  return function useNamedStore(selector) {
    return useStore(useStores()[storeName], selector);
  };
}

export const useAccountStore = createStoreHook('account');
export const useBandStore = createStoreHook('band');
export const useConnectionStore = createStoreHook('connection');
export const useDeviceSettingsStore = createStoreHook('deviceSettings');
export const useLibraryStore = createStoreHook('library');
export const useLiveStore = createStoreHook('live');
export const useOverlayStore = createStoreHook('overlay');
export const usePreferencesStore = createStoreHook('preferences');
