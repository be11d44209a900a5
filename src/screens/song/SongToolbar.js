import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CAPO, MAX_TRANSPOSE } from '../../../functions/shared/limits';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { Stepper } from '../../components/Stepper';
import { RADIUS } from '../../constants/theme';
import { usePreferencesStore } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useIsTablet } from '../../hooks/useIsTablet';

/** The key, the capo and the Stage mode button, as far as the role of `chart` needs them. */
export function SongToolbar({ chart: { song, setItem, role, display }, onTranspose, onOpenStage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateSongPreferences = usePreferencesStore((state) => state.updateSongPreferences);
  const hasCapo = role === 'guitar';
  const isCompact = !useIsTablet() && hasCapo;
  const KeyControl = setItem ? SetlistKey : TransposeStepper;

  return (
    <BottomBar>
      {role !== 'drums' && <KeyControl display={display} onChange={onTranspose} />}
      {hasCapo && (
        <Stepper
          label={t('song.capo.label')}
          value={display.capo}
          min={0}
          max={MAX_CAPO}
          decrementLabel={t('song.capo.decrease')}
          incrementLabel={t('song.capo.increase')}
          style={styles.control}
          onChange={(capo) =>
            updateSongPreferences(song.id, { capo: capo === song.capo ? null : capo })
          }
        />
      )}
      <Button
        icon="expand-outline"
        label={t('song.stageMode')}
        isIconOnly={isCompact}
        style={!isCompact && styles.control}
        onPress={onOpenStage}
      />
    </BottomBar>
  );
}

function TransposeStepper({ display: { transpose, soundingKey }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shift = `${transpose > 0 ? '+' : '−'}${Math.abs(transpose)}`;
  return (
    <Stepper
      label={transpose === 0 ? t('song.key') : `${t('song.key')} ${shift}`}
      value={transpose}
      valueText={soundingKey}
      min={-MAX_TRANSPOSE}
      max={MAX_TRANSPOSE}
      decrementLabel={t('song.transpose.decrease')}
      incrementLabel={t('song.transpose.increase')}
      style={styles.control}
      onChange={onChange}
    />
  );
}

/** A setlist decides the key for the whole band, so it has no personal transpose. */
function SetlistKey({ display: { soundingKey } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="status"
      aria-label={`${t('song.setlistKey')}: ${soundingKey}`}
      style={[styles.control, styles.setlistKey]}
    >
      <Label numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t('song.setlistKey')}
      </Label>
      <AppText variant="subheading" color="chordText" maxFontSizeMultiplier={1.3}>
        {soundingKey}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: { flex: 1 },
  setlistKey: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
