package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

func (f fixture) listPhotos(mappingID uuid.UUID) []api.InstallPhoto {
	return listAll[api.InstallPhoto](f.Client, fmt.Sprintf("/mappings/%s/photos", mappingID))
}

func TestPhotoIsServedAsUploaded(t *testing.T) {
	f := newFixture(t)
	photo := f.createPhoto(f.createMapping().ID, api.PhotoKindWiring)

	file := f.Installer.Get(photo.FilePath)

	assert.Equal(t, "image/jpeg", file.Header.Get("Content-Type"))
	assert.Equal(t, encodeJPEG(), file.Body)
}

func TestPhotoReplacesOnlyTheEarlierOneOfItsKind(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	devicePhoto := f.createPhoto(mapping.ID, api.PhotoKindDevice)
	f.createPhoto(mapping.ID, api.PhotoKindWiring)

	wiringPhoto := f.createPhoto(mapping.ID, api.PhotoKindWiring)

	assert.Equal(t, []api.InstallPhoto{devicePhoto, wiringPhoto}, f.listPhotos(mapping.ID))
}

func TestPDFIsRefusedAsAPhoto(t *testing.T) {
	f := newFixture(t)
	form := buildPhoto(api.PhotoKindDevice)
	form.File = pdfFile

	f.postPhoto(f.createMapping().ID, form).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType)
}

func TestPhotoCanArriveAfterItsMappingEnded(t *testing.T) {
	f := newFixture(t)
	ended := f.endMapping(f.createMapping().ID)

	f.postPhoto(ended.ID, buildPhoto(api.PhotoKindNumberPlate)).RequireSuccess()
}

func TestDeletingAPhotoRemovesItAndItsFile(t *testing.T) {
	f := newFixture(t)
	photo := f.createPhoto(f.createMapping().ID, api.PhotoKindWiring)

	f.Installer.Delete("/photos/" + photo.ID.String()).RequireSuccess()

	assert.Empty(t, f.listPhotos(photo.MappingID))
	f.Get(photo.FilePath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	testserver.WaitUntil(t, "the file is removed", func() bool { return len(f.listStoredFiles()) == 0 })
}

func TestDeletingAPhotoKeepsItsConcurrentReplacement(t *testing.T) {
	f := newFixture(t)
	mapping := f.createMapping()
	replaced := f.createPhoto(mapping.ID, api.PhotoKindWiring)

	f.queueOnDeviceLock(mapping.DeviceID,
		func() (apiclient.Response, error) {
			return f.API.Send(http.MethodPost, fmt.Sprintf("/mappings/%s/photos", mapping.ID), buildPhoto(replaced.Kind))
		},
		func() (apiclient.Response, error) {
			return f.API.Send(http.MethodDelete, "/photos/"+replaced.ID.String(), nil)
		})

	photos := f.listPhotos(mapping.ID)
	require.Len(t, photos, 1)
	assert.NotEqual(t, replaced.ID, photos[0].ID)
}
