package api_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/api"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

// localTimeByZone holds times on 1 March at which the date in UTC is the day before or the day after.
var localTimeByZone = map[string]string{"Asia/Kolkata": "2030-03-01 02:00:00", "America/Los_Angeles": "2030-03-01 23:00:00"}

// addDealerAt sets the server's clock to a local time, and adds a dealer in that zone.
func (f fixture) addDealerAt(localTime, zoneName string) fixture {
	f.server.Clock.Set(lo.Must(time.ParseInLocation(time.DateTime, localTime, lo.Must(time.LoadLocation(zoneName)))))
	added := f.addDealer()
	added.updateDealer(dbgen.UpdateDealerParams{TimeZone: &zoneName})
	return added
}

// createExpiries adds a document that raises reminders for each date.
func (f fixture) createExpiries(dates ...string) {
	const documentsPerVehicle = 50
	var group errgroup.Group
	for chunk := range slices.Chunk(dates, documentsPerVehicle) {
		vehicle := f.CreateVehicle()
		group.Go(func() error {
			for _, date := range chunk {
				form := buildDocument(vehicle.ID, api.DocumentKindOther, date)
				if _, err := apiclient.Call[any](f.API, http.MethodPost, "/documents", form); err != nil {
					return err
				}
			}
			return nil
		})
	}
	require.NoError(f.t, group.Wait())
}

func (f fixture) listRenewalDates(query string) []string {
	renewals := listAll[api.Renewal](f.Client, "/renewals?"+query)
	return lo.Map(renewals, func(renewal api.Renewal, _ int) string { return renewal.ExpiresOn.String() })
}

func (f fixture) listCalendarDates(query string) []string {
	calendar := testserver.Decode[api.RenewalCalendar](f.Get("/renewals/calendar?" + query))
	return lo.Map(calendar.Days, func(entry api.RenewalDay, _ int) string { return entry.ExpiresOn.String() })
}

func TestRenewalsAreExpiredOrDueWithinThirtyDaysOfTheViewersDate(t *testing.T) {
	f := newFixture(t)

	f.createExpiries("2030-04-01", "2030-03-31", "2029-12-31", "2030-03-01", "")

	assert.Equal(t, []string{"2029-12-31", "2030-03-01", "2030-03-31"}, f.listRenewalDates("today=2030-03-01&limit=2"))
}

func TestTodayDefaultsToTheDealersLocalDate(t *testing.T) {
	for zoneName, localTime := range localTimeByZone {
		t.Run(zoneName, func(t *testing.T) {
			f := newFixture(t).addDealerAt(localTime, zoneName)

			f.createExpiries("2030-03-01", "2030-03-02", "2030-03-31", "2030-04-01")

			assert.Equal(t, []string{"2030-03-01", "2030-03-02", "2030-03-31"}, f.listRenewalDates(""))
			assert.Equal(t, []string{"2030-03-02", "2030-03-31", "2030-04-01"}, f.listCalendarDates(""))
			assert.Equal(t, 3, f.getSummary().RenewalCount)
		})
	}
}

func TestOnlyTheLatestExpiryOfEachKindIsARenewal(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()

	f.createDocument(vehicle.ID, api.DocumentKindInsurance, "2031-03-10")
	f.createDocument(vehicle.ID, api.DocumentKindInsurance, "2030-03-10")
	f.createDocument(vehicle.ID, api.DocumentKindFitness, "2030-03-20")
	f.createDocument(vehicle.ID, api.DocumentKindFitness, "2030-03-20")
	f.createDocument(vehicle.ID, api.DocumentKindFitness, "")

	assert.Equal(t, []string{"2030-03-20"}, f.listRenewalDates("today=2030-03-01"))
}

func TestDeletingTheLatestDocumentMakesTheEarlierOneDue(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()
	f.createDocument(vehicle.ID, api.DocumentKindInsurance, "2030-03-10")
	latest := f.createDocument(vehicle.ID, api.DocumentKindInsurance, "2031-03-10")

	f.Delete("/documents/" + latest.ID.String()).RequireSuccess()

	assert.Equal(t, []string{"2030-03-10"}, f.listRenewalDates("today=2030-03-01"))
}

func TestRedatingChangesWhichDocumentIsDue(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()
	f.createDocument(vehicle.ID, api.DocumentKindInsurance, "2030-03-10")
	latest := f.createDocument(vehicle.ID, api.DocumentKindInsurance, "2031-03-10")

	f.Patch("/documents/"+latest.ID.String(), object{"expiresOn": "2029-03-10"}).RequireSuccess()

	assert.Equal(t, []string{"2030-03-10"}, f.listRenewalDates("today=2030-03-01"))
}

func TestCalendarCountsTheDocumentsAndVehiclesOfADate(t *testing.T) {
	f := newFixture(t)
	f.createExpiries("2030-06-30", "2030-06-30")
	f.createExpiries("2030-06-30")

	days := testserver.Decode[api.RenewalCalendar](f.Get("/renewals/calendar?today=2030-03-01")).Days

	require.Len(t, days, 1)
	assert.Equal(t, 3, days[0].DocumentCount)
	assert.Equal(t, 2, days[0].VehicleCount)
}

func TestRenewalsCalendarAndDigestAgreeOnFiveHundredDocuments(t *testing.T) {
	const documentsPerDate = 4
	f := newDigestFixture(t, "2030-03-01 02:00:00", "Asia/Kolkata")
	dates := lo.Times(500, func(index int) string {
		return time.Date(2030, time.March, 2+index/documentsPerDate, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
	})

	f.createExpiries(dates...)
	f.sweepRenewals()

	dueDates := dates[:30*documentsPerDate]
	assert.Equal(t, dueDates, f.listRenewalDates(""))
	assert.Equal(t, len(dueDates), f.getSummary().RenewalCount)
	assert.Equal(t, [][]string{dueDates}, f.listDigestDates())
	assert.Equal(t, lo.Uniq(dates)[:100], f.listCalendarDates(""))
}
