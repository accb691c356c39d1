// Package app assembles the server from its settings, and runs it.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"trackwright/internal/activity"
	"trackwright/internal/auth"
	"trackwright/internal/clock"
	"trackwright/internal/config"
	"trackwright/internal/customer"
	"trackwright/internal/database"
	"trackwright/internal/device"
	"trackwright/internal/document"
	"trackwright/internal/filestore"
	"trackwright/internal/httpapi"
	"trackwright/internal/ingest"
	"trackwright/internal/installcheck"
	"trackwright/internal/limiter"
	"trackwright/internal/live"
	"trackwright/internal/mail"
	"trackwright/internal/mapping"
	"trackwright/internal/metrics"
	"trackwright/internal/overview"
	"trackwright/internal/pubsub"
	"trackwright/internal/secret"
	"trackwright/internal/stock"
	"trackwright/internal/team"
	"trackwright/internal/vehicle"
)

const (
	// One rendering can hold a decoded photo of 50 megapixels.
	maxConcurrentRenders = 1
	renderQueueTimeout   = 10 * time.Second
)

// Dependencies are what an entry point hands to the server.
type Dependencies struct {
	// DB must have been migrated.
	DB        *database.DB
	Logger    *slog.Logger
	Now       clock.Clock
	Passwords *secret.PasswordHasher
	// CheckSocketOrigin is nil for the same-origin rule.
	CheckSocketOrigin func(*http.Request) bool
}

// App is one instance of the server.
type App struct {
	// Handler serves the API. An entry point may wrap it before it calls Run.
	Handler http.Handler

	settings config.Server
	server   *httpapi.Server
	files    *filestore.Store
	hub      *pubsub.Hub
	jobs     *river.Client[pgx.Tx]
}

// New wires the services together. Nothing runs until Run is called.
func New(ctx context.Context, settings config.Server, dependencies Dependencies) (*App, error) {
	mailer, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	files, err := filestore.Open(ctx, settings.StorageURL, dependencies.DB)
	if err != nil {
		return nil, err
	}
	app := &App{settings: settings, files: files, hub: pubsub.NewHub(dependencies.DB, dependencies.Logger)}
	app.server = app.newServer(dependencies, mailer)
	if app.jobs, err = app.newJobClient(); err != nil {
		return nil, err
	}
	app.Handler, err = app.server.NewHandler()
	return app, err
}

func (a *App) newServer(dependencies Dependencies, mailer *mail.Sender) *httpapi.Server {
	db, now, passwords := dependencies.DB, dependencies.Now, dependencies.Passwords
	devices := &device.Service{DB: db, Now: now}
	vehicles := &vehicle.Service{DB: db, Now: now}
	customers := &customer.Service{
		DB: db, Mailer: mailer, Passwords: passwords, PublicURL: a.settings.PublicURL, Now: now, Logger: dependencies.Logger,
	}
	return &httpapi.Server{
		Activity:  &activity.Service{DB: db},
		Auth:      &auth.Service{DB: db, Mailer: mailer, Passwords: passwords, JWTSecret: []byte(a.settings.JWTSecret), Now: now},
		Customers: customers,
		Devices:   devices,
		Documents: &document.Service{DB: db, Files: a.files, Mailer: mailer, Now: now},
		InstallChecks: &installcheck.Service{
			DB: db, Files: a.files, Mailer: mailer, RenderLimiter: limiter.New(maxConcurrentRenders, renderQueueTimeout), Now: now,
		},
		Live:     &live.Service{DB: db, Hub: a.hub, Now: now},
		Mappings: &mapping.Service{DB: db, Now: now},
		Overview: &overview.Service{DB: db, Devices: devices, Vehicles: vehicles, Customers: customers, Now: now},
		Stock:    &stock.Service{DB: db},
		Team:     &team.Service{DB: db},
		Vehicles: vehicles,

		IngestKeys:   &ingest.KeyVerifier{DB: db, Hub: a.hub},
		IngestWriter: ingest.NewWriter(db),
		Streams:      httpapi.NewStreamGroup(),

		DB: db, Metrics: metrics.New(db), Logger: dependencies.Logger, Now: now,
		TrustedProxies: a.settings.TrustedProxies, CheckSocketOrigin: dependencies.CheckSocketOrigin,
	}
}
