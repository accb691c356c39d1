package system_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func TestLogHoldsNoSecret(t *testing.T) {
	t.Parallel()
	const customerPassword = "customer-password"
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	ingestKey := d.createIngestKey()
	invitation := d.mailbox.ListMessages(admin.CreateCustomer().Email)[0]
	invitationToken := regexp.MustCompile(`/invitations/(\w+)`).FindStringSubmatch(invitation.Text)[1]

	openStream(t, admin)
	server.Post("/auth/login", map[string]any{"email": 7, "password": adminPassword})
	server.WithToken(ingestKey).Post("/ingest/snapshots", []byte("malformed"))
	server.Get("/invitations/" + invitationToken + "/unknown-route")
	server.WithHeader("Content-Type", "application/x-www-form-urlencoded").
		Post("/invitations/"+invitationToken, []byte("password="+customerPassword)).RequireSuccess()
	require.NoError(t, server.Stop())

	require.Contains(t, server.GetLog(), `"route":"/invitations/{token}"`)
	for _, secret := range []string{
		admin.API.Token, adminPassword, ingestKey, invitationToken, customerPassword, d.program.Settings["JWT_SECRET"],
	} {
		assert.NotContains(t, server.GetLog(), secret)
	}
}

func TestEveryLogLineIsJSON(t *testing.T) {
	t.Parallel()
	server := createDeployment(t).startInstance()

	server.Get("/devices")
	require.NoError(t, server.Stop())

	for line := range strings.Lines(server.GetLog()) {
		assert.True(t, json.Valid([]byte(line)), line)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.program.Settings["METRICS_ADDRESS"] = "127.0.0.1:0"
	server := d.startInstance()

	for _, path := range []string{"/metrics", "/debug/pprof/"} {
		testserver.NewClient(t, server.MetricsURL).Get(path).RequireSuccess()
		server.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestMetricsCountTheTraffic(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.program.Settings["METRICS_ADDRESS"] = "127.0.0.1:0"
	server, admin := d.startWithAdmin()

	openStream(t, admin)
	admin.Get("/devices/" + deviceSerial).RequireSuccess()
	server.WithToken(d.createIngestKey()).Post("/ingest/snapshots", buildVoltageReport(12)).RequireSuccess()

	samples := strings.Split(string(testserver.NewClient(t, server.MetricsURL).Get("/metrics").Body), "\n")
	assert.Subset(t, samples, []string{
		`trackwright_open_streams 1`,
		`trackwright_reports_total{outcome="stored"} 1`,
		`trackwright_request_duration_seconds_count{method="GET",route="/devices/{serial}",status="200"} 1`,
	})
}
