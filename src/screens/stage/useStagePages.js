import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';
import { hasUntransposedTablature } from '../../domain/layout/chartDisplay';
import { layoutStage } from '../../domain/stage/layoutStage';
import { useIsTablet } from '../../hooks/useIsTablet';

/** Returns the result of `layoutStage` for `chart` and its notes, or null while `size` is null. */
export function useStagePages(chart, size) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const columnCount = useIsTablet() && width > height ? 2 : 1;
  const scale = useDeviceSettingsStore((state) => state.stageScale);
  const { song, setItem, role, songPreferences, display, sections } = chart;
  const notes = [
    setItem?.note,
    song.notes,
    songPreferences.privateNote,
    hasUntransposedTablature(sections, display) && t('chart.untransposedTablature'),
  ]
    .filter(Boolean)
    .join('\n');

  return useMemo(
    () => size && layoutStage({ sections, notes, role, scale, size, columnCount, t }),
    [sections, notes, role, scale, size, columnCount, t],
  );
}
