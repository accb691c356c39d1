// Package metrics defines the server's Prometheus metrics.
package metrics

import (
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"trackwright/internal/database"
)

// Metrics is one instance's registry.
type Metrics struct {
	OpenStreams prometheus.Gauge

	registry                      *prometheus.Registry
	requestDuration               *prometheus.HistogramVec
	storedReports, skippedReports prometheus.Counter
}

// New registers every metric.
func New(db *database.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "trackwright_database_connections_in_use", Help: "Pool connections in use."},
		func() float64 { return float64(db.PoolStats().AcquiredConns()) })
	reports := factory.NewCounterVec(
		prometheus.CounterOpts{Name: "trackwright_reports_total", Help: "Ingested reports."}, []string{"outcome"})
	return &Metrics{
		registry:       registry,
		storedReports:  reports.WithLabelValues("stored"),
		skippedReports: reports.WithLabelValues("skipped"),
		OpenStreams:    factory.NewGauge(prometheus.GaugeOpts{Name: "trackwright_open_streams", Help: "Open telemetry sockets."}),
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "trackwright_request_duration_seconds", Help: "HTTP request duration."},
			[]string{"method", "route", "status"}),
	}
}

// ObserveRequest records one finished request.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// CountReports records the outcome of one ingest request.
func (m *Metrics) CountReports(storedCount, skippedCount int) {
	m.storedReports.Add(float64(storedCount))
	m.skippedReports.Add(float64(skippedCount))
}

// NewHandler returns the routes of the private listener: the metrics and Go's profiles.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
