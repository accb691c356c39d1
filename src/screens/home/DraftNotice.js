import { useStore } from 'zustand';

import { Pencil } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useWorkspace } from '../../context/workspace';
import { normalizeCode } from '../../utils/serials';
import { joinDetails } from '../../utils/text';

export function DraftNotice({ onPress }) {
  const draft = useStore(useWorkspace().draftsStore, (state) => state.vehicleDraft);
  if (!draft) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon={Pencil}
      title="Finish adding a vehicle"
      message={joinDetails(normalizeCode(draft.details.registration), draft.customer.name)}
      onPress={onPress}
    />
  );
}
