import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/theme';
import { getSectionName } from '../../../domain/layout/sectionText';
import { formatSongDuration } from '../../../domain/transfer/exportFields';
import { formatCalendarDate, formatSetName } from '../../../lib/formatting';
import { ChartExcerpt } from './ChartExcerpt';
import { ComparisonCard } from './ComparisonCard';
import { ItemsExcerpt } from './ItemsExcerpt';

/** From this card width, each half holds a usual lyric line. */
const MIN_SIDE_BY_SIDE_WIDTH = 600;

/** One result of `listDifferences`, in a card that is `width` wide. */
export function DifferenceCard({ difference, width }) {
  const { t } = useTranslation();
  const isShortField = difference.kind === 'field' && difference.fieldName !== 'notes';
  return (
    <>
      <AppText role="heading" variant="captionBold" color="textSecondary" style={styles.title}>
        {formatTitle(difference, t)}
      </AppText>
      <ComparisonCard
        width={width}
        isSideBySide={isShortField || width >= MIN_SIDE_BY_SIDE_WIDTH}
        renderSide={(side, contentWidth) => (
          <SideContent difference={difference} value={difference[side]} width={contentWidth} />
        )}
      />
    </>
  );
}

function formatTitle({ kind, fieldName, section, set }, t) {
  if (kind === 'field') return t(`sync.fields.${fieldName}`);
  if (kind === 'items') return set ? formatSetName(set, t) : t('sync.fields.items');
  return (section && getSectionName(section, t)) || t('sync.fields.sections');
}

function SideContent({ difference: { kind, fieldName }, value, width }) {
  const { t, i18n } = useTranslation();
  if (kind === 'damagedChart') {
    return <AppText>{value ? t('sync.conflict.damaged') : t('sync.conflict.readable')}</AppText>;
  }
  if (!value) return <AppText color="textTertiary">{t('sync.conflict.noValue')}</AppText>;
  if (value.length === 0) {
    return <AppText color="textTertiary">{t('sync.conflict.absent')}</AppText>;
  }
  if (kind === 'chart') return <ChartExcerpt sections={value} width={width} />;
  if (kind === 'items') return <ItemsExcerpt entries={value} />;
  return (
    <AppText
      variant={fieldName === 'notes' ? 'body' : 'rowTitle'}
      color={fieldName === 'key' ? 'chordText' : 'textPrimary'}
    >
      {formatFieldValue(fieldName, value, i18n.language)}
    </AppText>
  );
}

function formatFieldValue(fieldName, value, language) {
  if (fieldName === 'durationSec') return formatSongDuration(value);
  return fieldName === 'date' ? formatCalendarDate(value, language) : value;
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg, paddingBottom: 6 },
});
