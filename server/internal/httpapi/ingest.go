package httpapi

import (
	"bytes"
	"net/http"
	"sync"
	"time"

	"trackwright/internal/ingest"
)

var ingestBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

func (s *Server) ingestSnapshots(w http.ResponseWriter, r *http.Request) error {
	batch, err := parseIngestBody(s, r, ingest.ParseSnapshots)
	if err != nil {
		return err
	}
	counts, err := s.IngestWriter.Write(r.Context(), batch.Reports)
	if err != nil {
		return err
	}
	counts.Skipped += batch.MalformedCount
	s.Metrics.CountReports(counts.Accepted, counts.Skipped)
	writeJSON(w, http.StatusOK, counts)
	return nil
}

func (s *Server) ingestTraccar(w http.ResponseWriter, r *http.Request) error {
	reports, err := parseIngestBody(s, r, ingest.ParseTraccar)
	if err != nil {
		return err
	}
	counts, err := s.IngestWriter.Write(r.Context(), reports)
	if err != nil {
		return err
	}
	s.Metrics.CountReports(counts.Accepted, 1-counts.Accepted)
	// Traccar reuses a connection only after a response without a body.
	w.WriteHeader(http.StatusNoContent)
	return nil
}

// parseIngestBody checks the request's key, and reads its body. parse must not retain its input.
func parseIngestBody[Parsed any](s *Server, r *http.Request, parse func([]byte, time.Time) (Parsed, error)) (Parsed, error) {
	var zero Parsed
	if err := s.IngestKeys.Verify(r.Context(), getBearerToken(r)); err != nil {
		return zero, err
	}
	body := ingestBuffers.Get().(*bytes.Buffer)
	defer ingestBuffers.Put(body)
	body.Reset()
	if _, err := body.ReadFrom(r.Body); err != nil {
		return zero, describeBodyError(err, "JSON")
	}
	return parse(body.Bytes(), s.Now())
}
