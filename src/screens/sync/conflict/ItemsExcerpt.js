import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../constants/theme';
import { formatBreak, formatSetName, joinDetails } from '../../../lib/formatting';

const KIND_ICONS = { set: 'list-outline', break: 'cafe-outline' };

/** One side of a `diffSetItems` difference. Changed items are bold and show their details. */
export function ItemsExcerpt({ entries }) {
  const { t } = useTranslation();
  return entries.map((entry) => {
    const name = formatName(entry, t);
    const details = entry.isChanged ? formatDetails(entry.item, t) : '';
    const color = entry.isChanged ? 'textPrimary' : 'textTertiary';
    return (
      <View key={entry.id} style={styles.row}>
        <View style={styles.position}>
          {entry.kind === 'song' ? (
            <AppText color={color} isTabular>
              {entry.position}
            </AppText>
          ) : (
            <Icon name={KIND_ICONS[entry.kind]} size={18} color={color} />
          )}
        </View>
        <View style={styles.texts}>
          <AppText
            variant={entry.isChanged ? 'rowTitle' : 'body'}
            color={color}
            accessibilityHint={entry.isChanged ? t('sync.conflict.changedItem') : undefined}
          >
            {name}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          )}
        </View>
      </View>
    );
  });
}

function formatName(entry, t) {
  if (entry.kind === 'song') return entry.song.title;
  return entry.kind === 'set' ? formatSetName(entry, t) : formatBreak(entry, t);
}

function formatDetails({ key, hasSegue, note }, t) {
  return joinDetails([key && t('chart.key', { key }), hasSegue && t('setlists.segueMark'), note]);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  position: { minWidth: 20, alignItems: 'center' },
  texts: { flex: 1 },
});
