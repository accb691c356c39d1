package api_test

import (
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

// collectActions returns the actions that change adds to the log, oldest first.
func (f fixture) collectActions(change func()) []api.ActivityAction {
	entryCount := len(f.listActivity(""))
	change()
	actions := lo.Map(f.listActivity(""), func(entry api.ActivityEntry, _ int) api.ActivityAction { return entry.Action })
	slices.Reverse(actions)
	return actions[entryCount:]
}

func (f fixture) listLoggedCustomerNames(query string) []string {
	return lo.Map(f.listActivity(query), func(entry api.ActivityEntry, _ int) string { return entry.Details.CustomerName })
}

func TestCustomerChangesAreLogged(t *testing.T) {
	f := newFixture(t)

	actions := f.collectActions(func() {
		path := "/customers/" + f.CreateCustomer().ID.String()
		f.Patch(path, object{"name": "Fleet Manager"})
		f.Post(path+"/invitation", nil)
		f.Post(path+"/deactivate", nil)
		f.Post(path+"/reactivate", nil)
		f.Delete(path)
	})

	assert.Equal(t, []api.ActivityAction{
		"customer_created", "customer_updated", "customer_invited", "customer_deactivated", "customer_reactivated", "customer_deleted",
	}, actions)
}

func TestVehicleAndDocumentChangesAreLogged(t *testing.T) {
	f := newFixture(t)
	input := testserver.BuildVehicle(f.CreateCustomer().ID)

	actions := f.collectActions(func() {
		f.Post("/vehicles", input)
		f.Patch("/vehicles/"+input.ID.String(), object{"make": "Eicher"})
		replaced := f.createDocument(input.ID, api.DocumentKindPermit, "2030-03-31")
		document := testserver.Decode[api.VehicleDocument](f.Post("/documents", buildDocumentReplacement(replaced)))
		f.Patch("/documents/"+document.ID.String(), object{"expiresOn": "2032-03-31"})
		f.Delete("/documents/" + document.ID.String())
		f.Delete("/vehicles/" + input.ID.String())
	})

	assert.Equal(t, []api.ActivityAction{
		"vehicle_created", "vehicle_updated", "document_added", "document_replaced", "document_updated", "document_deleted", "vehicle_deleted",
	}, actions)
}

func TestChecksPhotosAndCertificateMailsAreLogged(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()

	actions := f.collectActions(func() {
		f.Delete("/photos/" + f.createPhoto(mapping.ID, api.PhotoKindDevice).ID.String())
		f.runCheck(mapping.ID)
		f.emailCertificate(f.passCheck(mapping), "")
	})

	assert.Equal(t, []api.ActivityAction{"photo_added", "photo_deleted", "check_failed", "check_passed", "certificate_emailed"}, actions)
}

func TestTeamAndStockChangesAreLogged(t *testing.T) {
	f := newFixture(t).allowAddingStock()

	actions := f.collectActions(func() {
		f.Post("/installers", buildInstaller("Field Engineer"))
		f.updateInstaller(f.InstallerSession, object{"role": "admin", "active": false})
		f.updateInstaller(f.InstallerSession, object{"active": true})
		f.scanDevice(firstSerial)
	})

	assert.Equal(t, []api.ActivityAction{
		"installer_added", "installer_role_changed", "installer_deactivated", "installer_reactivated", "device_added",
	}, actions)
}

func TestEditThatChangesNothingIsNotLogged(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()
	document := f.createDocument(vehicle.ID, api.DocumentKindPermit, "2030-03-31")

	actions := f.collectActions(func() {
		f.Patch("/customers/"+vehicle.CustomerID.String(), object{"name": vehicle.CustomerName}).RequireSuccess()
		f.reactivateCustomer(vehicle.CustomerID)
		f.Patch("/vehicles/"+vehicle.ID.String(), object{"registration": vehicle.Registration, "customerId": vehicle.CustomerID}).RequireSuccess()
		f.Patch("/documents/"+document.ID.String(), object{"expiresOn": "2030-03-31"}).RequireSuccess()
		f.updateInstaller(f.InstallerSession, object{"active": true}).RequireSuccess()
	})

	assert.Empty(t, actions)
}

func TestEditEntryListsTheChangedFields(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()

	f.Patch("/vehicles/"+vehicle.ID.String(), object{"year": 2019, "make": "Eicher", "model": vehicle.Model}).RequireSuccess()

	assert.Equal(t, []string{"make", "year"}, f.listActivity("")[0].Details.ChangedFields)
}

func TestTransferEntryNamesTheInstallerAndBothCustomers(t *testing.T) {
	f := newFixture(t)
	vehicle, buyer := f.CreateVehicle(), f.CreateCustomer()

	f.Installer.Patch("/vehicles/"+vehicle.ID.String(), object{"customerId": buyer.ID}).RequireSuccess()

	entry := f.listActivity("")[0]
	assert.Equal(t, api.ActivityActionVehicleTransferred, entry.Action)
	assert.Equal(t, "Test Installer", entry.InstallerName)
	assert.Equal(t, api.ActivityDetails{
		VehicleID: &vehicle.ID, Registration: vehicle.Registration,
		CustomerID: &buyer.ID, CustomerName: buyer.Name, PreviousCustomerName: vehicle.CustomerName,
	}, entry.Details)
}

func TestMoveEntryNamesBothVehicles(t *testing.T) {
	f := newFixture(t)
	previous, vehicle := f.createMapping(), f.CreateVehicle()

	f.requireMapped(buildMove(previous, vehicle.ID))

	assert.Equal(t, api.ActivityDetails{
		DeviceSerial: previous.DeviceSerial, VehicleID: &vehicle.ID,
		Registration: vehicle.Registration, PreviousRegistration: previous.Vehicle.Registration,
	}, f.listActivity("")[0].Details)
}

func TestEntriesKeepTheNamesOfTheirTime(t *testing.T) {
	f := newFixture(t)
	path := "/customers/" + f.createNamedCustomer("Fleet Owner").ID.String()

	f.Patch(path, object{"name": "Fleet Manager"}).RequireSuccess()
	f.Delete(path).RequireSuccess()

	assert.Equal(t, []string{"Fleet Manager", "Fleet Manager", "Fleet Owner"}, f.listLoggedCustomerNames(""))
}

func TestInstallerFilterHoldsAcrossPages(t *testing.T) {
	f := newFixture(t)
	first, _, third := f.Installer.CreateCustomer(), f.CreateCustomer(), f.Installer.CreateCustomer()

	names := f.listLoggedCustomerNames("limit=1&installerId=" + f.InstallerSession.Installer.ID.String())

	assert.Equal(t, []string{third.Name, first.Name}, names)
}

func TestTimeFilterIncludesFromAndExcludesTo(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"First", "Second", "Third", "Fourth"} {
		f.createNamedCustomer(name)
	}
	entries, zone := f.listActivity(""), lo.Must(time.LoadLocation("Asia/Kolkata"))
	query := url.Values{
		"from":  {entries[2].CreatedAt.In(zone).Format(time.RFC3339Nano)},
		"to":    {entries[0].CreatedAt.In(zone).Format(time.RFC3339Nano)},
		"limit": {"1"},
	}

	assert.Equal(t, []string{"Third", "Second"}, f.listLoggedCustomerNames(query.Encode()))
}
