package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/go-chi/cors"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/app"
	"trackwright/internal/config"
	"trackwright/internal/database"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/devkit/simulator"
	"trackwright/internal/ingest"
	"trackwright/internal/secret"
)

func serve(ctx context.Context, db *database.DB, flags options) error {
	inbox, err := mailbox.Start()
	if err != nil {
		return err
	}
	defer inbox.Close()
	listener, err := net.Listen("tcp", flags.listenAddress)
	if err != nil {
		return err
	}
	settings, err := buildSettings(flags.dataDirectory, listener, inbox)
	if err != nil {
		return err
	}

	dependencies := app.Dependencies{
		DB:        db,
		Logger:    slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:       time.Now,
		Passwords: secret.NewPasswordHasher(bcrypt.MinCost),
		CheckSocketOrigin: func(r *http.Request) bool {
			return slices.Contains([]string{"", "http://" + r.Host, flags.previewOrigin}, r.Header.Get("Origin"))
		},
	}
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	server.Handler = allowOrigin(flags.previewOrigin, server.Handler)

	ingestKey, err := ingest.CreateKey(ctx, db, "simulator")
	if err != nil {
		return err
	}
	ingestClient := apiclient.Client{BaseURL: settings.PublicURL.String(), Token: ingestKey}
	standIns := &panel{
		inbox:  inbox,
		fleet:  &simulator.Fleet{Ingest: ingestClient},
		seeder: seed.Seeder{DB: db, Passwords: dependencies.Passwords, Ingest: ingestClient},
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(ctx, listener) })
	group.Go(func() error {
		if err := standIns.loadSeedFile(ctx, flags.seedFile); err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
		go standIns.fleet.Run(ctx, dependencies.Logger)
		fmt.Printf("API: %s\nTrackers, inbox and test logins: http://localhost:%d\n", &settings.PublicURL, flags.panelPort)
		return standIns.serve(ctx, flags.panelPort)
	})
	return group.Wait()
}

func buildSettings(dataDirectory string, listener net.Listener, inbox *mailbox.Mailbox) (config.Server, error) {
	dataDirectory, err := filepath.Abs(dataDirectory)
	if err != nil {
		return config.Server{}, err
	}
	jwtSecret, err := loadOrCreateSecret(filepath.Join(dataDirectory, "jwt-secret"))
	storageURL := url.URL{Scheme: "file", Path: filepath.ToSlash(filepath.Join(dataDirectory, "files"))}
	return config.Server{
		PublicURL:  url.URL{Scheme: "http", Host: fmt.Sprintf("127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)},
		JWTSecret:  jwtSecret,
		SMTPURL:    inbox.URL,
		MailFrom:   "Trackwright <no-reply@trackwright.example>",
		StorageURL: storageURL.String(),
	}, err
}

// loadOrCreateSecret keeps a phone signed in across restarts.
func loadOrCreateSecret(path string) (string, error) {
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		content = []byte(rand.Text() + rand.Text())
		err = errors.Join(os.MkdirAll(filepath.Dir(path), 0o700), os.WriteFile(path, content, 0o600))
	}
	return string(content), err
}

func allowOrigin(origin string, next http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{origin},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Date", "Retry-After"},
	})(next)
}
