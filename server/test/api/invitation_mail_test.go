package api_test

import (
	"fmt"
	"net/http"
	"path"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/customer"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/testserver"
)

var invitationPathPattern = regexp.MustCompile(`/invitations/\w+`)

// getInvitationPath returns the link in the newest mail to that address.
func (f fixture) getInvitationPath(email string) string {
	messages := f.listMail(email)
	require.NotEmpty(f.t, messages)
	return invitationPathPattern.FindString(messages[len(messages)-1].Text)
}

func (f fixture) resendInvitation(id uuid.UUID) api.Customer {
	return testserver.Decode[api.Customer](f.Installer.Post(fmt.Sprintf("/customers/%s/invitation", id), nil))
}

func (f fixture) createCustomerDuringMailOutage() api.Customer {
	f.server.Mailbox.SetMode(mailbox.Refuse)
	defer f.server.Mailbox.SetMode(mailbox.Accept)
	return f.CreateCustomer()
}

func TestInvitationHasTheNamesAndTheLinkInBothParts(t *testing.T) {
	f := newFixture(t)

	created := f.createNamedCustomer("Café Zürich")

	message := f.waitForMail(created.Email, 0)
	for _, part := range []string{message.Text, message.HTML} {
		assert.Contains(t, part, "Café Zürich")
		assert.Contains(t, part, f.AdminSession.Dealer.Name)
		assert.Contains(t, part, f.API.BaseURL+f.getInvitationPath(created.Email))
	}
}

func TestInvitationEscapesNamesOnlyInItsHTMLPart(t *testing.T) {
	const name = "<i>Bus & Coach</i>"
	f := newFixture(t)
	f.updateDealer(dbgen.UpdateDealerParams{Name: new(name)})

	message := f.waitForMail(f.createNamedCustomer(name).Email, 0)

	assert.NotContains(t, message.HTML, "<i>")
	assert.Contains(t, message.HTML, "Hello &lt;i&gt;Bus &amp; Coach&lt;/i&gt;,")
	assert.Contains(t, message.Text, "Hello "+name+",")
}

func TestInvitationTokenIsNotStoredInPlainText(t *testing.T) {
	f := newFixture(t)

	token := path.Base(f.getInvitationPath(f.CreateCustomer().Email))

	stored := queryColumn[string](f, "SELECT encode(token_hash, 'escape') FROM invitations UNION SELECT args::text FROM river_job")
	assert.NotContains(t, fmt.Sprint(stored), token)
}

func TestCustomerIsSavedAsFailedWhenTheMailIsRefused(t *testing.T) {
	f := newFixture(t)

	created := f.createCustomerDuringMailOutage()

	assert.Equal(t, api.InviteStateFailed, created.InviteState)
	assert.Equal(t, created, f.getCustomer(created.ID))
}

func TestFailedInvitationIsRetriedUntilItIsSent(t *testing.T) {
	f := newFixture(t)
	f.server.Mailbox.SetMode(mailbox.Refuse)
	created := f.CreateCustomer()
	f.runScheduledJobs(customer.InvitationArgs{})

	f.server.Mailbox.SetMode(mailbox.Accept)
	f.runScheduledJobs(customer.InvitationArgs{})

	testserver.WaitUntil(t, "the invitation is sent", func() bool { return f.getCustomer(created.ID).InviteState == api.InviteStateSent })
	assert.Len(t, f.listMail(created.Email), 1)
}

func TestResendDeliversAFailedInvitationOnce(t *testing.T) {
	f := newFixture(t)
	created := f.createCustomerDuringMailOutage()

	resent := f.resendInvitation(created.ID)
	f.runScheduledJobs(customer.InvitationArgs{})

	assert.Equal(t, api.InviteStateSent, resent.InviteState)
	assert.Len(t, f.listMail(created.Email), 1)
}

func TestResendsDuringAMailOutageDeliverOneInvitation(t *testing.T) {
	f := newFixture(t)
	f.server.Mailbox.SetMode(mailbox.Refuse)
	created := f.CreateCustomer()
	for range 3 {
		f.resendInvitation(created.ID)
	}

	f.server.Mailbox.SetMode(mailbox.Accept)
	f.runScheduledJobs(customer.InvitationArgs{})

	assert.Len(t, f.listMail(created.Email), 1)
}

func TestRetrySkipsDeletedAndDeactivatedCustomers(t *testing.T) {
	f := newFixture(t)
	f.Delete("/customers/" + f.createCustomerDuringMailOutage().ID.String()).RequireSuccess()
	f.deactivateCustomer(f.createCustomerDuringMailOutage().ID)

	f.runScheduledJobs(customer.InvitationArgs{})

	assert.Empty(t, f.listMail(""))
}

func TestResendReplacesTheEarlierLink(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()
	earlierPath := f.getInvitationPath(created.Email)

	f.resendInvitation(created.ID)

	assert.Equal(t, http.StatusGone, f.anonymous.Get(earlierPath).Status)
	f.anonymous.Get(f.getInvitationPath(created.Email)).RequireSuccess()
}

func TestFailedResendKeepsTheEarlierLink(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()
	f.server.Mailbox.SetMode(mailbox.Refuse)

	f.resendInvitation(created.ID)

	f.anonymous.Get(f.getInvitationPath(created.Email)).RequireSuccess()
}

func TestEmailChangeMovesTheInvitationToTheNewAddress(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()

	f.Patch("/customers/"+created.ID.String(), object{"email": "desk@lakeside.example"}).RequireSuccess()

	assert.Equal(t, http.StatusGone, f.submitPassword(f.getInvitationPath(created.Email), customerPassword).Status)
	f.submitPassword(f.getInvitationPath("desk@lakeside.example"), customerPassword).RequireSuccess()
}

func TestEditThatKeepsTheEmailSendsNoInvitation(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()

	f.Patch("/customers/"+created.ID.String(), object{"name": "Manager", "email": strings.ToUpper(created.Email)}).RequireSuccess()

	assert.Len(t, f.listMail(created.Email), 1)
}

func TestReactivationReplacesTheLinkThatDeactivationEnded(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()
	f.deactivateCustomer(created.ID)

	f.reactivateCustomer(created.ID)

	f.anonymous.Get(f.getInvitationPath(created.Email)).RequireSuccess()
}

func TestEmailChangedWhileDeactivatedIsInvitedOnReactivation(t *testing.T) {
	f := newFixture(t)
	id := f.CreateCustomer().ID
	f.deactivateCustomer(id)
	f.Patch("/customers/"+id.String(), object{"email": "desk@lakeside.example"}).RequireSuccess()

	f.reactivateCustomer(id)

	assert.Len(t, f.listMail("desk@lakeside.example"), 1)
}

func TestReactivationKeepsAnAcceptedInvitation(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()
	f.startCustomerSession(created)
	f.deactivateCustomer(created.ID)

	assert.Equal(t, api.InviteStateAccepted, f.reactivateCustomer(created.ID).InviteState)
}
