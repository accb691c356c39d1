package api_test

import (
	"encoding/binary"
	"hash/crc32"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

const maxFileBytes = 10 << 20

func (f fixture) uploadFile(content []byte) testserver.Response {
	form := buildDocument(f.CreateVehicle().ID, api.DocumentKindRegistration, "")
	form.File = content
	return f.Installer.Post("/documents", form)
}

func padPDF(byteCount int) []byte {
	return slices.Concat(pdfFile, make([]byte, byteCount-len(pdfFile)))
}

// encodeOversizedPNG returns a small file whose header claims sideLength pixels on each side.
func encodeOversizedPNG(sideLength uint32) []byte {
	const chunkOffset, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	content := encodePNG()
	binary.BigEndian.PutUint32(content[widthOffset:], sideLength)
	binary.BigEndian.PutUint32(content[heightOffset:], sideLength)
	binary.BigEndian.PutUint32(content[checksumOffset:], crc32.ChecksumIEEE(content[chunkOffset:checksumOffset]))
	return content
}

func buildDocumentReplacement(replaced api.VehicleDocument) apiclient.Form {
	form := buildDocument(replaced.VehicleID, replaced.Kind, "2031-03-31")
	form.Fields["replacesDocumentId"] = replaced.ID.String()
	return form
}

func (f fixture) createPermit() api.VehicleDocument {
	return f.createDocument(f.CreateVehicle().ID, api.DocumentKindPermit, "2030-03-31")
}

func TestDocumentIsServedWithTheTypeOfItsContent(t *testing.T) {
	f := newFixture(t)

	for expectedType, content := range map[string][]byte{"image/jpeg": encodeJPEG(), "image/png": encodePNG(), "application/pdf": pdfFile} {
		document := testserver.Decode[api.VehicleDocument](f.uploadFile(content))

		file := f.Get(document.FilePath)

		assert.Equal(t, expectedType, document.Mime)
		assert.Equal(t, expectedType, file.Header.Get("Content-Type"))
		assert.Equal(t, content, file.Body)
	}
}

func TestPDFWithWhitespaceBeforeItsHeaderIsAccepted(t *testing.T) {
	f := newFixture(t)

	for _, prefix := range []string{"\r\n ", "\ufeff"} {
		document := testserver.Decode[api.VehicleDocument](f.uploadFile(append([]byte(prefix), pdfFile...)))

		assert.Equal(t, "application/pdf", document.Mime, "prefix %q", prefix)
	}
}

func TestFileOfAnotherTypeIsRefused(t *testing.T) {
	f := newFixture(t)

	for name, content := range map[string][]byte{
		"HTML": []byte("<html>%PDF-1.4"), "GIF": []byte("GIF89a"), "empty": nil, "PNG without a header": encodePNG()[:12],
	} {
		f.runSubtest(name, func(t *testing.T, f fixture) {
			body := f.uploadFile(content).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType)

			assert.Equal(t, new("file"), body.Field)
		})
	}
}

func TestFileOfTenMegabytesIsAccepted(t *testing.T) {
	document := testserver.Decode[api.VehicleDocument](newFixture(t).uploadFile(padPDF(maxFileBytes)))

	assert.EqualValues(t, maxFileBytes, document.SizeBytes)
}

func TestFileOverTenMegabytesIsRefused(t *testing.T) {
	body := newFixture(t).uploadFile(padPDF(maxFileBytes+1)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)

	assert.Equal(t, new("file"), body.Field)
}

func TestImageOverThePixelLimitIsRefused(t *testing.T) {
	newFixture(t).uploadFile(encodeOversizedPNG(100_000)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestRefusedUploadLeavesNoFile(t *testing.T) {
	f := newFixture(t)
	foreign := f.addDealer().CreateVehicle()

	f.Post("/documents", buildDocument(foreign.ID, api.DocumentKindFitness, "")).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, f.listStoredFiles())
}

func TestInsuranceAndPermitCannotBeSavedWithoutAnExpiry(t *testing.T) {
	f := newFixture(t)
	vehicle := f.CreateVehicle()

	for _, kind := range []api.DocumentKind{api.DocumentKindInsurance, api.DocumentKindPermit} {
		requireInvalidField(t, f.Post("/documents", buildDocument(vehicle.ID, kind, "")), "expiresOn")
	}
	assert.Empty(t, *f.getVehicle(vehicle.ID).Documents)
}

func TestRequiredExpiryCannotBeCleared(t *testing.T) {
	f := newFixture(t)

	requireInvalidField(t, f.Patch("/documents/"+f.createPermit().ID.String(), object{"expiresOn": nil}), "expiresOn")
}

func TestOptionalExpiryCanBeCleared(t *testing.T) {
	f := newFixture(t)
	document := f.createDocument(f.CreateVehicle().ID, api.DocumentKindFitness, "2030-03-31")

	updated := testserver.Decode[api.VehicleDocument](f.Patch("/documents/"+document.ID.String(), object{"expiresOn": nil}))

	assert.Nil(t, updated.ExpiresOn)
}

func TestImpossibleExpiryIsRefused(t *testing.T) {
	f := newFixture(t)
	document := f.createPermit()

	for _, date := range []string{"2030-02-29", "2030-3-1", "31/03/2030", "2030-03-31T00:00:00Z", "0000-01-01", "0030-03-31", "20300-03-31"} {
		f.runSubtest(date, func(t *testing.T, f fixture) {
			requireInvalidField(t, f.Post("/documents", buildDocument(document.VehicleID, document.Kind, date)), "expiresOn")
			requireInvalidField(t, f.Patch("/documents/"+document.ID.String(), object{"expiresOn": date}), "expiresOn")
		})
	}
}

func TestDocumentCanBeRedated(t *testing.T) {
	f := newFixture(t)
	document := f.createPermit()

	f.Installer.Patch("/documents/"+document.ID.String(), object{"expiresOn": "2032-02-29"}).RequireSuccess()

	assert.Equal(t, "2032-02-29", (*f.getVehicle(document.VehicleID).Documents)[0].ExpiresOn.String())
}

func TestReplacementDeletesTheEarlierDocument(t *testing.T) {
	f := newFixture(t)
	replaced := f.createPermit()

	replacement := testserver.Decode[api.VehicleDocument](f.Post("/documents", buildDocumentReplacement(replaced)))

	assert.Equal(t, []api.VehicleDocument{replacement}, *f.getVehicle(replaced.VehicleID).Documents)
	testserver.WaitUntil(t, "the earlier file is removed", func() bool { return len(f.listStoredFiles()) == 1 })
	f.Get(replacement.FilePath).RequireSuccess()
}

func TestReplacementOfADeletedDocumentIsStored(t *testing.T) {
	f := newFixture(t)
	replaced := f.createPermit()
	f.Installer.Delete("/documents/" + replaced.ID.String()).RequireSuccess()

	f.Post("/documents", buildDocumentReplacement(replaced)).RequireSuccess()
}

func TestAnotherVehiclesDocumentCannotBeReplaced(t *testing.T) {
	f := newFixture(t)
	form := buildDocumentReplacement(f.createPermit())
	form.Fields["vehicleId"] = f.CreateVehicle().ID.String()

	body := f.Post("/documents", form).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Equal(t, new("replacesDocumentId"), body.Field)
}

func TestDeletingADocumentRemovesItAndItsFile(t *testing.T) {
	f := newFixture(t)
	document := f.createPermit()

	f.Installer.Delete("/documents/" + document.ID.String()).RequireSuccess()

	assert.Empty(t, *f.getVehicle(document.VehicleID).Documents)
	f.Get(document.FilePath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	testserver.WaitUntil(t, "the file is removed", func() bool { return len(f.listStoredFiles()) == 0 })
}
