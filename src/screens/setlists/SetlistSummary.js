import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { SPACING } from '../../constants/theme';
import { useConnectionStore } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { formatSetlistDuration } from '../../lib/formatting';

/** The sync state, totals and notes above a setlist's running order. */
export function SetlistSummary({ setlist, runningOrder }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const songCount = runningOrder.songEntries.length;
  const setCount = runningOrder.sets.length;
  return (
    <View style={styles.summary}>
      <SyncBanner syncState={setlist.syncState} />
      <Card style={styles.card}>
        <View style={styles.totals}>
          <Total value={songCount} label={t('setlists.view.songs', { count: songCount })} />
          <Total value={setCount} label={t('setlists.view.sets', { count: setCount })} />
          <Total value={formatSetlistDuration(runningOrder, t)} label={t('setlists.view.total')} />
        </View>
        {Boolean(setlist.notes) && (
          <View style={styles.notes}>
            <AppText selectable color="textSecondary">
              {setlist.notes}
            </AppText>
          </View>
        )}
      </Card>
    </View>
  );
}

function Total({ value, label }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.total}>
      <AppText variant="heading" isCentered>
        {value}
      </AppText>
      <Label>{label}</Label>
    </View>
  );
}

function SyncBanner({ syncState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  if (syncState === 'conflict') {
    return (
      <Banner
        tone="error"
        icon="git-compare-outline"
        message={t('setlists.view.conflict')}
        actionLabel={t('setlists.view.resolveConflict')}
        onAction={() => navigation.navigate('SyncIssues')}
      />
    );
  }
  if (syncState === 'pending' && !isOnline) {
    return <Banner icon="cloud-upload-outline" message={t('setlists.view.pending')} />;
  }
  return null;
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: SPACING.sm },
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  totals: { flexDirection: 'row', gap: SPACING.sm },
  total: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  notes: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
}));
