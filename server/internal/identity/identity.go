// Package identity describes who makes a request.
package identity

import (
	"github.com/google/uuid"

	"trackwright/internal/api"
)

// Actor is a signed-in installer.
type Actor struct {
	DealerID    uuid.UUID
	InstallerID uuid.UUID
	SessionID   uuid.UUID
	Role        api.Role
}

// Customer is a customer who is signed in to a fleet app.
type Customer struct {
	DealerID   uuid.UUID
	CustomerID uuid.UUID
}
