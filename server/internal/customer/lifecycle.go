package customer

import (
	"context"

	"github.com/google/uuid"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
)

// Deactivate ends a customer's sessions and invitation links.
func (s *Service) Deactivate(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Customer, error) {
	return s.changeCustomer(ctx, actor.DealerID, id, func(tx *database.Tx, row dbgen.Customer) error {
		if !row.Active {
			return nil
		}
		if err := tx.SetCustomerActive(ctx, dbgen.SetCustomerActiveParams{ID: id, Active: false}); err != nil {
			return err
		}
		if err := revokeAccess(ctx, tx, id); err != nil {
			return err
		}
		return recordActivity(ctx, tx, actor, api.ActivityActionCustomerDeactivated, row)
	})
}

// Reactivate also repeats an invitation that was not accepted, since Deactivate ended its link and retries.
func (s *Service) Reactivate(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Customer, error) {
	var needsInvitation bool
	reactivated, err := s.changeCustomer(ctx, actor.DealerID, id, func(tx *database.Tx, row dbgen.Customer) error {
		if row.Active {
			return nil
		}
		if err := tx.SetCustomerActive(ctx, dbgen.SetCustomerActiveParams{ID: id, Active: true}); err != nil {
			return err
		}
		if needsInvitation = row.InviteState != api.InviteStateAccepted; needsInvitation {
			if err := queueInvitation(ctx, tx, row); err != nil {
				return err
			}
		}
		return recordActivity(ctx, tx, actor, api.ActivityActionCustomerReactivated, row)
	})
	if err != nil || !needsInvitation {
		return reactivated, err
	}
	return s.attemptInvitation(ctx, actor, id)
}

// Delete removes a customer who has no vehicles. The row stays, so that history can name it.
func (s *Service) Delete(ctx context.Context, actor identity.Actor, id uuid.UUID) error {
	return s.DB.WithDealerTx(ctx, actor.DealerID, func(tx *database.Tx) error {
		row, lockErr := tx.LockCustomer(ctx, id)
		isAbsent := database.IsNotFound(lockErr)
		if lockErr != nil && !isAbsent {
			return lockErr
		}
		// Load also finds a deleted customer, so a repeat succeeds and an unknown id does not.
		record, err := Load(ctx, tx, id)
		if err != nil || isAbsent {
			return err
		}
		if record.VehicleCount > 0 {
			return apperror.New(api.ErrorCodeCustomerHasVehicles, "the customer has %d vehicles", record.VehicleCount)
		}
		if err := tx.DeleteCustomer(ctx, id); err != nil {
			return err
		}
		if err := revokeAccess(ctx, tx, id); err != nil {
			return err
		}
		return recordActivity(ctx, tx, actor, api.ActivityActionCustomerDeleted, row)
	})
}

// revokeAccess ends the customer's sessions and invitation links.
func revokeAccess(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := tx.DeleteCustomerSessions(ctx, id); err != nil {
		return err
	}
	return tx.ExpireInvitations(ctx, id)
}
