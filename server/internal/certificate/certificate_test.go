package certificate

import (
	"bytes"
	"io"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
)

func TestRenderPrintsTheFacts(t *testing.T) {
	texts := readTexts(t, renderPDF(t, newCheck(), nil))

	assert.Subset(t, texts, []string{
		"Issued by Southern Telematics", "Fleet Manager", "Lakeside Logistics", "KA01AB1234", "Tata Ace",
		"Truck, 2024", "MAT445056RZB12345", "275IDI07BXYS4821", "356307042417529", "FMB920", "Field Engineer",
		"14 March 2026", "10:42 IST (UTC+05:30)", "12.97160, 77.59460",
		"Certificate no. 7c9e6679-7425-40de-944b-e07fc1f90ae7",
	})
}

func TestRenderPrintsEachCriterion(t *testing.T) {
	text := strings.Join(readTexts(t, renderPDF(t, newCheck(), nil)), "|")

	for _, expected := range []string{
		"Connection|Needs a report within 2 minutes|Connected|Pass",
		"Main power|Needs 9–32 V|12.4 V|Pass",
		"Ignition|Needs to be seen on and off|Changed 10:41|Pass",
		"SOS button|Needs to report|Reported|Pass",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestRenderDoesNotPrintPassForUnsupportedSignal(t *testing.T) {
	check := newCheck()
	check.Criteria[2].Availability, check.Criteria[2].Value = api.SignalAvailabilityUnsupported, nil

	text := strings.Join(readTexts(t, renderPDF(t, check, nil)), "|")

	assert.Contains(t, text, "Main power|Needs 9–32 V|Not reported by this model|Exempt")
}

func TestRenderMergesMoreThanThreeInputs(t *testing.T) {
	texts := readTexts(t, renderPDF(t, newLongestCheck(4), nil))

	assert.Subset(t, texts, []string{"4 inputs", "SOS button, Input 1, Input 2, Input 3"})
}

func TestRenderOmitsLabelOfAbsentFact(t *testing.T) {
	check := newCheck()
	check.Facts.CustomerCompany = nil

	assert.NotContains(t, readTexts(t, renderPDF(t, check, nil)), "Company")
}

func TestRenderStatesMissingPosition(t *testing.T) {
	check := newCheck()
	check.Position = nil

	assert.Contains(t, readTexts(t, renderPDF(t, check, nil)), "Not recorded")
}

func TestRenderKeepsLongestContentOnOnePage(t *testing.T) {
	document := renderPDF(t, newLongestCheck(200), newPhotos(newJPEG(t, 40, 30)))

	assert.Equal(t, 1, bytes.Count(document, []byte("/Type /Page\n")))
}

func TestLongestContentLeavesHeightForPhotos(t *testing.T) {
	const minFrameHeight = 40.0
	for _, inputCount := range []int{maxInputRows, 200} {
		check, page := newLongestCheck(inputCount), newTestCanvas(t)

		bottom := drawHeader(page, check, indiaTime)
		bottom = drawFacts(page, check, indiaTime, bottom+sectionGap)
		bottom = drawCriteria(page, buildCriterionRows(check.Criteria, indiaTime), bottom+sectionGap, bottom)

		assert.Less(t, bottom+sectionGap+headingHeight+minFrameHeight+captionHeight, contentBottom)
	}
}

func TestRenderRejectsFailedCheck(t *testing.T) {
	check := newCheck()
	check.Passed = false

	assert.ErrorIs(t, Render(io.Discard, check, nil, indiaTime), ErrCheckNotPassed)
}

func TestRenderReturnsWriteError(t *testing.T) {
	reader, writer := io.Pipe()
	reader.Close()

	assert.ErrorIs(t, Render(writer, newCheck(), nil, indiaTime), io.ErrClosedPipe)
}

func TestRenderDrawsTheSamePageConcurrently(t *testing.T) {
	check := newCheck()
	check.Facts.CustomerName = "श्रीकृष्ण محمد สมชาย"
	documents := make([]bytes.Buffer, 8)

	var group sync.WaitGroup
	for index := range documents {
		group.Go(func() { assert.NoError(t, Render(&documents[index], check, nil, indiaTime)) })
	}
	group.Wait()

	expected := readPageContent(t, renderPDF(t, check, nil))
	for index := range documents {
		assert.True(t, expected == readPageContent(t, documents[index].Bytes()), "document %d differs", index)
	}
}

func TestFormatTimeWithZoneDoesNotRepeatTheOffset(t *testing.T) {
	for expected, location := range map[string]*time.Location{
		"05:12 UTC":         time.UTC,
		"09:12 (UTC+04:00)": time.FixedZone("+04", 4*3600),
	} {
		assert.Equal(t, expected, formatTimeWithZone(newCheck().CheckedAt.In(location)))
	}
}

func BenchmarkRender(b *testing.B) {
	for name, photos := range map[string][]Photo{
		"no photos":          nil,
		"three 2 MP photos":  newPhotos(newJPEG(b, 1600, 1200)),
		"three 50 MP photos": newPhotos(addOrientation(newJPEG(b, 8160, 6120), rotatedOrientation)),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				renderPDF(b, newCheck(), photos)
			}
		})
	}
}
