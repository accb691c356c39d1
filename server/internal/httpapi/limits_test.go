package httpapi

import (
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// deadlineRecorder applies a handler's deadlines to the connection that carries the request's body.
type deadlineRecorder struct {
	*httptest.ResponseRecorder
	connection net.Conn
}

func (r deadlineRecorder) SetReadDeadline(deadline time.Time) error {
	return r.connection.SetReadDeadline(deadline)
}

func (r deadlineRecorder) SetWriteDeadline(time.Time) error { return nil }

// readSlowUpload returns the error of a handler that reads a body that arrives at one byte a second.
func readSlowUpload(t *testing.T, uploadDuration time.Duration) (readErr error) {
	synctest.Test(t, func(*testing.T) {
		client, connection := net.Pipe()
		handler := new(Server).limitRequests(fileLimits)(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
			defer connection.Close()
			_, readErr = io.ReadAll(r.Body)
		}))
		go handler.ServeHTTP(deadlineRecorder{httptest.NewRecorder(), connection}, httptest.NewRequest(http.MethodPost, "/documents", connection))

		for range uploadDuration / time.Second {
			if _, err := client.Write([]byte{0}); err != nil {
				break
			}
			time.Sleep(time.Second) // This advances synctest's fake clock.
		}
		client.Close()
		synctest.Wait()
	})
	return readErr
}

func TestUploadThatKeepsSendingMayExceedTheIdleTimeout(t *testing.T) {
	assert.NoError(t, readSlowUpload(t, 2*uploadIdleTimeout))
}

func TestUploadThatKeepsSendingEndsAtTheWorkTimeout(t *testing.T) {
	assert.ErrorIs(t, readSlowUpload(t, 2*fileLimits.workTimeout), os.ErrDeadlineExceeded)
}
