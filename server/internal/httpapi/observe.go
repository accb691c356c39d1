package httpapi

import (
	"cmp"
	"fmt"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5/middleware"
)

// quietRoutes succeed too often for a log line each. Their metrics count them.
var quietRoutes = map[string]bool{"/ingest/traccar": true, "/ingest/snapshots": true, "/healthz": true, "/readyz": true}

// observeRequest logs and measures each request, and turns a panic into a 500. It records the
// route's pattern and never the URL, which can hold an invitation token or a search.
func (s *Server) observeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		defer func() {
			if cause := recover(); cause != nil {
				s.writeError(recorder, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
			// Only a hijacked connection leaves the status unset.
			status := cmp.Or(recorder.Status(), http.StatusSwitchingProtocols)
			route, duration := getRoutePattern(r), time.Since(startedAt)
			if route != "" {
				s.Metrics.ObserveRequest(r.Method, route, status, duration)
			}
			if !quietRoutes[route] || status >= http.StatusBadRequest {
				s.Logger.Info("request", "method", r.Method, "route", route, "status", status,
					"duration_ms", float64(duration.Microseconds())/1000)
			}
		}()
		next.ServeHTTP(recorder, r)
	})
}
