import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../contexts/ServicesContext';
import { useAccountStore } from '../../../contexts/StoresContext';
import { createGuestStore } from '../../../stores/guestStore';

/** Maps Firebase clients to their guest stores by session id. An unused store holds no data. */
const storeRegistries = new WeakMap();

function getGuestStore(firebase, scope) {
  if (!storeRegistries.has(firebase)) storeRegistries.set(firebase, new Map());
  const stores = storeRegistries.get(firebase);
  if (!stores.has(scope.sessionId)) stores.set(scope.sessionId, createGuestStore(firebase, scope));
  return stores.get(scope.sessionId);
}

/**
 * Selects from the guest store of `sessionId`, whose listeners all mounted callers share.
 * Without a `sessionId`, the store stays empty.
 */
export function useGuestStore(sessionId, selector) {
  const { firebase } = useServices();
  const bandId = useAccountStore((state) => state.bandId);
  const store = getGuestStore(firebase, { bandId, sessionId });
  useEffect(() => (sessionId ? store.getState().retainListeners() : undefined), [sessionId, store]);
  return useStore(store, selector);
}
