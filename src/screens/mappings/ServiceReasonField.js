import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { requireText } from '../../utils/validation';

export function ServiceReasonField({ form, hint }) {
  return (
    <Card padded>
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint={hint}
        validate={requireText('Say what is wrong with the device')}
        maxLength={500}
        enterKeyHint="done"
      />
    </Card>
  );
}
