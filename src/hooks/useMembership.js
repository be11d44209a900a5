import { useAccountStore, useBandStore } from '../contexts/StoresContext';

/** Returns the signed-in user's `{ userId, isAdmin }`. */
export function useMembership() {
  const userId = useAccountStore((state) => state.user?.id);
  const isAdmin = useBandStore((state) =>
    state.members.some((member) => member.userId === userId && member.role === 'admin'),
  );
  return { userId, isAdmin };
}
