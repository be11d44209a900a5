import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { formatDateAndVenue } from '../../../lib/formatting';
import { DateField } from './DateField';

/** The name, date, venue and notes of `form`. Until `isExpanded`, one row summarizes them. */
export function DetailsForm({ form, isExpanded, onExpand }) {
  const { t, i18n } = useTranslation();

  if (!isExpanded) {
    return (
      <RowGroup>
        <ListRow
          aria-label={t('setlists.details.show')}
          title={form.values.name}
          subtitle={formatDateAndVenue(form.values, i18n.language) || t('setlists.details.hint')}
          trailing={<Icon name="pencil" size={18} color="accent" />}
          onPress={onExpand}
        />
      </RowGroup>
    );
  }

  return (
    <View style={styles.fields}>
      <TextField
        label={t('setlists.details.name')}
        placeholder={t('setlists.details.namePlaceholder')}
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
      <DateField value={form.values.date} onChange={(date) => form.setValue('date', date)} />
      <TextField
        label={t('setlists.details.venue')}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.getFieldProps('venue')}
      />
      <TextField
        multiline
        label={t('setlists.details.notes')}
        placeholder={t('setlists.details.notesPlaceholder')}
        inputStyle={styles.notes}
        {...form.getFieldProps('notes')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingBottom: SPACING.sm },
  notes: { minHeight: 68, maxHeight: 160 },
});
