import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Stepper } from '../../components/Stepper';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';

const SPEED_RANGE = { min: 1, max: 12 };

/** The controls of `useAutoscroll`. Both hands are on the instrument, so the screen stays awake. */
export function AutoscrollBar({ status, onChangeStatus }) {
  const { t } = useTranslation();
  const speed = useDeviceSettingsStore((state) => state.autoscrollSpeed);
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  const isRunning = status === 'running';
  useKeepAwake();

  return (
    <BottomBar>
      <Button
        isIconOnly
        variant="secondary"
        icon="close"
        label={t('song.autoscroll.close')}
        onPress={() => onChangeStatus('off')}
      />
      <Stepper
        {...SPEED_RANGE}
        label={t('song.autoscroll.speed')}
        value={speed}
        decrementLabel={t('song.autoscroll.decrease')}
        incrementLabel={t('song.autoscroll.increase')}
        style={styles.stepper}
        onChange={(autoscrollSpeed) => updateDeviceSettings({ autoscrollSpeed })}
      />
      <Button
        isIconOnly
        icon={isRunning ? 'pause' : 'play'}
        label={isRunning ? t('song.autoscroll.pause') : t('song.autoscroll.resume')}
        onPress={() => onChangeStatus(isRunning ? 'paused' : 'running')}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1 },
});
