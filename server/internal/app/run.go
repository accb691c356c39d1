package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout  = 5 * time.Second
	readTimeout        = 15 * time.Second
	writeTimeout       = time.Minute
	idleTimeout        = 2 * time.Minute
	maxHeaderBytes     = 16 << 10
	shutdownTimeout    = 10 * time.Second
	streamCloseTimeout = 2 * time.Second
)

// Run serves on the listener until ctx ends, then lets running requests and jobs finish.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	defer a.files.Close()

	// Requests that are draining still need the writer, so it outlives ctx.
	workCtx, stopWork := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	defer workers.Wait()
	defer a.closeStreams()
	defer stopWork()
	workers.Go(func() { a.hub.Run(workCtx) })
	workers.Go(func() { a.server.IngestKeys.Run(workCtx) })
	workers.Go(func() { a.server.IngestWriter.Run(workCtx) })
	if err := a.jobs.Start(workCtx); err != nil {
		return fmt.Errorf("start the job client: %w", err)
	}
	workers.Go(func() { <-a.jobs.Stopped() })

	apiServer := a.newHTTPServer(workCtx, a.Handler)
	metricsServer := a.newHTTPServer(workCtx, a.server.Metrics.NewHandler())

	group, ctx := errgroup.WithContext(ctx)
	if a.settings.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", a.settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		a.server.Logger.Info("serving metrics", "address", metricsListener.Addr().String())
		group.Go(func() error { return metricsServer.Serve(metricsListener) })
	}
	group.Go(func() error { return a.serveAPI(apiServer, listener) })
	<-ctx.Done()

	shutdownCtx, cancel := context.WithTimeout(workCtx, shutdownTimeout)
	defer cancel()
	if err := errors.Join(apiServer.Shutdown(shutdownCtx), metricsServer.Close(), a.jobs.Stop(shutdownCtx)); err != nil {
		a.server.Logger.Warn("shutdown is cancelling unfinished work", "error", err)
	}
	if err := group.Wait(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

// closeStreams ends the open sockets, which http.Server.Shutdown neither closes nor waits for.
func (a *App) closeStreams() {
	select {
	case <-lo.Async0(a.server.Streams.Close):
	case <-time.After(streamCloseTimeout):
	}
}

func (a *App) serveAPI(server *http.Server, listener net.Listener) error {
	hasTLS := a.settings.TLSCertFile != ""
	a.server.Logger.Info("listening", "address", listener.Addr().String(), "tls", hasTLS)
	if hasTLS {
		return server.ServeTLS(listener, a.settings.TLSCertFile, a.settings.TLSKeyFile)
	}
	return server.Serve(listener)
}

func (a *App) newHTTPServer(baseCtx context.Context, handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		BaseContext:       func(net.Listener) context.Context { return baseCtx },
		ErrorLog:          slog.NewLogLogger(a.server.Logger.Handler(), slog.LevelWarn),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
}
