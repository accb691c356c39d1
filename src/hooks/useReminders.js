import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/services';
import { useWorkspace } from '../context/workspace';
import { subscribeToForeground } from '../utils/appState';
import { buildReminders } from '../utils/reminders';
import { getLocalDate } from '../utils/time';

/** Returns the query for the notification permission, which `useReminders` keeps current. */
export function useReminderPermission() {
  const { reminders } = useServices().adapters;
  return useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.getPermission(),
    gcTime: 0,
  });
}

/** Keeps the phone's reminders in step with the dealer's documents, and opens a tapped one. */
export function useReminders() {
  const navigation = useNavigation();
  const { adapters, reportError } = useServices();
  const { reminders } = adapters;
  const { api } = useWorkspace();
  const { data: permission, refetch: refetchPermission } = useReminderPermission();
  const { data: calendar } = useQuery({
    queryKey: ['renewalCalendar'],
    queryFn: () => api.getRenewalCalendar(getLocalDate()),
  });

  const isGranted = permission?.granted;
  const shouldAsk = calendar?.days.length > 0 && !isGranted && permission?.canAskAgain;

  useEffect(() => subscribeToForeground(refetchPermission), [refetchPermission]);

  useEffect(() => {
    if (shouldAsk) {
      reminders.requestPermission().then(() => refetchPermission(), reportError);
    }
  }, [shouldAsk, reminders, refetchPermission, reportError]);

  useEffect(() => {
    if (!isGranted || !calendar) {
      return undefined;
    }
    const scheduleReminders = () =>
      reminders.replaceAll(buildReminders(calendar.days)).catch(reportError);
    scheduleReminders();
    // The soonest reminders also depend on the date and the time zone.
    return subscribeToForeground(scheduleReminders);
  }, [isGranted, calendar, reminders, reportError]);

  useEffect(
    () =>
      reminders.subscribeToTaps(({ vehicleId }) =>
        vehicleId
          ? navigation.navigate('VehicleDetail', { vehicleId })
          : navigation.navigate('Renewals'),
      ),
    [reminders, navigation],
  );
}
