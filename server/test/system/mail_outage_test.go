package system_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/devkit/mailbox"
)

func TestCustomerIsSavedWithAFailedInvitationWhileSMTPHangs(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	_, admin := d.startWithAdmin()
	d.mailbox.SetMode(mailbox.Hang)

	customer := admin.CreateCustomer()

	assert.Equal(t, api.InviteStateFailed, customer.InviteState)
}

func TestInvitationIsMailedOnceAfterSMTPRecovers(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	_, admin := d.startWithAdmin()
	d.mailbox.SetMode(mailbox.Refuse)
	customer := admin.CreateCustomer()

	d.mailbox.SetMode(mailbox.Accept)
	d.runQueuedJobs("mail_invitation")

	assert.Len(t, d.mailbox.ListMessages(customer.Email), 1)
}
