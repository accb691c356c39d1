import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { X } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { FIXED_COLORS } from '../../constants/theme';
import { useWorkspace } from '../../context/workspace';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { CustomerListScreen } from '../accounts/CustomerListScreen';
import { usePickedCustomer } from '../accounts/usePickedCustomer';
import { DeviceScanner } from '../scan/DeviceScanner';
import { refuseUnlessUnassigned } from '../scan/refuseUnlessUnassigned';
import { DetailsStep } from './DetailsStep';
import { DocumentsStep } from './DocumentsStep';
import { ResumePrompt } from './ResumePrompt';
import { getFirstOpenStep, STEPS, useVehicleDraft } from './useVehicleDraft';

const STEP_LABELS = ['Pick the customer', 'Scan the device', 'Vehicle details', 'Documents'];

/** The route can give a `customer`, a `device` and a `template` of details to start from. */
export function AddVehicleScreen(props) {
  const { vehicleDraft, saveVehicleDraft } = useWorkspace().draftsStore.getState();
  // An unfinished vehicle may be another customer's, so it is never resumed unasked.
  const [unfinishedDraft, setUnfinishedDraft] = useState(
    props.route.params.resumesDraft ? null : vehicleDraft,
  );

  function discardUnfinishedDraft() {
    saveVehicleDraft(null);
    setUnfinishedDraft(null);
  }

  if (unfinishedDraft) {
    return (
      <ResumePrompt
        draft={unfinishedDraft}
        onResume={() => setUnfinishedDraft(null)}
        onDiscard={discardUnfinishedDraft}
      />
    );
  }
  return <Wizard {...props} />;
}

function Wizard({ navigation, route }) {
  const vehicleDraft = useVehicleDraft(route.params);
  const { draft, isStored, updateDraft, closeDraft } = vehicleDraft;
  const allowLeaving = useLeaveGuard(isStored, closeDraft);
  const { step } = draft;

  const goToPreviousStep = () => updateDraft({ step: step - 1 });
  const canStepBack = isStored && step > STEPS.customer;
  useHardwareBack(goToPreviousStep, canStepBack);

  function pickCustomer({ id, name }) {
    const customer = { id, name };
    updateDraft({ customer, step: getFirstOpenStep({ ...draft, customer }) });
  }

  const openNewCustomer = usePickedCustomer(pickCustomer);

  function replaceScreen(screenName, params) {
    allowLeaving();
    navigation.replace(screenName, params);
  }

  const screenProps = {
    title: 'Add Vehicle',
    onBack: canStepBack ? goToPreviousStep : undefined,
    actions: canStepBack && <IconButton icon={X} label="Close" onPress={navigation.goBack} />,
    headerContent: (
      <SegmentedProgress
        label={STEP_LABELS[step - 1]}
        value={`Step ${step} of ${STEP_LABELS.length}`}
        segmentColors={STEP_LABELS.map((_, index) =>
          index < step ? FIXED_COLORS.white : FIXED_COLORS.trackOnDark,
        )}
      />
    ),
  };

  switch (step) {
    case STEPS.customer:
      return (
        <CustomerListScreen
          {...screenProps}
          requiresActive
          onSelect={pickCustomer}
          onCreate={openNewCustomer}
        />
      );
    case STEPS.device:
      return (
        <Screen {...screenProps}>
          <DeviceScanner
            acceptsUnverified
            initialNotice={
              draft.device && {
                tone: 'info',
                title: 'Already scanned',
                message: draft.device.serial,
                action: { label: 'Keep it', onPress: () => updateDraft({ step: STEPS.details }) },
              }
            }
            getRefusal={refuseUnlessUnassigned}
            onDevice={(device) => updateDraft({ device, step: STEPS.details })}
          />
        </Screen>
      );
    case STEPS.details:
      return <DetailsStep screenProps={screenProps} draft={draft} updateDraft={updateDraft} />;
    default:
      return (
        <DocumentsStep
          screenProps={screenProps}
          vehicleDraft={vehicleDraft}
          onLeave={replaceScreen}
        />
      );
  }
}
