import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { Stepper } from '../../components/Stepper';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';

const PERCENT_RANGE = { min: 80, max: 180, step: 10 };

/** Its backdrop is faint, so the chart behind it previews the size. */
export function TextSizeSheet({ closeSheet }) {
  const { t } = useTranslation();
  const percent = useDeviceSettingsStore((state) => Math.round(state.textScale * 100));
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  return (
    <Sheet
      title={t('chart.textSize.title')}
      backdropOpacity={0.1}
      footer={<Button label={t('common.done')} onPress={() => closeSheet()} />}
    >
      <Stepper
        {...PERCENT_RANGE}
        label={t('chart.textSize.label')}
        value={percent}
        valueText={t('song.percent', { percent })}
        decrementLabel={t('chart.textSize.decrease')}
        incrementLabel={t('chart.textSize.increase')}
        onChange={(newPercent) => updateDeviceSettings({ textScale: newPercent / 100 })}
      />
    </Sheet>
  );
}
