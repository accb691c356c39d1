import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { BellOff, CircleCheck, DOCUMENT_KIND_ICONS } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { PlateRow } from '../../components/recordRows';
import { Screen } from '../../components/Screen';
import { ExpiryBadge } from '../../components/statusBadges';
import { DOCUMENT_KIND_LABELS } from '../../constants/labels';
import { useAdapters } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import { usePagedList } from '../../hooks/usePagedList';
import { useReminderPermission } from '../../hooks/useReminders';
import { joinDetails } from '../../utils/text';
import { formatCalendarDate, getLocalDate } from '../../utils/time';

export function RenewalsScreen({ navigation }) {
  const { links } = useAdapters();
  const { api } = useWorkspace();
  const list = usePagedList(['renewals'], (params) =>
    api.listRenewals({ ...params, today: getLocalDate() }),
  );
  const { data: permission } = useReminderPermission();

  return (
    <Screen title="Renewals due">
      <PagedList
        list={list}
        getKey={(renewal) => renewal.documentId}
        header={
          permission?.granted === false ? (
            <Notice
              tone="info"
              icon={BellOff}
              title="Reminders are off"
              message="Allow notifications to be told before a document expires."
              action={{ label: 'Settings', onPress: links.openSettings }}
            />
          ) : null
        }
        renderItem={({ kind, expiresOn, vehicleId, registration, customerName }) => (
          <Card>
            <PlateRow
              icon={DOCUMENT_KIND_ICONS[kind]}
              registration={registration}
              subtitle={`${joinDetails(DOCUMENT_KIND_LABELS[kind], formatCalendarDate(expiresOn))}\n${customerName}`}
              badge={<ExpiryBadge expiresOn={expiresOn} />}
              onPress={() => navigation.navigate('VehicleDetail', { vehicleId })}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing is due"
            message="No document expires in the next 30 days."
          />
        }
      />
    </Screen>
  );
}
