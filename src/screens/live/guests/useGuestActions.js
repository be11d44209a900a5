import { useMemo } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { createGuestActions } from '../../../stores/guestActions';

export function useGuestActions() {
  const stores = useStores();
  const { createId } = useServices();
  return useMemo(() => createGuestActions(stores, createId), [stores, createId]);
}
