// Package page implements keyset paging with opaque cursors.
package page

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/apperror"
	"trackwright/internal/field"
)

const defaultSize = 30

// Key is the sort key of the last row of a page. Each list uses the parts that it sorts by.
type Key struct {
	Text string    `json:"text,omitzero"`
	Time time.Time `json:"time,omitzero"`
	ID   uuid.UUID `json:"id,omitzero"`
}

// Request asks for the rows after a key. The zero key starts a list.
type Request struct {
	After Key
	Size  int
}

// ParseRequest reads the cursor and limit parameters.
func ParseRequest(cursor *string, limit *int) (Request, error) {
	request := Request{Size: lo.FromPtrOr(limit, defaultSize)}
	if lo.FromPtr(cursor) == "" {
		return request, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &request.After) != nil || !field.IsValidText(request.After.Text) {
		return Request{}, apperror.Invalid("cursor", "must be the nextCursor of a previous page")
	}
	return request, nil
}

// RowLimit is the number of rows to fetch: one more than the page shows that another page follows.
func (r Request) RowLimit() int { return r.Size + 1 }

// BeforeTime is the upper bound of a list that is sorted newest first.
func (r Request) BeforeTime() time.Time {
	if r.After.Time.IsZero() {
		return time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)
	}
	return r.After.Time
}

// Trim cuts fetched rows down to the page, and returns the cursor of the next page if there is one.
func Trim[Row any](request Request, rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= request.Size {
		return rows, nil
	}
	encodedKey := lo.Must(json.Marshal(getKey(rows[request.Size-1])))
	return rows[:request.Size], new(base64.RawURLEncoding.EncodeToString(encodedKey))
}
