import { useNavigation } from '@react-navigation/native';

import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ShieldCheck, User, UserCheck, UserX, Wrench } from '../../components/icons';
import { Row } from '../../components/Row';
import { showSuccessToast } from '../../components/toasts';
import { ROLE_LABELS } from '../../constants/labels';
import { useConfirm } from '../../context/confirmation';
import { useProfile, useWorkspace } from '../../context/workspace';

export function TeamMember({ member }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { api, queryClient, updateSession } = useWorkspace();
  const isSelf = useProfile().installer.id === member.id;
  const { name, role, active } = member;
  const isAdmin = role === 'admin';

  async function updateMember(changes, successMessage, question) {
    if (question && !(await confirm(question))) {
      return;
    }
    const installer = await api.updateInstaller(member.id, changes);
    if (isSelf) {
      await updateSession({ installer });
      navigation.popToTop();
    }
    queryClient.invalidateQueries();
    showSuccessToast(successMessage);
  }

  const makeAdmin = () =>
    updateMember({ role: 'admin' }, `${name} is now an admin`, {
      title: `Make ${name} an admin?`,
      message: "Admins see everyone's work, manage the team and can deactivate customers.",
      confirmLabel: 'Make admin',
    });
  const makeInstaller = () =>
    updateMember({ role: 'installer' }, `${name} is now an installer`, {
      title: `Take admin rights from ${name}?`,
      message: 'They can still do installs, but lose Team and the Activity Log.',
      confirmLabel: 'Take rights',
    });
  const deactivate = () =>
    updateMember({ active: false }, `${name} deactivated`, {
      title: `Deactivate ${name}?`,
      message:
        "They are signed out at once. Work on their phone that hasn't synced can't be sent until you reactivate them.",
      confirmLabel: 'Deactivate',
    });
  const reactivate = () => updateMember({ active: true }, `${name} reactivated`);

  const roleBadge = (
    <Badge
      tone={isAdmin ? 'info' : 'neutral'}
      icon={isAdmin ? ShieldCheck : Wrench}
      label={ROLE_LABELS[role]}
    />
  );
  return (
    <ActionSheet
      title={name}
      header={<AppText secondary>{member.email}</AppText>}
      actions={[
        active &&
          !isAdmin && {
            icon: ShieldCheck,
            title: 'Make admin',
            needsConnection: true,
            onPress: makeAdmin,
          },
        active &&
          isAdmin && {
            icon: Wrench,
            title: 'Make installer',
            needsConnection: true,
            onPress: makeInstaller,
          },
        active && {
          icon: UserX,
          tone: 'error',
          title: 'Deactivate',
          needsConnection: true,
          onPress: deactivate,
        },
        !active && {
          icon: UserCheck,
          title: 'Reactivate',
          needsConnection: true,
          onPress: reactivate,
        },
      ]}
      renderTrigger={(open) => (
        <Card>
          <Row
            icon={User}
            title={isSelf ? `${name} (you)` : name}
            subtitle={
              <AppText variant="caption" numberOfLines={1}>
                {member.email}
              </AppText>
            }
            badge={active ? roleBadge : <Badge tone="warning" icon={UserX} label="Deactivated" />}
            onPress={open}
          />
        </Card>
      )}
    />
  );
}
