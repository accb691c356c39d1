package testserver

import (
	"cmp"
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/seed"
)

// Password is the password of every installer that CreateDealer adds.
const Password = "test-password"

var recordCount atomic.Int64

// Dealer is a dealer with a signed-in admin, whose client is embedded, and a signed-in installer.
type Dealer struct {
	Client
	Installer                      Client
	AdminSession, InstallerSession api.Session

	server *Server
}

// CreateDealer adds a dealer with no customers or devices.
func (s *Server) CreateDealer() Dealer {
	s.t.Helper()
	number := recordCount.Add(1)
	newInstaller := func(name string, role api.Role) seed.Installer {
		email := fmt.Sprintf("%s@dealer%d.example", role, number)
		return seed.Installer{NewInstaller: api.NewInstaller{Name: name, Email: email, Role: role}, Password: Password}
	}
	sessions, err := s.seeder.CreateDealer(s.t.Context(), seed.Dealer{
		Name:       fmt.Sprintf("Dealer %d", number),
		Installers: []seed.Installer{newInstaller("Test Admin", api.RoleAdmin), newInstaller("Test Installer", api.RoleInstaller)},
	})
	require.NoError(s.t, err)
	return Dealer{
		Client: s.Anonymous.WithToken(sessions[0].Token), AdminSession: sessions[0],
		Installer: s.Anonymous.WithToken(sessions[1].Token), InstallerSession: sessions[1],
		server: s,
	}
}

// WithTest returns a copy of the dealer whose clients fail t, for use in a subtest.
func (d Dealer) WithTest(t *testing.T) Dealer {
	d.Client, d.Installer = d.Client.WithTest(t), d.Installer.WithTest(t)
	return d
}

// CreateDevice imports a device with a new serial.
func (d Dealer) CreateDevice() api.Device { return d.ImportDevice(seed.Device{}) }

// ImportDevice imports a device, with defaults for an empty serial and model.
func (d Dealer) ImportDevice(spec seed.Device) api.Device {
	d.t.Helper()
	spec.Serial = cmp.Or(spec.Serial, fmt.Sprintf("00999%010d", recordCount.Add(1)))
	spec.Model = cmp.Or(spec.Model, "FMB920")
	require.NoError(d.t, d.server.seeder.CreateDevices(d.t.Context(), d.AdminSession, spec))
	return Decode[api.Device](d.Get("/devices/" + spec.Serial))
}

// BuildCustomer returns a valid request with a new id and e-mail.
func BuildCustomer() api.NewCustomer {
	number := recordCount.Add(1)
	return api.NewCustomer{
		ID: uuid.New(), Name: fmt.Sprintf("Customer %d", number), Mobile: "+919000000100",
		Email: fmt.Sprintf("fleet@customer%d.example", number),
	}
}

// BuildVehicle returns a valid request with a new id and registration.
func BuildVehicle(customerID uuid.UUID) api.NewVehicle {
	return api.NewVehicle{
		ID: uuid.New(), CustomerID: customerID, Registration: fmt.Sprintf("KA01T%05d", recordCount.Add(1)),
		Make: "Tata", Model: "Ace", Year: 2024, Type: api.VehicleTypeTruck,
	}
}

// CreateCustomer adds a customer.
func (c Client) CreateCustomer() api.Customer {
	return Decode[api.Customer](c.Post("/customers", BuildCustomer()))
}

// CreateVehicle adds a vehicle to a new customer.
func (c Client) CreateVehicle() api.Vehicle {
	return Decode[api.Vehicle](c.Post("/vehicles", BuildVehicle(c.CreateCustomer().ID)))
}

// InstallDevice fits a device to a new vehicle.
func (c Client) InstallDevice(device api.Device) api.Mapping {
	return Decode[api.Mapping](c.Post("/mappings", api.NewMapping{ID: uuid.New(), DeviceID: device.ID, VehicleID: c.CreateVehicle().ID}))
}
