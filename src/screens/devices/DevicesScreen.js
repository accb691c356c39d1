import { useState } from 'react';

import { DeviceListItem } from '../../components/DeviceListItem';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Cpu, ScanBarcode, ScanLine } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { DEVICE_STATUS_LABELS } from '../../constants/labels';
import { useRecordList } from '../../hooks/useRecords';
import { useSearchText } from '../../hooks/useSearchText';
import { DEVICES } from '../../queries/resources';
import { StatusFilter } from './StatusFilter';

export function DevicesScreen({ navigation }) {
  const [status, setStatus] = useState(undefined);
  const { text, setText, search } = useSearchText();
  const list = useRecordList(DEVICES, { search, status });
  const statusName = DEVICE_STATUS_LABELS[status]?.toLowerCase();
  const hasNoDevices = list.items?.length === 0 && !status && !search && !text;
  const scanAction = { label: 'Scan', icon: ScanLine, onPress: () => navigation.navigate('Scan') };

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
      {!hasNoDevices && <StatusFilter selectedStatus={status} onChange={setStatus} />}
      <PagedList
        list={list}
        search={search}
        noMatchMessage={status && `Only devices that are ${statusName} were searched.`}
        renderItem={(device) => <DeviceListItem device={device} />}
        emptyState={
          status ? (
            <EmptyState
              icon={Cpu}
              tone="neutral"
              title={`No devices are ${statusName}`}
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
