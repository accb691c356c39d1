package certificate

import "trackwright/internal/api"

// drawFooter must run last, because its note depends on the omissions in the other sections.
func drawFooter(page *canvas, check api.InstallCheck) {
	const top, smallLogoSize, gap = footerTop + 8, 18.0, 6.0
	page.drawDivider(footerTop)

	brand := page.fitLine("Trackwright", styleValue, contentWidth)
	logoLeft := contentRight - brand.width() - gap - smallLogoSize
	page.drawLogo(logoLeft, top, smallLogoSize, colorBrand, colorWhite)
	page.drawParagraph(brand, contentRight-brand.width(), top+(smallLogoSize-brand.height())/2)

	textWidth := logoLeft - sectionGap - pageMargin
	number := page.fitLine("Certificate no. "+check.ID.String(), styleBody, textWidth)
	page.drawParagraph(number, pageMargin, top)

	notes := []string{
		"This certifies that the device was fitted to this vehicle and passed its check. Details are as recorded at that time.",
	}
	if page.hasOmissions {
		notes = append(notes, omissionMark+" stands for characters that cannot be printed here. The dealer’s records have the full text.")
	}
	y := top + number.height()
	for _, note := range notes {
		text := page.fitLine(note, styleFootnote, textWidth)
		page.drawParagraph(text, pageMargin, y)
		y += text.height()
	}
}
