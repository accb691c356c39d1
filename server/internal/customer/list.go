package customer

import (
	"context"
	"regexp"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"
	"github.com/samber/lo"
	"golang.org/x/text/cases"
	"golang.org/x/text/runes"
	"golang.org/x/text/unicode/norm"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/page"
)

var (
	phoneNumberPattern = regexp.MustCompile(`^[0-9+() -]+$`)
	// Only this block is removed: in Indian scripts, combining marks are vowels.
	diacritics = runes.In(&unicode.RangeTable{R16: []unicode.Range16{{Lo: 0x0300, Hi: 0x036f, Stride: 1}}})
)

// List returns one page of customers, by name.
func (s *Service) List(ctx context.Context, actor identity.Actor, params api.ListCustomersParams) (api.CustomerList, error) {
	request, err := page.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return api.CustomerList{}, err
	}
	search := strings.Join(strings.Fields(lo.FromPtr(params.Search)), " ")
	// iOS types a curly apostrophe and Android a straight one, so a stored name can have either.
	text := strings.ReplaceAll(foldText(search), "’", "'")
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.CustomerList, error) {
		keys, err := tx.ListCustomerKeys(ctx, dbgen.ListCustomerKeysParams{
			Text: text, CurlyText: strings.ReplaceAll(text, "'", "’"), Digits: getMobileDigits(search),
			AfterName: request.After.Text, AfterID: request.After.ID, RowLimit: request.RowLimit(),
		})
		if err != nil {
			return api.CustomerList{}, err
		}
		keys, nextCursor := page.Trim(request, keys, func(key dbgen.ListCustomerKeysRow) page.Key {
			return page.Key{Text: key.SortName, ID: key.ID}
		})
		customers, err := loadCustomers(ctx, tx, lo.Map(keys, func(key dbgen.ListCustomerKeysRow, _ int) uuid.UUID { return key.ID }))
		return api.CustomerList{Items: customers, NextCursor: nextCursor}, err
	})
}

// foldText removes the differences of case and accent.
func foldText(text string) string {
	return runes.Remove(diacritics).String(norm.NFD.String(cases.Fold().String(text)))
}

func buildSearchText(row dbgen.Customer) string {
	return foldText(strings.Join([]string{row.Name, lo.FromPtr(row.Company), row.Email}, "\n"))
}

// getMobileDigits returns the digits of a search that looks like a phone number, without the
// leading zeros that a locally typed number has and a stored one lacks.
func getMobileDigits(search string) string {
	if !phoneNumberPattern.MatchString(search) {
		return ""
	}
	digits := phonenumbers.NormalizeDigitsOnly(search)
	const maxSuffixLength = 5
	if len(digits) <= maxSuffixLength {
		return digits
	}
	return strings.TrimLeft(digits, "0")
}
