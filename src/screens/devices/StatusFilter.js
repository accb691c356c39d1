import { ChipRow, FilterChip } from '../../components/FilterChips';
import { DEVICE_STATUS_LABELS } from '../../constants/labels';
import { useSummary } from '../../hooks/useSummary';

function countDevices({ unassigned, installed, inService, retired }, status) {
  const countsByStatus = { unassigned, installed, in_service: inService, retired };
  return status ? countsByStatus[status] : unassigned + installed + inService + retired;
}

/** An undefined status stands for all devices. */
export function StatusFilter({ selectedStatus, onChange }) {
  const { data: summary } = useSummary();
  return (
    <ChipRow>
      {[undefined, ...Object.keys(DEVICE_STATUS_LABELS)].map((status) => {
        const name = DEVICE_STATUS_LABELS[status] ?? 'All';
        const count = summary && countDevices(summary.deviceCounts, status);
        return (
          <FilterChip
            key={name}
            label={summary ? `${name} ${count.toLocaleString()}` : name}
            isSelected={status === selectedStatus}
            onPress={() => onChange(status)}
          />
        );
      })}
    </ChipRow>
  );
}
