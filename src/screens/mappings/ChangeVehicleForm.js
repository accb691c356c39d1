import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { RowGroup } from '../../components/Card';
import { ArrowLeftRight, Link, Package, Undo2, Wrench } from '../../components/icons';
import { RadioGroup } from '../../components/RadioGroup';
import { DeviceRow, VehicleRow } from '../../components/recordRows';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { ChangeFooter } from './ChangeFooter';
import { MoveCard } from './MoveCard';
import { ServiceReasonField } from './ServiceReasonField';
import { TicketCard } from './TicketCard';
import { useDeviceActions } from './useDeviceActions';

const OPTIONS_BY_STATUS = {
  installed: [
    {
      value: 'fit',
      icon: ArrowLeftRight,
      title: 'Move to another vehicle',
      subtitle: 'Pick a vehicle or add one',
      confirmLabel: 'Confirm move',
    },
    {
      value: 'service',
      icon: Wrench,
      title: 'Send for service',
      subtitle: 'Take it off and open a ticket',
      confirmLabel: 'Confirm service',
    },
    {
      value: 'remove',
      icon: Package,
      title: 'Remove from vehicle',
      subtitle: 'Put it back in stock',
      confirmLabel: 'Confirm removal',
    },
  ],
  in_service: [
    {
      value: 'return',
      icon: Undo2,
      title: 'Return from service',
      subtitle: 'Close the ticket and put it in stock',
      confirmLabel: 'Confirm return',
    },
  ],
  unassigned: [
    {
      value: 'fit',
      icon: Link,
      title: 'Fit to a vehicle',
      subtitle: 'Pick a vehicle or add one',
      confirmLabel: 'Confirm fitting',
    },
  ],
};

/** `target` is the vehicle that the device is to go into, once it has been picked. */
export function ChangeVehicleForm({ title, device, target }) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { reason: '' } });
  const actions = useDeviceActions(device, form.formState.isDirty);
  const [chosenOperation, setChosenOperation] = useState(null);
  const options = OPTIONS_BY_STATUS[device.status];
  const { value: operation, confirmLabel } =
    options.find((option) => option.value === chosenOperation) ?? options[0];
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
      title={title}
      footer={<ChangeFooter mappingChange={actions.mappingChange} {...buttonProps} />}
    >
      <ScrollContent>
        <RowGroup>
          <DeviceRow device={device} />
          {device.mapping && !showsMove && <VehicleRow vehicle={device.mapping.vehicle} />}
        </RowGroup>
        {device.ticket && <TicketCard ticket={device.ticket} />}
        <RadioGroup
          label="What are you doing with it?"
          options={options}
          selectedValue={operation}
          onChange={setChosenOperation}
        />
        {operation === 'service' && (
          <ServiceReasonField autoFocus form={form} hint="This goes on the service ticket." />
        )}
        {showsMove && (
          <>
            <SectionHeader
              title="Move"
              action={{ label: 'Change', 'aria-label': 'Change the vehicle', onPress: pickVehicle }}
            />
            <MoveCard from={device.mapping?.vehicle} to={target} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
