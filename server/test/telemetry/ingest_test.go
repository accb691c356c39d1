package telemetry_test

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/devkit/testserver"
	"trackwright/internal/ingest"
)

const unknownSerial = "UNKNOWN0000001"

func TestTraccarRouteAnswers204WithoutABody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, identifier := range []string{f.device.Serial, unknownSerial, "not a serial\x00"} {
		response := f.server.Ingest.Post("/ingest/traccar", f.buildTraccarBody(identifier))

		assert.Equal(t, http.StatusNoContent, response.Status, identifier)
		assert.Empty(t, response.Body, identifier)
	}
}

func TestTraccarRouteClosesTheConnectionOnlyAfterAnError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, validBody := f.server.Ingest.API, f.buildTraccarBody(f.device.Serial)

	for status, test := range map[int]struct {
		key  string
		body []byte
	}{
		http.StatusNoContent:    {client.Token, validBody},
		http.StatusBadRequest:   {client.Token, []byte(`{`)},
		http.StatusUnauthorized: {"twk_unknown", validBody},
	} {
		request, err := http.NewRequest(http.MethodPost, client.BaseURL+"/ingest/traccar", bytes.NewReader(test.body))
		require.NoError(t, err)
		request.Header.Set("Authorization", "Bearer "+test.key)

		response, err := client.HTTP.Do(request)

		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		require.Equal(t, status, response.StatusCode)
		assert.Equal(t, status != http.StatusNoContent, response.Close, "status %d", status)
	}
}

func TestSnapshotRouteCountsWhatItStoredAndSkipped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.server.Ingest.Post("/ingest/snapshots", []api.TelemetrySnapshot{
		{DeviceSerial: f.device.Serial},
		{DeviceSerial: f.device.Serial, MainVoltage: new(12400.0)},
		{DeviceSerial: unknownSerial, MainVoltage: new(12400.0)},
		{DeviceSerial: unknownSerial},
		{DeviceSerial: ""},
	})

	assert.Equal(t, api.IngestResult{Accepted: 2, Skipped: 3, SkippedValues: 1}, testserver.Decode[api.IngestResult](response))
}

func TestNULCharactersDoNotFailABatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.Ingest.Post("/ingest/snapshots", []api.TelemetrySnapshot{
		{DeviceSerial: f.device.Serial + "\x00"},
		{DeviceSerial: f.device.Serial, MainVoltage: new(12.4), Inputs: &[]api.Input{{Name: "in\x00", Value: true}}},
	}).RequireSuccess()

	assert.Equal(t, new(12.4), f.getSnapshot().MainVoltage)
}

func TestReportUnderATrackerIDReachesItsDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.device = f.dealer.ImportDevice(seed.Device{TrackerID: new("ST4301")})

	f.server.Ingest.Post("/ingest/traccar", f.buildTraccarBody("ST4301")).RequireSuccess()
	f.server.Ingest.Post("/ingest/snapshots", []api.TelemetrySnapshot{{DeviceSerial: "st-4301"}}).RequireSuccess()

	assert.Equal(t, 2, f.countStoredReports())
}

func TestFullBatchUnderTheLongestIdentifierIsStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trackerID := strings.Repeat("7", 32)
	f.device = f.dealer.ImportDevice(seed.Device{TrackerID: &trackerID})

	f.server.Ingest.Post("/ingest/snapshots", slices.Repeat([]api.TelemetrySnapshot{{DeviceSerial: trackerID}}, 1000)).RequireSuccess()

	assert.Equal(t, 1000, f.countStoredReports())
}

func TestLastOfABatchWithEqualTimesWins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var snapshots []api.TelemetrySnapshot
	for signal := range 31 {
		snapshots = append(snapshots, api.TelemetrySnapshot{GsmSignal: &signal})
	}

	f.sendSnapshots(snapshots...)

	assert.Equal(t, new(30), f.getSnapshot().GsmSignal)
}

func TestIngestRoutesNeedAnIngestKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, client := range []testserver.Client{f.server.Anonymous, f.server.Anonymous.WithToken("twk_unknown"), f.dealer.Client} {
		client.Post("/ingest/snapshots", []byte(`[]`)).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
		client.Post("/ingest/traccar", f.buildTraccarBody(f.device.Serial)).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestRevokedKeyIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Ingest.Post("/ingest/snapshots", []byte(`[]`)).RequireSuccess()
	keys, err := server.DB.SystemQueries().ListIngestKeys(t.Context())
	require.NoError(t, err)

	require.NoError(t, ingest.RevokeKey(t.Context(), server.DB, keys[0].ID))

	assert.Eventually(t, func() bool {
		response, err := server.Ingest.API.Send(http.MethodPost, "/ingest/snapshots", []byte(`[]`))
		return err == nil && response.Status == http.StatusUnauthorized
	}, waitTimeout, 10*time.Millisecond)
}

func TestConcurrentReportsAreAllStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	var requests errgroup.Group
	for range 100 {
		requests.Go(func() error {
			_, err := apiclient.Call[any](f.server.Ingest.API, http.MethodPost, "/ingest/traccar", f.buildTraccarBody(f.device.Serial))
			return err
		})
	}

	require.NoError(t, requests.Wait())
	assert.Equal(t, 100, f.countStoredReports())
}

func TestConcurrentBatchesEachGetTheirOwnCounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	var requests errgroup.Group
	for knownCount := range 20 {
		requests.Go(func() error {
			batch := slices.Repeat([]api.TelemetrySnapshot{{DeviceSerial: f.device.Serial}}, knownCount)
			batch = append(batch, api.TelemetrySnapshot{DeviceSerial: fmt.Sprint(unknownSerial, knownCount)})
			result, err := apiclient.Call[api.IngestResult](f.server.Ingest.API, http.MethodPost, "/ingest/snapshots", batch)
			assert.Equal(t, api.IngestResult{Accepted: knownCount, Skipped: 1}, result)
			return err
		})
	}

	require.NoError(t, requests.Wait())
}
