import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { useServices } from '../../../contexts/ServicesContext';
import { useTheme } from '../../../contexts/ThemeContext';

/** The inline calendar of iOS. Closes with the chosen Date. */
export function DateSheet({ initialDate, closeSheet }) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={t('setlists.details.date')}
      footer={
        <SheetActions
          submitLabel={t('common.done')}
          onSubmit={() => closeSheet(date)}
          onCancel={closeSheet}
        />
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        accessibilityLabel={t('setlists.details.calendar')}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        value={date}
        style={styles.calendar}
        onValueChange={(event, pickedDate) => setDate(pickedDate)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
