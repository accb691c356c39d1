package certificate

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"regexp"
	"strings"
	"sync"
	"unicode"

	"github.com/go-text/typesetting/font"
	"golang.org/x/text/unicode/norm"
)

// omissionMark is printed in place of letters that no font has.
const omissionMark = "[…]"

//go:embed fonts
var fontFiles embed.FS

var repeatedOmissionPattern = regexp.MustCompile(`\[…\]( ?\[…\])+`)

// fontSet holds the parsed fonts, which are read-only and shared by all renders. The regular and
// bold fonts cover Latin, Greek and Cyrillic. Each fallback covers one script, in regular weight.
type fontSet struct {
	regular, bold *font.Font
	fallbacks     []*font.Font
}

var loadFonts = sync.OnceValues(func() (fontSet, error) {
	fallbackPaths, err := fs.Glob(fontFiles, "fonts/NotoSans?*-Regular.ttf")
	if err != nil {
		return fontSet{}, err
	}
	var fonts []*font.Font
	for _, path := range append([]string{"fonts/NotoSans-Regular.ttf", "fonts/NotoSans-Bold.ttf"}, fallbackPaths...) {
		content, err := fontFiles.ReadFile(path)
		if err != nil {
			return fontSet{}, err
		}
		face, err := font.ParseTTF(bytes.NewReader(content))
		if err != nil {
			return fontSet{}, fmt.Errorf("parse %s: %w", path, err)
		}
		fonts = append(fonts, face.Font)
	}
	return fontSet{regular: fonts[0], bold: fonts[1], fallbacks: fonts[2:]}, nil
})

// faceList is a shaping.Fontmap in order of preference. Faces are not safe for concurrent use.
type faceList []*font.Face

func newFaceList(primary *font.Font, fallbacks []*font.Font) faceList {
	faces := faceList{font.NewFace(primary)}
	for _, fallback := range fallbacks {
		faces = append(faces, font.NewFace(fallback))
	}
	return faces
}

// ResolveFace returns the first face that has character, or else the primary face.
func (l faceList) ResolveFace(character rune) *font.Face {
	for _, face := range l {
		if _, exists := face.NominalGlyph(character); exists {
			return face
		}
	}
	return l[0]
}

// replaceUnprintable returns text with single spaces and an omissionMark for each run of letters
// or digits that no face has. Other missing characters, such as emoji, are removed.
func (l faceList) replaceUnprintable(text string) string {
	var printable strings.Builder
	for _, character := range norm.NFC.String(text) {
		_, hasGlyph := l.ResolveFace(character).NominalGlyph(character)
		switch {
		case unicode.IsSpace(character) || unicode.IsControl(character):
			printable.WriteByte(' ')
		case hasGlyph:
			printable.WriteRune(character)
		case unicode.IsLetter(character) || unicode.IsNumber(character):
			printable.WriteString(omissionMark)
		}
	}
	words := strings.Fields(printable.String())
	if len(words) == 0 && strings.TrimSpace(text) != "" {
		return omissionMark
	}
	return repeatedOmissionPattern.ReplaceAllString(strings.Join(words, " "), omissionMark)
}
