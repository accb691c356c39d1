// Package postgres creates and drops the databases of the dev server, the tests and the benchmark.
package postgres

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// GetDevURL returns DATABASE_URL, or the default for development.
func GetDevURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///trackwright_dev") }

// CreateTemporary creates an empty database on the development server, and returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	location, err := url.Parse(GetDevURL())
	if err != nil {
		return "", err
	}
	location.Path = "/trackwright_test_" + strings.ToLower(rand.Text())
	return location.String(), CreateIfMissing(ctx, location.String())
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresErr, ok := errors.AsType[*pgconn.PgError](err); !ok || postgresErr.Code != pgerrcode.InvalidCatalogName {
		return err
	}
	return runOnServer(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

// Drop deletes the database that databaseURL names.
func Drop(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, "DROP DATABASE %s")
}

func runOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
