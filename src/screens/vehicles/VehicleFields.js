import { useState } from 'react';

import { Card } from '../../components/Card';
import { CODE_INPUT_PROPS, FormField } from '../../components/FormField';
import { Grid } from '../../components/Grid';
import { ScanLine } from '../../components/icons';
import { requireText, validateRegistration, validateYear } from '../../utils/validation';
import { VehicleTypePicker } from './VehicleTypePicker';
import { VinScanner } from './VinScanner';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false, maxLength: 60 };

export function VehicleFields({ form }) {
  const [isScanningVin, setIsScanningVin] = useState(false);
  return (
    <Card padded>
      <FormField
        {...CODE_INPUT_PROPS}
        form={form}
        name="registration"
        label="Registration"
        validate={validateRegistration}
        maxLength={32}
        nextField="make"
      />
      <VehicleTypePicker control={form.control} />
      <Grid>
        <FormField
          {...NAME_INPUT_PROPS}
          form={form}
          name="make"
          label="Make"
          validate={requireText('Enter the make')}
          nextField="model"
        />
        <FormField
          {...NAME_INPUT_PROPS}
          form={form}
          name="model"
          label="Model"
          validate={requireText('Enter the model')}
          nextField="year"
        />
      </Grid>
      <FormField
        form={form}
        name="year"
        label="Year"
        validate={validateYear}
        inputMode="numeric"
        maxLength={4}
        nextField="chassisNo"
      />
      <FormField
        {...CODE_INPUT_PROPS}
        form={form}
        name="chassisNo"
        label="Chassis no. (optional)"
        maxLength={40}
        nextField="engineNo"
        action={{ icon: ScanLine, label: 'Scan the VIN', onPress: () => setIsScanningVin(true) }}
      />
      <FormField
        {...CODE_INPUT_PROPS}
        form={form}
        name="engineNo"
        label="Engine no. (optional)"
        maxLength={40}
        enterKeyHint="done"
      />
      {isScanningVin && (
        <VinScanner
          onVin={(vin) => form.setValue('chassisNo', vin, { shouldDirty: true })}
          onClose={() => setIsScanningVin(false)}
        />
      )}
    </Card>
  );
}
