package httpapi

import (
	"bytes"
	"net/http"

	"trackwright/internal/ingest"
)

func (s *Server) ingestSnapshots(w http.ResponseWriter, r *http.Request) error {
	body, err := s.readIngestBody(r)
	if err != nil {
		return err
	}
	batch, err := ingest.ParseSnapshots(body, s.Now())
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
	body, err := s.readIngestBody(r)
	if err != nil {
		return err
	}
	reports, err := ingest.ParseTraccar(body, s.Now())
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

func (s *Server) readIngestBody(r *http.Request) ([]byte, error) {
	if err := s.IngestKeys.Verify(r.Context(), getBearerToken(r)); err != nil {
		return nil, err
	}
	body := bytes.NewBuffer(make([]byte, 0, r.ContentLength+bytes.MinRead))
	if _, err := body.ReadFrom(r.Body); err != nil {
		return nil, describeBodyError(err, "JSON")
	}
	return body.Bytes(), nil
}
