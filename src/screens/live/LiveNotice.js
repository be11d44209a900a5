import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useLiveStore } from '../../contexts/StoresContext';

/** Says that this device is offline or on another song than the band. `children` stand beside it. */
export function LiveNotice({ view, style, children }) {
  const { t } = useTranslation();
  const setLocalItem = useLiveStore((state) => state.setLocalItem);
  if (!view.isReconnecting && !view.isLocal) return null;

  return (
    <View aria-live="polite" style={[styles.row, style]}>
      {view.isReconnecting ? (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('live.reconnecting')}
          style={styles.banner}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="eye-outline"
          message={t('live.local.notice')}
          actionLabel={t('live.local.backToLive')}
          style={styles.banner}
          onAction={() => setLocalItem(null)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  banner: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
});
