import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { KeyBadge } from '../../components/KeyBadge';
import { Label } from '../../components/Label';
import { SPACING } from '../../constants/theme';
import { formatBreak } from '../../lib/formatting';

/** What follows the song or break on screen. With `isStacked`, the label is above the title. */
export function NextSongRow({
  view,
  isStacked = false,
  hasKey = true,
  variant = 'rowTitle',
  style,
}) {
  const { t } = useTranslation();
  const { shownEntry, nextEntry, breakEntry } = view;
  const isBreakNext = Boolean(shownEntry && breakEntry);
  const songEntry = isBreakNext ? null : nextEntry;
  const fallbackTitle = isBreakNext ? formatBreak(breakEntry, t) : t('stage.setlistEnd');
  const hasSegue = songEntry && shownEntry?.item.hasSegue;

  return (
    <View accessible style={[styles.row, style]}>
      <View style={[styles.texts, !isStacked && styles.row]}>
        <Label color={hasSegue ? 'accent' : 'textTertiary'}>
          {hasSegue ? t('live.segue') : t('live.next')}
        </Label>
        <AppText
          variant={variant}
          color={songEntry ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
          style={styles.title}
        >
          {songEntry?.song.title ?? fallbackTitle}
        </AppText>
      </View>
      {hasKey && songEntry && <KeyBadge songKey={songEntry.key} bpm={songEntry.song.bpm} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 28 },
  texts: { flex: 1 },
  title: { flexShrink: 1 },
});
