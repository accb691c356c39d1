package auth

import (
	"context"
	"net/netip"

	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/customer"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/identity"
)

// SignInCustomer starts a fleet app's session.
func (s *Service) SignInCustomer(
	ctx context.Context, credentials api.CustomerCredentials, client netip.Addr,
) (api.CustomerSession, error) {
	email := field.NormalizeEmail(credentials.Email)
	row, err := s.DB.SystemQueries().GetCustomerByEmail(ctx,
		dbgen.GetCustomerByEmailParams{DealerID: credentials.DealerID, Email: email})
	if err != nil && !database.IsNotFound(err) {
		return api.CustomerSession{}, err
	}
	account := credentials.DealerID.String() + " " + email
	if err := s.verifyPassword(ctx, account, client, row.PasswordHash, credentials.Password); err != nil {
		return api.CustomerSession{}, err
	}
	return database.QueryAsDealer(ctx, s.DB, row.DealerID, func(tx *database.Tx) (api.CustomerSession, error) {
		return s.startCustomerSession(ctx, tx, row)
	})
}

func (s *Service) startCustomerSession(ctx context.Context, tx *database.Tx, verified dbgen.Customer) (api.CustomerSession, error) {
	// The lock keeps a concurrent deactivation or e-mail change from missing the new session.
	current, err := tx.LockCustomer(ctx, verified.ID)
	if err != nil && !database.IsNotFound(err) {
		return api.CustomerSession{}, err
	}
	if !current.Active || lo.FromPtr(current.PasswordHash) != *verified.PasswordHash {
		return api.CustomerSession{}, errInvalidCredentials
	}
	sessionID, err := tx.InsertCustomerSession(ctx,
		dbgen.InsertCustomerSessionParams{CustomerID: current.ID, ExpiresAt: s.Now().Add(sessionLifetime)})
	if err != nil {
		return api.CustomerSession{}, err
	}
	token, err := s.signToken(customerAudience, current.ID, sessionID)
	if err != nil {
		return api.CustomerSession{}, err
	}
	record, err := customer.Load(ctx, tx, current.ID)
	return api.CustomerSession{Token: token, Customer: record}, err
}

// AuthenticateCustomer returns the customer whose session the token names.
func (s *Service) AuthenticateCustomer(ctx context.Context, token string) (identity.Customer, error) {
	sessionID, err := s.parseSessionID(customerAudience, token)
	if err != nil {
		return identity.Customer{}, err
	}
	session, err := s.DB.SystemQueries().GetCustomerSession(ctx, dbgen.GetCustomerSessionParams{ID: sessionID, Now: s.Now()})
	if database.IsNotFound(err) {
		return identity.Customer{}, errUnauthenticated
	}
	return identity.Customer(session), err
}
