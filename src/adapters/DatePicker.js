import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getLocalDate } from '../utils/time';

// dayjs parses in local time, whereas `new Date('YYYY-MM-DD')` parses as UTC.
const parseDate = (value) => (value ? dayjs(value).toDate() : new Date());

/**
 * The platform's calendar, open while it is mounted. Dates are "YYYY-MM-DD" strings.
 *
 * @param {object} props
 * @param {string | null} props.value The initial date; today if null.
 * @param {{ min: string, max: string }} props.range The first and last selectable dates.
 * @param {(value: string) => void} props.onConfirm
 * @param {() => void} props.onDismiss Called on Android. On iOS the caller's sheet dismisses.
 * @param {(sheet: { children: any, onDone: () => void }) => any} props.renderSheet iOS only.
 * @param {string} [props.accentColor] iOS only.
 */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <CalendarDialog {...props} /> : <CalendarSheet {...props} />;
}

// The library's Android component resets the selection whenever a callback prop changes.
function CalendarDialog({ value, range: { min, max }, onConfirm, onDismiss }) {
  const handleConfirm = useEffectEvent((date) => onConfirm(getLocalDate(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const [initialDate] = useState(() => parseDate(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate: parseDate(min),
      maximumDate: parseDate(max),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate, min, max]);

  return null;
}

function CalendarSheet({ value, range, onConfirm, renderSheet, accentColor }) {
  const [selectedDate, setSelectedDate] = useState(() => parseDate(value));

  return renderSheet({
    onDone: () => onConfirm(getLocalDate(selectedDate)),
    children: (
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        minimumDate={parseDate(range.min)}
        maximumDate={parseDate(range.max)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={accentColor}
        style={styles.calendar}
      />
    ),
  });
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
