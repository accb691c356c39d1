import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Pencil } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { normalizeCode } from '../../utils/serials';

export function ResumePrompt({ draft, onResume, onDiscard }) {
  const vehicleName = normalizeCode(draft.details.registration) || 'a vehicle';
  return (
    <Screen
      title="Add Vehicle"
      footer={
        <ButtonRow
          even
          secondary={<Button label="Discard it" variant="secondary" onPress={onDiscard} />}
          primary={<Button label="Continue" onPress={onResume} />}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon={Pencil}
          tone="info"
          title="You have an unfinished vehicle"
          message={`You were adding ${vehicleName} for ${draft.customer.name}.`}
        />
      </ScrollContent>
    </Screen>
  );
}
