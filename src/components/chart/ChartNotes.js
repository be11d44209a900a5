import { useTranslation } from 'react-i18next';
import { hasUntransposedTablature } from '../../domain/layout/chartDisplay';
import { Banner } from '../Banner';

/** The band's notes, the member's private note and the tablature warning of `chart`. */
export function ChartNotes({ chart: { song, songPreferences, display, sections } }) {
  const { t } = useTranslation();
  const { privateNote } = songPreferences;
  return (
    <>
      {Boolean(song.notes) && <Banner message={song.notes} />}
      {Boolean(privateNote) && (
        <Banner tone="neutral" icon="lock-closed-outline" message={privateNote} />
      )}
      {hasUntransposedTablature(sections, display) && (
        <Banner tone="warning" message={t('chart.untransposedTablature')} />
      )}
    </>
  );
}
