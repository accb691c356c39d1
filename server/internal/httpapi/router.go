// Package httpapi serves the routes of openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"sync"

	"github.com/go-chi/chi/v5"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/auth"
	"trackwright/internal/clock"
	"trackwright/internal/customer"
	"trackwright/internal/database"
	"trackwright/internal/device"
	"trackwright/internal/document"
	"trackwright/internal/ingest"
	"trackwright/internal/installcheck"
	"trackwright/internal/live"
	"trackwright/internal/mapping"
	"trackwright/internal/metrics"
	"trackwright/internal/overview"
	"trackwright/internal/stock"
	"trackwright/internal/team"
	"trackwright/internal/vehicle"
)

// Server implements the generated handler interface on the services.
type Server struct {
	Activity      *activity.Service
	Auth          *auth.Service
	Customers     *customer.Service
	Devices       *device.Service
	Documents     *document.Service
	InstallChecks *installcheck.Service
	Live          *live.Service
	Mappings      *mapping.Service
	Overview      *overview.Service
	Stock         *stock.Service
	Team          *team.Service
	Vehicles      *vehicle.Service

	IngestKeys   *ingest.KeyVerifier
	IngestWriter *ingest.Writer
	Streams      *StreamGroup

	DB             *database.DB
	Metrics        *metrics.Metrics
	Logger         *slog.Logger
	Now            clock.Clock
	TrustedProxies []netip.Prefix
	// CheckSocketOrigin is nil for the same-origin rule, which phones meet.
	CheckSocketOrigin func(*http.Request) bool
}

// loadSpec parses the contract once for all of a process's servers, of which the tests start hundreds.
var loadSpec = sync.OnceValues(api.GetSpec)

// NewHandler returns the handler of every route.
func (s *Server) NewHandler() (http.Handler, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI file: %w", err)
	}
	router := chi.NewRouter()
	router.Use(s.observeRequest)
	router.NotFound(s.handleErrors(func(http.ResponseWriter, *http.Request) error { return apperror.NotFound("route") }))
	router.MethodNotAllowed(s.handleErrors(func(_ http.ResponseWriter, r *http.Request) error {
		return apperror.New(api.ErrorCodeMethodNotAllowed, "the route does not take %s", r.Method)
	}))

	// A group's middleware runs after routing, so it can look the operation up in the contract.
	router.Group(func(generated chi.Router) {
		generated.Use(setPrivateHeaders, s.limitOperation(spec), s.authorizeOperation(spec), s.validateOperation(spec))
		api.HandlerWithOptions(
			api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
				RequestErrorHandlerFunc: s.writeValidationError, ResponseErrorHandlerFunc: s.writeError,
			}),
			api.ChiServerOptions{BaseRouter: generated, ErrorHandlerFunc: s.writeValidationError})
	})

	router.With(s.limitRequests(traccarLimits)).Post("/ingest/traccar", s.handleErrors(s.ingestTraccar))
	router.With(s.limitRequests(snapshotLimits)).Post("/ingest/snapshots", s.handleErrors(s.ingestSnapshots))
	router.With(s.limitRequests(handshakeLimits)).Get("/telemetry/{serial}", s.handleErrors(s.streamTelemetry))
	pages := router.With(setPrivateHeaders, s.limitRequests(publicLimits))
	pages.Get("/invitations/{token}", s.handleErrors(s.showInvitation))
	pages.Post("/invitations/{token}", s.handleErrors(s.acceptInvitation))
	return router, nil
}

func setPrivateHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}
