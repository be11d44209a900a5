import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { SPACING } from '../../constants/theme';
import { usePagePedal } from '../../hooks/usePagePedal';
import { useLeaderActions } from './useLeaderActions';

/** Two accidental presses far apart must not end a break. */
const CONFIRMATION_TIMEOUT_MS = 5000;

/** Lets the leader start or resume the session with two forward presses of a page pedal. */
export function StandbyPedal({ view }) {
  const { t } = useTranslation();
  const { isDisabled, advanceSession } = useLeaderActions(view);
  const [isConfirming, setIsConfirming] = useState(false);

  usePagePedal(({ direction }) => {
    const isForward = direction === 1 && !isDisabled;
    if (isForward && isConfirming) advanceSession();
    setIsConfirming(isForward && !isConfirming);
  });

  useEffect(() => {
    if (!isConfirming) return undefined;
    const timeoutId = setTimeout(() => setIsConfirming(false), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isConfirming]);

  return (
    isConfirming && <Banner icon="play" message={t('live.pedalAgain')} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
