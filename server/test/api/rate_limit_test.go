package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) sendWrongPasswords(email string, attemptCount int) map[int]int {
	return f.postConcurrently(attemptCount, "/auth/login", func(int) any {
		return api.PasswordCredentials{Email: email, Password: wrongPassword}
	})
}

func TestKnownAndUnknownAccountsGetTenWrongPasswords(t *testing.T) {
	f := newFixture(t)

	for _, email := range []string{f.getAdminEmail(), unknownEmail} {
		assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 5}, f.sendWrongPasswords(email, 15))
	}
}

func TestLimitedAccountIsRefusedUntilRetryAfter(t *testing.T) {
	f := newFixture(t)
	f.sendWrongPasswords(f.getAdminEmail(), 10)

	response := f.signIn(f.getAdminEmail(), testserver.Password)
	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	delay, err := time.ParseDuration(response.Header.Get("Retry-After") + "s")
	require.NoError(t, err)
	f.server.Clock.Advance(delay)
	f.signIn(f.getAdminEmail(), testserver.Password).RequireSuccess()
}

func TestLimitedAccountDoesNotBlockAColleague(t *testing.T) {
	f := newFixture(t)

	f.sendWrongPasswords(f.getAdminEmail(), 11)

	f.signIn(f.InstallerSession.Installer.Email, testserver.Password).RequireSuccess()
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	f := newFixture(t)

	for range 11 {
		f.signIn(f.getAdminEmail(), testserver.Password).RequireSuccess()
	}
}

func TestAddressGetsFiftyWrongPasswordsAcrossAccounts(t *testing.T) {
	f := newFixture(t)
	for index := range 5 {
		require.Equal(t, map[int]int{http.StatusUnauthorized: 10}, f.sendWrongPasswords(fmt.Sprintf("user%d@dealer.example", index), 10))
	}

	f.signIn(unknownEmail, wrongPassword).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestKnownAndUnknownAccountsGetFiveCodeRequests(t *testing.T) {
	f := newFixture(t)

	for _, email := range []string{f.getAdminEmail(), unknownEmail} {
		statuses := f.postConcurrently(6, "/auth/code/request", func(int) any { return api.CodeRequest{Email: email} })

		assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 1}, statuses)
	}
}

func TestAddressLimitIgnoresForwardedHeadersFromAnUntrustedPeer(t *testing.T) {
	f := newFixture(t)

	statuses := sendConcurrently(t, 31, func(index int) (apiclient.Response, error) {
		client := f.anonymous.API.WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
		return client.Send(http.MethodPost, "/auth/code/request", api.CodeRequest{Email: fmt.Sprintf("user%d@dealer.example", index)})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 30, http.StatusTooManyRequests: 1}, statuses)
}

func TestAccountGetsFifteenCodeAttempts(t *testing.T) {
	f := newFixture(t)

	statuses := f.postConcurrently(16, "/auth/code/verify", func(int) any {
		return api.CodeCredentials{Email: f.getAdminEmail(), Code: "123456"}
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 15, http.StatusTooManyRequests: 1}, statuses)
}

func TestCustomerGetsTenWrongPasswords(t *testing.T) {
	f := newFixture(t)
	customer := f.CreateCustomer()

	statuses := f.postConcurrently(11, "/fleet/auth/login", func(int) any {
		return api.CustomerCredentials{DealerID: customer.DealerID, Email: customer.Email, Password: wrongPassword}
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 1}, statuses)
}
