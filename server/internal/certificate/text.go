package certificate

import (
	"fmt"
	"strings"
	"unicode/utf16"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/text/encoding/charmap"
)

const (
	// baselineOffset, in ems from the top of a line, centres Noto Sans capitals in that line.
	baselineOffset = 1.0
	// invisibleTextMode is the PDF text rendering mode that neither fills nor strokes.
	invisibleTextMode = 3
)

type glyphKey struct {
	font *font.Font
	id   font.GID
}

// drawText fits text into area, left-aligned and vertically centred.
func (c *canvas) drawText(text string, style textStyle, area rectangle) {
	content := c.fitText(text, style, area.width, area.height)
	c.drawParagraph(content, area.x, area.centerY()-content.height()/2)
}

// drawParagraph draws glyph outlines, because fpdf's own text has no shaping for Indic scripts or
// Arabic. An ActualText span gives PDF readers the original text.
func (c *canvas) drawParagraph(content paragraph, left, top float64) {
	if len(content.lines) == 0 {
		return
	}
	if strings.Contains(string(content.printed), omissionMark) {
		c.hasOmissions = true
	}
	c.setFill(content.style.color)
	c.pdf.SetFont("Helvetica", "", content.style.size)
	c.pdf.SetTextRenderingMode(invisibleTextMode)
	c.pdf.RawWriteStr(fmt.Sprintf("/Span <</ActualText <%s>>> BDC", encodeTextString(content.original)))
	for index, line := range content.lines {
		x := left
		baseline := top + float64(index)*content.lineHeight() + baselineOffset*content.style.size
		for _, run := range line {
			c.drawGlyphs(content, run, x, baseline)
			c.drawSelectableText(content, run, x, baseline)
			x += content.toPoints(run.Advance)
		}
	}
	c.pdf.RawWriteStr("EMC")
}

// drawGlyphs positions each outline with a matrix, so that repeated glyphs compress well.
func (c *canvas) drawGlyphs(content paragraph, run shaping.Output, x, baseline float64) {
	_, pageHeight := c.pdf.GetPageSize()
	scale := content.style.size / float64(run.Face.Upem())
	for _, glyph := range run.Glyphs {
		if path := c.getGlyphPath(run.Face, glyph.GlyphID); path != "" {
			originX := x + content.toPoints(glyph.XOffset)
			originY := pageHeight - baseline + content.toPoints(glyph.YOffset)
			c.pdf.RawWriteStr(fmt.Sprintf("q %.5f 0 0 %.5f %.2f %.2f cm %sf Q", scale, scale, originX, originY, path))
		}
		x += content.toPoints(glyph.Advance)
	}
}

// drawSelectableText covers run with invisible text. PDF readers cannot select or search a span
// that holds only outlines.
func (c *canvas) drawSelectableText(content paragraph, run shaping.Output, x, baseline float64) {
	var encoded []byte
	for _, character := range content.printed[run.Runes.Offset : run.Runes.Offset+run.Runes.Count] {
		code, exists := charmap.Windows1252.EncodeRune(character)
		if !exists {
			code = '?'
		}
		encoded = append(encoded, code)
	}
	naturalWidth := c.pdf.GetStringWidth(string(encoded))
	if naturalWidth == 0 {
		return
	}
	// Tz sets the horizontal scale, in percent.
	c.pdf.RawWriteStr(fmt.Sprintf("%.1f Tz", 100*content.toPoints(run.Advance)/naturalWidth))
	c.pdf.Text(x, baseline, string(encoded))
}

// getGlyphPath returns "" for a blank glyph, and for glyph 0, a font's box for a missing character.
func (c *canvas) getGlyphPath(face *font.Face, id font.GID) string {
	if id == 0 {
		return ""
	}
	key := glyphKey{font: face.Font, id: id}
	path, isCached := c.glyphPaths[key]
	if !isCached {
		outline, _ := face.GlyphDataOutline(id)
		path = encodeOutline(outline)
		c.glyphPaths[key] = path
	}
	return path
}

// encodeOutline returns outline as PDF path operators, in font units.
func encodeOutline(outline font.GlyphOutline) string {
	var path strings.Builder
	var current opentype.SegmentPoint
	writeOperator := func(operator string, points ...opentype.SegmentPoint) {
		for _, point := range points {
			fmt.Fprintf(&path, "%.0f %.0f ", point.X, point.Y)
			current = point
		}
		path.WriteString(operator + "\n")
	}
	for _, segment := range outline.Segments {
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			writeOperator("m", segment.Args[0])
		case opentype.SegmentOpLineTo:
			writeOperator("l", segment.Args[0])
		case opentype.SegmentOpQuadTo:
			control, end := segment.Args[0], segment.Args[1]
			writeOperator("c", toCubicControl(current, control), toCubicControl(end, control), end)
		case opentype.SegmentOpCubeTo:
			writeOperator("c", segment.Args[:]...)
		}
	}
	return path.String()
}

// toCubicControl converts the control point of a quadratic curve, which PDF lacks, to the cubic
// control point next to endpoint.
func toCubicControl(endpoint, control opentype.SegmentPoint) opentype.SegmentPoint {
	return opentype.SegmentPoint{X: (endpoint.X + 2*control.X) / 3, Y: (endpoint.Y + 2*control.Y) / 3}
}

// encodeTextString returns text as hexadecimal UTF-16BE with a byte-order mark.
func encodeTextString(text string) string {
	encoded := []byte("FEFF")
	for _, codeUnit := range utf16.Encode([]rune(text)) {
		encoded = fmt.Appendf(encoded, "%04X", codeUnit)
	}
	return string(encoded)
}
