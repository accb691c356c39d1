package certificate

import (
	"cmp"
	"slices"

	"github.com/go-text/typesetting/di"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/unicode/bidi"
)

const (
	// shapingSize is the em size at which all text is shaped, because the shaper rounds sizes up
	// to whole numbers. toPoints scales its results to the font size.
	shapingSize = 1000

	lineSpacing  = 1.3
	minFontSize  = 6.0
	fontSizeStep = 0.5
)

// paragraph is shaped and wrapped text. The runs of each line are in left-to-right order.
type paragraph struct {
	original string
	printed  []rune
	style    textStyle
	lines    []shaping.Line
}

func (p paragraph) toPoints(length fixed.Int26_6) float64 {
	return float64(length) / float64(fixed.I(shapingSize)) * p.style.size
}

func (p paragraph) lineHeight() float64 {
	return p.style.size * lineSpacing
}

func (p paragraph) height() float64 {
	return float64(len(p.lines)) * p.lineHeight()
}

func (p paragraph) width() float64 {
	width := 0.0
	for _, line := range p.lines {
		var advance fixed.Int26_6
		for _, run := range line {
			advance += run.Advance
		}
		width = max(width, p.toPoints(advance))
	}
	return width
}

// typesetter lays out the text of one render. It is not safe for concurrent use.
type typesetter struct {
	regular, bold faceList
	segmenter     shaping.Segmenter
	shaper        shaping.HarfbuzzShaper
}

func newTypesetter(fonts fontSet) *typesetter {
	return &typesetter{
		regular: newFaceList(fonts.regular, fonts.fallbacks),
		bold:    newFaceList(fonts.bold, fonts.fallbacks),
	}
}

// fitText wraps text at the largest font size, up to that of style, at which it fits maxWidth and
// maxHeight. Text that does not fit at minFontSize ends in an ellipsis.
func (t *typesetter) fitText(text string, style textStyle, maxWidth, maxHeight float64) paragraph {
	faces := t.regular
	if style.isBold {
		faces = t.bold
	}
	result := paragraph{original: text, printed: []rune(faces.replaceUnprintable(text)), style: style}
	if len(result.printed) == 0 {
		return result
	}
	for {
		maxLines := max(1, int(maxHeight/result.lineHeight()))
		lines, isTruncated := t.wrapText(result.printed, faces, int(maxWidth/result.style.size*shapingSize), maxLines)
		if !isTruncated || result.style.size <= minFontSize {
			result.lines = lines
			return result
		}
		result.style.size -= fontSizeStep
	}
}

// fitLine is fitText within the height of one line.
func (t *typesetter) fitLine(text string, style textStyle, maxWidth float64) paragraph {
	return t.fitText(text, style, maxWidth, style.size*lineSpacing)
}

func (t *typesetter) wrapText(text []rune, faces faceList, maxWidth, maxLines int) (lines []shaping.Line, isTruncated bool) {
	input := shaping.Input{Text: text, RunEnd: len(text), Direction: detectDirection(text), Size: fixed.I(shapingSize)}
	var runs []shaping.Output
	for _, segment := range t.segmenter.Split(input, faces) {
		runs = append(runs, t.shaper.Shape(segment))
	}

	ellipsis := shaping.Input{Text: []rune("…"), RunEnd: 1, Direction: input.Direction, Face: faces[0], Size: input.Size}
	config := shaping.WrapConfig{Direction: input.Direction, TruncateAfterLines: maxLines, Truncator: t.shaper.Shape(ellipsis)}
	// A LineWrapper owns the lines that it returns, so each paragraph needs its own.
	var wrapper shaping.LineWrapper
	lines, truncatedCount := wrapper.WrapParagraph(config, maxWidth, text, shaping.NewSliceIterator(runs))
	for _, line := range lines {
		slices.SortFunc(line, func(a, b shaping.Output) int { return cmp.Compare(a.VisualIndex, b.VisualIndex) })
	}
	return lines, truncatedCount > 0
}

// detectDirection returns the direction of the first strongly directional character of text.
func detectDirection(text []rune) di.Direction {
	for _, character := range text {
		properties, _ := bidi.LookupRune(character)
		if properties.Class() == bidi.L {
			break
		}
		if properties.Class() == bidi.R || properties.Class() == bidi.AL {
			return di.DirectionRTL
		}
	}
	return di.DirectionLTR
}
