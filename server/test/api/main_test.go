// Package api_test tests the accounts and fleet routes through HTTP, on real PostgreSQL. Every
// response of every test is also validated against openapi.yaml.
package api_test

import (
	"context"
	"flag"
	"log"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trackwright/internal/devkit/postgres"
)

// databaseCount bounds the servers that run at once, whatever the core count. Each takes up to 8 of
// PostgreSQL's default 100 connections, which other test packages share.
const databaseCount = 4

// idleDatabaseURLs is a pool, because creating and migrating a database takes longer than most tests.
var idleDatabaseURLs = make(chan string, databaseCount)

func TestMain(m *testing.M) {
	// These defaults make the property test short and repeatable. The command line overrides them.
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "8", "rapid.nofailfile": "true"} {
		lo.Must0(flag.Set(name, value))
	}
	// Many tests mostly wait for River's next poll, so fewer cores should not mean fewer parallel tests.
	lo.Must0(flag.Set("test.parallel", strconv.Itoa(databaseCount)))
	for range databaseCount {
		databaseURL, err := postgres.CreateTemporary(context.Background())
		if err != nil {
			log.Panicf("tests need PostgreSQL: set DATABASE_URL for a superuser: %v", err)
		}
		defer func() { lo.Must0(postgres.Drop(context.Background(), databaseURL)) }()
		idleDatabaseURLs <- databaseURL
	}
	m.Run()
}

// acquireDatabase returns the URL of a database without rows, which no other test uses until t ends.
func acquireDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := <-idleDatabaseURLs
	t.Cleanup(func() { idleDatabaseURLs <- databaseURL })
	require.NoError(t, deleteAllRows(t.Context(), databaseURL))
	return databaseURL
}

// deleteAllRows keeps what migrations wrote. TRUNCATE would be slower, since it replaces every file.
func deleteAllRows(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	rows, _ := connection.Query(ctx, `
		SELECT format('DELETE FROM %I', tablename) FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'river_migration', 'report_channel')`)
	deletions, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil || len(deletions) == 0 {
		return err
	}
	// The replica role skips foreign key checks, which can take minutes after a large import.
	_, err = connection.Exec(ctx, "SET session_replication_role = replica; "+strings.Join(deletions, "; "))
	return err
}
