package api_test

import (
	"fmt"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/auth"
	"trackwright/internal/devkit/testserver"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

func (f fixture) requestCode(email string) testserver.Response {
	return f.anonymous.Post("/auth/code/request", api.CodeRequest{Email: email})
}

// receiveCode requests a code and reads it from the mail.
func (f fixture) receiveCode(email string) string {
	mailCount := len(f.listMail(email))
	f.requestCode(email).RequireSuccess()
	return codePattern.FindString(f.waitForMail(email, mailCount).Text)
}

func (f fixture) verifyCode(email, code string) testserver.Response {
	return f.anonymous.Post("/auth/code/verify", api.CodeCredentials{Email: email, Code: code})
}

func (f fixture) requireCodeRefused(email, code string) {
	f.verifyCode(email, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestMailedCodeSignsTheInstallerIn(t *testing.T) {
	f := newFixture(t)
	email := f.getAdminEmail()

	session := testserver.Decode[api.Session](f.verifyCode(email, f.receiveCode(email)))

	assert.Equal(t, f.AdminSession.Installer, session.Installer)
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	f := newFixture(t)
	credentials := api.CodeCredentials{Email: f.getAdminEmail(), Code: f.receiveCode(f.getAdminEmail())}

	statuses := f.postConcurrently(5, "/auth/code/verify", func(int) any { return credentials })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 4}, statuses)
}

func TestCodeLastsTenMinutes(t *testing.T) {
	f := newFixture(t)

	for age, expectedStatus := range map[time.Duration]int{9 * time.Minute: http.StatusOK, 10 * time.Minute: http.StatusUnauthorized} {
		code := f.receiveCode(f.getAdminEmail())
		f.server.Clock.Advance(age)

		assert.Equal(t, expectedStatus, f.verifyCode(f.getAdminEmail(), code).Status, "age %s", age)
	}
}

func TestCodeEndsAfterFiveWrongAttempts(t *testing.T) {
	f := newFixture(t)
	email := f.getAdminEmail()

	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := f.receiveCode(email)
		for range wrongCount {
			f.requireCodeRefused(email, lo.Ternary(code == "000000", "000001", "000000"))
		}

		assert.Equal(t, expectedStatus, f.verifyCode(email, code).Status, "%d wrong attempts", wrongCount)
	}
}

func TestNewCodeReplacesTheEarlierCode(t *testing.T) {
	f := newFixture(t)
	email := f.getAdminEmail()

	first, second := f.receiveCode(email), f.receiveCode(email)

	f.requireCodeRefused(email, first)
	f.verifyCode(email, second).RequireSuccess()
}

func TestCodeWorksOnlyForItsInstaller(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(f.getAdminEmail())

	f.requireCodeRefused(f.getAdminEmail(), f.receiveCode(f.InstallerSession.Installer.Email))
}

func TestPasswordChangeEndsAnUnusedCode(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(f.getAdminEmail())

	f.changePassword(newPassword).RequireSuccess()

	f.requireCodeRefused(f.getAdminEmail(), code)
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	f := newFixture(t)

	code := f.receiveCode(f.getAdminEmail())

	stored := queryColumn[string](f, "SELECT encode(code_hash, 'escape') FROM sign_in_codes UNION SELECT args::text FROM river_job")
	assert.NotContains(t, fmt.Sprint(stored), code)
}

func TestCodeRequestForAnUnknownEmailSucceedsWithoutMail(t *testing.T) {
	f := newFixture(t)

	f.requestCode(unknownEmail).RequireSuccess()

	f.waitForJobs(auth.CodeMailArgs{})
	assert.Empty(t, f.listMail(unknownEmail))
}

func TestForgottenPasswordCanBeReplacedAfterACodeSignIn(t *testing.T) {
	f := newFixture(t)
	email := f.getAdminEmail()
	client := f.useSession(f.verifyCode(email, f.receiveCode(email)))

	client.Post("/auth/password", object{"newPassword": newPassword}).RequireSuccess()

	f.signIn(email, newPassword).RequireSuccess()
}

func TestCurrentPasswordIsNeededAgainThirtyMinutesAfterACodeSignIn(t *testing.T) {
	f := newFixture(t)
	email := f.getAdminEmail()
	client := f.useSession(f.verifyCode(email, f.receiveCode(email)))

	f.server.Clock.Advance(31 * time.Minute)

	requireInvalidField(t, client.Post("/auth/password", object{"newPassword": newPassword}), "currentPassword")
}
