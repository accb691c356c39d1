package ingest

import (
	"context"
	"sync"
	"time"

	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/pubsub"
)

const (
	// One PostgreSQL backend inserts on one core, and idles while its commit is flushed.
	workerCount        = 3
	queueCapacity      = 4096
	maxReportsPerBatch = 4000
	batchTimeout       = 10 * time.Second
)

// Writer commits concurrent requests' reports together. A batch is whatever queued up while every
// worker was busy, so it never waits on a timer.
type Writer struct {
	db    *database.DB
	queue chan *writeRequest
}

type writeRequest struct {
	reports        []DeviceReport
	encodedReports [][]byte
	result         chan writeResult
}

type writeResult struct {
	unknownIdentifiers map[string]struct{}
	err                error
}

// NewWriter returns a writer, which commits nothing until Run is called.
func NewWriter(db *database.DB) *Writer {
	return &Writer{db: db, queue: make(chan *writeRequest, queueCapacity)}
}

// Write returns once the reports are committed. It skips those for unknown devices.
func (w *Writer) Write(ctx context.Context, reports []DeviceReport) (counts api.IngestResult, err error) {
	if len(reports) == 0 {
		return counts, nil
	}
	request := &writeRequest{reports: reports, encodedReports: make([][]byte, len(reports)), result: make(chan writeResult, 1)}
	for index := range reports {
		if request.encodedReports[index], err = reports[index].Report.Encode(); err != nil {
			return counts, err
		}
	}
	select {
	case w.queue <- request:
	case <-ctx.Done():
		return counts, ctx.Err()
	}
	select {
	case result := <-request.result:
		return countReports(reports, result.unknownIdentifiers), result.err
	case <-ctx.Done():
		return counts, ctx.Err()
	}
}

func countReports(reports []DeviceReport, unknownIdentifiers map[string]struct{}) (counts api.IngestResult) {
	for index := range reports {
		if lo.HasKey(unknownIdentifiers, reports[index].Identifier) {
			counts.Skipped++
		} else {
			counts.Accepted++
			counts.SkippedValues += reports[index].SkippedValueCount
		}
	}
	return counts
}

// Run commits batches until ctx ends.
func (w *Writer) Run(ctx context.Context) {
	var workers sync.WaitGroup
	for range workerCount {
		workers.Go(func() { w.runWorker(ctx) })
	}
	workers.Wait()
}

func (w *Writer) runWorker(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-w.queue:
			batch := w.collectBatch(first)
			result := w.commitBatch(ctx, batch)
			for _, request := range batch {
				request.result <- result
			}
		}
	}
}

func (w *Writer) collectBatch(first *writeRequest) []*writeRequest {
	batch, reportCount := []*writeRequest{first}, len(first.reports)
	for reportCount < maxReportsPerBatch {
		select {
		case request := <-w.queue:
			batch, reportCount = append(batch, request), reportCount+len(request.reports)
		default:
			return batch
		}
	}
	return batch
}

func (w *Writer) commitBatch(ctx context.Context, batch []*writeRequest) writeResult {
	var params dbgen.InsertReportsParams
	for _, request := range batch {
		params.Reports = append(params.Reports, request.encodedReports...)
		for index := range request.reports {
			params.Identifiers = append(params.Identifiers, request.reports[index].Identifier)
			params.ReceivedTimes = append(params.ReceivedTimes, request.reports[index].Report.ReceivedAt)
		}
	}
	params.Payloads = pubsub.EncodePayloads(params.Identifiers, params.Reports)

	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()
	row, err := w.db.SystemQueries().InsertReports(ctx, params)
	return writeResult{unknownIdentifiers: lo.Keyify(row.UnknownIdentifiers), err: err}
}
