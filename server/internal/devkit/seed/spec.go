// Package seed creates a dealer and its fleet from a description, through the real API.
package seed

import (
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/devkit/simulator"
)

// Dealer describes everything to create for one dealer.
type Dealer struct {
	Name        string `json:"name"`
	CanAddStock bool   `json:"canAddStock"`
	// Installers starts with an admin. They create the customers in round-robin order.
	Installers []Installer `json:"installers"`
	Devices    []Device    `json:"devices"`
	Customers  []Customer  `json:"customers"`
}

// Installer describes a login.
type Installer struct {
	api.NewInstaller
	Password string `json:"password"`
}

// Device describes a device and its simulated tracker.
type Device struct {
	simulator.Tracker
	Model              string                  `json:"model"`
	TrackerID          *string                 `json:"trackerId"`
	RequiredSignals    []string                `json:"requiredSignals"`
	UnsupportedSignals []api.UnsupportedSignal `json:"unsupportedSignals"`
	// SilentSeconds, if set, gives a paused device one report of that age.
	SilentSeconds int  `json:"silentSeconds"`
	IsRetired     bool `json:"isRetired"`
}

// Customer describes a customer and their vehicles.
type Customer struct {
	api.NewCustomer
	Vehicles []Vehicle `json:"vehicles"`
}

// Vehicle describes a vehicle and what has happened to it.
type Vehicle struct {
	api.NewVehicle
	Documents []Document `json:"documents"`
	// DeviceSerial names the device to fit, and FittedDaysAgo backdates that.
	DeviceSerial  string `json:"deviceSerial"`
	FittedDaysAgo int    `json:"fittedDaysAgo"`
	IsChecked     bool   `json:"isChecked"`
	// ServiceReason, if set, sends the fitted device for service, and SentDaysAgo backdates that.
	ServiceReason string `json:"serviceReason"`
	SentDaysAgo   int    `json:"sentDaysAgo"`
}

// Document describes a document, whose file is drawn.
type Document struct {
	Kind          api.DocumentKind `json:"kind"`
	ExpiresInDays *int             `json:"expiresInDays"`
}

// ListTrackers returns the simulated trackers of the dealer's devices.
func (d Dealer) ListTrackers() []simulator.Tracker {
	return lo.Map(d.Devices, func(device Device, _ int) simulator.Tracker { return device.Tracker })
}
