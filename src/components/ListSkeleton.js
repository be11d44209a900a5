import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { RowGroup } from './RowGroup';

const TITLE_WIDTHS = ['55%', '40%', '65%', '35%', '50%', '60%'];

/** The loading state of a list. */
export function ListSkeleton({ rowCount = TITLE_WIDTHS.length, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RowGroup accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.bar, { width }]} />
          <View style={[styles.bar, styles.subtitle]} />
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.sm, padding: 14 },
  bar: { height: 14, borderRadius: RADIUS.round, backgroundColor: colors.surfaceElevated },
  subtitle: { width: '25%', height: 10 },
}));
