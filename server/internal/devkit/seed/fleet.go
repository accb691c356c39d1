package seed

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/simulator"
)

const backdateSQL = `
WITH ticket AS (
    UPDATE service_tickets SET opened_at = opened_at - make_interval(days => $2) WHERE device_id = $4
)
UPDATE mappings
SET started_at = started_at - make_interval(days => $1), ended_at = ended_at - make_interval(days => $2)
WHERE id = $3`

func (s Seeder) createCustomer(ctx context.Context, client apiclient.Client, spec Customer) error {
	spec.ID = uuid.New()
	if _, err := apiclient.Call[any](client, http.MethodPost, "/customers", spec.NewCustomer); err != nil {
		return err
	}
	for _, vehicle := range spec.Vehicles {
		vehicle.ID, vehicle.CustomerID = uuid.New(), spec.ID
		if err := s.createVehicle(ctx, client, vehicle); err != nil {
			return err
		}
	}
	return nil
}

func (s Seeder) createVehicle(ctx context.Context, client apiclient.Client, spec Vehicle) error {
	if _, err := apiclient.Call[any](client, http.MethodPost, "/vehicles", spec.NewVehicle); err != nil {
		return err
	}
	for _, document := range spec.Documents {
		fields := map[string]string{"id": uuid.NewString(), "vehicleId": spec.ID.String(), "kind": string(document.Kind)}
		if document.ExpiresInDays != nil {
			fields["expiresOn"] = time.Now().AddDate(0, 0, *document.ExpiresInDays).Format(time.DateOnly)
		}
		if _, err := apiclient.Call[any](client, http.MethodPost, "/documents", apiclient.Form{Fields: fields, File: GetDocumentImage()}); err != nil {
			return err
		}
	}
	if spec.DeviceSerial == "" {
		return nil
	}
	return s.fitDevice(ctx, client, spec)
}

func (s Seeder) fitDevice(ctx context.Context, client apiclient.Client, spec Vehicle) error {
	device, err := apiclient.Call[api.Device](client, http.MethodGet, "/devices/"+spec.DeviceSerial, nil)
	if err != nil {
		return err
	}
	mapping, err := apiclient.Call[api.Mapping](client, http.MethodPost, "/mappings",
		api.NewMapping{ID: uuid.New(), DeviceID: device.ID, VehicleID: spec.ID})
	if err != nil {
		return err
	}
	if spec.IsChecked {
		if err := s.passCheck(client, mapping); err != nil {
			return err
		}
	}
	if spec.ServiceReason != "" {
		ticket := api.NewTicket{ID: uuid.New(), DeviceID: device.ID, ExpectedDeviceMappingID: &mapping.ID, Reason: spec.ServiceReason}
		if _, err := apiclient.Call[any](client, http.MethodPost, "/tickets", ticket); err != nil {
			return err
		}
	}
	return s.DB.WithSystemTx(ctx, func(tx *database.Tx) error {
		_, err := tx.SQL.Exec(ctx, backdateSQL, spec.FittedDaysAgo, spec.SentDaysAgo, mapping.ID, device.ID)
		return err
	})
}

func (s Seeder) passCheck(client apiclient.Client, mapping api.Mapping) error {
	tracker := simulator.Tracker{Serial: mapping.DeviceSerial}
	for _, isKeyOn := range []bool{true, false} {
		tracker.IsKeyOn = isKeyOn
		if err := s.sendReport(tracker.BuildNextReport(time.Now())); err != nil {
			return err
		}
	}
	_, err := apiclient.Call[any](client, http.MethodPost, fmt.Sprintf("/mappings/%s/install-checks", mapping.ID), nil)
	return err
}
