package customer

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/identity"
)

// Create adds a customer and tries their invitation at once.
func (s *Service) Create(ctx context.Context, actor identity.Actor, input api.NewCustomer) (api.Customer, error) {
	var isNew bool
	created, err := database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Customer, error) {
		return database.CreateOnce(ctx, tx, input.ID, Load, func() error {
			isNew = true
			return insertCustomer(ctx, tx, actor, input)
		})
	})
	if err != nil || !isNew {
		return created, err
	}
	return s.attemptInvitation(ctx, actor, input.ID)
}

func insertCustomer(ctx context.Context, tx *database.Tx, actor identity.Actor, input api.NewCustomer) error {
	row, err := parseFields(dbgen.Customer{
		DealerID: actor.DealerID, ID: input.ID,
		Name: input.Name, Mobile: input.Mobile, Email: input.Email, Company: input.Company,
	})
	if err != nil {
		return err
	}
	if err := reserveEmail(ctx, tx, row); err != nil {
		return err
	}
	err = tx.InsertCustomer(ctx, dbgen.InsertCustomerParams{
		ID: row.ID, Name: row.Name, Mobile: row.Mobile, Email: row.Email, Company: row.Company,
		SortName: foldText(row.Name), SearchText: buildSearchText(row), CreatedBy: actor.InstallerID,
	})
	if err != nil {
		return err
	}
	if err := queueInvitation(ctx, tx, row); err != nil {
		return err
	}
	return recordActivity(ctx, tx, actor, api.ActivityActionCustomerCreated, row)
}

// Update changes the given fields. A new e-mail loses the old address's access, and is invited.
func (s *Service) Update(
	ctx context.Context, actor identity.Actor, id uuid.UUID, changes api.CustomerChanges, idempotencyKey *string,
) (api.Customer, error) {
	var hasNewEmail bool
	updated, err := s.changeCustomer(ctx, actor.DealerID, id, func(tx *database.Tx, before dbgen.Customer) error {
		if isReplay, err := tx.RegisterEdit(ctx, id, idempotencyKey); err != nil || isReplay {
			return err
		}
		after, err := parseFields(applyChanges(before, changes))
		if err != nil {
			return err
		}
		if hasNewEmail = after.Email != before.Email; hasNewEmail {
			if err := switchEmail(ctx, tx, after); err != nil {
				return err
			}
		}
		return storeChanges(ctx, tx, actor, before, after)
	})
	if err != nil || !hasNewEmail {
		return updated, err
	}
	return s.attemptInvitation(ctx, actor, id)
}

func applyChanges(row dbgen.Customer, changes api.CustomerChanges) dbgen.Customer {
	row.Name = lo.FromPtrOr(changes.Name, row.Name)
	row.Mobile = lo.FromPtrOr(changes.Mobile, row.Mobile)
	row.Email = lo.FromPtrOr(changes.Email, row.Email)
	row.Company = field.ApplyNullable(changes.Company, row.Company)
	return row
}

func parseFields(row dbgen.Customer) (dbgen.Customer, error) {
	var parser field.Parser
	row.Name = parser.ParseText("name", row.Name)
	row.Mobile = parser.ParseMobile("mobile", row.Mobile)
	row.Email = parser.ParseEmail("email", row.Email)
	row.Company = parser.ParseOptionalText("company", row.Company)
	return row, parser.Err()
}

func switchEmail(ctx context.Context, tx *database.Tx, row dbgen.Customer) error {
	if err := reserveEmail(ctx, tx, row); err != nil {
		return err
	}
	if err := tx.SetCustomerPassword(ctx, dbgen.SetCustomerPasswordParams{ID: row.ID, PasswordHash: nil}); err != nil {
		return err
	}
	if err := revokeAccess(ctx, tx, row.ID); err != nil {
		return err
	}
	return queueInvitation(ctx, tx, row)
}

func storeChanges(ctx context.Context, tx *database.Tx, actor identity.Actor, before, after dbgen.Customer) error {
	changedFields := activity.ListChangedFields(map[string]bool{
		"name":    after.Name != before.Name,
		"mobile":  after.Mobile != before.Mobile,
		"email":   after.Email != before.Email,
		"company": lo.FromPtr(after.Company) != lo.FromPtr(before.Company),
	})
	if len(changedFields) == 0 {
		return nil
	}
	err := tx.UpdateCustomer(ctx, dbgen.UpdateCustomerParams{
		ID: after.ID, Name: after.Name, Mobile: after.Mobile, Email: after.Email, Company: after.Company,
		SortName: foldText(after.Name), SearchText: buildSearchText(after),
	})
	if err != nil {
		return err
	}
	return recordActivity(ctx, tx, actor, api.ActivityActionCustomerUpdated, after, changedFields...)
}

// reserveEmail fails if a customer has the row's e-mail, and keeps it free until the transaction
// ends. The unique index alone could not tell the client which customer has it.
func reserveEmail(ctx context.Context, tx *database.Tx, row dbgen.Customer) error {
	if err := tx.LockKey(ctx, row.Email); err != nil {
		return err
	}
	existing, err := tx.GetCustomerByEmail(ctx, dbgen.GetCustomerByEmailParams{DealerID: row.DealerID, Email: row.Email})
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return err
	}
	conflict := apperror.New(api.ErrorCodeCustomerExists, "a customer with this email exists").WithField("email")
	conflict.Body.CustomerID = &existing.ID
	return conflict
}
