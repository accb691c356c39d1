import { DeviceListItem } from '../../components/DeviceListItem';
import { EmptyState } from '../../components/EmptyState';
import { CircleCheck } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useRecordList } from '../../hooks/useRecords';
import { DEVICES } from '../../queries/resources';

const LISTS = {
  unchecked: {
    title: 'Installs not checked',
    filters: { attention: 'unchecked' },
    emptyMessage: 'Every install has passed its check.',
  },
  silent: {
    title: 'Not reporting',
    filters: { attention: 'silent' },
    emptyMessage: 'Every installed device has reported in the last 24 hours.',
  },
  inService: {
    title: 'Devices in service',
    filters: { status: 'in_service' },
    emptyMessage: 'No device is away for service.',
  },
};

export function AttentionDevicesScreen({ route }) {
  const { title, filters, emptyMessage } = LISTS[route.params.attention];
  const list = useRecordList(DEVICES, filters);
  return (
    <Screen title={title}>
      <PagedList
        list={list}
        renderItem={(device) => <DeviceListItem device={device} />}
        emptyState={
          <EmptyState icon={CircleCheck} tone="success" title="All clear" message={emptyMessage} />
        }
      />
    </Screen>
  );
}
