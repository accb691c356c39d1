package httpapi

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/metrics"
)

func TestPanicInAHandlerBecomesA500(t *testing.T) {
	server := &Server{Logger: slog.New(slog.DiscardHandler), Metrics: metrics.New(nil)}
	router, response := chi.NewRouter(), httptest.NewRecorder()
	router.Use(server.observeRequest)
	router.Get("/devices", func(http.ResponseWriter, *http.Request) { panic("index out of range") })

	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/devices", nil))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
}
