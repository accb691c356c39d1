import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SyncBadge } from '../../components/statusBadges';
import { SPACING } from '../../constants/theme';
import { useConfirm } from '../../context/confirmation';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { getDependents, isCreate } from '../../sync/actionOrder';
import { describeError } from '../../utils/errors';
import { joinDetails, joinWords } from '../../utils/text';
import { describeAction } from './describeAction';

const ADOPT_LABELS = {
  customer_exists: 'Use existing customer',
  vehicle_exists: 'Use existing vehicle',
};

function nameAction(action) {
  return `${describeAction(action).title} (${action.display.subject})`;
}

/** Returns the button label and the route of the screen that can correct a refused action. */
function getCorrection({ type, recordId, display, failure }) {
  const isVehicle = type === 'createVehicle' || type === 'updateVehicle';
  const hasLostCustomer =
    failure.code === 'customer_inactive' ||
    (type === 'createVehicle' && failure.code === 'not_found');
  if (isVehicle && hasLostCustomer) {
    return {
      label: 'Pick another customer',
      route: ['TransferVehicle', { vehicleId: recordId, registration: display.subject }],
    };
  }
  if (!failure.isRefusal || failure.code === 'not_found') {
    return null;
  }
  if (isVehicle) {
    return { label: 'Edit vehicle', route: ['EditVehicle', { vehicleId: recordId }] };
  }
  return type.endsWith('Customer')
    ? { label: 'Edit customer', route: ['EditCustomer', { customerId: recordId }] }
    : null;
}

export function FailedAction({ action }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { queue, draftsStore } = useWorkspace();
  const dependents = getDependents(usePendingActions(), action);
  const { icon, title, noun } = describeAction(action);
  const { failure, display, attempts } = action;
  const adoptLabel = isCreate(action) && ADOPT_LABELS[failure.code];
  const correction = getCorrection(action);

  async function adoptExistingRecord() {
    await queue.adoptExistingRecord(action);
    draftsStore.getState().repointDraftCustomer(action.recordId, failure.details.customerId);
  }

  async function discardAction() {
    const message =
      dependents.length > 0
        ? `This also discards ${joinWords(dependents.map(nameAction))}.`
        : `The ${noun} will be removed from this phone.`;
    if (
      await confirm({ title: `Discard “${nameAction(action)}”?`, message, confirmLabel: 'Discard' })
    ) {
      await queue.discard(action);
    }
  }

  return (
    <Card>
      <Row
        icon={icon}
        tone="error"
        title={title}
        subtitle={joinDetails(display.subject, attempts > 1 && `tried ${attempts} times`)}
        badge={<SyncBadge state="failed" />}
      />
      <View style={styles.body}>
        <AppText secondary>
          {describeError(failure).replace(/\.?$/, '.')} The {noun} is still saved on this phone.
        </AppText>
        {adoptLabel && <Button label={adoptLabel} onPress={adoptExistingRecord} />}
        {correction && (
          <Button
            label={correction.label}
            variant={adoptLabel ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate(...correction.route)}
          />
        )}
        <ButtonRow
          even
          secondary={<Button label="Discard" variant="secondary" onPress={discardAction} />}
          primary={
            <Button
              label="Retry"
              variant={correction ? 'secondary' : 'primary'}
              onPress={() => queue.retry(action)}
            />
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACING.md, padding: SPACING.md, paddingTop: 0 } });
