package main

import (
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/spf13/cobra"

	"trackwright/internal/app"
	"trackwright/internal/config"
	"trackwright/internal/database"
	"trackwright/internal/httpapi"
	"trackwright/internal/secret"
)

func newServeCommand() *cobra.Command {
	var settings config.Server
	command := newDatabaseCommand("serve", "Apply pending migrations, then listen", func(command *cobra.Command, db *database.DB) error {
		app.PaceGarbageCollector()
		server, err := app.New(command.Context(), settings, app.Dependencies{
			DB:        db,
			Logger:    slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)),
			Now:       time.Now,
			Passwords: secret.NewPasswordHasher(secret.ProductionCost),
		})
		if err != nil {
			return err
		}
		server.Handler = httpapi.RequireSecureTransport(settings.TrustedProxies, server.Handler)
		listener, err := net.Listen("tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
		}
		return server.Run(command.Context(), listener)
	})
	command.PreRunE = func(*cobra.Command, []string) (err error) {
		settings, err = config.LoadServer()
		return err
	}
	return command
}
