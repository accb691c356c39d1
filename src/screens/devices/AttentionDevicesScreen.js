import { DeviceListItem } from '../../components/DeviceListItem';
import { EmptyState } from '../../components/EmptyState';
import { CircleCheck } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useRecordList } from '../../hooks/useRecords';
import { DEVICES } from '../../queries/resources';

const TEXTS = {
  unchecked: { title: 'Installs not checked', allClear: 'Every install has passed its check.' },
  silent: {
    title: 'Not reporting',
    allClear: 'Every installed device has reported in the last 24 hours.',
  },
};

export function AttentionDevicesScreen({ route }) {
  const { attention } = route.params;
  const list = useRecordList(DEVICES, { attention });
  return (
    <Screen title={TEXTS[attention].title}>
      <PagedList
        list={list}
        renderItem={(device) => <DeviceListItem device={device} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="All clear"
            message={TEXTS[attention].allClear}
          />
        }
      />
    </Screen>
  );
}
