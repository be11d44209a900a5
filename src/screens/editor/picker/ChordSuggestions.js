import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../../components/Label';
import { OptionGrid } from '../../../components/OptionGrid';
import { SPACING } from '../../../constants/theme';

const ROW_COUNT = 2;

export function ChordSuggestions({ chords, onSelect }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('editor.picker.suggestions')} style={styles.group}>
      <Label>{t('editor.picker.suggestions')}</Label>
      <OptionGrid
        options={chords}
        columnCount={Math.ceil(chords.length / ROW_COUNT)}
        color="chordText"
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
