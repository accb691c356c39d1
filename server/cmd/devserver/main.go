// Command devserver is the real server, handed a mail inbox and simulated trackers.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"trackwright/internal/database"
	"trackwright/internal/devkit/postgres"
)

type options struct {
	listenAddress string
	panelPort     int
	previewOrigin string
	seedFile      string
	dataDirectory string
	isTemporary   bool
}

func main() {
	var flags options
	flag.StringVar(&flags.listenAddress, "listen", ":8080", "address of the API")
	flag.IntVar(&flags.panelPort, "panel-port", 8090, "loopback port of the inbox and the trackers")
	flag.StringVar(&flags.previewOrigin, "preview-origin", "http://localhost:8082", "origin of the browser preview")
	flag.StringVar(&flags.seedFile, "seed", "../dev/seed.json", "dealers to create in an empty database")
	flag.StringVar(&flags.dataDirectory, "data", "../dev/.data", "directory of uploads and the token secret")
	flag.BoolVar(&flags.isTemporary, "temporary", false, "use a new database and directory, and delete them on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, flags)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run(ctx context.Context, flags options) (err error) {
	databaseURL := postgres.GetDevURL()
	if flags.isTemporary {
		databaseURL, err = postgres.CreateTemporary(ctx)
	} else {
		err = postgres.CreateIfMissing(ctx, databaseURL)
	}
	if err != nil {
		return fmt.Errorf("start PostgreSQL, and set DATABASE_URL to postgres://USER:PASSWORD@localhost/trackwright_dev "+
			"for a user who may create databases and roles (%w)", err)
	}
	if flags.isTemporary {
		if flags.dataDirectory, err = os.MkdirTemp("", "trackwright"); err != nil {
			return err
		}
		defer func() {
			err = errors.Join(err, postgres.Drop(context.WithoutCancel(ctx), databaseURL), os.RemoveAll(flags.dataDirectory))
		}()
	}

	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	return serve(ctx, db, flags)
}
