import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useForm } from '../../hooks/useForm';
import { Banner } from '../Banner';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';

/**
 * Edits one text value and closes with it, trimmed. With `onSubmit`, the sheet first awaits
 * `onSubmit(text)`, and stays open with the cause if that rejects.
 */
export function TextInputSheet({
  title,
  subtitle,
  initialText,
  maxLength,
  isRequired = false,
  onSubmit,
  closeSheet,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { text: initialText ?? '' },
    schema: z.object({
      text: z
        .string()
        .trim()
        .min(isRequired ? 1 : 0)
        .max(maxLength),
    }),
    errorMessages: {
      text: isRequired
        ? t('common.requiredLength', { maxLength })
        : t('common.maxLength', { maxLength }),
    },
    onSubmit: async ({ text }) => {
      await onSubmit?.(text);
      closeSheet(text);
    },
  });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={form.values.text !== (initialText ?? '')}
      footer={
        <SheetActions
          submitLabel={t('common.done')}
          isSubmitting={form.isSubmitting}
          onSubmit={form.submitForm}
          onCancel={closeSheet}
        />
      }
    >
      <TextField
        autoFocus
        isLabelHidden
        label={title}
        inputStyle={styles.input}
        onSubmitEditing={fieldProps.multiline ? undefined : form.submitForm}
        {...fieldProps}
        {...form.getFieldProps('text')}
      />
      {form.submitError && <Banner tone="error" message={form.submitError} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 180 },
});
