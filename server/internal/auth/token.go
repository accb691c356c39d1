package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const sessionLifetime = 30 * 24 * time.Hour

// audience keeps a customer's token from opening an installer's route.
type audience string

const (
	installerAudience audience = "installer"
	customerAudience  audience = "customer"
)

func (s *Service) signToken(tokenAudience audience, subjectID, sessionID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Subject:   subjectID.String(),
		Audience:  jwt.ClaimStrings{string(tokenAudience)},
		IssuedAt:  jwt.NewNumericDate(s.Now()),
		ExpiresAt: jwt.NewNumericDate(s.Now().Add(sessionLifetime)),
	}).SignedString(s.JWTSecret)
}

func (s *Service) parseSessionID(tokenAudience audience, token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(),
		jwt.WithAudience(string(tokenAudience)), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return uuid.Nil, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return uuid.Nil, errUnauthenticated
	}
	return sessionID, nil
}
