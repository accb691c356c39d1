package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/pubsub"
)

// passwordResetWindow is how long a sign-in by code lets the installer replace a forgotten password.
const passwordResetWindow = 30 * time.Minute

// Authenticate returns the installer whose session the token names.
func (s *Service) Authenticate(ctx context.Context, token string) (identity.Actor, error) {
	sessionID, err := s.parseSessionID(installerAudience, token)
	if err != nil {
		return identity.Actor{}, err
	}
	session, err := LoadSession(ctx, s.DB.SystemQueries(), sessionID, s.Now())
	if err != nil {
		return identity.Actor{}, err
	}
	installer := session.Installer
	return identity.Actor{DealerID: installer.DealerID, InstallerID: installer.ID, SessionID: sessionID, Role: installer.Role}, nil
}

// GetProfile returns the signed-in installer and their dealer.
func (s *Service) GetProfile(ctx context.Context, actor identity.Actor) (api.Profile, error) {
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.Profile, error) {
		return s.loadProfile(ctx, tx, actor.SessionID)
	})
}

// SignOut ends the actor's session.
func (s *Service) SignOut(ctx context.Context, actor identity.Actor) error {
	return s.DB.WithDealerTx(ctx, actor.DealerID, func(tx *database.Tx) error {
		if err := tx.DeleteInstallerSession(ctx, actor.SessionID); err != nil {
			return err
		}
		return tx.PublishTopic(ctx, pubsub.InstallerTopic(actor.InstallerID))
	})
}

// LoadSession returns an installer's session, or an unauthenticated error if it has ended by now.
func LoadSession(ctx context.Context, queries *dbgen.Queries, sessionID uuid.UUID, now time.Time) (dbgen.GetInstallerSessionRow, error) {
	session, err := queries.GetInstallerSession(ctx, dbgen.GetInstallerSessionParams{ID: sessionID, Now: now})
	if database.IsNotFound(err) {
		return session, errUnauthenticated
	}
	return session, err
}

// EndSessions ends all of an installer's sessions, open streams included, and their unused code.
func EndSessions(ctx context.Context, tx *database.Tx, installerID uuid.UUID) error {
	// Deleting the code first waits for a sign-in that is using it, whose session is then deleted too.
	if err := tx.DeleteSignInCode(ctx, installerID); err != nil {
		return err
	}
	if err := tx.DeleteInstallerSessions(ctx, installerID); err != nil {
		return err
	}
	return tx.PublishTopic(ctx, pubsub.InstallerTopic(installerID))
}

// DescribeInstaller converts a row to its API form.
func DescribeInstaller(row dbgen.Installer) api.Installer {
	return api.Installer{
		ID: row.ID, AuthUserID: row.ID.String(), DealerID: row.DealerID,
		Name: row.Name, Email: row.Email, Role: row.Role, Active: row.Active,
	}
}

func (s *Service) startSession(
	ctx context.Context, tx *database.Tx, installerID uuid.UUID, codeVerifiedAt *time.Time,
) (api.Session, error) {
	sessionID, err := tx.InsertInstallerSession(ctx, dbgen.InsertInstallerSessionParams{
		InstallerID: installerID, CodeVerifiedAt: codeVerifiedAt, ExpiresAt: s.Now().Add(sessionLifetime),
	})
	if err != nil {
		return api.Session{}, err
	}
	profile, err := s.loadProfile(ctx, tx, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	token, err := s.signToken(installerAudience, installerID, sessionID)
	return api.Session{
		Token: token, Installer: profile.Installer, Dealer: profile.Dealer,
		RequiresCurrentPassword: profile.RequiresCurrentPassword,
	}, err
}

func (s *Service) loadProfile(ctx context.Context, tx *database.Tx, sessionID uuid.UUID) (api.Profile, error) {
	session, err := LoadSession(ctx, tx.Queries, sessionID, s.Now())
	if err != nil {
		return api.Profile{}, err
	}
	dealer, err := tx.GetDealer(ctx, session.Installer.DealerID)
	return api.Profile{
		Installer:               DescribeInstaller(session.Installer),
		Dealer:                  api.Dealer{ID: dealer.ID, Name: dealer.Name, CanAddStock: dealer.CanAddStock},
		RequiresCurrentPassword: s.requiresCurrentPassword(session),
	}, err
}

func (s *Service) requiresCurrentPassword(session dbgen.GetInstallerSessionRow) bool {
	canReset := session.CodeVerifiedAt != nil && s.Now().Sub(*session.CodeVerifiedAt) <= passwordResetWindow
	return session.Installer.PasswordHash != nil && !canReset
}
