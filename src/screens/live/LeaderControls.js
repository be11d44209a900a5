import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { SPACING } from '../../constants/theme';
import { useLeaderActions } from './useLeaderActions';

const MAIN_ACTION_ICONS = {
  bringBand: 'people',
  start: 'play',
  resume: 'play',
  startBreak: 'cafe',
  next: 'play-skip-forward',
};

function getMainAction({ session, isLocal, breakEntry }) {
  if (isLocal) return 'bringBand';
  if (session.state === 'ready') return 'start';
  if (session.state === 'break') return 'resume';
  return breakEntry ? 'startBreak' : 'next';
}

export function LeaderControls({ view }) {
  const { t } = useTranslation();
  const {
    isDisabled,
    endLabel,
    canSendAction,
    sendAction,
    advanceSession,
    jumpToShownSong,
    endSession,
  } = useLeaderActions(view);
  const mainAction = getMainAction(view);

  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="large"
          isIconOnly
          icon="play-skip-back"
          label={t('live.actions.previous')}
          disabled={isDisabled || view.isLocal || !canSendAction('previous')}
          onPress={() => sendAction({ type: 'previous' })}
        />
        <Button
          size="large"
          label={t(`live.actions.${mainAction}`)}
          trailingIcon={MAIN_ACTION_ICONS[mainAction]}
          disabled={isDisabled || (mainAction === 'start' && !canSendAction('start'))}
          style={styles.mainButton}
          onPress={view.isLocal ? jumpToShownSong : advanceSession}
        />
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="small"
          icon="cafe-outline"
          label={t('setlists.break')}
          disabled={isDisabled || view.isLocal || !canSendAction('break')}
          style={styles.secondaryButton}
          onPress={() => sendAction({ type: 'break' })}
        />
        <Button
          variant="destructive"
          size="small"
          icon="stop-circle-outline"
          label={endLabel}
          disabled={isDisabled}
          style={styles.secondaryButton}
          onPress={() => endSession()}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'column' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
  secondaryButton: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
