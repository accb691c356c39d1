import { FIXED_COLORS } from '../constants/theme';
import { useAdapters } from '../context/services';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { Button } from './Button';
import { Sheet } from './Sheet';

// The server refuses an expiry date outside this range.
const DATE_RANGE = { min: '1980-01-01', max: '2199-12-31' };

/** The phone's date picker, open for as long as it is mounted. Dates are YYYY-MM-DD. */
export function DateDialog({ title, value, onPick, onClose }) {
  const { DatePicker } = useAdapters();
  const [pickDate] = useAsyncHandler(onPick);
  return (
    <DatePicker
      value={value}
      range={DATE_RANGE}
      accentColor={FIXED_COLORS.brand}
      onDismiss={onClose}
      onConfirm={(date) => {
        onClose();
        pickDate(date);
      }}
      renderSheet={({ children, onDone }) => (
        <Sheet
          title={title}
          onClose={onClose}
          footer={<Button label="Set date" onPress={onDone} />}
        >
          {children}
        </Sheet>
      )}
    />
  );
}
