package httpapi

import (
	"context"
	"io"
	"net/http"
	"slices"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"trackwright/internal/limiter"
)

const (
	// slotTimeout is how long a request waits for a slot before it gets a 503.
	slotTimeout = time.Second
	// uploadIdleTimeout is how long an upload may send nothing before it gets a 408.
	uploadIdleTimeout = 20 * time.Second
)

// requestLimits bounds one class of requests. Each class has its own slots, so that overload of one
// class cannot starve the others.
type requestLimits struct {
	maxConcurrent int
	maxBodyBytes  int64
	// workTimeout ends the request's context. Zero leaves that to the handler.
	workTimeout time.Duration
	// allowsSlowTransfer replaces the HTTP server's read and write timeouts with workTimeout.
	allowsSlowTransfer bool
}

var (
	healthLimits    = requestLimits{maxConcurrent: 128, workTimeout: 5 * time.Second}
	publicLimits    = requestLimits{maxConcurrent: 128, maxBodyBytes: 64 << 10, workTimeout: 20 * time.Second}
	standardLimits  = requestLimits{maxConcurrent: 128, maxBodyBytes: 64 << 10, workTimeout: 20 * time.Second}
	fileLimits      = requestLimits{maxConcurrent: 64, maxBodyBytes: 11 << 20, workTimeout: 5 * time.Minute, allowsSlowTransfer: true}
	traccarLimits   = requestLimits{maxConcurrent: 2048, maxBodyBytes: 256 << 10} // The writer times out each batch.
	snapshotLimits  = requestLimits{maxConcurrent: 32, maxBodyBytes: 4 << 20, workTimeout: 20 * time.Second}
	handshakeLimits = requestLimits{maxConcurrent: 1024, workTimeout: 20 * time.Second}
)

// limitOperation applies the class that the contract gives the request's operation.
func (s *Server) limitOperation(spec *openapi3.T) func(http.Handler) http.Handler {
	limitHealth, limitPublic := s.limitRequests(healthLimits), s.limitRequests(publicLimits)
	limitStandard, limitFile := s.limitRequests(standardLimits), s.limitRequests(fileLimits)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			switch operation := findOperation(spec, r); {
			case slices.Contains(operation.Tags, "operations"):
				limitHealth(next).ServeHTTP(w, r)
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

			if limits.workTimeout > 0 {
				ctx, cancel := context.WithTimeout(r.Context(), limits.workTimeout)
				defer cancel()
				r = r.WithContext(ctx)
			}
			if limits.allowsSlowTransfer {
				controller, deadline := http.NewResponseController(w), time.Now().Add(limits.workTimeout)
				if err := controller.SetWriteDeadline(deadline); err != nil {
					return err
				}
				// Without a body, a read deadline would only cancel the context of a slow download.
				if r.ContentLength != 0 {
					r.Body = &uploadBody{ReadCloser: r.Body, controller: controller, deadline: deadline}
				}
			}
			r.Body = http.MaxBytesReader(w, r.Body, limits.maxBodyBytes)
			next.ServeHTTP(w, r)
			return nil
		})
	}
}

// uploadBody extends the read deadline while data arrives, so that a phone that has lost its
// network does not hold a slot until deadline.
type uploadBody struct {
	io.ReadCloser
	controller *http.ResponseController
	deadline   time.Time
}

func (b *uploadBody) Read(buffer []byte) (int, error) {
	if err := b.controller.SetReadDeadline(lo.Earliest(b.deadline, time.Now().Add(uploadIdleTimeout))); err != nil {
		return 0, err
	}
	return b.ReadCloser.Read(buffer)
}
