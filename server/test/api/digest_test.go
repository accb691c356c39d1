package api_test

import (
	"regexp"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/testserver"
	"trackwright/internal/document"
)

var digestDatePattern = regexp.MustCompile(`\d{1,2} [A-Z][a-z]{2} \d{4}`)

// newDigestFixture waits for the start-up sweep, which would otherwise race with the test's uploads.
func newDigestFixture(t *testing.T, localTime, zoneName string) fixture {
	f := newFixture(t)
	testserver.WaitUntil(t, "the start-up sweep completes", func() bool {
		return len(queryColumn[int64](f, "SELECT id FROM river_job WHERE kind = $1 AND state = 'completed'", document.SweepArgs{}.Kind())) > 0
	})
	return f.addDealerAt(localTime, zoneName)
}

func (f fixture) sweepRenewals() {
	f.runJob(document.SweepArgs{})
	f.waitForJobs(document.DigestArgs{})
}

// listDigestDates returns the expiry dates in each digest that the admin has received.
func (f fixture) listDigestDates() [][]string {
	return lo.Map(f.listMail(f.getAdminEmail()), func(message mailbox.Message, _ int) []string {
		return lo.Map(digestDatePattern.FindAllString(message.Text, -1), func(date string, _ int) string {
			return lo.Must(time.Parse("2 Jan 2006", date)).Format(time.DateOnly)
		})
	})
}

func TestDigestUsesTheDealersLocalDate(t *testing.T) {
	for zoneName, localTime := range localTimeByZone {
		t.Run(zoneName, func(t *testing.T) {
			f := newDigestFixture(t, localTime, zoneName)
			f.createExpiries("2030-02-28", "2030-03-01", "2030-03-31", "2030-04-01")

			f.sweepRenewals()

			assert.Equal(t, [][]string{{"2030-03-01", "2030-03-31"}}, f.listDigestDates())
		})
	}
}

func TestDigestNamesTheVehicleTheKindAndTheCustomer(t *testing.T) {
	f := newDigestFixture(t, "2030-03-01 12:00:00", "UTC")
	vehicle := f.createRegisteredVehicle("KA01AB1234")
	f.createDocument(vehicle.ID, api.DocumentKindInsurance, "2030-03-31")

	f.sweepRenewals()

	message := f.waitForMail(f.getAdminEmail(), 0)
	assert.Equal(t, "1 document is due for renewal", message.Subject)
	for _, part := range []string{message.Text, message.HTML} {
		assert.Contains(t, part, "KA01AB1234")
		assert.Contains(t, part, "Insurance · "+vehicle.CustomerName)
	}
}

func TestDigestGoesOnlyToTheDealersAdmins(t *testing.T) {
	f := newDigestFixture(t, "2030-03-01 12:00:00", "UTC")
	f.addDealer()
	secondAdmin := buildInstaller("Field Engineer")
	secondAdmin.Role = api.RoleAdmin
	f.Post("/installers", secondAdmin).RequireSuccess()
	f.createExpiries("2030-03-31")
	invitationCount := len(f.listMail(""))

	f.sweepRenewals()

	recipients := lo.Map(f.listMail("")[invitationCount:], func(message mailbox.Message, _ int) string { return message.To })
	assert.ElementsMatch(t, []string{f.getAdminEmail(), secondAdmin.Email}, recipients)
}

func TestRepeatedSweepsSendOneDigestADay(t *testing.T) {
	f := newDigestFixture(t, "2030-03-01 12:00:00", "UTC")
	f.createExpiries("2030-03-31")
	f.sweepRenewals()
	f.createExpiries("2030-03-20")

	f.sweepRenewals()
	assert.Equal(t, [][]string{{"2030-03-31"}}, f.listDigestDates())

	f.server.Clock.Advance(day)
	f.sweepRenewals()
	assert.Equal(t, [][]string{{"2030-03-31"}, {"2030-03-20"}}, f.listDigestDates())
}

func TestDocumentIsInADigestAtThirtyDaysAndAtOneDay(t *testing.T) {
	f := newDigestFixture(t, "2030-02-28 12:00:00", "UTC")
	f.createExpiries("2030-03-31")
	expiry := time.Date(2030, time.March, 31, 12, 0, 0, 0, time.UTC)

	for _, step := range []struct{ daysLeft, expectedDigestCount int }{{31, 0}, {30, 1}, {2, 1}, {1, 2}, {0, 2}} {
		f.server.Clock.Set(expiry.AddDate(0, 0, -step.daysLeft))

		f.sweepRenewals()

		assert.Len(t, f.listDigestDates(), step.expectedDigestCount, "%d days left", step.daysLeft)
	}
}

func TestDigestIsRetriedAfterAMailOutage(t *testing.T) {
	f := newDigestFixture(t, "2030-03-01 12:00:00", "UTC")
	f.createExpiries("2030-03-31")
	f.server.Mailbox.SetMode(mailbox.Refuse)
	f.sweepRenewals()

	f.server.Mailbox.SetMode(mailbox.Accept)
	f.runScheduledJobs(document.DigestArgs{})

	assert.Contains(t, f.waitForMail(f.getAdminEmail(), 0).Text, "31 Mar 2030")
}
