import dayjs from 'dayjs';
import { formatIsoDate } from '../../src/lib/formatting';

/** The date mode of @react-native-community/datetimepicker, as a browser input. */
export function BrowserDatePicker({ value, onValueChange, accessibilityLabel, themeVariant }) {
  function handleChange(event) {
    if (event.target.validity.valid) onValueChange(event, dayjs(event.target.value).toDate());
  }
  return (
    <input
      required
      type="date"
      min="1900-01-01"
      max="9999-12-31"
      aria-label={accessibilityLabel}
      defaultValue={formatIsoDate(value)}
      style={{ colorScheme: themeVariant }}
      onChange={handleChange}
    />
  );
}
