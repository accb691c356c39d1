package telemetry_test

import (
	"context"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/dealer"
	"trackwright/internal/devkit/testserver"
	"trackwright/internal/identity"
	"trackwright/internal/live"
	"trackwright/internal/pubsub"
	"trackwright/internal/stock"
	"trackwright/internal/stockfile"
)

// streamUntilSessionExpires runs the stream of a silent device on synctest's fake clock. It returns
// the time from the start to each send, and the stream's error.
//
// That clock stands still while any goroutine waits on a socket, so there is no HTTP server and the
// hub does not listen. The calling test must not be parallel: concurrent lookups of the database's
// host name share a channel, which synctest does not allow.
func streamUntilSessionExpires(t *testing.T, sessionLifetime time.Duration) (sendOffsets []time.Duration, streamErr error) {
	databaseURL := testserver.CreateDatabase(t)
	synctest.Test(t, func(t *testing.T) {
		db, err := database.Open(t.Context(), databaseURL)
		require.NoError(t, err)
		defer db.Close()
		require.NoError(t, db.Migrate(t.Context()))

		startedAt := time.Now()
		actor, watched := insertSession(t, db, startedAt.Add(sessionLifetime)), api.Device{Serial: "009990000000011"}
		rows := []stockfile.Row{{Serial: watched.Serial, Model: "FMB920"}}
		_, err = (&stock.Service{DB: db}).Import(t.Context(), actor.DealerID, rows, stock.ImportOptions{})
		require.NoError(t, err)

		service := live.Service{DB: db, Hub: pubsub.NewHub(db, slog.New(slog.DiscardHandler)), Now: time.Now}
		ctx, cancel := context.WithTimeout(t.Context(), 2*sessionLifetime)
		defer cancel()
		streamErr = service.Stream(ctx, actor, watched, func(api.LiveSnapshot) error {
			sendOffsets = append(sendOffsets, time.Since(startedAt))
			return nil
		})
	})
	return sendOffsets, streamErr
}

// insertSession adds a dealer with one signed-in installer.
func insertSession(t *testing.T, db *database.DB, expiresAt time.Time) identity.Actor {
	dealerID, err := dealer.Create(t.Context(), db, "Deccan Telematics", "UTC")
	require.NoError(t, err)
	actor := identity.Actor{DealerID: dealerID, InstallerID: uuid.New()}
	actor.SessionID, err = database.QueryAsDealer(t.Context(), db, dealerID, func(tx *database.Tx) (uuid.UUID, error) {
		_, err := tx.InsertInstaller(t.Context(), dbgen.InsertInstallerParams{
			ID: actor.InstallerID, Name: "Test Installer", Email: "installer@dealer.example", Role: api.RoleInstaller,
		})
		require.NoError(t, err)
		return tx.InsertInstallerSession(t.Context(), dbgen.InsertInstallerSessionParams{InstallerID: actor.InstallerID, ExpiresAt: expiresAt})
	})
	require.NoError(t, err)
	return actor
}

func TestIdleStreamSendsAHeartbeatEvery15Seconds(t *testing.T) {
	sendOffsets, _ := streamUntilSessionExpires(t, 40*time.Second)

	assert.Equal(t, []time.Duration{0, 15 * time.Second, 30 * time.Second}, sendOffsets)
}

func TestIdleStreamEndsAfterItsSessionExpires(t *testing.T) {
	_, err := streamUntilSessionExpires(t, 40*time.Second)

	assert.True(t, apperror.HasCode(err, api.ErrorCodeUnauthenticated), "Stream returned %v", err)
}
