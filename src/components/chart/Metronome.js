import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { getBeatAt, getMeter } from '../../domain/layout/meter';
import { createStylesHook } from '../../hooks/createStylesHook';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Label } from '../Label';

/** The tempo and meter in large type, with a silent beat indicator. `bpm` can be null. */
export function Metronome({ bpm, timeSig }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRunning, setIsRunning] = useState(false);
  const meter = useMemo(() => (bpm === null ? null : getMeter(bpm, timeSig)), [bpm, timeSig]);
  const Indicator = isRunning ? RunningBeatIndicator : BeatIndicator;

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View accessible style={styles.tempo}>
          <AppText variant="title" isTabular style={styles.figure}>
            {bpm ?? timeSig}
          </AppText>
          <Label color="textSecondary">
            {meter ? t('chart.metronome.meter', { timeSig }) : t('chart.metronome.noTempo')}
          </Label>
        </View>
        {meter && <Indicator meter={meter} />}
      </View>
      {meter && (
        <IconButton
          icon={isRunning ? 'pause' : 'play'}
          label={isRunning ? t('chart.metronome.pause') : t('chart.metronome.start')}
          variant="primary"
          iconSize={26}
          style={styles.button}
          onPress={() => setIsRunning(!isRunning)}
        />
      )}
    </Card>
  );
}

/** Each timer reads the clock again, so a late timer never shifts the beats after it. */
function RunningBeatIndicator({ meter }) {
  const [activeIndex, setActiveIndex] = useState(0);

  useEffect(() => {
    const startTimeMs = performance.now();
    let timerId = setTimeout(updateBeat, 0);
    function updateBeat() {
      const { beatIndex, remainingMs } = getBeatAt(meter, performance.now() - startTimeMs);
      setActiveIndex(beatIndex);
      timerId = setTimeout(updateBeat, Math.ceil(remainingMs));
    }
    return () => clearTimeout(timerId);
  }, [meter]);

  return <BeatIndicator meter={meter} activeIndex={activeIndex} />;
}

function BeatIndicator({ meter, activeIndex = null }) {
  const styles = useStyles();
  const activeStyle = activeIndex === 0 ? styles.activeDownbeat : styles.activeBeat;
  return (
    <View aria-hidden style={styles.beats}>
      {Array.from({ length: meter.beatCount }, (_, index) => (
        <View
          key={index}
          testID={index === activeIndex ? `active-beat-${index + 1}` : undefined}
          style={[styles.beat, index === activeIndex && activeStyle]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.xs },
  tempo: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  figure: { fontSize: 48, lineHeight: 56, letterSpacing: -1.5 },
  button: { width: 56, height: 56 },
  beats: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: SPACING.xs },
  beat: {
    flexGrow: 1,
    flexBasis: SPACING.sm,
    maxWidth: 44,
    height: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  activeBeat: { backgroundColor: colors.accent },
  activeDownbeat: { backgroundColor: colors.chordText },
}));
