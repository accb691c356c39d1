package certificate

import (
	"time"

	"trackwright/internal/api"
)

const (
	titleBandHeight   = 108.0
	summaryBandHeight = 56.0
	logoSize          = 54.0
)

// drawHeader draws the red title band and the charcoal summary band, and returns their bottom edge.
func drawHeader(page *canvas, check api.InstallCheck, location *time.Location) float64 {
	drawTitleBand(page, check.Facts.DealerName)

	band := rectangle{0, titleBandHeight, pageWidth, summaryBandHeight}
	page.fillRectangle(band, 0, colorCharcoal)
	plate := drawPlate(page, check.Facts.Registration, band.centerY())
	badge := drawPassedBadge(page, band.centerY())
	left := plate.right() + cardPadding
	date := check.CheckedAt.In(location).Format(dateLayout)
	page.drawText(date, styleSubtitle, rectangle{left, band.y, badge.x - cardPadding - left, band.height})
	return band.bottom()
}

func drawTitleBand(page *canvas, dealerName string) {
	const top = 30.0
	page.fillRectangle(rectangle{0, 0, pageWidth, titleBandHeight}, 0, colorBrand)

	page.pdf.ClipRect(0, 0, pageWidth, titleBandHeight, false)
	page.setStroke(colorBrandLight, borderWidth)
	for _, radius := range []float64{28, 62, 96, 130} {
		page.pdf.Circle(contentRight, top, radius, "D")
	}
	page.pdf.ClipEnd()

	page.drawLogo(pageMargin, top, logoSize, colorWhite, colorBrand)
	left := pageMargin + logoSize + sectionGap
	title := page.fitLine("Installation certificate", styleTitle, contentRight-left)
	page.drawParagraph(title, left, top)
	issuerTop := top + title.height() + 2
	issuer := page.fitText("Issued by "+dealerName, styleSubtitle, contentRight-left, titleBandHeight-cardPadding-issuerTop)
	page.drawParagraph(issuer, left, issuerTop)
}

func drawPlate(page *canvas, registration string, centerY float64) rectangle {
	const height, padding, rimInset, maxTextWidth = 34.0, 14.0, 2.5, 190.0
	text := page.fitLine(registration, stylePlate, maxTextWidth)
	plate := rectangle{pageMargin, centerY - height/2, text.width() + 2*padding, height}
	rim := rectangle{plate.x + rimInset, plate.y + rimInset, plate.width - 2*rimInset, height - 2*rimInset}
	page.fillRectangle(plate, 6, colorWhite)
	page.strokeRectangle(rim, 4, colorText)
	page.drawParagraph(text, plate.x+padding, centerY-text.height()/2)
	return plate
}

func drawPassedBadge(page *canvas, centerY float64) rectangle {
	const height = 26.0
	text := page.fitLine("Install check passed", styleBadge, contentWidth)
	width := height + text.width() + cardPadding
	badge := rectangle{contentRight - width, centerY - height/2, width, height}
	page.fillRectangle(badge, height/2, colorSuccessTint)
	page.setFill(colorSuccess)
	page.pdf.Circle(badge.x+height/2, centerY, 8, "F")
	page.drawTick(badge.x+height/2, centerY, 7, colorWhite)
	page.drawParagraph(text, badge.x+height, centerY-text.height()/2)
	return badge
}
