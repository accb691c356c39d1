// Package customer manages customers and their invitations to the fleet apps.
package customer

import (
	"context"
	"log/slog"
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/activity"
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/mail"
	"trackwright/internal/secret"
)

// Service holds the operations on customers.
type Service struct {
	DB        *database.DB
	Mailer    *mail.Sender
	Passwords *secret.PasswordHasher
	PublicURL url.URL
	Now       clock.Clock
	Logger    *slog.Logger
}

// Get returns a customer who has not been deleted.
func (s *Service) Get(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Customer, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Customer, error) {
		if _, err := tx.GetCustomer(ctx, id); err != nil {
			return api.Customer{}, apperror.MapNoRows(err, "customer")
		}
		return Load(ctx, tx, id)
	})
}

// Load returns a customer, deleted or not.
func Load(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Customer, error) {
	customers, err := loadCustomers(ctx, tx, []uuid.UUID{id})
	if err == nil && len(customers) == 0 {
		err = apperror.NotFound("customer")
	}
	return lo.FirstOrEmpty(customers), err
}

// RequireActive returns a customer who can take new vehicles and mappings, and keeps them so until
// the transaction ends.
func RequireActive(ctx context.Context, tx *database.Tx, id uuid.UUID) (dbgen.Customer, error) {
	row, err := tx.LockCustomerShared(ctx, id)
	if err == nil && !row.Active {
		return row, errInactive
	}
	return row, apperror.MapNoRows(err, "customer")
}

var errInactive = apperror.New(api.ErrorCodeCustomerInactive, "the customer is deactivated")

func loadCustomers(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]api.Customer, error) {
	rows, err := tx.GetCustomers(ctx, ids)
	return lo.Map(rows, func(row dbgen.GetCustomersRow, _ int) api.Customer {
		stored := row.Customer
		return api.Customer{
			ID: stored.ID, DealerID: stored.DealerID, Name: stored.Name, Mobile: stored.Mobile, Email: stored.Email,
			Company: stored.Company, InviteState: stored.InviteState, Active: stored.Active,
			VehicleCount: row.VehicleCount, CreatedBy: stored.CreatedBy, CreatedAt: stored.CreatedAt,
		}
	}), err
}

// changeCustomer runs change on the locked row, and returns the customer as it then is.
func (s *Service) changeCustomer(
	ctx context.Context, dealerID, id uuid.UUID, change func(*database.Tx, dbgen.Customer) error,
) (api.Customer, error) {
	return database.QueryAsDealer(ctx, s.DB, dealerID, func(tx *database.Tx) (api.Customer, error) {
		row, err := tx.LockCustomer(ctx, id)
		if err != nil {
			return api.Customer{}, apperror.MapNoRows(err, "customer")
		}
		if err := change(tx, row); err != nil {
			return api.Customer{}, err
		}
		return Load(ctx, tx, id)
	})
}

func recordActivity(
	ctx context.Context, tx *database.Tx, actor identity.Actor, action api.ActivityAction, row dbgen.Customer,
	changedFields ...string,
) error {
	return activity.Record(ctx, tx, actor, action,
		api.ActivityDetails{CustomerID: &row.ID, CustomerName: row.Name, ChangedFields: changedFields})
}
