// Package auth signs installers and customers in, and verifies their sessions.
package auth

import (
	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/mail"
	"trackwright/internal/secret"
)

var (
	errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "the credentials are not valid")
	errUnauthenticated    = apperror.New(api.ErrorCodeUnauthenticated, "the bearer token is missing, invalid or expired")
)

// Service issues and verifies sessions.
type Service struct {
	DB        *database.DB
	Mailer    *mail.Sender
	Passwords *secret.PasswordHasher
	JWTSecret []byte
	Now       clock.Clock
}
