import dayjs from 'dayjs';
import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { DateDialog } from '../../components/DateDialog';
import { FilterChips } from '../../components/FilterChips';
import {
  Calendar,
  CalendarDays,
  CalendarRange,
  CalendarSearch,
  User,
  Users,
} from '../../components/icons';
import { formatDate } from '../../utils/time';
import { useInstallers } from '../team/useInstallers';

/** Returns the viewer's last `dayCount` days, up to and including `lastDay`. */
function buildPeriod(label, lastDay, dayCount = 1) {
  const end = dayjs(lastDay).startOf('day').add(1, 'day');
  return { label, from: end.subtract(dayCount, 'day').toISOString(), to: end.toISOString() };
}

export function ActivityFilters({ installer, period, onInstallerChange, onPeriodChange }) {
  const installers = useInstallers();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const installerActions = [
    { icon: Users, title: 'All installers', onPress: () => onInstallerChange(null) },
    ...(installers.items ?? []).map((member) => ({
      key: member.id,
      icon: User,
      title: member.name,
      onPress: () => onInstallerChange(member),
    })),
  ];
  const periodActions = [
    { icon: CalendarDays, title: 'Any date', onPress: () => onPeriodChange(null) },
    {
      icon: Calendar,
      title: 'Today',
      onPress: () => onPeriodChange(buildPeriod('Today', dayjs())),
    },
    {
      icon: CalendarRange,
      title: 'Last 7 days',
      onPress: () => onPeriodChange(buildPeriod('Last 7 days', dayjs(), 7)),
    },
    { icon: CalendarSearch, title: 'Pick a day', onPress: () => setIsPickerOpen(true) },
  ];

  const renderChips = (openInstallers, openPeriods) => (
    <FilterChips
      chips={[
        {
          key: 'installer',
          icon: User,
          label: installer?.name ?? 'All installers',
          isSelected: Boolean(installer),
          onPress: openInstallers,
        },
        {
          key: 'period',
          icon: Calendar,
          label: period?.label ?? 'Any date',
          isSelected: Boolean(period),
          onPress: openPeriods,
        },
      ]}
    />
  );

  return (
    <>
      <ActionSheet
        title="Installer"
        actions={installerActions}
        renderTrigger={(openInstallers) => (
          <ActionSheet
            title="Date"
            actions={periodActions}
            renderTrigger={(openPeriods) => renderChips(openInstallers, openPeriods)}
          />
        )}
      />
      {isPickerOpen && (
        <DateDialog
          title="Pick a day"
          value={null}
          onPick={(date) => onPeriodChange(buildPeriod(formatDate(date), date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
