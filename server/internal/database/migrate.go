package database

import (
	"context"
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
	"github.com/samber/lo"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// Migrate applies River's and this server's pending migrations. Instances that start together are
// serialized by one advisory lock, because goose's own lock does not cover River's migrator.
func (db *DB) Migrate(ctx context.Context) error {
	lockConnection, err := db.Connect(ctx)
	if err != nil {
		return err
	}
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtext('trackwright migrations'))"); err != nil {
		return fmt.Errorf("lock migrations: %w", err)
	}

	riverMigrator, err := rivermigrate.New(riverpgxv5.New(db.pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate job tables: %w", err)
	}

	provider, err := goose.NewProvider(
		goose.DialectPostgres, stdlib.OpenDBFromPool(db.pool), lo.Must(fs.Sub(migrationFiles, "migrations")))
	if err != nil {
		return err
	}
	defer provider.Close()
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate schema: %w", err)
	}
	return db.checkTenantRole(ctx)
}

// checkTenantRole detects a dump that was restored without the cluster-wide role or its grants. The
// server would otherwise report that it is ready, and fail every dealer's request.
func (db *DB) checkTenantRole(ctx context.Context) error {
	err := db.WithDealerTx(ctx, uuid.Nil, func(tx *Tx) error {
		_, err := tx.ListDealers(ctx)
		return err
	})
	if err != nil {
		return fmt.Errorf("read as role trackwright_tenant, which must exist before a restore and be granted to DATABASE_URL's user: %w", err)
	}
	return nil
}
