import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconRing } from '../../components/IconRing';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import { NextSongRow } from './NextSongRow';
import { useBreakClock } from './useBreakClock';
import { useIsLandscapePhone } from './useIsLandscapePhone';

const ICONS = {
  ready: 'hourglass-outline',
  break: 'cafe-outline',
  playing: 'cloud-download-outline',
};

/** Replaces the chart before the start, in a break, and while the current song has not synced. */
export function StandbyView({ view }) {
  const { t } = useTranslation();
  const isLandscapePhone = useIsLandscapePhone();
  const { state, setlistName } = view.session;
  return (
    <ScrollContent tabIndex={0} contentStyle={styles.content}>
      {!isLandscapePhone && <IconRing icon={ICONS[state]} />}
      <AppText role="heading" variant="title" isCentered>
        {t(`live.standby.${state}.title`)}
      </AppText>
      {state === 'break' ? (
        <BreakClock view={view} />
      ) : (
        <AppText color="textSecondary" isCentered>
          {state === 'ready' && view.isLeader
            ? t('live.standby.leaderMessage')
            : t(`live.standby.${state}.message`, { name: view.leaderName, setlistName })}
        </AppText>
      )}
      {view.nextEntry && (
        <Card style={styles.card}>
          <NextSongRow view={view} isStacked variant="heading" />
        </Card>
      )}
    </ScrollContent>
  );
}

function BreakClock({ view }) {
  const { time, caption, color } = useBreakClock(view);
  return (
    <View accessible role="timer">
      <AppText
        variant="title"
        color={color}
        isTabular
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.time}
      >
        {time}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, maxWidth: 440 },
  time: { fontSize: 68, lineHeight: 80, letterSpacing: -2 },
  card: { alignSelf: 'stretch', marginTop: SPACING.lg },
});
