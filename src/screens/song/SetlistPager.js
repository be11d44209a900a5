import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { AccessoryBar } from './AccessoryBar';
import { getEntryParams } from './useOpenedSong';

/** Moves the Song route to the previous or next song of its setlist. */
export function SetlistPager({ previousEntry, nextEntry, songNumber, songCount }) {
  const { t } = useTranslation();
  return (
    <AccessoryBar style={styles.bar}>
      <EntryButton entry={previousEntry} />
      <AppText variant="caption" color="textTertiary" isTabular>
        {t('song.setlistPosition', { songNumber, songCount })}
      </AppText>
      <EntryButton entry={nextEntry} isNext />
    </AccessoryBar>
  );
}

function EntryButton({ entry, isNext = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!entry) return <View style={styles.button} />;

  const { title } = entry.song;
  return (
    <Touchable
      aria-label={isNext ? t('song.nextSong', { title }) : t('song.previousSong', { title })}
      style={[styles.button, isNext && styles.nextButton]}
      onPress={() => navigation.setParams(getEntryParams(entry))}
    >
      <Icon name={isNext ? 'chevron-forward' : 'chevron-back'} size={18} color="accent" />
      <AppText variant="captionBold" color="accent" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACING.md, paddingRight: SPACING.md },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
  },
  nextButton: { flexDirection: 'row-reverse' },
  title: { flexShrink: 1 },
});
