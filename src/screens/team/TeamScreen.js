import { FloatingButton } from '../../components/FloatingButton';
import { UserPlus } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TeamMember } from './TeamMember';
import { useInstallers } from './useInstallers';

export function TeamScreen({ navigation }) {
  const list = useInstallers();
  return (
    <Screen title="Team">
      <PagedList list={list} renderItem={(member) => <TeamMember member={member} />} />
      <FloatingButton
        label="Add installer"
        icon={UserPlus}
        needsConnection
        onPress={() => navigation.navigate('AddInstaller')}
      />
    </Screen>
  );
}
