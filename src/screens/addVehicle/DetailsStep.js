import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/Card';
import { Building2 } from '../../components/icons';
import { DeviceRow } from '../../components/recordRows';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ConnectionBadge } from '../../components/statusBadges';
import { useLiveSnapshot } from '../../hooks/useLiveSnapshot';
import { joinDetails } from '../../utils/text';
import { VehicleFields } from '../vehicles/VehicleFields';
import { STEPS } from './useVehicleDraft';

export function DetailsStep({ screenProps, draft, updateDraft }) {
  const form = useForm({ defaultValues: draft.details });
  const saveDetails = useEffectEvent((details) => updateDraft({ details }));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDetails({ ...values }),
      }),
    [form],
  );

  return (
    <Screen
      {...screenProps}
      footer={
        <ButtonRow
          secondary={
            <Button
              label="Back"
              variant="secondary"
              onPress={() => updateDraft({ step: STEPS.device })}
            />
          }
          primary={
            <Button
              label="Next: documents"
              onPress={form.handleSubmit(() => updateDraft({ step: STEPS.documents }))}
            />
          }
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <Row
            icon={Building2}
            title={draft.customer.name}
            subtitle="Customer"
            minTextWidth={110}
            badge={
              <Button
                label="Change"
                aria-label="Change customer"
                variant="link"
                onPress={() => updateDraft({ step: STEPS.customer })}
              />
            }
          />
          {draft.device.id ? (
            <ScannedDeviceRow device={draft.device} />
          ) : (
            <DeviceRow device={draft.device} />
          )}
        </RowGroup>
        <VehicleFields form={form} />
      </ScrollContent>
    </Screen>
  );
}

function ScannedDeviceRow({ device }) {
  const { snapshot, status } = useLiveSnapshot(device.serial);
  return (
    <DeviceRow
      device={device}
      subtitle={joinDetails(
        device.model,
        device.mapping && `moves from ${device.mapping.vehicle.registration}`,
      )}
      badge={
        <ConnectionBadge
          receivedAt={snapshot?.receivedAt ?? device.lastSeenAt}
          isLive={status === 'live'}
        />
      }
    />
  );
}
