import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useDeviceSettingsStore, useLiveStore, useStores } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { formatLiveStatus } from './formatSession';
import { LiveMark } from './LiveMark';
import { useLiveView } from './useLiveView';

/** The way into a running session, above the tab bar. */
export function LiveSessionBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const view = useLiveView();
  const hasJoined = useDeviceSettingsStore((state) => state.joinedSessionId === view?.session.id);
  useReopenAtLaunch();
  if (!view) return null;

  const status = formatLiveStatus(view, t);
  return (
    <Touchable
      aria-label={hasJoined ? t('live.bar.openLabel') : t('live.goLive.join.confirm')}
      accessibilityHint={status}
      style={[styles.bar, { paddingLeft: left + SPACING.lg, paddingRight: right + SPACING.lg }]}
      onPress={() => navigation.navigate('LiveSession')}
    >
      <View style={styles.texts}>
        <LiveMark />
        <AppText variant="rowTitle" numberOfLines={1}>
          {status}
        </AppText>
      </View>
      <View style={styles.action}>
        <AppText variant="captionBold" color="onPrimary">
          {hasJoined ? t('live.bar.open') : t('live.bar.join')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Opens the stored session once it is loaded, if this device had joined it. */
function useReopenAtLaunch() {
  const navigation = useNavigation();
  const stores = useStores();
  const isLoaded = useLiveStore((state) => state.isLoaded);

  useEffect(() => {
    const { joinedSessionId } = stores.deviceSettings.getState();
    if (isLoaded && stores.live.getState().liveSession?.id === joinedSessionId) {
      navigation.navigate('LiveSession');
    }
  }, [isLoaded, navigation, stores]);
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  texts: { flex: 1 },
  action: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
