import { useBandStore } from '../../../contexts/StoresContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';

/**
 * Returns `[confirmAndCall, isPending]`. `confirmAndCall` shows a confirmation with its remaining
 * options, then calls the band's callable `functionName` with `input` and shows `successMessage`.
 */
export function useConfirmedBandCall() {
  const { requestConfirmation, showToast } = useOverlays();
  const callBandFunction = useBandStore((state) => state.callBandFunction);
  const [callFunction, isPending] = useAsyncAction(async (functionName, input, successMessage) => {
    await callBandFunction(functionName, input);
    showToast({ message: successMessage });
  });

  async function confirmAndCall({ functionName, input, successMessage, ...confirmation }) {
    if (await requestConfirmation(confirmation)) callFunction(functionName, input, successMessage);
  }

  return [confirmAndCall, isPending];
}
