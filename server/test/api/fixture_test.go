package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/stretchr/testify/require"

	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/dealer"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/testserver"
)

const day = 24 * time.Hour

// fixture is a server with one dealer. Its own methods send requests as that dealer's admin.
type fixture struct {
	testserver.Dealer
	anonymous testserver.Client
	server    *testserver.Server
	t         *testing.T
}

// newFixture marks the test as parallel, and starts a server on an empty database.
func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.StartOnDatabase(t, acquireDatabase(t))
	server.Anonymous.API.HTTP.Transport = contractTransport{Transport: &http.Transport{}, t: t}
	return fixture{anonymous: server.Anonymous, server: server, t: t}.addDealer()
}

// addDealer returns a fixture for a new dealer on the same server.
func (f fixture) addDealer() fixture {
	f.Dealer = f.server.CreateDealer().WithTest(f.t)
	return f
}

func (f fixture) updateDealer(changes dbgen.UpdateDealerParams) {
	changes.ID = f.AdminSession.Dealer.ID
	require.NoError(f.t, dealer.Update(f.t.Context(), f.server.DB, changes))
}

func (f fixture) runSubtest(name string, test func(*testing.T, fixture)) {
	f.t.Run(name, func(t *testing.T) {
		test(t, fixture{Dealer: f.WithTest(t), anonymous: f.anonymous.WithTest(t), server: f.server, t: t})
	})
}

// queryColumn runs a statement without row policies, and returns its one column.
func queryColumn[Value any](f fixture, query string, args ...any) (values []Value) {
	f.t.Helper()
	require.NoError(f.t, f.server.DB.WithSystemTx(f.t.Context(), func(tx *database.Tx) (err error) {
		rows, _ := tx.SQL.Query(f.t.Context(), query, args...) // CollectRows returns the error.
		values, err = pgx.CollectRows(rows, pgx.RowTo[Value])
		return err
	}))
	return values
}

func (f fixture) listDealerTables() []string {
	return queryColumn[string](f, `
		SELECT c.relname::text FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid
		WHERE a.attname = 'dealer_id' AND c.relkind IN ('r', 'p') AND NOT c.relispartition`)
}

// dumpTables returns every dealer's rows by table, to show that a request stored nothing.
func (f fixture) dumpTables() map[string][]string {
	rowsByTable := map[string][]string{}
	for _, table := range f.listDealerTables() {
		rowsByTable[table] = queryColumn[string](f, fmt.Sprintf("SELECT t::text FROM %s t ORDER BY 1", table))
	}
	return rowsByTable
}

// waitForJobs returns once no job of that kind is due or running.
func (f fixture) waitForJobs(args river.JobArgs) {
	f.t.Helper()
	testserver.WaitUntil(f.t, args.Kind()+" jobs finish", func() bool {
		return len(queryColumn[int64](f, `
			SELECT id FROM river_job
			WHERE kind = $1 AND state IN ('available', 'running') AND scheduled_at <= now()`, args.Kind())) == 0
	})
}

// runScheduledJobs skips the delay of the queued jobs of that kind, and waits for them.
func (f fixture) runScheduledJobs(args river.JobArgs) {
	f.t.Helper()
	// The UPDATE would miss a job that is running, whose retry would then keep its delay.
	f.waitForJobs(args)
	queryColumn[int64](f, `
		UPDATE river_job SET state = 'available', scheduled_at = now()
		WHERE kind = $1 AND state IN ('available', 'scheduled', 'retryable') RETURNING id`, args.Kind())
	f.waitForJobs(args)
}

// runJob queues one run of a periodic job, and waits for it.
func (f fixture) runJob(args river.JobArgs) {
	f.t.Helper()
	require.NoError(f.t, f.server.DB.WithDealerTx(f.t.Context(), f.AdminSession.Dealer.ID, func(tx *database.Tx) error {
		return tx.EnqueueJob(f.t.Context(), args, nil)
	}))
	f.waitForJobs(args)
}

func (f fixture) listMail(recipient string) []mailbox.Message {
	return f.server.Mailbox.ListMessages(recipient)
}

// waitForMail returns the recipient's message at that index, oldest first.
func (f fixture) waitForMail(recipient string, index int) mailbox.Message {
	f.t.Helper()
	testserver.WaitUntil(f.t, "mail reaches "+recipient, func() bool { return len(f.listMail(recipient)) > index })
	return f.listMail(recipient)[index]
}
