import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { requireText } from '../../utils/validation';

export function ServiceReasonField(fieldProps) {
  return (
    <Card padded>
      <FormField
        {...fieldProps}
        name="reason"
        label="Reason"
        validate={requireText('Say what is wrong with the device')}
        maxLength={500}
        enterKeyHint="done"
      />
    </Card>
  );
}
