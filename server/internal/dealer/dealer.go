// Package dealer manages dealers' names and settings.
package dealer

import (
	"context"
	"time"

	"github.com/google/uuid"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
)

// Create adds a dealer and returns its id.
func Create(ctx context.Context, db *database.DB, name, timeZone string) (uuid.UUID, error) {
	var parser field.Parser
	name = parser.ParseText("name", name)
	if parser.Err() != nil {
		return uuid.Nil, parser.Err()
	}
	if _, err := clock.LoadZone("time-zone", timeZone); err != nil {
		return uuid.Nil, err
	}
	return db.SystemQueries().InsertDealer(ctx, dbgen.InsertDealerParams{Name: name, TimeZone: timeZone})
}

// Update applies the changes that are not nil.
func Update(ctx context.Context, db *database.DB, changes dbgen.UpdateDealerParams) error {
	var parser field.Parser
	if changes.Name != nil {
		changes.Name = new(parser.ParseText("name", *changes.Name))
	}
	if parser.Err() != nil {
		return parser.Err()
	}
	if changes.TimeZone != nil {
		if _, err := clock.LoadZone("time-zone", *changes.TimeZone); err != nil {
			return err
		}
	}
	rowCount, err := db.SystemQueries().UpdateDealer(ctx, changes)
	if err == nil && rowCount == 0 {
		return apperror.NotFound("dealer")
	}
	return err
}

// ResolveToday returns the viewer's date if the request gave one, and the dealer's date otherwise.
func ResolveToday(
	ctx context.Context, tx *database.Tx, dealerID uuid.UUID, viewerDate *api.Today, now clock.Clock,
) (time.Time, error) {
	if viewerDate != nil {
		return viewerDate.Time, nil
	}
	row, err := tx.GetDealer(ctx, dealerID)
	if err != nil {
		return time.Time{}, err
	}
	return now.GetDate(row.TimeZone)
}
