import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { KeyBadge } from '../../components/KeyBadge';
import { SPACING } from '../../constants/theme';
import { formatClock } from '../../domain/live/sessionTime';
import { LiveMark } from './LiveMark';
import { SongTitle } from './SongTitle';
import { useElapsedMs } from './useServerTime';

/** The position and elapsed time, then the buttons `children`. With `titleVariant`, also the song. */
export function LiveHeader({ view, titleVariant, closeLabel, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, shownEntry, runningOrder } = view;
  const hasTitle = Boolean(titleVariant && shownEntry);
  const { setNumber, position } = shownEntry ?? {};
  const songCount = runningOrder.sets[setNumber - 1]?.songEntries.length;

  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon="chevron-down"
        iconSize={26}
        color="accent"
        label={closeLabel ?? t('live.minimize')}
        style={styles.closeButton}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <LiveMark detail={setNumber && t('live.position', { setNumber, position, songCount })} />
        {hasTitle && <SongTitle entry={shownEntry} variant={titleVariant} />}
      </View>
      {hasTitle && <KeyBadge songKey={shownEntry.key} bpm={shownEntry.song.bpm} />}
      {session.startedAt !== null && <ElapsedTime startedAt={session.startedAt} />}
      {children}
    </View>
  );
}

function ElapsedTime({ startedAt }) {
  const { t } = useTranslation();
  const time = formatClock(useElapsedMs(startedAt));
  return (
    <AppText
      role="timer"
      aria-label={t('live.elapsed', { time })}
      variant="subheading"
      isTabular
      style={styles.time}
    >
      {time}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  closeButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  titles: { flex: 1 },
  time: { marginHorizontal: SPACING.xs },
});
