package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/auth"
	"trackwright/internal/devkit/testserver"
)

const (
	newPassword   = "another-password"
	wrongPassword = "wrong-password"
	unknownEmail  = "nobody@dealer.example"
)

func (f fixture) getAdminEmail() string { return f.AdminSession.Installer.Email }

func (f fixture) signIn(email, password string) testserver.Response {
	return f.anonymous.Post("/auth/login", api.PasswordCredentials{Email: email, Password: password})
}

// useSession returns a client for the session in a successful response.
func (f fixture) useSession(response testserver.Response) testserver.Client {
	return f.WithToken(testserver.Decode[api.Session](response).Token)
}

func (f fixture) changePassword(password string) testserver.Response {
	return f.Post("/auth/password", object{"currentPassword": testserver.Password, "newPassword": password})
}

func requireSessionEnded(client testserver.Client) {
	client.Get("/auth/profile").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSignInStartsASessionForTheInstaller(t *testing.T) {
	f := newFixture(t)

	client := f.useSession(f.signIn(f.InstallerSession.Installer.Email, testserver.Password))

	profile := testserver.Decode[api.Profile](client.Get("/auth/profile"))
	assert.Equal(t, "Test Installer", profile.Installer.Name)
	assert.Equal(t, f.AdminSession.Dealer, profile.Dealer)
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	f := newFixture(t)

	f.signIn(" "+strings.ToUpper(f.getAdminEmail())+" ", testserver.Password).RequireSuccess()
}

func TestWrongPasswordIsAnsweredLikeAnUnknownEmail(t *testing.T) {
	f := newFixture(t)

	known, unknown := f.signIn(f.getAdminEmail(), wrongPassword), f.signIn(unknownEmail, wrongPassword)

	known.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	f := newFixture(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(f.AdminSession.Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte(strings.Repeat("k", 32)),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		requireSessionEnded(f.WithToken(lo.Must(jwt.NewWithClaims(method, claims).SignedString(key))))
	}
}

func TestSessionLastsThirtyDays(t *testing.T) {
	f := newFixture(t)

	f.server.Clock.Advance(30*day - time.Hour)
	f.Get("/auth/profile").RequireSuccess()

	f.server.Clock.Advance(time.Hour)
	requireSessionEnded(f.Client)
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(31 * day)
	current := f.useSession(f.signIn(f.getAdminEmail(), testserver.Password))

	f.runJob(auth.CleanupArgs{})

	assert.Len(t, f.dumpTables()["installer_sessions"], 1)
	current.Get("/auth/profile").RequireSuccess()
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	f := newFixture(t)
	otherPhone := f.useSession(f.signIn(f.getAdminEmail(), testserver.Password))

	f.Post("/auth/logout", nil).RequireSuccess()

	requireSessionEnded(f.Client)
	otherPhone.Get("/auth/profile").RequireSuccess()
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	f := newFixture(t)

	f.changePassword(newPassword).RequireSuccess()

	f.signIn(f.getAdminEmail(), newPassword).RequireSuccess()
	f.signIn(f.getAdminEmail(), testserver.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestPasswordChangeReplacesEverySessionWithANewOne(t *testing.T) {
	f := newFixture(t)
	otherPhone := f.useSession(f.signIn(f.getAdminEmail(), testserver.Password))

	current := f.useSession(f.changePassword(newPassword))

	requireSessionEnded(f.Client)
	requireSessionEnded(otherPhone)
	current.Get("/auth/profile").RequireSuccess()
}

func TestSessionEndedDuringAPasswordChangeCannotCompleteIt(t *testing.T) {
	f := newFixture(t)

	statuses := f.postConcurrently(5, "/auth/password", func(int) any {
		return object{"currentPassword": testserver.Password, "newPassword": newPassword}
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 4}, statuses)
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	f := newFixture(t)

	for _, body := range []object{{"newPassword": newPassword}, {"newPassword": newPassword, "currentPassword": wrongPassword}} {
		requireInvalidField(t, f.Post("/auth/password", body), "currentPassword")
	}
}

func TestNewPasswordOutsideTheLengthLimitsIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, password := range []string{"1234567", strings.Repeat("a", 73), strings.Repeat("é", 37)} {
		requireInvalidField(t, f.changePassword(password), "newPassword")
	}
}

func TestPasswordWithExtraBytesPastTheBcryptLimitIsRefused(t *testing.T) {
	f := newFixture(t)
	password := strings.Repeat("a", 72)
	f.changePassword(password).RequireSuccess()

	f.signIn(f.getAdminEmail(), password+"b").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}
