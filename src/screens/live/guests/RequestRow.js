import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

const MAX_LISTED_NAME_COUNT = 2;

/** @example formatGuestNames(['Table 6', 'Bar', 'Table 2']) // 'Table 6, Bar +1' */
function formatGuestNames(guestNames) {
  const listedNames = guestNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = guestNames.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} +${otherCount}` : listedNames;
}

/** A group of `groupRequests`. Its title is never truncated, because no other screen shows it. */
export function RequestRow({ group, status, statusColor, trailing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, requestIds, guestNames } = group;
  const count = requestIds.length;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={t('guests.requests.count', { count })}
        style={styles.badge}
      >
        <AppText variant="captionBold" color="textSecondary" isTabular isCentered>
          ×{count}
        </AppText>
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {Boolean(status) && (
          <AppText variant="caption" color={statusColor}>
            {status}
          </AppText>
        )}
        {guestNames.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {formatGuestNames(guestNames)}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
  texts: { flex: 1 },
  badge: {
    minWidth: 34,
    padding: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceElevated,
  },
}));
