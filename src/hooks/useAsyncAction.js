import { useRef, useState } from 'react';
import { useOverlayStore } from '../contexts/StoresContext';
import { useErrorFormatter } from './useErrorFormatter';

/**
 * Returns `[runAction, isPending]`. `runAction` ignores calls while one is pending and never
 * rejects: a failure goes to `onError(message, error)`, or by default to an error toast.
 */
export function useAsyncAction(action, { onError } = {}) {
  const formatError = useErrorFormatter();
  const showToast = useOverlayStore((state) => state.showToast);
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function runAction(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      const message = formatError(error);
      if (onError) onError(message, error);
      else showToast({ message, tone: 'error' });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
