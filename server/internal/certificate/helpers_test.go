package certificate

import (
	"bytes"
	"compress/zlib"
	"encoding/hex"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"trackwright/internal/api"
)

var (
	indiaTime         = time.FixedZone("IST", 5*3600+1800)
	actualTextPattern = regexp.MustCompile(`/ActualText <([0-9A-F]+)>`)
)

func newSignal(kind api.SignalKind, label, value, unit, requirement string) api.Signal {
	return api.Signal{
		Kind: kind, Label: label, Value: &value, Unit: &unit, Requirement: requirement,
		Required: true, Status: api.SignalStatusPass, Availability: api.SignalAvailabilityReported,
	}
}

func newCheck() api.InstallCheck {
	checkedAt := time.Date(2026, time.March, 14, 5, 12, 0, 0, time.UTC)
	ignition := newSignal(api.SignalKindIgnition, "Ignition", "Off", "", "Needs to be seen on and off")
	ignition.ChangedAt = new(checkedAt.Add(-time.Minute))
	return api.InstallCheck{
		ID:        [16]byte{0x7c, 0x9e, 0x66, 0x79, 0x74, 0x25, 0x40, 0xde, 0x94, 0x4b, 0xe0, 0x7f, 0xc1, 0xf9, 0x0a, 0xe7},
		Passed:    true,
		CheckedAt: checkedAt,
		Position:  &api.Position{Lat: 12.9716, Lon: 77.5946},
		Facts: api.InstallFacts{
			DealerName: "Southern Telematics", InstallerName: "Field Engineer",
			CustomerName: "Fleet Manager", CustomerCompany: new("Lakeside Logistics"),
			Registration: "KA01AB1234", Make: "Tata", Model: "Ace", Year: 2024, VehicleType: api.VehicleTypeTruck,
			ChassisNo: new("MAT445056RZB12345"), EngineNo: new("275IDI07BXYS4821"),
			DeviceSerial: "356307042417529", DeviceModel: "FMB920",
		},
		Criteria: []api.Signal{
			newSignal(api.SignalKindConnection, "Connection", "Connected", "", "Needs a report within 2 minutes"),
			newSignal(api.SignalKindGps, "GPS fix", "9", "satellites", "Needs a fix with 4 or more satellites"),
			newSignal(api.SignalKindMainPower, "Main power", "12.4", "V", "Needs 9–32 V"),
			newSignal(api.SignalKindGsm, "GSM signal", "18", "of 31", "Needs 10 or more"),
			ignition,
			newSignal(api.SignalKindInput, "SOS button", "Off", "", "Needs to report"),
		},
	}
}

// newLongestCheck returns a check with every fact at its length limit, and inputCount inputs.
func newLongestCheck(inputCount int) api.InstallCheck {
	name := strings.Repeat("W", 120)
	check := newCheck()
	check.Facts = api.InstallFacts{
		DealerName: name, InstallerName: name, CustomerName: name, CustomerCompany: &name,
		Registration: name[:12], Make: name[:60], Model: name[:60], Year: 2024, VehicleType: api.VehicleTypeTwoWheeler,
		ChassisNo: new(name[:40]), EngineNo: new(name[:40]), DeviceSerial: name[:20], DeviceModel: name[:60],
	}
	for number := 1; number < inputCount; number++ {
		label := fmt.Sprintf("Input %d", number)
		check.Criteria = append(check.Criteria, newSignal(api.SignalKindInput, label, "On", "", "Needs to report"))
	}
	return check
}

func newJPEG(tb testing.TB, width, height int) []byte {
	tb.Helper()
	gradient := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			gradient.SetRGBA(x, y, color.RGBA{R: uint8(255 * x / width), G: uint8(255 * y / height), B: 140, A: 255})
		}
	}
	var encoded bytes.Buffer
	require.NoError(tb, jpeg.Encode(&encoded, gradient, nil))
	return encoded.Bytes()
}

// rotatedOrientation is the EXIF orientation of a phone's portrait photo.
const rotatedOrientation = 6

// addOrientation inserts an EXIF segment after the JPEG's start marker.
func addOrientation(content []byte, orientation byte) []byte {
	const prefix = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"
	return slices.Concat(content[:2], []byte(prefix), []byte{orientation, 0, 0, 0, 0, 0, 0}, content[2:])
}

func newPhotos(content []byte) []Photo {
	return []Photo{{api.PhotoKindDevice, content}, {api.PhotoKindWiring, content}, {api.PhotoKindNumberPlate, content}}
}

func renderPDF(tb testing.TB, check api.InstallCheck, photos []Photo) []byte {
	tb.Helper()
	var document bytes.Buffer
	require.NoError(tb, Render(&document, check, photos, indiaTime))
	return document.Bytes()
}

// readPageContent returns the operators of the page, which is the document's first stream.
func readPageContent(t *testing.T, document []byte) string {
	t.Helper()
	_, stream, _ := bytes.Cut(document, []byte("stream\n"))
	reader, err := zlib.NewReader(bytes.NewReader(stream))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(content)
}

func readTexts(t *testing.T, document []byte) []string {
	t.Helper()
	var texts []string
	for _, match := range actualTextPattern.FindAllStringSubmatch(readPageContent(t, document), -1) {
		encoded, err := hex.DecodeString(match[1])
		require.NoError(t, err)
		text, err := unicode.UTF16(unicode.BigEndian, unicode.ExpectBOM).NewDecoder().Bytes(encoded)
		require.NoError(t, err)
		texts = append(texts, string(text))
	}
	return texts
}
