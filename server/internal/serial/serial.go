// Package serial defines the stored form of device serials and tracker ids.
package serial

import (
	"strings"
	"unicode"
)

// The length limits of a normalized serial, in characters.
const (
	MinLength = 10
	MaxLength = 20
)

// MaxIdentifierLength is the length limit of a normalized serial or tracker id, in characters.
const MaxIdentifierLength = 32

// Normalize returns text in upper case, without spaces or dashes. It does not allocate when text
// is already normalized.
func Normalize(text string) string {
	return strings.Map(normalizeRune, text)
}

// IsValid reports whether normalized has MinLength to MaxLength characters, all in A–Z or 0–9.
func IsValid(normalized string) bool {
	return len(normalized) >= MinLength && len(normalized) <= MaxLength && IsIdentifier(normalized)
}

// IsIdentifier reports whether normalized can be a serial or a tracker id: 1 to MaxIdentifierLength
// characters, all in A–Z or 0–9.
func IsIdentifier(normalized string) bool {
	if normalized == "" || len(normalized) > MaxIdentifierLength {
		return false
	}
	for _, character := range normalized {
		isLetter := character >= 'A' && character <= 'Z'
		isDigit := character >= '0' && character <= '9'
		if !isLetter && !isDigit {
			return false
		}
	}
	return true
}

// normalizeRune converts only ASCII letters, because unicode.ToUpper maps some invalid characters
// to valid ones (U+0131 to I).
func normalizeRune(character rune) rune {
	switch {
	case character >= '0' && character <= '9', character >= 'A' && character <= 'Z':
		return character
	case character >= 'a' && character <= 'z':
		return unicode.ToUpper(character)
	case unicode.IsSpace(character), unicode.Is(unicode.Dash, character):
		return -1
	default:
		return character
	}
}
