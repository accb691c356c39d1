package team

import (
	"context"

	"github.com/google/uuid"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/auth"
	"trackwright/internal/database"
	"trackwright/internal/field"
)

// CreateWithPassword adds an installer for the operator, whose changes are not in the dealer's log.
func (s *Service) CreateWithPassword(ctx context.Context, dealerID uuid.UUID, input api.NewInstaller, passwordHash string) error {
	return s.DB.WithDealerTx(ctx, dealerID, func(tx *database.Tx) error {
		if _, err := tx.GetDealer(ctx, dealerID); err != nil {
			return apperror.MapNoRows(err, "dealer")
		}
		_, err := insertInstaller(ctx, tx, input, &passwordHash)
		return err
	})
}

// ResetPassword sets an installer's password for the operator, and ends their sessions.
func (s *Service) ResetPassword(ctx context.Context, email, passwordHash string) error {
	installer, err := s.DB.SystemQueries().GetInstallerByEmail(ctx, field.NormalizeEmail(email))
	if err != nil {
		return apperror.MapNoRows(err, "installer")
	}
	return s.DB.WithDealerTx(ctx, installer.DealerID, func(tx *database.Tx) error {
		return auth.StorePasswordHash(ctx, tx, installer.ID, passwordHash)
	})
}
