package certificate

import (
	"slices"
	"strings"
	"testing"

	"github.com/go-text/typesetting/font"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const missingGlyph = font.GID(0)

func newTestCanvas(t *testing.T) *canvas {
	t.Helper()
	fonts, err := loadFonts()
	require.NoError(t, err)
	return newCanvas(fonts)
}

func fitField(page *canvas, text string) paragraph {
	return page.fitText(text, styleValue, fieldValueWidth, maxFieldHeight)
}

func getGlyphIDs(content paragraph) []font.GID {
	var ids []font.GID
	for _, run := range slices.Concat(content.lines...) {
		for _, glyph := range run.Glyphs {
			ids = append(ids, glyph.GlyphID)
		}
	}
	return ids
}

func TestFitTextHasGlyphsForSupportedScripts(t *testing.T) {
	page := newTestCanvas(t)
	for _, name := range []string{
		"Nguyễn Łukasz O’Néill", "Ελένη", "Дмитрий", "श्रीकृष्ण", "রবীন্দ্র", "ਗੁਰਪ੍ਰੀਤ", "પ્રિયા", "ଶ୍ରୀ",
		"முருகன்", "శ్రీనివాస్", "ಶ್ರೀನಿವಾಸ", "കൃഷ്ണൻ", "محمد عبد الله", "สมชาย ใจดี",
	} {
		content := fitField(page, name)

		assert.Equal(t, name, string(content.printed))
		assert.NotContains(t, getGlyphIDs(content), missingGlyph, name)
	}
}

func TestFitTextFormsDevanagariConjunct(t *testing.T) {
	assert.Len(t, getGlyphIDs(fitField(newTestCanvas(t), "क्ष")), 1)
}

func TestFitTextStartsArabicTextAtTheRight(t *testing.T) {
	line := fitField(newTestCanvas(t), "شركة Dubai").lines[0]

	require.Len(t, line, 2)
	assert.Zero(t, line[1].Runes.Offset)
}

func TestFitTextReplacesCharactersWithoutGlyphs(t *testing.T) {
	page := newTestCanvas(t)
	for text, expected := range map[string]string{
		"王伟":              "[…]",
		"王伟 物流 Logistics": "[…] Logistics",
		"Fast 🚚 Freight":  "Fast Freight",
		"🚚":               "[…]",
		"Fast\nFreight":   "Fast Freight",
	} {
		assert.Equal(t, expected, string(fitField(page, text).printed))
	}
}

func TestFitTextKeepsEveryLetterOfLongestName(t *testing.T) {
	page := newTestCanvas(t)
	expected := slices.Repeat(getGlyphIDs(fitField(page, "W")), 120)

	assert.Equal(t, expected, getGlyphIDs(fitField(page, strings.Repeat("W", 120))))
}

func TestFitTextStaysWithinMaxHeight(t *testing.T) {
	page := newTestCanvas(t)
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.StringN(100, 400, -1).Draw(t, "text")

		assert.LessOrEqual(t, fitField(page, text).height(), maxFieldHeight)
	})
}

func TestDrawParagraphAcceptsAnyText(t *testing.T) {
	page := newTestCanvas(t)
	rapid.Check(t, func(t *rapid.T) {
		page.drawParagraph(fitField(page, rapid.String().Draw(t, "text")), 0, 0)

		assert.NoError(t, page.pdf.Error())
	})
}

func TestRenderKeepsUnprintableNameAsActualText(t *testing.T) {
	check := newCheck()
	check.Facts.CustomerName = "王伟 🚚"

	assert.Contains(t, readTexts(t, renderPDF(t, check, nil)), "王伟 🚚")
}

func TestRenderExplainsOmissionMarkOnlyWhenPrinted(t *testing.T) {
	for name, expected := range map[string]bool{"王伟": true, "Fleet Manager": false} {
		check := newCheck()
		check.Facts.CustomerName = name

		text := strings.Join(readTexts(t, renderPDF(t, check, nil)), "|")

		assert.Equal(t, expected, strings.Contains(text, "[…] stands for"), name)
	}
}
