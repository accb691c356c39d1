import dayjs from 'dayjs';
import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { DateDialog } from '../../components/DateDialog';
import { ChipRow, FilterChip } from '../../components/FilterChips';
import {
  Calendar,
  CalendarDays,
  CalendarRange,
  CalendarSearch,
  User,
  Users,
} from '../../components/icons';
import { formatCalendarDate } from '../../utils/time';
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

  return (
    <>
      <ChipRow>
        <FilterMenu
          title="Installer"
          icon={User}
          selection={installer?.name}
          actions={installerActions}
        />
        <FilterMenu
          title="Date"
          icon={Calendar}
          selection={period?.label}
          actions={periodActions}
        />
      </ChipRow>
      {isPickerOpen && (
        <DateDialog
          title="Pick a day"
          value={null}
          onPick={(date) => onPeriodChange(buildPeriod(formatCalendarDate(date), date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** A chip that opens its choices. The first of `actions` clears the filter. */
function FilterMenu({ title, icon, selection, actions }) {
  return (
    <ActionSheet
      title={title}
      actions={actions}
      renderTrigger={(open) => (
        <FilterChip
          icon={icon}
          label={selection ?? actions[0].title}
          isSelected={Boolean(selection)}
          onPress={open}
        />
      )}
    />
  );
}
