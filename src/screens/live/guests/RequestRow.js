import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

const MAX_LISTED_NAME_COUNT = 2;

/** @example formatGuestNames(['Table 6', 'Bar', 'Table 2']) // 'Table 6, Bar +1' */
function formatGuestNames(guestNames) {
  const listedNames = guestNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = guestNames.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} +${otherCount}` : listedNames;
}

/** A group of `groupRequests`: its count, its title, `status` and who asked for it. */
export function RequestRow({ group, status, trailing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = group.requestIds.length;
  return (
    <ListRow
      title={group.title}
      subtitle={[status, formatGuestNames(group.guestNames)].filter(Boolean).join('\n')}
      leading={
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
      }
      trailing={trailing}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 36,
    padding: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceElevated,
  },
}));
