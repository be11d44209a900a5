import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { KeyBadge } from '../../components/KeyBadge';
import { Label } from '../../components/Label';
import { SPACING } from '../../constants/theme';
import { NextSongRow } from './NextSongRow';
import { SongTitle } from './SongTitle';
import { useBreakClock } from './useBreakClock';

/** In a shorter window the card drops its label, which leaves more height to the chart. */
const MIN_LABEL_WINDOW_HEIGHT = 800;

export function NowPlayingCard({ view }) {
  const { session, shownEntry } = view;
  return (
    <Card style={styles.card}>
      {shownEntry && <SongSummary entry={shownEntry} isLocal={view.isLocal} />}
      {!shownEntry && session.state === 'break' && <BreakSummary view={view} />}
      {!shownEntry && session.state !== 'break' && <WaitingSummary session={session} />}
      <NextSongRow view={view} />
    </Card>
  );
}

function SongSummary({ entry, isLocal }) {
  const { t } = useTranslation();
  const hasLabel = useWindowDimensions().height >= MIN_LABEL_WINDOW_HEIGHT;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          {hasLabel && (
            <Label color="accent">{isLocal ? t('live.local.label') : t('live.nowPlaying')}</Label>
          )}
          <SongTitle entry={entry} variant="heading" />
        </View>
        <KeyBadge songKey={entry.key} bpm={entry.song.bpm} />
      </View>
      {Boolean(entry.item.note) && <Banner message={entry.item.note} numberOfLines={2} />}
    </>
  );
}

function WaitingSummary({ session }) {
  const { t } = useTranslation();
  return (
    <View>
      <Label color="accent">{t(`live.standby.${session.state}.title`)}</Label>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {session.setlistName}
      </AppText>
    </View>
  );
}

function BreakSummary({ view }) {
  const { t } = useTranslation();
  const { time, caption, color } = useBreakClock(view);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.texts}>
        {t('setlists.break')}
      </AppText>
      <View accessible role="timer" style={styles.clock}>
        <AppText variant="heading" color={color} isTabular>
          {time}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  clock: { alignItems: 'flex-end' },
});
