import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '../../components/Card';
import { Wrench } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { DeviceRow, VehicleRow } from '../../components/recordRows';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { ChangeFooter } from './ChangeFooter';
import { ServiceReasonField } from './ServiceReasonField';
import { useDeviceActions } from './useDeviceActions';

export function FitDeviceForm({ title, vehicle, device, confirmedDevice, onRescan }) {
  const form = useForm({ defaultValues: { reason: '' } });
  const { fitDevice, mappingChange } = useDeviceActions(device, form.formState.isDirty);
  const faultyDevice =
    vehicle.fittedDevice?.serial === device.serial ? undefined : vehicle.fittedDevice;

  const [submit, isSubmitting] = useAsyncHandler(
    form.handleSubmit(({ reason }) =>
      fitDevice(
        vehicle,
        faultyDevice && { expectedVehicleMappingId: faultyDevice.mappingId, serviceReason: reason },
      ),
    ),
  );

  const submitIfConfirmed = useEffectEvent(() => {
    if (confirmedDevice && confirmedDevice.mappingId === device.mapping?.id) {
      submit();
    }
  });
  useEffect(() => submitIfConfirmed(), []);

  return (
    <Screen
      title={title}
      footer={
        <ChangeFooter
          mappingChange={mappingChange}
          label={faultyDevice ? 'Confirm replacement' : 'Confirm fitting'}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ScrollContent>
        <Card>
          <VehicleRow vehicle={vehicle} />
        </Card>
        <SectionHeader
          title="Device to fit"
          action={{ label: 'Scan another', onPress: onRescan }}
        />
        <Card>
          <DeviceRow device={device} />
        </Card>
        {device.mapping && device.mapping.vehicleId !== vehicle.id && (
          <Notice
            tone="warning"
            title={`This takes it off ${device.mapping.vehicle.registration}`}
            message="That vehicle will no longer be tracked."
          />
        )}
        {faultyDevice && (
          <>
            <SectionHeader title="Goes for service" />
            <Card>
              <DeviceRow device={faultyDevice} icon={Wrench} tone="warning" />
            </Card>
            <ServiceReasonField form={form} hint="What is wrong with the old device?" />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
