// Package testserver runs the real server in a test, on a database of its own.
package testserver

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"trackwright/internal/app"
	"trackwright/internal/config"
	"trackwright/internal/database"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/postgres"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/ingest"
	"trackwright/internal/secret"
)

// Server is a running instance. It stops, and its database is dropped, when the test ends.
type Server struct {
	// Anonymous sends no token, and Ingest sends an ingest key.
	Anonymous, Ingest Client

	DB               *database.DB
	Mailbox          *mailbox.Mailbox
	Clock            *Clock
	StorageDirectory string

	t      *testing.T
	seeder seed.Seeder
}

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := postgres.CreateTemporary(t.Context())
	require.NoError(t, err, "tests need PostgreSQL: set DATABASE_URL for a superuser")
	t.Cleanup(func() { assert.NoError(t, postgres.Drop(context.WithoutCancel(t.Context()), databaseURL)) })
	return databaseURL
}

// limitPoolSize returns databaseURL with a pool small enough to keep parallel tests within
// PostgreSQL's default of 100 connections.
func limitPoolSize(t *testing.T, databaseURL string) string {
	t.Helper()
	location, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := location.Query()
	query.Set("pool_max_conns", "6")
	location.RawQuery = query.Encode()
	return location.String()
}

// Start runs a server on a free loopback port.
func Start(t *testing.T) *Server {
	t.Helper()
	return StartOnDatabase(t, CreateDatabase(t))
}

// StartOnDatabase is Start on a database that the caller creates and drops.
func StartOnDatabase(t *testing.T, databaseURL string) *Server {
	t.Helper()
	db, err := database.Open(t.Context(), limitPoolSize(t, databaseURL))
	require.NoError(t, err)
	t.Cleanup(db.Close)
	require.NoError(t, db.Migrate(t.Context()))
	inbox, err := mailbox.Start()
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ingestKey, err := ingest.CreateKey(t.Context(), db, "test")
	require.NoError(t, err)

	server := &Server{DB: db, Mailbox: inbox, Clock: &Clock{}, StorageDirectory: t.TempDir(), t: t}
	passwords := secret.NewPasswordHasher(bcrypt.MinCost)
	server.run(listener, passwords)
	server.Anonymous = NewClient(t, "http://"+listener.Addr().String())
	server.Ingest = server.Anonymous.WithToken(ingestKey)
	server.seeder = seed.Seeder{DB: db, Passwords: passwords, Ingest: server.Ingest.API}
	return server
}

func (s *Server) run(listener net.Listener, passwords *secret.PasswordHasher) {
	instance, err := app.New(s.t.Context(), config.Server{
		PublicURL:  url.URL{Scheme: "http", Host: listener.Addr().String()},
		JWTSecret:  rand.Text() + rand.Text(),
		SMTPURL:    s.Mailbox.URL,
		MailFrom:   "no-reply@trackwright.example",
		StorageURL: "file://" + s.StorageDirectory,
	}, app.Dependencies{
		DB: s.DB, Now: s.Clock.Now, Passwords: passwords,
		Logger: slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
	})
	require.NoError(s.t, err)

	stopped := make(chan error, 1)
	go func() { stopped <- instance.Run(s.t.Context(), listener) }()
	s.t.Cleanup(func() {
		assert.NoError(s.t, s.Mailbox.Close())
		assert.NoError(s.t, <-stopped)
	})
}
