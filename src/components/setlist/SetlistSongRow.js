import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { KeyBadge } from '../KeyBadge';
import { GroupedRow } from '../RowGroup';
import { Touchable } from '../Touchable';

/**
 * A song `entry` of `resolveSetlist`, drawn as its part of the set's card. The controls `leading`
 * (in place of the number) and `trailing` are siblings of the area that `onPress` covers.
 */
export function SetlistSongRow({
  entry,
  leading,
  trailing,
  isHighlighted = false,
  isPlayed = false,
  style,
  ...containerProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { item, song } = entry;
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <GroupedRow
      isFirst={entry.position === 1}
      isLast={entry.isLastInSet}
      style={[styles.row, isHighlighted && styles.highlighted, style]}
    >
      {leading}
      <Container
        style={[styles.content, leading && styles.afterControl, trailing && styles.beforeControl]}
        {...containerProps}
      >
        {!leading && (
          <PositionMark position={entry.position} isCurrent={isHighlighted} isPlayed={isPlayed} />
        )}
        <View style={styles.texts}>
          <AppText
            variant="rowTitle"
            color={isPlayed && !isHighlighted ? 'textTertiary' : 'textPrimary'}
            numberOfLines={2}
          >
            {song.title}
          </AppText>
          {Boolean(item.note) && (
            <AppText variant="caption" color="accent">
              {item.note}
            </AppText>
          )}
        </View>
        {item.hasSegue && (
          <View accessible role="img" aria-label={t('setlists.segueMark')}>
            <Icon name="arrow-down" size={18} color="accent" />
          </View>
        )}
        <KeyBadge songKey={entry.key} bpm={song.bpm} />
      </Container>
      {trailing}
    </GroupedRow>
  );
}

function PositionMark({ position, isCurrent, isPlayed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (isPlayed && !isCurrent) {
    return (
      <View accessible role="img" aria-label={t('setlists.playedMark')} style={styles.position}>
        <Icon name="checkmark" size={18} color="success" />
      </View>
    );
  }
  return (
    <AppText
      variant="captionBold"
      color={isCurrent ? 'accent' : 'textTertiary'}
      isTabular
      style={styles.position}
    >
      {position}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 0 },
  position: { minWidth: 18 },
  texts: { flex: 1 },
}));
