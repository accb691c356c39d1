import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import {
  Archive,
  ArrowLeftRight,
  Link,
  Package,
  ScanLine,
  Undo2,
  Wrench,
} from '../../components/icons';
import { OptionCard } from '../../components/OptionCard';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { DeviceRow, VehicleRow } from '../../components/recordRows';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useRecord } from '../../hooks/useRecords';
import { DEVICES } from '../../queries/resources';
import { ChangeFooter } from './ChangeFooter';
import { MoveCard } from './MoveCard';
import { ServiceReasonField } from './ServiceReasonField';
import { TicketCard } from './TicketCard';
import { useDeviceActions } from './useDeviceActions';

const TITLE = 'Change Vehicle';

const OPTIONS_BY_STATUS = {
  installed: [
    {
      operation: 'fit',
      icon: ArrowLeftRight,
      title: 'Move to another vehicle',
      subtitle: 'Pick a vehicle or add one',
      confirmLabel: 'Confirm move',
    },
    {
      operation: 'service',
      icon: Wrench,
      title: 'Send for service',
      subtitle: 'Take it off and open a ticket',
      confirmLabel: 'Confirm service',
    },
    {
      operation: 'remove',
      icon: Package,
      title: 'Remove from vehicle',
      subtitle: 'Put it back in stock',
      confirmLabel: 'Confirm removal',
    },
  ],
  in_service: [
    {
      operation: 'return',
      icon: Undo2,
      title: 'Return from service',
      subtitle: 'Close the ticket and put it in stock',
      confirmLabel: 'Confirm return',
    },
  ],
  unassigned: [
    {
      operation: 'fit',
      icon: Link,
      title: 'Fit to a vehicle',
      subtitle: 'Pick a vehicle or add one',
      confirmLabel: 'Confirm fitting',
    },
  ],
};

/** The vehicle picker returns its choice as the `pickedVehicle` parameter. */
export function ChangeVehicleScreen({ navigation, route }) {
  const query = useRecord(DEVICES, route.params.serial);
  const device = query.data;

  if (!device) {
    return <PlaceholderScreen title={TITLE} query={query} />;
  }
  if (device.status !== 'retired') {
    return (
      <ChangeForm device={device} target={route.params.pickedVehicle} navigation={navigation} />
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Scan another device"
          icon={ScanLine}
          onPress={() => navigation.replace('Scan', { nextScreen: 'ChangeVehicle' })}
        />
      }
    >
      <ScrollContent>
        <CurrentPlacement device={device} />
        <EmptyState
          icon={Archive}
          tone="neutral"
          title="This device is retired"
          message="It can't be fitted to a vehicle again."
          action={{
            label: 'See its history',
            variant: 'secondary',
            onPress: () => navigation.navigate('DeviceHistory', { serial: device.serial }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

function ChangeForm({ device, target, navigation }) {
  const form = useForm({ defaultValues: { reason: '' } });
  const actions = useDeviceActions(device, form.formState.isDirty);
  const [chosenOperation, setChosenOperation] = useState(null);
  const options = OPTIONS_BY_STATUS[device.status];
  const { operation, confirmLabel } =
    options.find((option) => option.operation === chosenOperation) ?? options[0];
  const showsMove = operation === 'fit' && Boolean(target);

  const pickVehicle = () => navigation.navigate('VehiclePicker', { device });
  const confirmChange = {
    fit: () => actions.fitDevice(target),
    service: form.handleSubmit(({ reason }) => actions.sendForService(reason)),
    remove: actions.removeFromVehicle,
    return: actions.returnFromService,
  }[operation];
  const buttonProps =
    operation === 'fit' && !target
      ? { label: 'Pick a vehicle', onPress: pickVehicle }
      : { label: confirmLabel, onPress: confirmChange };

  return (
    <Screen
      title={TITLE}
      footer={<ChangeFooter mappingChange={actions.mappingChange} {...buttonProps} />}
    >
      <ScrollContent>
        <CurrentPlacement device={device} hidesVehicle={showsMove} />
        <SectionHeader title="What are you doing with it?" />
        {options.map((option) => (
          <OptionCard
            key={option.operation}
            icon={option.icon}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.operation === operation}
            onPress={() => setChosenOperation(option.operation)}
          />
        ))}
        {operation === 'service' && (
          <ServiceReasonField form={form} hint="This goes on the service ticket." />
        )}
        {showsMove && (
          <>
            <SectionHeader title="Move" action={{ label: 'Change', onPress: pickVehicle }} />
            <MoveCard from={device.mapping?.vehicle} to={target} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function CurrentPlacement({ device, hidesVehicle }) {
  return (
    <>
      <RowGroup>
        <DeviceRow device={device} />
        {device.mapping && !hidesVehicle && <VehicleRow vehicle={device.mapping.vehicle} />}
      </RowGroup>
      {device.ticket && <TicketCard ticket={device.ticket} />}
    </>
  );
}
