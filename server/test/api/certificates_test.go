package api_test

import (
	"bytes"
	"compress/zlib"
	"encoding/hex"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"trackwright/internal/api"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/testserver"
	"trackwright/internal/installcheck"
)

var actualTextPattern = regexp.MustCompile(`/ActualText <([0-9A-F]+)>`)

// readCertificateText returns the text of the page, which is the PDF's first stream.
func readCertificateText(t *testing.T, pdf []byte) string {
	t.Helper()
	_, stream, _ := bytes.Cut(pdf, []byte("stream\n"))
	reader, err := zlib.NewReader(bytes.NewReader(stream))
	require.NoError(t, err, "%.200s", pdf)
	decoder := unicode.UTF16(unicode.BigEndian, unicode.ExpectBOM).NewDecoder()
	var lines []string
	for _, match := range actualTextPattern.FindAllStringSubmatch(string(lo.Must(io.ReadAll(reader))), -1) {
		lines = append(lines, string(lo.Must(decoder.Bytes(lo.Must(hex.DecodeString(match[1]))))))
	}
	require.NotEmpty(t, lines)
	return strings.Join(lines, "\n")
}

func (f fixture) getCertificate(check api.InstallCheck, query string) testserver.Response {
	return f.Installer.Get(fmt.Sprintf("/install-checks/%s/certificate?%s", check.ID, query))
}

func (f fixture) emailCertificate(check api.InstallCheck, query string) testserver.Response {
	return f.Installer.Post(fmt.Sprintf("/install-checks/%s/certificate/email?%s", check.ID, query), nil)
}

func TestPassedCheckHasAPDFCertificate(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())

	response := f.getCertificate(check, "")

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Contains(t, readCertificateText(t, response.Body), check.Facts.DeviceSerial)
}

func TestFailedCheckHasNoCertificate(t *testing.T) {
	f := newFixture(t)

	check := f.runCheck(f.createMapping().ID)

	f.getCertificate(check, "").RequireError(http.StatusConflict, api.ErrorCodeCheckNotPassed)
	f.emailCertificate(check, "").RequireError(http.StatusConflict, api.ErrorCodeCheckNotPassed)
}

func TestCertificateIsUnchangedByLaterEdits(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())
	before := readCertificateText(t, f.getCertificate(check, "").Body)

	f.editCheckedRecords(check)

	assert.Equal(t, before, readCertificateText(t, f.getCertificate(check, "").Body))
}

func TestCertificateShowsAPhotoAddedAfterTheCheck(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())

	f.createPhoto(check.MappingID, api.PhotoKindWiring)

	assert.Equal(t, 1, bytes.Count(f.getCertificate(check, "").Body, []byte("/Subtype /Image")))
}

func TestCertificateUsesTheRequestedZoneOrElseTheDealers(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())

	for query, expectedOffset := range map[string]string{"timeZone=Asia/Tokyo": "UTC+09:00", "timeZone=": "UTC+05:30", "": "UTC+05:30"} {
		assert.Contains(t, readCertificateText(t, f.getCertificate(check, query).Body), expectedOffset, query)
	}
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())

	requireInvalidField(t, f.getCertificate(check, "timeZone=Asia/Bengaluru"), "timeZone")
	requireInvalidField(t, f.emailCertificate(check, "timeZone=Asia/Bengaluru"), "timeZone")
}

func TestCertificateIsMailedToTheCustomersCurrentAddress(t *testing.T) {
	const email = "desk@lakeside.example"
	f := newFixture(t)
	check := f.passCheck(f.createMapping())
	f.Patch("/customers/"+check.Facts.CustomerID.String(), object{"email": email}).RequireSuccess()

	f.emailCertificate(check, "").RequireSuccess()

	message := f.waitForMail(email, 1) // The first is the invitation.
	assert.Contains(t, message.Subject, check.Facts.Registration)
	assert.Contains(t, readCertificateText(t, message.Attachment), check.Facts.DeviceSerial)
}

func TestCertificateIsNotMailedToALaterOwner(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())
	f.Patch("/vehicles/"+check.Facts.VehicleID.String(), object{"customerId": f.CreateCustomer().ID}).RequireSuccess()

	delivery := testserver.Decode[api.CertificateDelivery](f.emailCertificate(check, ""))

	assert.Equal(t, f.getCustomer(check.Facts.CustomerID).Email, delivery.Email)
}

func TestCertificateMailIsRetriedAfterAnOutage(t *testing.T) {
	f := newFixture(t)
	check := f.passCheck(f.createMapping())
	f.server.Mailbox.SetMode(mailbox.Refuse)
	delivery := testserver.Decode[api.CertificateDelivery](f.emailCertificate(check, ""))
	f.waitForJobs(installcheck.CertificateArgs{})

	f.server.Mailbox.SetMode(mailbox.Accept)
	f.runScheduledJobs(installcheck.CertificateArgs{})

	assert.NotEmpty(t, f.waitForMail(delivery.Email, 1).Attachment)
}
