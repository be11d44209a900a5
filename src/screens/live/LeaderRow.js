import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../constants/theme';
import { useLiveStore } from '../../contexts/StoresContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import { useOverlays } from '../../hooks/useOverlays';
import { useGoLive } from './useGoLive';
import { useIsReplaceable } from './useServerTime';

/** Names the leader to a follower, and lets an admin take over or anyone replace an idle session. */
export function LeaderRow({ view: { session, leaderName, isReconnecting } }) {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  const { requestConfirmation } = useOverlays();
  const takeOverLiveSession = useLiveStore((state) => state.takeOverLiveSession);
  const isReplaceable = useIsReplaceable(session);
  const [goLive, isGoingLive] = useGoLive();

  const [takeOverSession, isPending] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('live.takeOver.title'),
      message: t('live.takeOver.message', { name: leaderName }),
      confirmLabel: t('live.takeOver.confirm'),
    });
    if (isConfirmed) await takeOverLiveSession(session.id);
  });

  return (
    <>
      <AppText color="textSecondary" numberOfLines={2} style={styles.name}>
        {t('live.ledBy', { name: leaderName })}
      </AppText>
      {isAdmin && (
        <Chip
          icon="hand-left-outline"
          label={t('live.takeOver.action')}
          disabled={isReconnecting || isPending}
          onPress={() => takeOverSession()}
        />
      )}
      {!isAdmin && isReplaceable && (
        <Chip
          icon="radio-outline"
          label={t('live.goLive.replace.action')}
          disabled={isReconnecting || isGoingLive}
          onPress={() => goLive(session.setlistId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, marginVertical: SPACING.sm },
});
