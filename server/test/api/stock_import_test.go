package api_test

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/stock"
	"trackwright/internal/stockfile"
)

const (
	firstSerial, secondSerial       = "356307042441013", "868120305577902"
	firstTrackerID, secondTrackerID = "9170012345", "9170067890"
	// largeRowCount is more than an import writes in one statement.
	largeRowCount = 10_001
)

var serialCount atomic.Int64

func buildRow(serial string) stockfile.Row { return stockfile.Row{Serial: serial, Model: "FMB920"} }

func buildTrackedRow(serial, trackerID string) stockfile.Row {
	return stockfile.Row{Serial: serial, Model: "FMB920", TrackerID: &trackerID}
}

// buildRows returns rows with new serials, in ascending order.
func buildRows(rowCount int) []stockfile.Row {
	return lo.Times(rowCount, func(int) stockfile.Row { return buildRow(fmt.Sprintf("3563%010dA", serialCount.Add(1))) })
}

func (f fixture) importRows(options stock.ImportOptions, rows ...stockfile.Row) (stock.ImportCounts, error) {
	service := stock.Service{DB: f.server.DB}
	return service.Import(f.t.Context(), f.AdminSession.Dealer.ID, rows, options)
}

func (f fixture) requireImported(rows ...stockfile.Row) stock.ImportCounts {
	f.t.Helper()
	counts, err := f.importRows(stock.ImportOptions{}, rows...)
	require.NoError(f.t, err)
	return counts
}

var fullRow = stockfile.Row{
	Serial: firstSerial, Model: "FMB920", TrackerID: new(firstTrackerID),
	RequiredSignals: []string{"sos"}, UnsupportedSignals: []api.UnsupportedSignal{api.UnsupportedSignalGsmSignal},
}

func TestImportStoresEveryColumn(t *testing.T) {
	f := newFixture(t)

	f.requireImported(fullRow)

	device := f.getDevice(firstTrackerID)
	assert.Equal(t, api.Device{
		ID: device.ID, DealerID: f.AdminSession.Dealer.ID, Status: api.DeviceStatusUnassigned,
		Serial: firstSerial, Model: "FMB920", TrackerID: new(firstTrackerID),
		RequiredSignals: fullRow.RequiredSignals, UnsupportedSignals: fullRow.UnsupportedSignals,
	}, device)
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.requireImported(fullRow, buildRow(secondSerial))
	before := f.dumpTables()

	counts := f.requireImported(fullRow, buildRow(secondSerial))

	assert.Equal(t, stock.ImportCounts{Unchanged: 2}, counts)
	assert.Equal(t, before, f.dumpTables())
}

func TestImportKeepsTheMappingAndTheColumnsThatTheFileLacks(t *testing.T) {
	f := newFixture(t)
	f.requireImported(fullRow)
	f.InstallDevice(f.getDevice(firstSerial))
	expected := f.getDevice(firstSerial)

	f.requireImported(stockfile.Row{Serial: firstSerial, Model: "FMC130"})

	expected.Model = "FMC130"
	assert.Equal(t, expected, f.getDevice(firstSerial))
}

func TestDryRunCountsRowsAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	rows := buildRows(3)
	f.requireImported(rows[:2]...)
	rows[0].Model = "FMC130"
	before := f.dumpTables()

	counts, err := f.importRows(stock.ImportOptions{DryRun: true}, rows...)

	require.NoError(t, err)
	assert.Equal(t, stock.ImportCounts{Added: 1, Updated: 1, Unchanged: 1}, counts)
	assert.Equal(t, before, f.dumpTables())
}

func TestConflictInTheLastRowStoresNoRow(t *testing.T) {
	f := newFixture(t)
	f.addDealer().requireImported(buildRow(firstSerial))

	_, err := f.importRows(stock.ImportOptions{}, append(buildRows(largeRowCount), buildRow(firstSerial))...)

	require.ErrorAs(t, err, new(stockfile.RowErrors))
	assert.Zero(t, f.getSummary().DeviceCounts)
}

func TestLargeDryRunReportsItsProgress(t *testing.T) {
	f := newFixture(t)
	var rowCounts []int
	options := stock.ImportOptions{DryRun: true, OnProgress: func(rowCount int) { rowCounts = append(rowCounts, rowCount) }}

	_, err := f.importRows(options, buildRows(largeRowCount)...)

	require.NoError(t, err)
	assert.Equal(t, []int{10_000, largeRowCount}, rowCounts)
}

func TestLargeImportReportsItsProgress(t *testing.T) {
	f := newFixture(t)
	var rowCounts []int
	options := stock.ImportOptions{OnProgress: func(rowCount int) { rowCounts = append(rowCounts, rowCount) }}

	_, err := f.importRows(options, buildRows(largeRowCount)...)

	require.NoError(t, err)
	assert.Equal(t, []int{10_000, largeRowCount}, rowCounts)
}

func TestLargeImportStoresEveryRow(t *testing.T) {
	f := newFixture(t)

	f.requireImported(buildRows(largeRowCount)...)

	assert.Equal(t, largeRowCount, f.getSummary().DeviceCounts.Unassigned)
}

func TestIdentifierConflictNamesItsRowAndCause(t *testing.T) {
	const newSerial = "111111111111111"
	f := newFixture(t)
	f.requireImported(buildTrackedRow(firstSerial, firstTrackerID))
	f.addDealer().requireImported(buildTrackedRow(secondSerial, secondTrackerID))

	for expectedCause, row := range map[string]stockfile.Row{
		"serial 868120305577902 belongs to another dealer":              buildRow(secondSerial),
		"serial 9170067890 belongs to another dealer":                   buildRow(secondTrackerID),
		"serial 9170012345 is the tracker id of device 356307042441013": buildRow(firstTrackerID),
		"tracker id 9170012345 belongs to another device":               buildTrackedRow(newSerial, firstTrackerID),
		"tracker id 9170067890 belongs to another device":               buildTrackedRow(newSerial, secondTrackerID),
		"tracker id 356307042441013 belongs to another device":          buildTrackedRow(newSerial, firstSerial),
	} {
		row.Number = 7

		_, err := f.importRows(stock.ImportOptions{}, row)

		assert.EqualError(t, err, "row 7: "+expectedCause)
	}
}

func TestEmptyCellReleasesTheTrackerID(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildTrackedRow(firstSerial, firstTrackerID))

	f.requireImported(buildTrackedRow(firstSerial, ""))

	assert.Nil(t, f.getDevice(firstSerial).TrackerID)
	f.Get("/devices/"+firstTrackerID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOneImportCanSwapTwoTrackerIDs(t *testing.T) {
	f := newFixture(t)
	f.requireImported(buildTrackedRow(firstSerial, secondTrackerID), buildTrackedRow(secondSerial, firstTrackerID))

	f.requireImported(buildTrackedRow(firstSerial, firstTrackerID), buildTrackedRow(secondSerial, secondTrackerID))

	assert.Equal(t, firstSerial, f.getDevice(firstTrackerID).Serial)
	assert.Equal(t, secondSerial, f.getDevice(secondTrackerID).Serial)
}

func TestImportForAnUnknownDealerIsRefused(t *testing.T) {
	service := stock.Service{DB: newFixture(t).server.DB}

	_, err := service.Import(t.Context(), uuid.New(), buildRows(1), stock.ImportOptions{})

	assert.EqualError(t, err, "dealer not found")
}
