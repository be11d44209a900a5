import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CAPO } from '../../../../functions/shared/limits';
import { AppText } from '../../../components/AppText';
import { Stepper } from '../../../components/Stepper';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { maskDuration } from '../../../domain/editor/songDraft';
import { useDraft } from '../editorStore';
import { KeyField, TimeSignatureField } from './PickerFields';
import { TapTempoButton } from './TapTempoButton';
import { useFieldErrors } from './useFieldErrors';

export function DetailsForm({ store, style }) {
  const { t } = useTranslation();
  const fields = useDraft(store, (draft) => draft.fields);
  const errors = useFieldErrors(store);
  const artistRef = useRef(null);
  const { editField } = store.getState();

  const getFieldProps = (name) => ({
    label: t(`editor.fields.${name}`),
    value: fields[name],
    error: errors[name],
    onChangeText: (text) => editField(name, text),
  });

  return (
    <View style={[styles.form, style]}>
      <TextField
        {...getFieldProps('title')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => artistRef.current.focus()}
      />
      <TextField
        {...getFieldProps('artist')}
        ref={artistRef}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View style={styles.row}>
        <KeyField store={store} style={styles.cell} />
        <TextField
          {...getFieldProps('bpm')}
          inputMode="numeric"
          returnKeyType="done"
          trailing={<TapTempoButton onChange={(bpm) => editField('bpm', String(bpm))} />}
          style={styles.cell}
        />
      </View>
      <View style={styles.row}>
        <TimeSignatureField store={store} style={styles.cell} />
        <TextField
          {...getFieldProps('duration')}
          error={errors.durationSec}
          inputMode="numeric"
          returnKeyType="done"
          placeholder={t('editor.durationPlaceholder')}
          style={styles.cell}
          onChangeText={(text) => editField('duration', maskDuration(text))}
        />
      </View>
      <Stepper
        label={t('editor.capo.label')}
        value={fields.capo}
        valueText={fields.capo === 0 ? t('editor.capo.none') : String(fields.capo)}
        min={0}
        max={MAX_CAPO}
        decrementLabel={t('editor.capo.decrement')}
        incrementLabel={t('editor.capo.increment')}
        onChange={(capo) => editField('capo', capo)}
      />
      {fields.capo > 0 && (
        <AppText variant="caption" color="textTertiary">
          {t('editor.capo.hint')}
        </AppText>
      )}
      <TextField {...getFieldProps('notes')} multiline inputStyle={styles.notes} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  cell: { flex: 1 },
  notes: { minHeight: 68, maxHeight: 160 },
});
