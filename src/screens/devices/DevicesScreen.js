import { useState } from 'react';

import { DeviceListItem } from '../../components/DeviceListItem';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { FloatingButton } from '../../components/FloatingButton';
import { Cpu, ScanBarcode, ScanLine } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { DEVICE_STATUS_LABELS } from '../../constants/labels';
import { useRecordList } from '../../hooks/useRecords';
import { useSearchText } from '../../hooks/useSearchText';
import { useSummary } from '../../hooks/useSummary';
import { DEVICES } from '../../queries/resources';

const FILTERS = [
  {
    key: 'all',
    label: 'All',
    getCount: ({ deviceCounts }) => Object.values(deviceCounts).reduce((sum, count) => sum + count),
  },
  {
    key: 'unassigned',
    status: 'unassigned',
    getCount: ({ deviceCounts }) => deviceCounts.unassigned,
  },
  { key: 'installed', status: 'installed', getCount: ({ deviceCounts }) => deviceCounts.installed },
  {
    key: 'in_service',
    status: 'in_service',
    getCount: ({ deviceCounts }) => deviceCounts.inService,
  },
  { key: 'retired', status: 'retired', getCount: ({ deviceCounts }) => deviceCounts.retired },
];

export function DevicesScreen({ navigation, route }) {
  const [status, setStatus] = useState(route.params.status);
  const { text, setText, search } = useSearchText();
  const list = useRecordList(DEVICES, { search, status });
  const { data: summary } = useSummary();
  const hasNoDevices = list.items?.length === 0 && !status && !search && !text;
  const scanAction = { label: 'Scan', icon: ScanLine, onPress: () => navigation.navigate('Scan') };

  const chips = FILTERS.map((filter) => ({
    key: filter.key,
    label: [
      filter.label ?? DEVICE_STATUS_LABELS[filter.status],
      summary && filter.getCount(summary).toLocaleString(),
    ]
      .join(' ')
      .trim(),
    isSelected: filter.status === status,
    onPress: () => setStatus(filter.status),
  }));

  return (
    <Screen
      title="Devices"
      headerContent={
        !hasNoDevices && (
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder="Search serial or registration"
          />
        )
      }
    >
      {!hasNoDevices && <FilterChips chips={chips} />}
      <PagedList
        list={list}
        search={search}
        renderItem={(device) => <DeviceListItem device={device} />}
        emptyState={
          status ? (
            <EmptyState
              icon={Cpu}
              tone="neutral"
              title={`No devices are ${DEVICE_STATUS_LABELS[status].toLowerCase()}`}
              message="Choose another status to see the rest."
            />
          ) : (
            <EmptyState
              icon={ScanBarcode}
              title="No devices yet — scan one"
              message="Devices registered to your dealer appear here with their status."
              action={scanAction}
            />
          )
        }
      />
      {!hasNoDevices && <FloatingButton {...scanAction} />}
    </Screen>
  );
}
