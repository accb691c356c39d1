import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListChecks, Lock, LogOut, PackagePlus, User, Users } from '../../components/icons';
import { Row } from '../../components/Row';
import { ROLE_LABELS } from '../../constants/labels';
import { FIXED_COLORS } from '../../constants/theme';
import { useConfirm } from '../../context/confirmation';
import { useServices } from '../../context/services';
import { usePendingActions, useProfile } from '../../context/workspace';
import { formatCount, joinDetails } from '../../utils/text';

export function UserMenu() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { signOut } = useServices();
  const { installer, dealer, isAdmin } = useProfile();
  const pendingCount = usePendingActions().length;

  async function confirmSignOut() {
    const question = {
      title: `Sign out with ${formatCount(pendingCount, 'change')} unsent?`,
      message: 'Unsent work stays on this phone, and syncs only after you sign in here again.',
      confirmLabel: 'Sign out',
    };
    if (pendingCount === 0 || (await confirm(question))) {
      await signOut();
    }
  }

  return (
    <ActionSheet
      renderTrigger={(open) => (
        <IconButton icon={User} label="User menu" onPress={open} style={styles.trigger} />
      )}
      header={
        <Card>
          <Row
            icon={User}
            tone="error"
            title={installer.name}
            subtitle={`${installer.email}\n${joinDetails(ROLE_LABELS[installer.role], dealer.name)}`}
          />
        </Card>
      }
      actions={[
        isAdmin && {
          icon: ListChecks,
          title: 'Activity Log',
          onPress: () => navigation.navigate('ActivityLog'),
        },
        isAdmin && { icon: Users, title: 'Team', onPress: () => navigation.navigate('Team') },
        isAdmin &&
          dealer.canAddStock && {
            icon: PackagePlus,
            title: 'Add stock',
            onPress: () => navigation.navigate('AddStock'),
          },
        {
          icon: Lock,
          title: 'Change password',
          onPress: () => navigation.navigate('ChangePassword'),
        },
        { icon: LogOut, tone: 'error', title: 'Sign out', onPress: confirmSignOut },
      ]}
    />
  );
}

const styles = StyleSheet.create({ trigger: { backgroundColor: FIXED_COLORS.darkOverlay } });
