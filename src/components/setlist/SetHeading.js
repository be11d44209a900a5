import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { formatSetName, formatSongSummary } from '../../lib/formatting';
import { AppText } from '../AppText';
import { Label } from '../Label';

/** The name, length and note of `set`, an entry of `resolveSetlist`. `trailing` is a control. */
export function SetHeading({ set, trailing }) {
  const { t } = useTranslation();
  const nameProps = { role: 'heading', color: 'accent', numberOfLines: 2, style: styles.name };
  return (
    <View>
      <View style={styles.row}>
        {set.item?.title ? (
          <AppText variant="captionBold" {...nameProps}>
            {set.item.title}
          </AppText>
        ) : (
          <Label {...nameProps}>{formatSetName(set, t)}</Label>
        )}
        <AppText variant="caption" color="textSecondary">
          {formatSongSummary(set, t)}
        </AppText>
        {trailing}
      </View>
      {Boolean(set.item?.note) && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {set.item.note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  name: { flex: 1, marginRight: SPACING.md },
  note: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
