import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  MAX_ITEM_NOTE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_SECTION_REPEAT,
} from '../../../../functions/shared/limits';
import { ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { Stepper } from '../../../components/Stepper';
import { TextField } from '../../../components/TextField';
import { parseSectionName } from '../../../domain/chart/sectionNames';
import { SECTION_TYPES } from '../../../domain/song/songSchema';
import { useForm } from '../../../hooks/useForm';

const formSchema = z.looseObject({
  label: z.string().trim().max(MAX_LABEL_LENGTH),
  note: z.string().trim().max(MAX_ITEM_NOTE_LENGTH),
});

/** Edits the `{ type, label, repeat, note }` of `section`, and closes with them. */
export function SectionSheet({ section, isNew = false, closeSheet }) {
  const { t } = useTranslation();
  const initialValues = {
    type: section.type,
    label: section.label ?? '',
    repeat: section.repeat,
    note: section.note ?? '',
  };
  const { values, setValue, getFieldProps, submitForm } = useForm({
    initialValues,
    schema: formSchema,
    errorMessages: {
      label: t('common.maxLength', { maxLength: MAX_LABEL_LENGTH }),
      note: t('common.maxLength', { maxLength: MAX_ITEM_NOTE_LENGTH }),
    },
    onSubmit: ({ type, label, repeat, note }) => {
      const staysUnlabeled = section.label === '' && type === section.type;
      closeSheet({
        type,
        label: label || (staysUnlabeled ? '' : null),
        repeat,
        note: note || undefined,
      });
    },
  });
  const hasTypedText = ['label', 'note'].some(
    (name) => values[name] !== '' && values[name] !== initialValues[name],
  );
  const getTypeName = (type) => t(`chart.sectionTypes.${type}`);

  function changeType(type) {
    setValue('type', type);
    // A label such as "Verse 2" would contradict another type.
    const { isExact, type: labelType } = parseSectionName(values.label);
    if (isExact && labelType !== type) setValue('label', '');
  }

  return (
    <Sheet
      title={isNew ? t('editor.section.add') : t('editor.section.edit')}
      hasUnsavedInput={hasTypedText}
      footer={
        <SheetActions
          submitLabel={isNew ? t('editor.section.submit') : t('common.done')}
          onSubmit={submitForm}
          onCancel={closeSheet}
        />
      }
    >
      <ChipGroup
        label={t('editor.section.type')}
        options={SECTION_TYPES.map((type) => ({ value: type, label: getTypeName(type) }))}
        value={values.type}
        onChange={changeType}
      />
      <TextField
        label={t('editor.section.label')}
        placeholder={getTypeName(values.type)}
        returnKeyType="done"
        {...getFieldProps('label')}
      />
      <Stepper
        label={t('editor.section.repeat')}
        value={values.repeat}
        valueText={`×${values.repeat}`}
        min={1}
        max={MAX_SECTION_REPEAT}
        decrementLabel={t('editor.section.repeatLess')}
        incrementLabel={t('editor.section.repeatMore')}
        onChange={(repeat) => setValue('repeat', repeat)}
      />
      <TextField
        multiline
        label={t('editor.section.note')}
        placeholder={t('editor.section.notePlaceholder')}
        inputStyle={styles.note}
        {...getFieldProps('note')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 46, maxHeight: 110 },
});
