import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartView } from '../../../components/chart/ChartView';
import { parseSectionName } from '../../../domain/chart/sectionNames';
import { joinDetails } from '../../../lib/formatting';

const EXCERPT_FONT_SIZE = 16;

/** One side of a `diffCharts` difference, at sounding pitch. */
export function ChartExcerpt({ sections, width }) {
  const { t } = useTranslation();
  const labelledSections = useMemo(
    () => sections.map((section) => ({ ...section, label: formatLabel(section, t) })),
    [sections, t],
  );
  return (
    <ChartView
      sections={labelledSections}
      role="guitar"
      fontSize={EXCERPT_FONT_SIZE}
      width={width}
      isSingleColumn
    />
  );
}

/** Spells out a missing heading, and a type that the label hides, so that no change is invisible. */
function formatLabel({ hasHeading, label, type }, t) {
  if (!hasHeading) return '';
  if (label === null || (label !== '' && parseSectionName(label).type === type)) return label;
  return joinDetails([label || t('sync.conflict.noHeading'), t(`chart.sectionTypes.${type}`)]);
}
