package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"trackwright/internal/limiter"
)

// slotTimeout is how long a request waits for its turn before it gets a 503.
const slotTimeout = time.Second

// requestLimits bounds one class of requests. Each class has its own slots, so that a flood of one
// kind cannot starve the others.
type requestLimits struct {
	maxConcurrent int
	maxBodyBytes  int64
	// workTimeout ends the request's context. Zero leaves that to the handler.
	workTimeout time.Duration
	// transferTimeout replaces the HTTP server's read and write timeouts, unless it is zero.
	transferTimeout time.Duration
}

var (
	publicLimits   = requestLimits{maxConcurrent: 128, maxBodyBytes: 64 << 10, workTimeout: 20 * time.Second}
	standardLimits = requestLimits{maxConcurrent: 128, maxBodyBytes: 64 << 10, workTimeout: 20 * time.Second}
	fileLimits     = requestLimits{maxConcurrent: 64, maxBodyBytes: 11 << 20, workTimeout: 5 * time.Minute, transferTimeout: 5 * time.Minute}
	traccarLimits  = requestLimits{maxConcurrent: 2048, maxBodyBytes: 256 << 10}
	snapshotLimits = requestLimits{maxConcurrent: 32, maxBodyBytes: 4 << 20}
	streamLimits   = requestLimits{maxConcurrent: 10_000}
)

// limitOperation applies the class that the contract gives the request's operation.
func (s *Server) limitOperation(spec *openapi3.T) func(http.Handler) http.Handler {
	limitPublic, limitStandard, limitFile := s.limitRequests(publicLimits), s.limitRequests(standardLimits), s.limitRequests(fileLimits)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			switch operation := findOperation(spec, r); {
			case isFileTransfer(operation):
				limitFile(next).ServeHTTP(w, r)
			case getSecurityScheme(spec, operation) == "":
				limitPublic(next).ServeHTTP(w, r)
			default:
				limitStandard(next).ServeHTTP(w, r)
			}
		})
	}
}

func (s *Server) limitRequests(limits requestLimits) func(http.Handler) http.Handler {
	slots := limiter.New(limits.maxConcurrent, slotTimeout)
	return func(next http.Handler) http.Handler {
		return s.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
			if r.ContentLength > limits.maxBodyBytes {
				return &http.MaxBytesError{Limit: limits.maxBodyBytes}
			}
			if err := slots.Acquire(r.Context()); err != nil {
				return err
			}
			defer slots.Release()

			if limits.transferTimeout > 0 {
				if err := extendDeadlines(w, time.Now().Add(limits.transferTimeout)); err != nil {
					return err
				}
			}
			if limits.workTimeout > 0 {
				ctx, cancel := context.WithTimeout(r.Context(), limits.workTimeout)
				defer cancel()
				r = r.WithContext(ctx)
			}
			r.Body = http.MaxBytesReader(w, r.Body, limits.maxBodyBytes)
			next.ServeHTTP(w, r)
			return nil
		})
	}
}

func extendDeadlines(w http.ResponseWriter, deadline time.Time) error {
	controller := http.NewResponseController(w)
	if err := controller.SetReadDeadline(deadline); err != nil {
		return err
	}
	return controller.SetWriteDeadline(deadline)
}
