package certificate

// Lengths are in points, from the top left corner of an A4 page.
const (
	pageWidth     = 595.28
	pageMargin    = 40.0
	contentWidth  = pageWidth - 2*pageMargin
	contentRight  = pageWidth - pageMargin
	contentBottom = footerTop - 12
	footerTop     = 782.0

	sectionGap    = 16.0
	headingHeight = 22.0
	cardGap       = 10.0
	cardPadding   = 12.0
	cardRadius    = 8.0
	borderWidth   = 0.75
)

type rgb struct{ red, green, blue int }

// The colours of the app's light theme.
var (
	colorBrand       = rgb{0xDC, 0x26, 0x26}
	colorBrandDark   = rgb{0xB9, 0x1C, 0x1C}
	colorBrandLight  = rgb{0xE3, 0x4D, 0x4D}
	colorCharcoal    = rgb{0x1F, 0x29, 0x37}
	colorText        = rgb{0x11, 0x18, 0x27}
	colorSecondary   = rgb{0x4B, 0x55, 0x63}
	colorBorder      = rgb{0xE5, 0xE7, 0xEB}
	colorBackground  = rgb{0xF3, 0xF4, 0xF6}
	colorWhite       = rgb{0xFF, 0xFF, 0xFF}
	colorSuccess     = rgb{0x04, 0x78, 0x57}
	colorSuccessTint = rgb{0xD1, 0xFA, 0xE5}
)

type textStyle struct {
	size   float64
	isBold bool
	color  rgb
}

var (
	styleTitle     = textStyle{size: 24, isBold: true, color: colorWhite}
	styleSubtitle  = textStyle{size: 12, color: colorWhite}
	stylePlate     = textStyle{size: 17, isBold: true, color: colorText}
	styleBadge     = textStyle{size: 10.5, isBold: true, color: colorSuccess}
	styleHeading   = textStyle{size: 12, isBold: true, color: colorText}
	styleCardTitle = textStyle{size: 9.5, isBold: true, color: colorBrandDark}
	styleValue     = textStyle{size: 9.5, isBold: true, color: colorText}
	styleBody      = textStyle{size: 9.5, color: colorText}
	styleLabel     = textStyle{size: 8.5, color: colorSecondary}
	stylePass      = textStyle{size: 8.5, isBold: true, color: colorSuccess}
	styleFootnote  = textStyle{size: 7.5, color: colorSecondary}
)
