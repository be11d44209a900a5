import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { SyncMark } from '../../components/SyncMark';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { formatDateAndVenue, formatSongSummary } from '../../lib/formatting';
import { SetlistMenuButton } from './SetlistMenuButton';
import { useIsLiveSetlist } from './useIsLiveSetlist';
import { useRunningOrder } from './useRunningOrder';

export function SetlistRow({ setlist, isHighlighted, isPast, onSelect }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const runningOrder = useRunningOrder(setlist.items);
  const isLive = useIsLiveSetlist(setlist.id);
  const dateAndVenue = formatDateAndVenue(setlist, i18n.language);

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <Touchable style={styles.content} onPress={() => onSelect(setlist.id)}>
        <DateTile date={setlist.date} isPast={isPast} />
        <View style={styles.texts}>
          {isLive && <Label color="error">{t('setlists.list.liveMark')}</Label>}
          <AppText variant="rowTitle" numberOfLines={2}>
            {setlist.name}
          </AppText>
          {Boolean(dateAndVenue) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {dateAndVenue}
            </AppText>
          )}
          <AppText variant="caption" color="textTertiary">
            {formatSongSummary(runningOrder, t)}
          </AppText>
        </View>
        <SyncMark syncState={setlist.syncState} />
      </Touchable>
      <SetlistMenuButton setlist={setlist} />
    </View>
  );
}

function DateTile({ date, isPast }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const day = date && dayjs(date).locale(i18n.language);
  return (
    <View aria-hidden style={styles.tile}>
      {day ? (
        <>
          <Label color={isPast ? 'textTertiary' : 'accent'}>{day.format('MMM')}</Label>
          <AppText variant="subheading" color={isPast ? 'textSecondary' : 'textPrimary'}>
            {day.date()}
          </AppText>
        </>
      ) : (
        <Icon name="list" color="textTertiary" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  tile: {
    minWidth: 52,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceElevated,
  },
}));
