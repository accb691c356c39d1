package system_test

import (
	"crypto/rand"
	"fmt"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/devkit/serverprocess"
)

func TestInvalidSettingStopsStartupAndIsNamed(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.enableTLS()
	usedAddress, textFile := listenOnFreePort(t).Addr().String(), writeFile(t, "notes.txt", "not PEM")

	for _, test := range []struct{ setting, value string }{
		{"DATABASE_URL", ""},
		{"DATABASE_URL", "localhost:5432"},
		{"DATABASE_URL", "postgres:///trackwright?host=" + t.TempDir()},
		{"JWT_SECRET", "short"},
		{"LISTEN_ADDRESS", usedAddress},
		{"METRICS_ADDRESS", usedAddress},
		{"SMTP_URL", "127.0.0.1:25"},
		{"MAIL_FROM", "Trackwright"},
		{"STORAGE_URL", "files"},
		{"STORAGE_URL", "file://files"},
		{"STORAGE_URL", "file://" + textFile},
		{"TLS_CERT_FILE", "missing.pem"},
		{"TLS_CERT_FILE", textFile},
		{"TLS_KEY_FILE", "missing.pem"},
		{"TLS_KEY_FILE", textFile},
	} {
		process, err := d.program.WithSettings(serverprocess.Settings{test.setting: test.value}).StartServer(t.Context())

		if !assert.ErrorContains(t, err, test.setting, "%s=%s", test.setting, test.value) && process != nil {
			process.Kill()
		}
	}
}

func TestStartupErrorHoldsNoPassword(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	for setting, value := range map[string]string{
		"DATABASE_URL": "postgres://operator:hunter2@127.0.0.1:port/trackwright",
		"SMTP_URL":     "smtp://operator:hunter2@127.0.0.1:port",
	} {
		_, err := d.program.WithSettings(serverprocess.Settings{setting: value}).StartServer(t.Context())

		require.ErrorContains(t, err, setting)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

// From PostgreSQL 16, CREATEROLE alone is just as unable to grant a role that another user created.
func TestMemberOfTheTenantRoleMigratesWithoutTheRightToGrantIt(t *testing.T) {
	t.Parallel()
	createDeployment(t).runCommand("migrate") // Creates the cluster-wide role.
	d := createDeployment(t)
	d.executeSQL(fmt.Sprintf("GRANT trackwright_tenant TO %[1]s; ALTER ROLE %[1]s NOCREATEROLE", d.useManagedOwner()))

	_, err := d.tryCommand("migrate")

	assert.NoError(t, err)
}

// A dump holds no roles, so a restore into another cluster loses this membership.
func TestMissingTenantRoleMembershipStopsStartup(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	ownerRole := d.useManagedOwner()
	d.runCommand("migrate")
	d.executeSQL("REVOKE trackwright_tenant FROM " + ownerRole + " CASCADE")

	_, err := d.tryStartInstance()

	assert.ErrorContains(t, err, "trackwright_tenant")
}

func TestProductionBinaryHoldsNoDevelopmentPackage(t *testing.T) {
	t.Parallel()

	packages, err := exec.Command("go", "list", "-deps", "trackwright/cmd/trackwright").Output()

	require.NoError(t, err)
	require.Contains(t, string(packages), "trackwright/internal/app")
	assert.NotRegexp(t, `devkit|devserver|testify|go-smtp`, string(packages))
}

// useManagedOwner gives the database to a new role with the rights that managed services grant:
// CREATEROLE, without SUPERUSER or BYPASSRLS. Later commands and instances connect as that role.
func (d *deployment) useManagedOwner() (role string) {
	role, password := "trackwright_owner_"+strings.ToLower(rand.Text()), rand.Text()
	config := d.database.Config()
	d.executeSQL(fmt.Sprintf("CREATE ROLE %s LOGIN CREATEROLE PASSWORD '%s'", role, password))
	d.t.Cleanup(func() {
		d.executeSQL(fmt.Sprintf("REASSIGN OWNED BY %[1]s TO CURRENT_USER; DROP OWNED BY %[1]s; DROP ROLE %[1]s", role))
	})
	d.executeSQL(fmt.Sprintf("ALTER DATABASE %s OWNER TO %s", config.Database, role))
	d.setDatabaseParameter("user", role)
	d.setDatabaseParameter("password", password)
	// A Unix socket usually admits only the role that has the operating system user's name.
	if strings.HasPrefix(config.Host, "/") {
		d.setDatabaseParameter("host", "127.0.0.1")
	}
	return role
}
