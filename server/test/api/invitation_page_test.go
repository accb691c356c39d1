package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

const customerPassword = "fleet-password"

func (f fixture) newFormClient() testserver.Client {
	return f.anonymous.WithHeader("Content-Type", "application/x-www-form-urlencoded")
}

func (f fixture) submitPassword(invitationPath, password string) testserver.Response {
	return f.newFormClient().Post(invitationPath, []byte("password="+url.QueryEscape(password)))
}

func requirePage(t *testing.T, response testserver.Response, expectedStatus int, expectedText string) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status)
	require.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"))
	require.Contains(t, string(response.Body), expectedText)
}

func TestOpeningTheLinkDoesNotUseItUp(t *testing.T) {
	f := newFixture(t)
	path := f.getInvitationPath(f.CreateCustomer().Email)

	for range 2 {
		requirePage(t, f.anonymous.Get(path), http.StatusOK, "Set your password")
	}
}

func TestSettingAPasswordAcceptsTheInvitation(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()

	response := f.submitPassword(f.getInvitationPath(created.Email), customerPassword)

	requirePage(t, response, http.StatusOK, "Your password is set")
	assert.Equal(t, api.InviteStateAccepted, f.getCustomer(created.ID).InviteState)
}

func TestRefusedPasswordLeavesTheLinkOpen(t *testing.T) {
	f := newFixture(t)
	path := f.getInvitationPath(f.CreateCustomer().Email)

	for _, password := range []string{"", "1234567", strings.Repeat("a", 73), "fleet\x00password", "fleet\xffpassword"} {
		requirePage(t, f.submitPassword(path, password), http.StatusBadRequest, `role="alert"`)
	}

	f.submitPassword(path, customerPassword).RequireSuccess()
}

func TestPasswordOver72BytesIsRefusedAsTooLong(t *testing.T) {
	f := newFixture(t)
	path := f.getInvitationPath(f.CreateCustomer().Email)

	for _, password := range []string{strings.Repeat("a", 73), strings.Repeat("क", 25)} {
		requirePage(t, f.submitPassword(path, password), http.StatusBadRequest, "That password is too long.")
	}
}

func TestPasswordOf72BytesIsAccepted(t *testing.T) {
	f := newFixture(t)
	email, password := f.CreateCustomer().Email, strings.Repeat("क", 24)

	f.submitPassword(f.getInvitationPath(email), password).RequireSuccess()

	f.signInCustomer(email, password).RequireSuccess()
}

func TestShortPasswordIsRefusedWithTheMinimumLength(t *testing.T) {
	f := newFixture(t)

	response := f.submitPassword(f.getInvitationPath(f.CreateCustomer().Email), "1234567")

	requirePage(t, response, http.StatusBadRequest, "Use at least 8 characters.")
}

func TestUsedLinkCannotSetAnotherPassword(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()
	path := f.getInvitationPath(created.Email)
	f.submitPassword(path, customerPassword).RequireSuccess()

	response := f.submitPassword(path, newPassword)

	requirePage(t, response, http.StatusGone, "This link has already been used")
	f.signInCustomer(created.Email, customerPassword).RequireSuccess()
}

func TestLinkWorksOnceUnderConcurrentUse(t *testing.T) {
	f := newFixture(t)
	path := f.getInvitationPath(f.CreateCustomer().Email)

	statuses := sendConcurrently(t, 5, func(int) (apiclient.Response, error) {
		return f.newFormClient().API.Send(http.MethodPost, path, []byte("password="+customerPassword))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 4}, statuses)
}

func TestLinkLastsSevenDays(t *testing.T) {
	f := newFixture(t)
	path := f.getInvitationPath(f.CreateCustomer().Email)

	f.server.Clock.Advance(7*day - time.Hour)
	f.anonymous.Get(path).RequireSuccess()

	f.server.Clock.Advance(time.Hour)
	requirePage(t, f.submitPassword(path, customerPassword), http.StatusGone, "This link has expired")
}

func TestLinkEndsWhenTheCustomerIsDeletedOrDeactivated(t *testing.T) {
	f := newFixture(t)
	deleted, deactivated := f.CreateCustomer(), f.CreateCustomer()

	f.Delete("/customers/" + deleted.ID.String()).RequireSuccess()
	f.deactivateCustomer(deactivated.ID)

	for _, email := range []string{deleted.Email, deactivated.Email} {
		requirePage(t, f.anonymous.Get(f.getInvitationPath(email)), http.StatusGone, "This link has expired")
	}
}

func TestUnknownLinkShowsAnExplanation(t *testing.T) {
	f := newFixture(t)

	for _, token := range []string{"ABCDEF", "a%00b", "", "ABCDEF/"} {
		requirePage(t, f.anonymous.Get("/invitations/"+token), http.StatusNotFound, "This link is not valid")
	}
}

func TestLinkSentToAWrongAddressDoesNotShowTheCorrectedOne(t *testing.T) {
	f := newFixture(t)
	created := f.CreateCustomer()
	f.Patch("/customers/"+created.ID.String(), object{"email": "desk@lakeside.example"}).RequireSuccess()

	response := f.anonymous.Get(f.getInvitationPath(created.Email))

	assert.NotContains(t, string(response.Body), "lakeside")
}

func TestPageEscapesTheDealerName(t *testing.T) {
	f := newFixture(t)
	f.updateDealer(dbgen.UpdateDealerParams{Name: new("<i>Bus & Coach</i>")})

	response := f.anonymous.Get(f.getInvitationPath(f.CreateCustomer().Email))

	requirePage(t, response, http.StatusOK, "&lt;i&gt;Bus &amp; Coach&lt;/i&gt;")
}

func TestPageKeepsItsLinkOutOfCachesAndReferrers(t *testing.T) {
	f := newFixture(t)

	header := f.anonymous.Get(f.getInvitationPath(f.CreateCustomer().Email)).Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}
