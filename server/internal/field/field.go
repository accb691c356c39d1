// Package field validates and normalises what users type.
package field

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/nyaruka/phonenumbers"
	"github.com/oapi-codegen/nullable"

	"trackwright/internal/apperror"
	"trackwright/internal/serial"
)

const minRegistrationLength = 4

var (
	emailPattern        = regexp.MustCompile(`^[\w!#$%&'*+/=?^{|}~-]+(\.[\w!#$%&'*+/=?^{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$`)
	mobilePattern       = regexp.MustCompile(`^\+[1-9][0-9 ()-]+$`)
	registrationPattern = regexp.MustCompile(`^[A-Z0-9]{4,12}$`)
)

// Parser normalises the fields of one request and keeps the first error.
type Parser struct{ err error }

// Err returns the first field's error, if any.
func (p *Parser) Err() error { return p.err }

// Require records an error for the named field unless valid is true.
func (p *Parser) Require(valid bool, name, format string, args ...any) {
	if !valid && p.err == nil {
		p.err = apperror.Invalid(name, format, args...)
	}
}

// ParseText returns required text on one line, with single spaces between its words.
func (p *Parser) ParseText(name, value string) string {
	text := p.ParseOptionalText(name, &value)
	p.Require(text != nil, name, "must not be blank")
	if text == nil {
		return ""
	}
	return *text
}

// ParseOptionalText is ParseText for a field whose blank value is stored as null.
func (p *Parser) ParseOptionalText(name string, value *string) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	text := strings.Join(strings.Fields(*value), " ")
	p.Require(utf8.ValidString(text) && !strings.ContainsFunc(text, unicode.IsControl),
		name, "must be UTF-8 without control characters")
	return &text
}

// IsValidText reports whether text is UTF-8 without NUL characters, as PostgreSQL requires.
func IsValidText(text string) bool { return utf8.ValidString(text) && !strings.Contains(text, "\x00") }

// RequireValidText records an error for the named field unless IsValidText accepts value.
func (p *Parser) RequireValidText(name, value string) {
	p.Require(IsValidText(value), name, "must be UTF-8 without NUL characters")
}

// ParseEmail returns an address in its stored form.
func (p *Parser) ParseEmail(name, value string) string {
	email := NormalizeEmail(value)
	p.Require(emailPattern.MatchString(email), name, "must be an address such as name@example.com")
	return email
}

// NormalizeEmail returns the form of an address that is stored and compared.
func NormalizeEmail(value string) string {
	return strings.ToLower(strings.TrimSpace(value))
}

// ParseMobile returns an international number in E.164 form. It checks the number's length for its
// country and not its prefix, since new prefixes are allocated faster than a server is updated.
func (p *Parser) ParseMobile(name, value string) string {
	number, err := phonenumbers.Parse(value, "")
	valid := err == nil && mobilePattern.MatchString(strings.TrimSpace(value)) &&
		phonenumbers.IsPossibleNumberWithReason(number) == phonenumbers.IS_POSSIBLE
	p.Require(valid, name, "must be an E.164 number such as +919876543210")
	if !valid {
		return ""
	}
	return phonenumbers.Format(number, phonenumbers.E164)
}

// ParseRegistration returns a registration in upper case without spaces or dashes.
func (p *Parser) ParseRegistration(name, value string) string {
	registration := serial.Normalize(value)
	p.Require(registrationPattern.MatchString(registration), name, "must have 4 to 12 letters and digits")
	isSpaced := len(strings.Fields(value)) > 1
	p.Require(!isSpaced || len(registration) > minRegistrationLength,
		name, "is incomplete; send a 4-character registration without spaces")
	return registration
}

// ApplyNullable returns the value that an optional field has after an edit: current if the edit
// leaves the field out, and nil if it sends null.
func ApplyNullable(change nullable.Nullable[string], current *string) *string {
	switch {
	case !change.IsSpecified():
		return current
	case change.IsNull():
		return nil
	default:
		return new(change.MustGet())
	}
}
