import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ShieldCheck, User, UserCheck, UserX, Wrench } from '../../components/icons';
import { Inline } from '../../components/Inline';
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
  const deactivateMember = () =>
    updateMember({ active: false }, `${name} deactivated`, {
      title: `Deactivate ${name}?`,
      message:
        "They are signed out at once. Work on their phone that hasn't synced can't be sent until you reactivate them.",
      confirmLabel: 'Deactivate',
    });
  const reactivateMember = () => updateMember({ active: true }, `${name} reactivated`);

  const roleAction =
    role === 'admin'
      ? { icon: Wrench, title: 'Make installer', onPress: makeInstaller }
      : { icon: ShieldCheck, title: 'Make admin', onPress: makeAdmin };
  const actions = active
    ? [roleAction, { icon: UserX, tone: 'error', title: 'Deactivate', onPress: deactivateMember }]
    : [{ icon: UserCheck, title: 'Reactivate', onPress: reactivateMember }];

  return (
    <ActionSheet
      title={name}
      header={<AppText secondary>{member.email}</AppText>}
      actions={actions.map((action) => ({ ...action, needsConnection: true }))}
      renderTrigger={(open) => (
        <Card>
          <Row
            icon={User}
            title={
              <Inline spread>
                <AppText variant="strong" numberOfLines={2} style={styles.name}>
                  {isSelf ? `${name} (you)` : name}
                </AppText>
                <MemberBadge member={member} />
              </Inline>
            }
            subtitle={
              <AppText variant="caption" numberOfLines={1}>
                {member.email}
              </AppText>
            }
            trailing={null}
            onPress={open}
          />
        </Card>
      )}
    />
  );
}

function MemberBadge({ member }) {
  if (!member.active) {
    return <Badge tone="warning" icon={UserX} label="Deactivated" />;
  }
  return member.role === 'admin' ? (
    <Badge tone="info" icon={ShieldCheck} label={ROLE_LABELS.admin} />
  ) : (
    <Badge icon={Wrench} label={ROLE_LABELS.installer} />
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: '50%' } });
