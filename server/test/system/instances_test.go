package system_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

// startInstancePair starts two instances at the same time on the empty database, then provisions a dealer.
func (d *deployment) startInstancePair() (first, second instance) {
	d.t.Helper()
	var instances [2]instance
	var group errgroup.Group
	for index := range instances {
		group.Go(func() (err error) {
			instances[index], err = d.tryStartInstance()
			return err
		})
	}
	require.NoError(d.t, group.Wait())
	d.provisionDealer()
	return instances[0], instances[1]
}

func TestReportSentToOneInstanceReachesASocketOnTheOther(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	first, second := d.startInstancePair()
	ingest := first.WithToken(d.createIngestKey())
	socket := openStream(t, signInAdmin(second.Client))

	// Heartbeats alone would need longer than WaitTimeout to deliver this many reports.
	for voltage := 10.0; voltage < 20; voltage++ {
		ingest.Post("/ingest/snapshots", buildVoltageReport(voltage)).RequireSuccess()

		require.NoError(t, readUntilVoltage(socket, voltage))
	}
}

func TestSignInLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	const maxAttemptsPerAccount = 10
	first, second := createDeployment(t).startInstancePair()
	for range maxAttemptsPerAccount / 2 {
		postLogin(first.Client, "wrong").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
		postLogin(second.Client, "wrong").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}

	for _, server := range []instance{first, second} {
		response := postLogin(server.Client, adminPassword)

		response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
		assert.NotEmpty(t, response.Header.Get("Retry-After"))
	}
}

func TestRevokedSessionClosesItsSocketsOnBothInstances(t *testing.T) {
	t.Parallel()
	const closeSessionEnded = 4401
	first, second := createDeployment(t).startInstancePair()
	admin := signInAdmin(first.Client)
	firstSocket, secondSocket := openStream(t, admin), openStream(t, second.WithToken(admin.API.Token))

	admin.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, closeSessionEnded, readCloseCode(t, firstSocket))
	assert.Equal(t, closeSessionEnded, readCloseCode(t, secondSocket))
}

func TestJobRunsOnceAcrossInstances(t *testing.T) {
	t.Parallel()
	const jobCount = 5
	d := createDeployment(t)
	first, second := d.startInstancePair()

	for range jobCount {
		first.Post("/auth/code/request", api.CodeRequest{Email: adminEmail}).RequireSuccess()
	}
	d.runQueuedJobs("mail_sign_in_code")
	require.NoError(t, first.Stop())
	require.NoError(t, second.Stop())

	assert.Len(t, d.mailbox.ListMessages(adminEmail), jobCount)
}

func TestRenewalDigestIsMailedOnceAcrossRestarts(t *testing.T) {
	t.Parallel()
	const completedSweeps = "river_job WHERE kind = 'sweep_renewals' AND state = 'completed'"
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	form := buildDocumentForm(admin.CreateVehicle().ID)
	form.Fields["expiresOn"] = time.Now().AddDate(0, 0, 20).Format(time.DateOnly)
	admin.Post("/documents", form).RequireSuccess()

	for range 2 {
		require.NoError(t, server.Stop())
		sweepCount := d.countRows(completedSweeps)
		server = d.startInstance()
		testserver.WaitUntil(t, "the new instance has swept the renewals", func() bool { return d.countRows(completedSweeps) > sweepCount })
		d.runQueuedJobs("mail_renewal_digest")
	}

	messages := d.mailbox.ListMessages(adminEmail)
	require.Len(t, messages, 1)
	assert.Equal(t, "1 document is due for renewal", messages[0].Subject)
}
