import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import {
  Camera,
  CircleCheck,
  CircleX,
  Cpu,
  FileText,
  ListChecks,
  Mail,
  SearchX,
  Truck,
  User,
  Users,
  Wrench,
} from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { useWorkspace } from '../../context/workspace';
import { usePagedList } from '../../hooks/usePagedList';
import { joinDetails } from '../../utils/text';
import { formatClock, formatDay } from '../../utils/time';
import { ActivityFilters } from './ActivityFilters';
import { describeActivity, getActivityRoute } from './describeActivity';

// Keyed by an action, or by the first word of its name.
const APPEARANCES = {
  check_passed: { icon: CircleCheck, tone: 'success' },
  check_failed: { icon: CircleX, tone: 'error' },
  device_sent_for_service: { icon: Wrench, tone: 'warning' },
  device: { icon: Cpu, tone: 'info' },
  customer: { icon: User },
  vehicle: { icon: Truck },
  document: { icon: FileText },
  photo: { icon: Camera },
  certificate: { icon: Mail },
  installer: { icon: Users },
};

export function ActivityLogScreen({ navigation }) {
  const { api } = useWorkspace();
  const [installer, setInstaller] = useState(null);
  const [period, setPeriod] = useState(null);
  const filters = { installerId: installer?.id, from: period?.from, to: period?.to };
  const list = usePagedList(['activity', filters], api.listActivity, filters);

  function renderEntry(entry, index) {
    const day = formatDay(entry.createdAt);
    const route = getActivityRoute(entry);
    return (
      <View style={styles.entry}>
        {(index === 0 || day !== formatDay(list.items[index - 1].createdAt)) && (
          <SectionHeader title={day} />
        )}
        <Card>
          <Row
            {...(APPEARANCES[entry.action] ?? APPEARANCES[entry.action.split('_')[0]])}
            title={describeActivity(entry)}
            subtitle={joinDetails(entry.installerName, formatClock(entry.createdAt))}
            onPress={route && (() => navigation.navigate(...route))}
          />
        </Card>
      </View>
    );
  }

  return (
    <Screen title="Activity Log">
      <ActivityFilters
        installer={installer}
        period={period}
        onInstallerChange={setInstaller}
        onPeriodChange={setPeriod}
      />
      <PagedList
        list={list}
        renderItem={renderEntry}
        emptyState={
          installer || period ? (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title="No activity matches"
              message="Try another installer or date."
            />
          ) : (
            <EmptyState
              icon={ListChecks}
              title="No activity yet"
              message="Your team's installs, moves and account changes appear here."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { gap: SPACING.md } });
