import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { DateDialog } from '../../components/DateDialog';
import { CalendarClock } from '../../components/icons';
import { Row } from '../../components/Row';
import { useColors } from '../../hooks/useColors';
import { formatCalendarDate } from '../../utils/time';
import { requiresExpiry, validateExpiry } from '../../utils/validation';

export function ExpiryRow({ kind, expiresOn, showsErrors, onChange }) {
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const error = showsErrors && validateExpiry(kind, expiresOn);
  const hint = requiresExpiry(kind) ? 'Required' : 'Optional';

  return (
    <>
      <Row
        icon={CalendarClock}
        tone={error ? 'error' : 'neutral'}
        title={expiresOn ? `Expires ${formatCalendarDate(expiresOn)}` : 'Set expiry date'}
        subtitle={
          !expiresOn && (
            <AppText variant="caption" color={error ? colors.error : undefined}>
              {error || hint}
            </AppText>
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateDialog
          title="Expiry date"
          value={expiresOn}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
