import { StyleSheet, View } from 'react-native';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { Grid } from '../../components/Grid';
import { ArrowLeftRight, Cpu, Truck, Users } from '../../components/icons';
import { OutdatedNotice } from '../../components/OutdatedNotice';
import { Placeholder } from '../../components/Placeholder';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOnline } from '../../context/services';
import { useBackgroundRefresh } from '../../hooks/useBackgroundRefresh';
import { useReminders } from '../../hooks/useReminders';
import { useSummary } from '../../hooks/useSummary';
import { formatCount } from '../../utils/text';
import { AttentionList } from './AttentionList';
import { DraftNotice } from './DraftNotice';
import { HomeHeader } from './HomeHeader';
import { HomeTile } from './HomeTile';

export function HomeScreen({ navigation }) {
  // Home stays mounted for the whole session, so the session's background work runs here.
  useBackgroundRefresh();
  useReminders();
  const isOnline = useIsOnline();
  const { data: summary, error, refetch } = useSummary();

  return (
    <View style={styles.screen}>
      <HomeHeader />
      {!isOnline && <ConnectivityBanner />}
      <ScrollContent onRefresh={refetch}>
        <DraftNotice onPress={() => navigation.navigate('AddVehicle', { resumesDraft: true })} />
        <Grid>
          <HomeTile
            icon={Cpu}
            title="Devices"
            subtitle={
              summary
                ? `${summary.deviceCounts.unassigned.toLocaleString()} ready to fit`
                : 'Stock and signals'
            }
            onPress={() => navigation.navigate('Devices')}
          />
          <HomeTile
            icon={Users}
            title="Accounts"
            subtitle={summary ? formatCount(summary.customerCount, 'customer') : 'Your customers'}
            onPress={() => navigation.navigate('Accounts')}
          />
          <HomeTile
            isPrimary
            icon={Truck}
            title="Add Vehicle"
            subtitle="Fit a new device"
            onPress={() => navigation.navigate('AddVehicle')}
          />
          <HomeTile
            icon={ArrowLeftRight}
            title="Change Vehicle"
            subtitle="Move or service"
            onPress={() => navigation.navigate('Scan', { nextScreen: 'ChangeVehicle' })}
          />
        </Grid>
        <SectionHeader title="Needs attention" />
        {summary ? (
          <>
            <OutdatedNotice query={{ error, refetch }} subject="list" />
            <AttentionList summary={summary} />
          </>
        ) : (
          <Placeholder query={{ error, refetch }} rowCount={3} isSection />
        )}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
