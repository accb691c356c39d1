import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../../components/Card';
import {
  CalendarClock,
  CircleCheck,
  ClipboardCheck,
  WifiOff,
  Wrench,
} from '../../components/icons';
import { Row } from '../../components/Row';
import { useServerNow } from '../../hooks/useServerNow';
import { formatCount } from '../../utils/text';
import { formatAge } from '../../utils/time';

function listAttentionItems(summary, now) {
  const { uncheckedCount, newestUncheckedRegistration, silentCount, renewalCount } = summary;
  const { inService } = summary.deviceCounts;
  return [
    uncheckedCount > 0 && {
      row: {
        icon: ClipboardCheck,
        tone: 'warning',
        title: `${formatCount(uncheckedCount, 'install')} not checked`,
        subtitle:
          uncheckedCount > 1
            ? `${newestUncheckedRegistration} and ${uncheckedCount - 1} more`
            : newestUncheckedRegistration,
      },
      route: ['AttentionDevices', { attention: 'unchecked' }],
    },
    silentCount > 0 && {
      row: {
        icon: WifiOff,
        tone: 'error',
        title: `${formatCount(silentCount, 'device')} not reporting`,
        subtitle: 'Silent for over 24 hours',
      },
      route: ['AttentionDevices', { attention: 'silent' }],
    },
    renewalCount > 0 && {
      row: {
        icon: CalendarClock,
        tone: 'warning',
        title: `${formatCount(renewalCount, 'renewal')} due`,
        subtitle: 'Expired, or within 30 days',
      },
      route: ['Renewals'],
    },
    inService > 0 && {
      row: {
        icon: Wrench,
        tone: 'info',
        title: `${formatCount(inService, 'device')} in service`,
        subtitle: `Oldest sent ${formatAge(summary.oldestTicketOpenedAt, now).toLowerCase()}`,
      },
      route: ['AttentionDevices', { attention: 'inService' }],
    },
  ].filter(Boolean);
}

export function AttentionList({ summary }) {
  const navigation = useNavigation();
  const items = listAttentionItems(summary, useServerNow(60_000));
  return (
    <RowGroup>
      {items.map(({ row, route }) => (
        <Row key={row.title} {...row} onPress={() => navigation.navigate(...route)} />
      ))}
      {items.length === 0 && (
        <Row
          icon={CircleCheck}
          tone="success"
          title="All clear"
          subtitle="No unchecked installs, silent devices, renewals or repairs."
        />
      )}
    </RowGroup>
  );
}
