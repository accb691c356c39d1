import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { AtSign, getCustomerIcon, Phone, UserX } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { INVITE_STYLES, SyncBadge } from '../../components/statusBadges';
import { showErrorToast, showSuccessToast } from '../../components/toasts';
import { useAdapters, useIsOnline } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import { cacheCustomer } from '../../queries/cachedRecords';
import { formatMobile } from '../../utils/text';

const INVITE_DETAILS = {
  pending: 'It has not been sent yet',
  sent: 'Waiting for them to set a password',
  accepted: 'They can use the fleet apps',
  failed: 'Check the e-mail, then resend',
};

export function CustomerSummary({ customer }) {
  const { links } = useAdapters();
  const { api, queryClient } = useWorkspace();
  const isOnline = useIsOnline();
  const { icon, tone, label } = INVITE_STYLES[customer.inviteState];

  async function resendInvitation() {
    const updated = await api.resendInvitation(customer.id);
    cacheCustomer(queryClient, updated);
    if (updated.inviteState === 'sent') {
      showSuccessToast(`Invitation sent to ${updated.email}`);
    } else {
      showErrorToast("The invitation couldn't be sent. The server will keep trying.");
    }
  }

  return (
    <>
      {!customer.active && (
        <Notice
          tone="warning"
          icon={UserX}
          title="Deactivated"
          message="They can't sign in or get new vehicles until an admin reactivates them."
        />
      )}
      <RowGroup>
        <Row
          leading={<IconTile icon={getCustomerIcon(customer)} size={56} />}
          title={<AppText variant="title">{customer.name}</AppText>}
          subtitle={customer.company}
          badge={customer.syncState && <SyncBadge state={customer.syncState} />}
        />
        <Row
          icon={Phone}
          title={formatMobile(customer.mobile)}
          subtitle="Call"
          onPress={() =>
            links
              .openDialer(customer.mobile)
              .catch(() => showErrorToast("The call couldn't be started."))
          }
        />
        <Row
          icon={AtSign}
          title={customer.email}
          subtitle="Write an e-mail"
          onPress={() =>
            links
              .openMail(customer.email)
              .catch(() => showErrorToast('This phone has no e-mail app.'))
          }
        />
        {customer.active && (
          <Row
            icon={icon}
            tone={tone}
            title={label}
            subtitle={INVITE_DETAILS[customer.inviteState]}
            minTextWidth={110}
            badge={
              !customer.syncState && (
                <Button
                  label="Resend"
                  variant="link"
                  disabled={!isOnline}
                  onPress={resendInvitation}
                />
              )
            }
          />
        )}
      </RowGroup>
    </>
  );
}
