package certificate

import (
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/samber/lo"

	"trackwright/internal/api"
)

const (
	dateLayout = "2 January 2006"

	cardWidth       = (contentWidth - cardGap) / 2
	fieldLabelWidth = 58.0
	fieldValueWidth = cardWidth - 2*cardPadding - fieldLabelWidth
	fieldGap        = 3.0
	// maxFieldHeight holds 120 of the widest Latin letters at minFontSize.
	maxFieldHeight = 40.0
)

var vehicleTypeLabels = map[api.VehicleType]string{
	api.VehicleTypeCar:        "Car",
	api.VehicleTypeTruck:      "Truck",
	api.VehicleTypeBus:        "Bus",
	api.VehicleTypeTwoWheeler: "Two-wheeler",
	api.VehicleTypeOther:      "Other",
}

type field struct{ label, value string }

type card struct {
	title  string
	fields []field
}

func buildCards(check api.InstallCheck, location *time.Location) []card {
	facts := check.Facts
	checkedAt := check.CheckedAt.In(location)
	return []card{
		{"Customer", []field{
			{"Name", facts.CustomerName},
			{"Company", lo.FromPtr(facts.CustomerCompany)},
		}},
		{"Tracking device", []field{
			{"Serial", facts.DeviceSerial},
			{"Model", facts.DeviceModel},
		}},
		{"Vehicle", []field{
			{"Model", facts.Make + " " + facts.Model},
			{"Type, year", fmt.Sprintf("%s, %d", vehicleTypeLabels[facts.VehicleType], facts.Year)},
			{"Chassis no.", lo.FromPtr(facts.ChassisNo)},
			{"Engine no.", lo.FromPtr(facts.EngineNo)},
		}},
		{"Installation", []field{
			{"Installer", facts.InstallerName},
			{"Checked on", checkedAt.Format(dateLayout)},
			{"Time", formatTimeWithZone(checkedAt)},
			{"Position", formatPosition(check.Position)},
		}},
	}
}

// drawFacts draws the cards in two columns from top, and returns their bottom edge.
func drawFacts(page *canvas, check api.InstallCheck, location *time.Location, top float64) float64 {
	columnLefts := []float64{pageMargin, pageMargin + cardWidth + cardGap}
	bottom := top
	for row := range slices.Chunk(buildCards(check, location), len(columnLefts)) {
		for index, content := range row {
			bottom = max(bottom, drawCardContent(page, content, columnLefts[index], top))
		}
		for _, left := range columnLefts {
			page.strokeRectangle(rectangle{left, top, cardWidth, bottom - top}, cardRadius, colorBorder)
		}
		top = bottom + cardGap
	}
	return bottom
}

// drawCardContent draws the title and the non-empty fields, and returns the card's bottom edge.
func drawCardContent(page *canvas, content card, left, top float64) float64 {
	const verticalPadding = 10.0
	x, y := left+cardPadding, top+verticalPadding
	title := page.fitLine(content.title, styleCardTitle, cardWidth)
	page.drawParagraph(title, x, y)
	y += title.height() + fieldGap

	for index, current := range content.fields {
		if current.value == "" {
			continue
		}
		style := styleBody
		if index == 0 {
			style = styleValue
		}
		y += fieldGap
		label := rectangle{x, y, fieldLabelWidth, style.size * lineSpacing}
		page.drawText(current.label, styleLabel, label)
		value := page.fitText(current.value, style, fieldValueWidth, maxFieldHeight)
		page.drawParagraph(value, label.right(), y)
		y += max(label.height, value.height())
	}
	return y + verticalPadding
}

// formatTimeWithZone returns text such as "10:42 IST (UTC+05:30)". Many zones have a number in
// place of an abbreviation, and get the offset alone.
func formatTimeWithZone(localTime time.Time) string {
	abbreviation, _ := localTime.Zone()
	switch {
	case abbreviation == "UTC":
		return localTime.Format("15:04 UTC")
	case strings.ContainsFunc(abbreviation, unicode.IsLetter):
		return localTime.Format("15:04 MST (UTC-07:00)")
	default:
		return localTime.Format("15:04 (UTC-07:00)")
	}
}

func formatPosition(position *api.Position) string {
	if position == nil {
		return "Not recorded"
	}
	return fmt.Sprintf("%.5f, %.5f", position.Lat, position.Lon)
}
