import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';

/** The fields of a `useForm` form, then its failure, its submit button and `footer`. */
export function AuthForm({ form, submitLabel, footer, isCentered = false, children }) {
  return (
    <ScrollContent contentStyle={[styles.content, isCentered && styles.centered]}>
      {children}
      {form.submitError && <Banner tone="error" icon="alert-circle" message={form.submitError} />}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      {footer}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 420, gap: SPACING.lg, paddingTop: SPACING.lg },
  centered: { justifyContent: 'center' },
});
