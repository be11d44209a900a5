import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ChordDiagramStrip } from '../../components/chart/ChordDiagramStrip';
import { RolePicker } from '../../components/RolePicker';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';
import { listChords } from '../../domain/chart/capo';

/** What scrolls above the chart: a sync conflict, the roles, the setlist note and the diagrams. */
export function ChartHeader({ chart: { song, setItem, role, sections }, onChangeRole }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areDiagramsVisible = useDeviceSettingsStore((state) => state.areDiagramsVisible);
  // The diagrams follow a transpose in a background render, after the chart.
  const deferredSections = useDeferredValue(sections);
  const chords = useMemo(() => listChords(deferredSections), [deferredSections]);
  return (
    <>
      {song.syncState === 'conflict' && (
        <Banner
          tone="error"
          icon="git-compare-outline"
          message={t('song.conflict.message')}
          actionLabel={t('song.conflict.review')}
          onAction={() =>
            navigation.navigate('SyncConflict', { collectionName: 'songs', documentId: song.id })
          }
        />
      )}
      <RolePicker value={role} onChange={onChangeRole} />
      {Boolean(setItem?.note) && <Banner icon="chatbox-outline" message={setItem.note} />}
      {areDiagramsVisible && <ChordDiagramStrip chords={chords} role={role} />}
    </>
  );
}
