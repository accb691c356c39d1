package system_test

import (
	"context"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/serverprocess"
	"trackwright/internal/devkit/testserver"
)

const (
	adminEmail    = "admin@dealer.example"
	adminPassword = "admin-password"
	deviceSerial  = "009990000000017"
	poolSize      = 4
)

// deployment is what an operator starts with: an empty database, an empty directory and a mail server.
type deployment struct {
	t                *testing.T
	program          serverprocess.Program
	database         *pgx.Conn
	mailbox          *mailbox.Mailbox
	storageDirectory string
}

func createDeployment(t *testing.T) *deployment {
	t.Helper()
	databaseURL := testserver.CreateDatabase(t)
	database, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(context.WithoutCancel(t.Context()))) })
	inbox, err := mailbox.Start()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, inbox.Close()) })

	workingDirectory := t.TempDir()
	d := &deployment{t: t, database: database, mailbox: inbox, storageDirectory: filepath.Join(workingDirectory, "files")}
	d.program = serverprocess.Program{
		BinaryPath: binaryPath, WorkingDirectory: workingDirectory,
		Settings: serverprocess.NewSettings(databaseURL, inbox.URL, d.storageDirectory),
	}
	d.setDatabaseParameter("pool_max_conns", strconv.Itoa(poolSize))
	return d
}

func (d *deployment) setDatabaseParameter(name, value string) {
	location, err := url.Parse(d.program.Settings["DATABASE_URL"])
	require.NoError(d.t, err)
	query := location.Query()
	query.Set(name, value)
	location.RawQuery = query.Encode()
	d.program.Settings["DATABASE_URL"] = location.String()
}

// tryCommand runs a command that may fail. Its standard input is adminPassword.
func (d *deployment) tryCommand(args ...string) (stdout string, err error) {
	return d.program.RunCommand(d.t.Context(), adminPassword+"\n", args...)
}

// runCommand returns the standard output of a command that must succeed, without the last newline.
func (d *deployment) runCommand(args ...string) string {
	d.t.Helper()
	stdout, err := d.tryCommand(args...)
	require.NoError(d.t, err)
	return strings.TrimSuffix(stdout, "\n")
}

func (d *deployment) createDealer() (dealerID string) {
	return d.runCommand("dealer", "create", "--name", "Deccan Telematics")
}

func buildInstallerCreateArgs(dealerID, email, role string) []string {
	return []string{"installer", "create", "--dealer", dealerID, "--email", email, "--name", "Workshop Admin", "--role", role, "--password-stdin"}
}

func (d *deployment) createAdmin(dealerID string) (installerID string) {
	return d.runCommand(buildInstallerCreateArgs(dealerID, adminEmail, "admin")...)
}

func (d *deployment) createIngestKey() string {
	return d.runCommand("ingest-key", "create", "--name", "Traccar")
}

// provisionDealer adds a dealer with an admin and one device.
func (d *deployment) provisionDealer() {
	dealerID := d.createDealer()
	d.createAdmin(dealerID)
	d.runCommand("device", "import", "--dealer", dealerID, writeFile(d.t, "stock.csv", "serial,model\n"+deviceSerial+",FMB920\n"))
}

// countRows counts the rows of a FROM clause.
func (d *deployment) countRows(fromClause string, args ...any) (rowCount int) {
	d.t.Helper()
	require.NoError(d.t, d.database.QueryRow(d.t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}

// queryColumn returns the values of a query's one text column.
func (d *deployment) queryColumn(query string) []string {
	d.t.Helper()
	rows, err := d.database.Query(d.t.Context(), query)
	require.NoError(d.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(d.t, err)
	return values
}

func (d *deployment) executeSQL(statement string, args ...any) {
	d.t.Helper()
	_, err := d.database.Exec(context.WithoutCancel(d.t.Context()), statement, args...)
	require.NoError(d.t, err)
}

// runQueuedJobs makes the delayed jobs of one kind due, and waits until a running instance has completed them.
func (d *deployment) runQueuedJobs(kind string) {
	d.t.Helper()
	testserver.WaitUntil(d.t, "every "+kind+" job is completed", func() bool {
		d.executeSQL(`UPDATE river_job SET state = 'available', scheduled_at = now()
			WHERE kind = $1 AND state IN ('scheduled', 'retryable')`, kind)
		return d.countRows("river_job WHERE kind = $1 AND state <> 'completed'", kind) == 0
	})
}

func writeFile(t *testing.T, name, content string) (path string) {
	path = filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}
