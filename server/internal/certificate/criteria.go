package certificate

import (
	"fmt"
	"strings"
	"time"

	"github.com/samber/lo"

	"trackwright/internal/api"
)

const (
	// maxInputRows is the number of inputs above which they share one row.
	maxInputRows = 3

	tableHeaderHeight = 20.0
	minRowHeight      = 16.0
	maxRowHeight      = 32.0
	maxDetailHeight   = 32.0
	detailPadding     = 6.0
	detailWidth       = contentWidth - 2*cardPadding

	// The left edge of each column.
	labelLeft       = pageMargin + cardPadding
	requirementLeft = labelLeft + 100
	measuredLeft    = requirementLeft + 196
	resultLeft      = measuredLeft + 150

	resultPass = "Pass"
)

type criterionRow struct {
	label, requirement, measured, result string
	// detail is optional text across the table, below the cells.
	detail string
}

func buildCriterionRows(criteria []api.Signal, location *time.Location) []criterionRow {
	var rows, inputRows []criterionRow
	for _, signal := range criteria {
		row := criterionRow{
			label:       signal.Label,
			requirement: signal.Requirement,
			measured:    formatMeasuredValue(signal, location),
			result:      formatResult(signal),
		}
		if signal.Kind == api.SignalKindInput && row.result == resultPass {
			inputRows = append(inputRows, row)
		} else {
			rows = append(rows, row)
		}
	}
	if len(inputRows) > maxInputRows {
		return append(rows, mergeInputRows(inputRows))
	}
	return append(rows, inputRows...)
}

func mergeInputRows(rows []criterionRow) criterionRow {
	labels := make([]string, len(rows))
	for index, row := range rows {
		labels[index] = row.label
	}
	return criterionRow{
		label:       fmt.Sprintf("%d inputs", len(rows)),
		requirement: "Needs a report from each",
		measured:    "Reported",
		result:      resultPass,
		detail:      strings.Join(labels, ", "),
	}
}

func formatMeasuredValue(signal api.Signal, location *time.Location) string {
	switch {
	case signal.Availability == api.SignalAvailabilityUnsupported:
		return "Not reported by this model"
	case signal.Kind == api.SignalKindIgnition && signal.ChangedAt != nil:
		return "Changed " + signal.ChangedAt.In(location).Format("15:04")
	case signal.Kind == api.SignalKindInput && signal.Status == api.SignalStatusPass:
		return "Reported"
	case signal.Value == nil:
		return "Not reported"
	default:
		return strings.TrimSpace(*signal.Value + " " + lo.FromPtr(signal.Unit))
	}
}

func formatResult(signal api.Signal) string {
	switch {
	case signal.Availability == api.SignalAvailabilityUnsupported:
		return "Exempt"
	case signal.Status == api.SignalStatusPass:
		return resultPass
	default:
		// In a passed check, only a signal that is not required can have another status.
		return "Optional"
	}
}

// drawCriteria draws the table from top, and returns its bottom edge. Rows shrink as far as
// minRowHeight to end above preferredBottom.
func drawCriteria(page *canvas, rows []criterionRow, top, preferredBottom float64) float64 {
	page.drawParagraph(page.fitLine("Install check", styleHeading, contentWidth), pageMargin, top)
	tableTop := top + headingHeight
	drawTableHeader(page, tableTop)
	y := tableTop + tableHeaderHeight

	availableHeight := preferredBottom - y
	details := make([]paragraph, len(rows))
	for index, row := range rows {
		details[index] = page.fitText(row.detail, styleLabel, detailWidth, maxDetailHeight)
		availableHeight -= details[index].height()
	}
	rowHeight := max(minRowHeight, min(maxRowHeight, availableHeight/float64(len(rows))))

	for index, row := range rows {
		page.drawDivider(y)
		drawCriterionCells(page, row, y, rowHeight)
		y += rowHeight
		if row.detail != "" {
			page.drawParagraph(details[index], labelLeft, y)
			y += details[index].height() + detailPadding
		}
	}
	page.strokeRectangle(rectangle{pageMargin, tableTop, contentWidth, y - tableTop}, cardRadius, colorBorder)
	return y
}

func drawTableHeader(page *canvas, top float64) {
	page.setFill(colorBackground)
	page.pdf.RoundedRectExt(pageMargin, top, contentWidth, tableHeaderHeight, cardRadius, cardRadius, 0, 0, "F")
	label, requirement, measured, result := getCellAreas(top, tableHeaderHeight)
	page.drawText("Signal", styleLabel, label)
	page.drawText("Requirement", styleLabel, requirement)
	page.drawText("Measured", styleLabel, measured)
	page.drawText("Result", styleLabel, result)
}

func drawCriterionCells(page *canvas, row criterionRow, top, height float64) {
	label, requirement, measured, result := getCellAreas(top, height)
	page.drawText(row.label, styleBody, label)
	page.drawText(row.requirement, styleLabel, requirement)
	page.drawText(row.measured, styleValue, measured)
	if row.result != resultPass {
		page.drawText(row.result, styleLabel, result)
		return
	}
	const pillHeight, iconWidth = 13.0, 18.0
	pill := rectangle{result.x, result.centerY() - pillHeight/2, result.width, pillHeight}
	page.fillRectangle(pill, pillHeight/2, colorSuccessTint)
	page.drawTick(pill.x+11, pill.centerY(), 5.5, colorSuccess)
	page.drawText(row.result, stylePass, rectangle{pill.x + iconWidth, pill.y, pill.width - iconWidth, pillHeight})
}

func getCellAreas(top, height float64) (label, requirement, measured, result rectangle) {
	label = rectangle{labelLeft, top, requirementLeft - labelLeft - cardGap, height}
	requirement = rectangle{requirementLeft, top, measuredLeft - requirementLeft - cardGap, height}
	measured = rectangle{measuredLeft, top, resultLeft - measuredLeft - cardGap, height}
	result = rectangle{resultLeft, top, contentRight - cardPadding - resultLeft, height}
	return label, requirement, measured, result
}
