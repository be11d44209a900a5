import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { createInputFrameStyle } from '../../../components/inputFrame';
import { Label } from '../../../components/Label';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useOverlays } from '../../../hooks/useOverlays';
import { formatCalendarDate, formatIsoDate } from '../../../lib/formatting';
import { DateSheet } from './DateSheet';

/** Edits `value`, a YYYY-MM-DD calendar day or null, with the platform's date picker. */
export function DateField({ value, onChange }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const { openSheet } = useOverlays();
  // Android shows a dialog while the picker is mounted, and resets it whenever a handler changes.
  const [dialogProps, setDialogProps] = useState(null);
  const label = t('setlists.details.date');
  const valueText = value
    ? formatCalendarDate(value, i18n.language, { isYearRequired: true })
    : t('setlists.details.noDate');

  function handleResult(date) {
    setDialogProps(null);
    if (date) onChange(formatIsoDate(date));
  }

  async function pickDate() {
    const initialDate = value ? dayjs(value).toDate() : new Date();
    if (Platform.OS === 'android') {
      setDialogProps({
        value: initialDate,
        onValueChange: (event, date) => handleResult(date),
        onDismiss: () => handleResult(null),
      });
    } else {
      handleResult(await openSheet(DateSheet, { initialDate }));
    }
  }

  return (
    <View style={styles.field}>
      <Label aria-hidden>{label}</Label>
      <View style={styles.frame}>
        <Touchable aria-label={`${label}: ${valueText}`} style={styles.button} onPress={pickDate}>
          <Icon name="calendar-outline" size={20} color="accent" />
          <AppText color={value ? 'textPrimary' : 'textTertiary'} style={styles.value}>
            {valueText}
          </AppText>
        </Touchable>
        {value !== null && (
          <IconButton
            variant="plain"
            icon="close-circle"
            iconSize={20}
            color="textTertiary"
            label={t('setlists.details.clearDate')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {dialogProps && (
        <DateTimePicker
          mode="date"
          accessibilityLabel={t('setlists.details.calendar')}
          {...dialogProps}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  frame: createInputFrameStyle(colors),
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 46,
    paddingLeft: 14,
  },
  value: { flex: 1, fontSize: 16 },
}));
