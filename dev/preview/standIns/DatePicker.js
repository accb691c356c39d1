import dayjs from 'dayjs';
import { useState } from 'react';

export function DatePicker({ value, range, onConfirm, onDismiss, renderSheet }) {
  const [selectedDate, setSelectedDate] = useState(() => value || dayjs().format('YYYY-MM-DD'));
  // The input's value is empty while the date is incomplete, and a typed date can be out of range.
  const isValid = selectedDate >= range.min && selectedDate <= range.max;

  return renderSheet({
    onDone: () => (isValid ? onConfirm(selectedDate) : onDismiss()),
    children: (
      <input
        type="date"
        aria-label="Date"
        min={range.min}
        max={range.max}
        value={selectedDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={INPUT_STYLE}
      />
    ),
  });
}

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: 52,
  padding: '0 16px',
  border: '1px solid #9CA3AF',
  borderRadius: 10,
  background: 'none',
  colorScheme: 'light dark',
  font: '16px Inter_400Regular, system-ui, sans-serif',
};
