package system_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func TestMigrateIsRepeatable(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.runCommand("migrate")
	versionCount := d.countRows("goose_db_version")

	d.runCommand("migrate")

	assert.Equal(t, versionCount, d.countRows("goose_db_version"))
}

func TestDealerCreatePrintsOnlyTheID(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	output := d.createDealer()

	assert.Equal(t, d.queryColumn("SELECT id::text FROM dealers"), []string{output})
}

func TestDealerUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	dealerID := d.createDealer()

	d.runCommand("dealer", "update", "--id", dealerID, "--can-add-stock")
	d.runCommand("dealer", "update", "--id", dealerID, "--time-zone", "Asia/Kolkata")

	assert.Regexp(t, dealerID+` +Deccan Telematics +Asia/Kolkata +true$`, d.runCommand("dealer", "list"))
}

func TestInstallerCreatePrintsOnlyTheIDOfAnAccountThatSignsIn(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	output := d.createAdmin(d.createDealer())

	session := testserver.Decode[api.Session](postLogin(d.startInstance().Client, adminPassword))
	assert.Equal(t, session.Installer.ID.String(), output)
}

func TestInstallerCreateRefusesAShortPassword(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	_, err := d.program.RunCommand(t.Context(), "short\n", buildInstallerCreateArgs(d.createDealer(), adminEmail, "admin")...)

	assert.ErrorContains(t, err, "password: must have at least 8 characters")
}

func TestInstallerListPrintsEveryPage(t *testing.T) {
	t.Parallel()
	const installerCount = 70
	d := createDeployment(t)
	dealerID := d.createDealer()
	d.executeSQL(`INSERT INTO installers (dealer_id, id, name, email, role)
		SELECT $1, gen_random_uuid(), 'Installer', number || '@dealer.example', 'installer'
		FROM generate_series(1, $2::integer) AS number`, dealerID, installerCount)

	output := d.runCommand("installer", "list", "--dealer", dealerID)

	assert.Equal(t, installerCount, strings.Count(output, "@dealer.example"))
}

func TestSetPasswordReplacesThePassword(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.createAdmin(d.createDealer())

	_, err := d.program.RunCommand(t.Context(), "another-password", "installer", "set-password", "--email", adminEmail, "--password-stdin")

	require.NoError(t, err)
	postLogin(d.startInstance().Client, "another-password").RequireSuccess()
}

func TestSetPasswordEndsTheInstallersSessions(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	_, admin := d.startWithAdmin()

	d.runCommand("installer", "set-password", "--email", adminEmail, "--password-stdin")

	admin.Get("/auth/profile").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestIngestKeyCreatePrintsOnlyTheKey(t *testing.T) {
	t.Parallel()

	assert.Regexp(t, `^twk_\w{26}$`, createDeployment(t).createIngestKey())
}

func TestIngestKeyListShowsTheNameWithoutTheKey(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	key := d.createIngestKey()

	output := d.runCommand("ingest-key", "list")

	assert.Contains(t, output, "Traccar")
	assert.NotContains(t, output, key)
}

func TestIngestKeyRevokeEndsTheKeyOnARunningInstance(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	ingest := d.startInstance().WithToken(d.createIngestKey())
	ingest.Post("/ingest/snapshots", buildVoltageReport(12)).RequireSuccess()

	d.runCommand("ingest-key", "revoke", "--id", d.queryColumn("SELECT id::text FROM ingest_keys")[0])

	testserver.WaitUntil(t, "the key is refused", func() bool {
		return ingest.Post("/ingest/snapshots", buildVoltageReport(12)).Status == http.StatusUnauthorized
	})
}

func TestInvalidCommandFailsWithItsCauseOnStandardError(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	dealerID, unknownID := d.createDealer(), uuid.NewString()
	d.createAdmin(dealerID)

	for _, test := range []struct {
		args          []string
		expectedCause string
	}{
		{[]string{"dealers"}, `unknown command "dealers"`},
		{[]string{"dealer", "remove"}, `unknown command "remove"`},
		{[]string{"dealer", "create"}, `"name" not set`},
		{[]string{"dealer", "create", "--name", " "}, "name: must not be blank"},
		{[]string{"dealer", "create", "--name", "Deccan", "--time-zone", "Bangalore"}, `time-zone: "Bangalore" is not`},
		{[]string{"dealer", "update", "--id", dealerID}, "at least one of the flags"},
		{[]string{"dealer", "update", "--id", dealerID, "--name", ""}, "name: must not be blank"},
		{[]string{"dealer", "update", "--id", dealerID, "--time-zone", ""}, `time-zone: "" is not`},
		{[]string{"dealer", "update", "--id", "7", "--name", "Deccan"}, `invalid argument "7" for "--id"`},
		{[]string{"dealer", "update", "--id", unknownID, "--name", "Deccan"}, "dealer not found"},
		{buildInstallerCreateArgs(unknownID, "new@dealer.example", "admin"), "dealer not found"},
		{buildInstallerCreateArgs(dealerID, "new", "admin"), "email: must be an address"},
		{buildInstallerCreateArgs(dealerID, "new@dealer.example", "owner"), "role: must be installer or admin"},
		{buildInstallerCreateArgs(d.createDealer(), strings.ToUpper(adminEmail), "admin"), "an installer with this email exists"},
		{[]string{"installer", "list", "--dealer", unknownID}, "dealer not found"},
		{[]string{"installer", "set-password", "--email", adminEmail}, `"password-stdin" not set`},
		{[]string{"installer", "set-password", "--email", "new@dealer.example", "--password-stdin"}, "installer not found"},
		{[]string{"device", "import", "--dealer", dealerID}, "accepts 1 arg(s)"},
		{[]string{"device", "import", "--dealer", dealerID, "missing.csv"}, "missing.csv: no such file"},
		{[]string{"device", "import", "--dealer", unknownID, writeFile(t, "stock.csv", stockList)}, "dealer not found"},
		{[]string{"ingest-key", "create", "--name", ""}, "name: must not be blank"},
		{[]string{"ingest-key", "revoke", "--id", unknownID}, "ingest key not found"},
	} {
		stdout, err := d.tryCommand(test.args...)

		assert.ErrorContains(t, err, test.expectedCause, test.args)
		assert.Empty(t, stdout, test.args)
	}
}
