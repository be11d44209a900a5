import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useConnectionStore } from '../../contexts/StoresContext';
import { getSyncStatus } from '../../domain/conflicts/getSyncStatus';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useSyncIssues } from './useSyncIssues';
import { useQueuedCount } from './useQueuedCount';

/** An ordinary online save ends sooner than this, and so never shows the bar. */
const SENDING_DELAY_MS = 4000;

const STATUS_ICONS = {
  storageError: { name: 'alert-circle', color: 'error' },
  offline: { name: 'cloud-offline-outline', color: 'textSecondary' },
  progress: { name: 'cloud-upload-outline', color: 'textSecondary' },
  issues: { name: 'alert-circle', color: 'chordText' },
  sending: { name: 'cloud-upload-outline', color: 'textSecondary' },
};

/** One line above the tab bar, shown only while there is something to say about sync. */
export function SyncStatusBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const { issueCount, hasStorageError } = useSyncIssues();
  const queue = useQueueProgress();
  const status = getSyncStatus({ isOnline, hasStorageError, issueCount, ...queue });
  if (!status) return null;

  const count = status === 'issues' ? issueCount : queue.queuedCount;
  const message = t(`sync.status.${status}`, { count });
  const style = [styles.bar, { paddingLeft: left + SPACING.lg, paddingRight: right + SPACING.lg }];
  const summary = (
    <>
      <Icon size={18} {...STATUS_ICONS[status]} />
      <AppText variant="captionBold" color="textSecondary" isTabular style={styles.message}>
        {message}
      </AppText>
    </>
  );

  if (issueCount > 0 || hasStorageError) {
    return (
      <Touchable style={[style, styles.button]} onPress={() => navigation.navigate('SyncIssues')}>
        {summary}
        {(status === 'offline' || status === 'progress') && (
          <Icon size={18} {...STATUS_ICONS.issues} />
        )}
        <AppText variant="captionBold" color="accent">
          {t('sync.review')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={style}>
      {summary}
      {status === 'progress' && (
        <View style={styles.progress}>
          <ProgressBar label={message} fraction={1 - queue.queuedCount / queue.peakCount} />
        </View>
      )}
    </View>
  );
}

/** Returns the `{ queuedCount, peakCount, isDelayed }` of `getSyncStatus`. */
function useQueueProgress() {
  const queuedCount = useQueuedCount();
  const hasQueuedChanges = queuedCount > 0;
  const [peakCount, setPeakCount] = useState(0);
  const [isDelayed, setIsDelayed] = useState(false);
  if (queuedCount > peakCount) setPeakCount(queuedCount);

  useEffect(() => {
    if (!hasQueuedChanges) return undefined;
    const timeoutId = setTimeout(() => setIsDelayed(true), SENDING_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsDelayed(false);
      setPeakCount(0);
    };
  }, [hasQueuedChanges]);

  return { queuedCount, peakCount, isDelayed };
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { minHeight: TOUCH_TARGET_SIZE },
  message: { flex: 1 },
  progress: { width: '25%' },
}));
