import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

/** Stands in for a chart that has no sections or cannot be read. `children` are its actions. */
export function EmptyChart({ isDamaged, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isDamaged ? 'alert-circle-outline' : 'document-text-outline'}
      title={isDamaged ? t('chart.damaged.title') : t('chart.empty.title')}
      message={isDamaged ? t('chart.damaged.message') : t('chart.empty.message')}
    >
      {children}
    </EmptyState>
  );
}
