import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { PackagePlus, ScanLine } from '../../components/icons';
import { Inline } from '../../components/Inline';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { FIXED_COLORS } from '../../constants/theme';
import { useWorkspace } from '../../context/workspace';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { describeError, ignoreNotFound } from '../../utils/errors';
import { requireText } from '../../utils/validation';
import { SerialScanner } from './SerialScanner';

export function AddStockScreen() {
  const form = useForm({ defaultValues: { model: '' } });
  const [model, setModel] = useState(null);
  const startScanning = form.handleSubmit((values) => setModel(values.model.trim()));

  if (model) {
    return <StockScanner model={model} onBack={() => setModel(null)} />;
  }
  return (
    <Screen
      title="Add stock"
      footer={
        <Button label="Start scanning" icon={ScanLine} needsConnection onPress={startScanning} />
      }
    >
      <ScrollContent>
        <Card padded>
          <AppText variant="heading">Which model is in the boxes?</AppText>
          <FormField
            form={form}
            name="model"
            label="Device model"
            hint="Every box that you scan next is added as this model."
            validate={requireText('Enter the model, such as FMB920')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={60}
            enterKeyHint="go"
            onSubmitEditing={startScanning}
          />
        </Card>
        <Notice
          tone="info"
          title="Scan the IMEI code"
          message="Where a box has several codes, cover the others. Trackers report under their IMEI."
        />
      </ScrollContent>
    </Screen>
  );
}

function StockScanner({ model, onBack }) {
  const { api, queryClient } = useWorkspace();
  const [addedCount, setAddedCount] = useState(0);
  useHardwareBack(onBack);

  async function addDevice([serial]) {
    try {
      if (await api.getDevice(serial).catch(ignoreNotFound)) {
        return { tone: 'info', title: 'Already in your stock', message: serial };
      }
      await api.createDevice({ serial, model });
    } catch (error) {
      return { tone: 'error', title: `${serial} was not added`, message: describeError(error) };
    }
    setAddedCount((count) => count + 1);
    queryClient.invalidateQueries();
    return { tone: 'success', title: `Added ${serial}`, message: 'Scan the next box.' };
  }

  return (
    <Screen
      title="Add stock"
      hasDarkHeader
      onBack={onBack}
      headerContent={
        <Inline spread>
          <AppText variant="strong" color={FIXED_COLORS.white}>
            {model}
          </AppText>
          <Badge tone="success" icon={PackagePlus} label={`${addedCount} added`} />
        </Inline>
      }
    >
      <SerialScanner onSerials={addDevice} submitLabel="Add" heading="Scan one box after another" />
    </Screen>
  );
}
