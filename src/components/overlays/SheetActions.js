import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Button } from '../Button';

/** The footer of a sheet that holds a form: Cancel beside the submit button. */
export function SheetActions({ submitLabel, isSubmitting, isSubmitDisabled, onSubmit, onCancel }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button variant="secondary" label={t('common.cancel')} onPress={() => onCancel()} />
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        disabled={isSubmitDisabled}
        style={styles.submitButton}
        onPress={() => onSubmit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  submitButton: { flex: 1 },
});
