package telemetry

import (
	"cmp"
	"slices"
	"sort"

	"github.com/samber/lo"
)

// Timeline is a device's recent reports, with the merge of those and all its earlier ones.
type Timeline struct {
	snapshot Snapshot
	// reports is in time order. Reports with equal times keep their arrival order.
	reports []*Report
}

// NewTimeline returns a timeline that has only the archived snapshot.
func NewTimeline(archived Snapshot) *Timeline { return &Timeline{snapshot: archived} }

// DecodeTimeline reads the stored forms of an archived snapshot and of the reports that followed it.
func DecodeTimeline(encodedSnapshot []byte, encodedReports [][]byte) (*Timeline, error) {
	archived, err := DecodeSnapshot(encodedSnapshot)
	if err != nil {
		return nil, err
	}
	timeline := NewTimeline(archived)
	return timeline, timeline.AddEncoded(encodedReports)
}

// AddEncoded is Add for reports in their stored form.
func (t *Timeline) AddEncoded(encodedReports [][]byte) error {
	reports, err := lo.MapErr(encodedReports, func(encoded []byte, _ int) (*Report, error) { return DecodeReport(encoded) })
	if err != nil {
		return err
	}
	t.Add(reports...)
	return nil
}

// Add inserts reports, which are given in arrival order.
func (t *Timeline) Add(reports ...*Report) {
	if len(reports) == 0 {
		return
	}
	earliest := slices.MinFunc(reports, compareReports)
	start := sort.Search(len(t.reports), func(index int) bool { return compareReports(t.reports[index], earliest) > 0 })
	t.reports = append(t.reports, reports...)
	slices.SortStableFunc(t.reports[start:], compareReports)
	// The reports that follow a late one are merged again, so that they still win ties.
	for _, report := range t.reports[start:] {
		t.snapshot.Merge(report)
	}
}

// compareReports orders the reports within one second by ReceivedAt, since a tracker's clock has
// whole seconds.
func compareReports(a, b *Report) int {
	return cmp.Or(a.RecordedAt.Compare(b.RecordedAt), a.ReceivedAt.Compare(b.ReceivedAt))
}

// GetSnapshot returns the latest value of each signal. Its Inputs are valid until the next Add.
func (t *Timeline) GetSnapshot() Snapshot { return t.snapshot }
