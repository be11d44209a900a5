import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../constants/theme';

function getSubmitLabel(chord, currentChord, t) {
  if (chord === '') return t('editor.picker.choose');
  return chord === currentChord ? t('common.done') : t('editor.picker.place', { chord });
}

/** The picker's footer. An existing chord also gets the buttons that move and remove it. */
export function PickerActions({ chord, chordEdit, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { currentChord, canStep, stepSelection, removeSelection } = chordEdit;

  const getStepProps = (direction) => ({
    isIconOnly: true,
    variant: 'secondary',
    disabled: !canStep(direction),
    onPress: () => stepSelection(direction),
  });

  return (
    <View style={styles.row}>
      {currentChord !== null && (
        <>
          <Button
            isIconOnly
            variant="destructive"
            icon="trash-outline"
            label={t('editor.picker.remove')}
            onPress={() => {
              removeSelection();
              onClose();
            }}
          />
          <Button icon="arrow-back" label={t('editor.picker.moveLeft')} {...getStepProps(-1)} />
          <Button icon="arrow-forward" label={t('editor.picker.moveRight')} {...getStepProps(1)} />
        </>
      )}
      <Button
        label={getSubmitLabel(chord, currentChord, t)}
        disabled={chord === ''}
        style={styles.submitButton}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  submitButton: { flex: 1 },
});
