package customer

import (
	"context"

	"github.com/google/uuid"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/secret"
)

// LinkState tells whether an invitation link can be used.
type LinkState string

// The states of an invitation link.
const (
	LinkOpen     LinkState = "open"
	LinkAccepted LinkState = "accepted" // Used by this very request.
	LinkUsed     LinkState = "used"
	LinkExpired  LinkState = "expired"
	LinkUnknown  LinkState = "unknown"
)

// Invitation is what the set-password page shows.
type Invitation struct {
	State      LinkState
	DealerName string
	// Email is set only while the link is open: an old link may have gone to a wrong address.
	Email string

	dealerID, customerID uuid.UUID
}

// GetInvitation returns the state of the link with that token.
func (s *Service) GetInvitation(ctx context.Context, token string) (Invitation, error) {
	return s.loadInvitation(ctx, s.DB.SystemQueries(), token)
}

// AcceptInvitation sets the customer's password if the link is open, and returns its new state.
func (s *Service) AcceptInvitation(ctx context.Context, token, password string) (Invitation, error) {
	invitation, err := s.GetInvitation(ctx, token)
	if err != nil || invitation.State != LinkOpen {
		return invitation, err
	}
	passwordHash, err := s.Passwords.Hash(ctx, "password", password)
	if err != nil {
		return invitation, err
	}
	_, err = s.changeCustomer(ctx, invitation.dealerID, invitation.customerID, func(tx *database.Tx, row dbgen.Customer) error {
		// The link may have been used or revoked while bcrypt ran.
		if invitation, err = s.loadInvitation(ctx, tx.Queries, token); err != nil || invitation.State != LinkOpen {
			return err
		}
		invitation.State = LinkAccepted
		return storePassword(ctx, tx, row.ID, token, passwordHash)
	})
	return invitation, err
}

func storePassword(ctx context.Context, tx *database.Tx, id uuid.UUID, token, passwordHash string) error {
	if err := tx.MarkInvitationUsed(ctx, secret.HashToken(token)); err != nil {
		return err
	}
	if err := revokeAccess(ctx, tx, id); err != nil {
		return err
	}
	if err := tx.SetCustomerPassword(ctx, dbgen.SetCustomerPasswordParams{ID: id, PasswordHash: &passwordHash}); err != nil {
		return err
	}
	return setInviteState(ctx, tx, id, api.InviteStateAccepted)
}

func (s *Service) loadInvitation(ctx context.Context, queries *dbgen.Queries, token string) (Invitation, error) {
	row, err := queries.GetInvitation(ctx, secret.HashToken(token))
	invitation := Invitation{DealerName: row.DealerName, dealerID: row.DealerID, customerID: row.CustomerID}
	switch {
	case database.IsNotFound(err):
		return Invitation{State: LinkUnknown}, nil
	case row.Used:
		invitation.State = LinkUsed
	case !s.Now().Before(row.ExpiresAt):
		invitation.State = LinkExpired
	default:
		invitation.State, invitation.Email = LinkOpen, row.Email
	}
	return invitation, err
}
