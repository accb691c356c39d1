package telemetry_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/database/dbgen"
	"trackwright/internal/device"
)

func TestRefreshJobFindsAContactThatHasBeenArchived(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.dealer.InstallDevice(f.device)
	f.server.Clock.Advance(11 * time.Hour)
	f.sendVoltage(12.4)
	f.archiveAllSlots(t)
	f.server.Clock.Advance(23 * time.Hour)

	require.NoError(t, (&device.Service{DB: f.server.DB, Now: f.server.Clock.Now}).RefreshContacts(t.Context(), nil))

	silentCount, err := f.server.DB.SystemQueries().CountSilentDevices(t.Context(),
		dbgen.CountSilentDevicesParams{SilentSince: f.server.Clock.Now().Add(-24 * time.Hour), RecheckLimit: 0})
	require.NoError(t, err)
	assert.Zero(t, silentCount)
}
