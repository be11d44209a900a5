import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { AccessoryBar } from './AccessoryBar';

/** Marks a transpose as personal, and resets it. */
export function TransposeBar({ songKey, onReset }) {
  const { t } = useTranslation();
  return (
    <AccessoryBar>
      <Icon name="person" size={14} color="chordText" />
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        <AppText variant="captionBold" color="chordText">
          {t('song.transpose.personal')}
        </AppText>
        {` · ${t('song.transpose.bandKey', { key: songKey })}`}
      </AppText>
      <Button variant="link" size="small" label={t('song.transpose.reset')} onPress={onReset} />
    </AccessoryBar>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
