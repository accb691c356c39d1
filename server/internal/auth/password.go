package auth

import (
	"context"
	"net/netip"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/identity"
)

// SignIn starts a session for an installer's e-mail and password.
func (s *Service) SignIn(ctx context.Context, credentials api.PasswordCredentials, client netip.Addr) (api.Session, error) {
	email := field.NormalizeEmail(credentials.Email)
	installer, err := s.findActiveInstaller(ctx, email)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.verifyPassword(ctx, email, client, lo.FromPtr(installer).PasswordHash, credentials.Password); err != nil {
		return api.Session{}, err
	}
	return database.QueryAsDealer(ctx, s.DB, installer.DealerID, func(tx *database.Tx) (api.Session, error) {
		// The password may have been changed, or the account deactivated, while bcrypt ran.
		current, err := tx.LockInstaller(ctx, installer.ID)
		if err != nil {
			return api.Session{}, err
		}
		if !current.Active || *current.PasswordHash != *installer.PasswordHash {
			return api.Session{}, errInvalidCredentials
		}
		return s.startSession(ctx, tx, installer.ID, nil)
	})
}

// ChangePassword sets the actor's password, ends all of their sessions and starts a new one.
func (s *Service) ChangePassword(
	ctx context.Context, actor identity.Actor, change api.PasswordChange, client netip.Addr,
) (api.Session, error) {
	session, err := LoadSession(ctx, s.DB.SystemQueries(), actor.SessionID, s.Now())
	if err == nil && s.requiresCurrentPassword(session) {
		installer := session.Installer
		err = s.verifyPassword(ctx, installer.Email, client, installer.PasswordHash, lo.FromPtr(change.CurrentPassword))
	}
	if apperror.HasCode(err, api.ErrorCodeInvalidCredentials) {
		return api.Session{}, apperror.Invalid("currentPassword", "does not match")
	}
	if err != nil {
		return api.Session{}, err
	}

	hash, err := s.Passwords.Hash(ctx, "newPassword", change.NewPassword)
	if err != nil {
		return api.Session{}, err
	}
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Session, error) {
		// Another change or an operator's reset may have ended the session while bcrypt ran.
		if _, err := tx.LockInstaller(ctx, actor.InstallerID); err != nil {
			return api.Session{}, err
		}
		if _, err := LoadSession(ctx, tx.Queries, actor.SessionID, s.Now()); err != nil {
			return api.Session{}, err
		}
		if err := StorePasswordHash(ctx, tx, actor.InstallerID, hash); err != nil {
			return api.Session{}, err
		}
		return s.startSession(ctx, tx, actor.InstallerID, nil)
	})
}

// StorePasswordHash sets an installer's password and ends all of their sessions.
func StorePasswordHash(ctx context.Context, tx *database.Tx, installerID uuid.UUID, hash string) error {
	if err := tx.SetInstallerPassword(ctx, dbgen.SetInstallerPasswordParams{ID: installerID, PasswordHash: &hash}); err != nil {
		return err
	}
	return EndSessions(ctx, tx, installerID)
}

// findActiveInstaller returns nil for an unknown e-mail and for a deactivated installer.
func (s *Service) findActiveInstaller(ctx context.Context, email string) (*dbgen.Installer, error) {
	installer, err := s.DB.SystemQueries().GetInstallerByEmail(ctx, email)
	if database.IsNotFound(err) || (err == nil && !installer.Active) {
		return nil, nil
	}
	return &installer, err
}

// verifyPassword counts the attempt before it compares, so that concurrent guesses cannot pass the
// limit, and discounts it on success. A nil hash is an account that cannot sign in.
func (s *Service) verifyPassword(ctx context.Context, account string, client netip.Addr, hash *string, password string) error {
	if err := s.countAttempt(ctx, passwordLimit, account, client); err != nil {
		return err
	}
	matches, verifyErr := s.Passwords.Verify(ctx, hash, password)
	if verifyErr == nil && !matches {
		return errInvalidCredentials
	}
	if err := s.discountAttempt(ctx, passwordLimit, account, client); err != nil {
		return err
	}
	return verifyErr
}
