import dayjs from 'dayjs';

/** The date mode of @react-native-community/datetimepicker, as a browser input. */
export function BrowserDatePicker({ value, onValueChange, accessibilityLabel }) {
  function handleChange(event) {
    if (event.target.value) onValueChange(event, dayjs(event.target.value).toDate());
  }
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={dayjs(value).format('YYYY-MM-DD')}
      onChange={handleChange}
    />
  );
}
