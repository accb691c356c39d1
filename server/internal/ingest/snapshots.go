package ingest

import (
	"time"

	"github.com/tidwall/gjson"

	"trackwright/internal/apperror"
	"trackwright/internal/telemetry"
)

const maxSnapshotCount = 1000

// SnapshotBatch is the readable part of a request to the snapshot route.
type SnapshotBatch struct {
	Reports        []DeviceReport
	MalformedCount int
}

// ParseSnapshots reads an array of TelemetrySnapshot objects. One bad report never fails the others.
func ParseSnapshots(body []byte, now time.Time) (SnapshotBatch, error) {
	root := gjson.ParseBytes(body)
	if !root.IsArray() || !gjson.ValidBytes(body) {
		return SnapshotBatch{}, apperror.Invalid("body", "must be a JSON array")
	}
	var snapshots []gjson.Result
	root.ForEach(func(_, snapshot gjson.Result) bool {
		snapshots = append(snapshots, snapshot)
		return len(snapshots) <= maxSnapshotCount
	})
	if len(snapshots) > maxSnapshotCount {
		return SnapshotBatch{}, apperror.Invalid("body", "must have at most %d snapshots", maxSnapshotCount)
	}

	batch := SnapshotBatch{Reports: make([]DeviceReport, 0, len(snapshots))}
	for _, snapshot := range snapshots {
		var reader valueReader
		if parsed, ok := reader.readSnapshot(snapshot, now); ok {
			parsed.SkippedValueCount = reader.unreadableCount + parsed.Report.Sanitize()
			batch.Reports = append(batch.Reports, parsed)
		} else {
			batch.MalformedCount++
		}
	}
	return batch, nil
}

func (r *valueReader) readSnapshot(snapshot gjson.Result, now time.Time) (DeviceReport, bool) {
	var deviceSerial, receivedAt, recordedAt gjson.Result
	var report telemetry.Report
	for key, value := range snapshot.ForEach {
		switch key.Str {
		case "deviceSerial":
			deviceSerial = value
		case "receivedAt":
			receivedAt = value
		case "recordedAt":
			recordedAt = value
		case "gps":
			report.Fix, report.Satellites = r.readBool(value.Get("fix")), r.readInteger(value.Get("sats"))
			report.Position = r.readPosition(value.Get("lat"), value.Get("lon"))
		case "ignition":
			report.Ignition = r.readBool(value)
		case "mainVoltage":
			report.MainVoltage = r.readNumber(value)
		case "batteryVoltage":
			report.BatteryVoltage = r.readNumber(value)
		case "gsmSignal":
			report.GSMSignal = r.readInteger(value)
		case "inputs":
			for _, input := range value.Array() {
				report.Inputs = r.appendInput(report.Inputs, input.Get("name").Str, input.Get("value"))
			}
		}
	}
	identifier, hasIdentifier := parseIdentifier(deviceSerial)
	receivedTime, isReceivedTimeValid := parseReceivedTime(receivedAt)
	recordedTime, isRecordedTimeValid := parseTime(recordedAt)
	report.SetTimes(receivedTime, recordedTime, now)
	return DeviceReport{Identifier: identifier, Report: report}, hasIdentifier && isReceivedTimeValid && isRecordedTimeValid
}
