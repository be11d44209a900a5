import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useServices } from '../../../contexts/ServicesContext';
import { getTappedBpm, recordTap } from '../../../domain/editor/tapTempo';

export function TapTempoButton({ onChange }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const tapTimesRef = useRef([]);

  function handleTap() {
    haptics.playLightImpact();
    tapTimesRef.current = recordTap(tapTimesRef.current, performance.now());
    const bpm = getTappedBpm(tapTimesRef.current);
    if (bpm !== null) onChange(bpm);
  }

  return (
    <Button
      variant="link"
      size="small"
      label={t('editor.tapTempo.label')}
      aria-label={t('editor.tapTempo.description')}
      onPress={handleTap}
    />
  );
}
