package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/dealer"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/secret"
	"trackwright/internal/stock"
	"trackwright/internal/stockfile"
	"trackwright/internal/team"
)

// Seeder does an operator's work in the database, and an installer's through the API.
type Seeder struct {
	DB        *database.DB
	Passwords *secret.PasswordHasher
	// Ingest is a client of the server, with an ingest key as its token.
	Ingest apiclient.Client
}

// CreateDealer creates everything that spec describes, and returns a session for each installer.
func (s Seeder) CreateDealer(ctx context.Context, spec Dealer) ([]api.Session, error) {
	dealerID, err := dealer.Create(ctx, s.DB, spec.Name, "Asia/Kolkata")
	if err != nil {
		return nil, err
	}
	if err := dealer.Update(ctx, s.DB, dbgen.UpdateDealerParams{ID: dealerID, CanAddStock: &spec.CanAddStock}); err != nil {
		return nil, err
	}
	sessions, err := lo.MapErr(spec.Installers, func(installer Installer, _ int) (api.Session, error) {
		return s.createInstaller(ctx, dealerID, installer)
	})
	if err != nil {
		return nil, err
	}
	if err := s.CreateDevices(ctx, sessions[0], spec.Devices...); err != nil {
		return nil, err
	}
	for index, customer := range spec.Customers {
		if err := s.createCustomer(ctx, s.Ingest.WithToken(sessions[index%len(sessions)].Token), customer); err != nil {
			return nil, err
		}
	}
	return sessions, nil
}

func (s Seeder) createInstaller(ctx context.Context, dealerID uuid.UUID, spec Installer) (api.Session, error) {
	passwordHash, err := s.Passwords.Hash(ctx, "password", spec.Password)
	if err != nil {
		return api.Session{}, err
	}
	spec.ID = uuid.New()
	installers := team.Service{DB: s.DB}
	if err := installers.CreateWithPassword(ctx, dealerID, spec.NewInstaller, passwordHash); err != nil {
		return api.Session{}, err
	}
	return apiclient.Call[api.Session](s.Ingest.WithToken(""), http.MethodPost, "/auth/login",
		api.PasswordCredentials{Email: spec.Email, Password: spec.Password})
}

// CreateDevices imports devices for the dealer of an admin's session.
func (s Seeder) CreateDevices(ctx context.Context, admin api.Session, devices ...Device) error {
	rows := lo.Map(devices, func(device Device, _ int) stockfile.Row {
		return stockfile.Row{
			Serial: device.Serial, Model: device.Model, TrackerID: device.TrackerID,
			RequiredSignals: device.RequiredSignals, UnsupportedSignals: device.UnsupportedSignals,
		}
	})
	importer := stock.Service{DB: s.DB}
	if _, err := importer.Import(ctx, admin.Dealer.ID, rows, stock.ImportOptions{}); err != nil {
		return err
	}
	for _, device := range devices {
		if err := s.applyDeviceState(s.Ingest.WithToken(admin.Token), device); err != nil {
			return err
		}
	}
	return nil
}

func (s Seeder) applyDeviceState(admin apiclient.Client, device Device) (err error) {
	if device.IsRetired {
		_, err = apiclient.Call[any](admin, http.MethodPost, "/devices/"+device.Serial+"/retire", nil)
	}
	if err == nil && device.SilentSeconds > 0 {
		device.IsPaused = false
		err = s.sendReport(device.BuildNextReport(time.Now().Add(-time.Duration(device.SilentSeconds) * time.Second)))
	}
	return err
}

func (s Seeder) sendReport(body []byte) error {
	_, err := apiclient.Call[any](s.Ingest, http.MethodPost, "/ingest/traccar", body)
	return err
}
