import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { preserveSpaces } from '../../../components/chart/ChartText';
import { Icon } from '../../../components/Icon';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../constants/theme';
import { resolveKey } from '../../../domain/editor/songDraft';
import { DEFAULT_TIME_SIG } from '../../../domain/song/songSchema';
import { joinDetails } from '../../../lib/formatting';
import { useDraft } from '../editorStore';
import { DetailsForm } from './DetailsForm';

/** The song's fields, which collapse to one row to leave the screen to the chart. */
export function DetailsCard({ store }) {
  const { t } = useTranslation();
  const isExpanded = useStore(store, (state) => state.isDetailsExpanded);
  const { title, artist, bpm, timeSig, duration, capo } = useDraft(store, (draft) => draft.fields);
  const songKey = useDraft(store, resolveKey);
  const summary = joinDetails([
    artist,
    timeSig ?? DEFAULT_TIME_SIG,
    duration,
    capo && preserveSpaces(t('chart.capo', { capo })),
  ]);

  return (
    <Card style={styles.card}>
      <ListRow
        title={(!isExpanded && title.trim()) || t('editor.details')}
        subtitle={isExpanded ? null : summary}
        aria-expanded={isExpanded}
        trailing={
          <>
            {!isExpanded && <KeyBadge songKey={songKey} bpm={bpm} />}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          </>
        }
        onPress={() => store.setState({ isDetailsExpanded: !isExpanded })}
      />
      {isExpanded && <DetailsForm store={store} style={styles.form} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  form: { paddingHorizontal: 14, paddingBottom: SPACING.lg },
});
