package app

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"trackwright/internal/auth"
	"trackwright/internal/device"
	"trackwright/internal/document"
	"trackwright/internal/live"
)

const (
	// maintenanceQueue keeps the periodic jobs going while a hung mail server holds the other workers.
	maintenanceQueue = "maintenance"
	mailTimeout      = time.Minute
	jobTimeout       = 5 * time.Minute
)

func (a *App) newJobClient() (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	addMailWorker(workers, a.server.Auth.MailCode)
	addMailWorker(workers, a.server.Customers.RetryInvitation)
	addMailWorker(workers, a.server.Documents.MailDigest)
	addMailWorker(workers, a.server.InstallChecks.MailCertificate)
	river.AddWorker(workers, river.WorkFunc(a.server.Auth.DeleteExpiredCredentials))
	river.AddWorker(workers, river.WorkFunc(a.server.Devices.RefreshContacts))
	river.AddWorker(workers, river.WorkFunc(a.server.Documents.SweepRenewals))
	river.AddWorker(workers, river.WorkFunc(a.server.Live.ArchiveReports))
	river.AddWorker(workers, river.WorkFunc(a.files.SweepFile))

	return a.server.DB.NewJobClient(&river.Config{
		Logger:  a.server.Logger,
		Workers: workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: 10},
			maintenanceQueue:   {MaxWorkers: 2},
		},
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: jobTimeout + time.Minute,
		PeriodicJobs: []*river.PeriodicJob{
			newPeriodicJob(time.Minute, live.ArchiveArgs{}),
			newPeriodicJob(time.Minute, device.RefreshContactsArgs{}),
			newPeriodicJob(time.Hour, document.SweepArgs{}),
			newPeriodicJob(time.Hour, auth.CleanupArgs{}),
		},
	})
}

func addMailWorker[Args river.JobArgs](workers *river.Workers, work func(context.Context, *river.Job[Args]) error) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		ctx, cancel := context.WithTimeout(ctx, mailTimeout)
		defer cancel()
		return work(ctx, job)
	}))
}

// newPeriodicJob schedules an idempotent job. It runs at start-up, because River's schedule resets
// with each leader, and it is not retried, because its next run does the same work.
func newPeriodicJob(interval time.Duration, args river.JobArgs) *river.PeriodicJob {
	return river.NewPeriodicJob(river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) {
			return args, &river.InsertOpts{Queue: maintenanceQueue, MaxAttempts: 1}
		},
		&river.PeriodicJobOpts{RunOnStart: true})
}
