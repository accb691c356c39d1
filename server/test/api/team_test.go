package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

func buildInstaller(name string) api.NewInstaller {
	return api.NewInstaller{ID: uuid.New(), Name: name, Email: uuid.NewString() + "@dealer.example", Role: api.RoleInstaller}
}

func (f fixture) updateInstaller(session api.Session, changes object) testserver.Response {
	return f.Patch("/installers/"+session.Installer.ID.String(), changes)
}

func TestNewInstallerFirstSignsInByCode(t *testing.T) {
	f := newFixture(t)
	created := testserver.Decode[api.Installer](f.Post("/installers", buildInstaller("Field Engineer")))

	session := testserver.Decode[api.Session](f.verifyCode(created.Email, f.receiveCode(created.Email)))

	assert.Equal(t, created, session.Installer)
	assert.False(t, session.RequiresCurrentPassword)
}

func TestNewInstallerHasNoPassword(t *testing.T) {
	f := newFixture(t)
	created := testserver.Decode[api.Installer](f.Post("/installers", buildInstaller("Field Engineer")))

	f.signIn(created.Email, testserver.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestInstallerEmailIsUniqueAcrossDealers(t *testing.T) {
	f := newFixture(t)
	input := buildInstaller("Field Engineer")
	input.Email = strings.ToUpper(f.addDealer().getAdminEmail())

	f.Post("/installers", input).RequireError(http.StatusConflict, api.ErrorCodeInstallerExists)
}

func TestInstallersArePagedByNameWhateverItsCase(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"Zonal Depot", "airport desk", "Branch Office", "Branch Office"} {
		f.Post("/installers", buildInstaller(name)).RequireSuccess()
	}

	installers := listAll[api.Installer](f.Client, "/installers?limit=2")

	names := lo.Map(installers, func(installer api.Installer, _ int) string { return installer.Name })
	assert.Equal(t, []string{"airport desk", "Branch Office", "Branch Office", "Test Admin", "Test Installer", "Zonal Depot"}, names)
}

func TestRoleChangeAppliesToAnOpenSession(t *testing.T) {
	f := newFixture(t)

	f.updateInstaller(f.InstallerSession, object{"role": "admin"}).RequireSuccess()
	f.Installer.Get("/activity").RequireSuccess()

	f.updateInstaller(f.InstallerSession, object{"role": "installer"}).RequireSuccess()
	f.Installer.Get("/activity").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestDeactivationEndsAllOfAnInstallersAccess(t *testing.T) {
	f := newFixture(t)
	email := f.InstallerSession.Installer.Email
	code := f.receiveCode(email)

	f.updateInstaller(f.InstallerSession, object{"active": false}).RequireSuccess()

	requireSessionEnded(f.Installer)
	f.requireCodeRefused(email, code)
	f.signIn(email, testserver.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestReactivatedInstallerMustSignInAgain(t *testing.T) {
	f := newFixture(t)
	f.updateInstaller(f.InstallerSession, object{"active": false}).RequireSuccess()

	f.updateInstaller(f.InstallerSession, object{"active": true}).RequireSuccess()

	requireSessionEnded(f.Installer)
	f.signIn(f.InstallerSession.Installer.Email, testserver.Password).RequireSuccess()
}

func TestLastActiveAdminCannotBeRemoved(t *testing.T) {
	f := newFixture(t)
	f.updateInstaller(f.InstallerSession, object{"role": "admin", "active": false}).RequireSuccess()

	for _, changes := range []object{{"role": "installer"}, {"active": false}} {
		f.updateInstaller(f.AdminSession, changes).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
	}
}

func TestTwoConcurrentDemotionsLeaveOneAdmin(t *testing.T) {
	f := newFixture(t)
	f.updateInstaller(f.InstallerSession, object{"role": "admin"}).RequireSuccess()
	sessions := []api.Session{f.AdminSession, f.InstallerSession}

	statuses := sendConcurrently(t, len(sessions), func(index int) (apiclient.Response, error) {
		path := "/installers/" + sessions[index].Installer.ID.String()
		return f.API.WithToken(sessions[index].Token).Send(http.MethodPatch, path, object{"role": "installer"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, statuses)
}
