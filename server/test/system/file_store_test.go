package system_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

func TestUploadGets503AndStoresNoRowWhileTheFileStoreFails(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	_, admin := d.startWithAdmin()
	d.disableFileStore()

	response := admin.Post("/documents", buildDocumentForm(admin.CreateVehicle().ID))

	requireUnavailable(t, response)
	assert.Zero(t, d.countRows("vehicle_documents"))
}

func TestDownloadGets503WhileTheFileStoreFails(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	_, admin := d.startWithAdmin()
	document := uploadDocument(admin)

	d.disableFileStore()

	requireUnavailable(t, admin.Get(document.FilePath))
}

func TestRetriedUploadSucceedsAfterTheFileStoreRecovers(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	_, admin := d.startWithAdmin()
	form := buildDocumentForm(admin.CreateVehicle().ID)
	restoreFileStore := d.disableFileStore()
	requireUnavailable(t, admin.Post("/documents", form))

	restoreFileStore()
	document := testserver.Decode[api.VehicleDocument](admin.Post("/documents", form))

	assert.Equal(t, documentContent, admin.Get(document.FilePath).Body)
}

func TestSweepKeepsAFileThatADocumentNames(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	_, admin := d.startWithAdmin()
	document := uploadDocument(admin)

	d.runQueuedJobs("sweep_file")

	assert.Equal(t, documentContent, admin.Get(document.FilePath).Body)
}

func TestSweepRemovesTheTemporaryFileOfACrashedWrite(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server, admin := d.startWithAdmin()
	_, err := d.interruptBeforeCommit(admin, "/documents", buildDocumentForm(admin.CreateVehicle().ID), server.Kill)
	require.Error(t, err)
	// A kill cannot be timed to precede fileblob's rename, so the test reverses the rename.
	path := filepath.Join(d.storageDirectory, d.listFileKeys()[0])
	require.NoError(t, os.Rename(path, path+".18f8d2c5a7b3e901.tmp"))

	d.startInstance()
	d.runQueuedJobs("sweep_file")

	assert.Empty(t, d.listFileKeys())
}

// disableFileStore replaces the storage directory with a file, which unlike a permission also stops root.
func (d *deployment) disableFileStore() (restoreFileStore func()) {
	movedDirectory := d.storageDirectory + ".moved"
	require.NoError(d.t, os.Rename(d.storageDirectory, movedDirectory))
	require.NoError(d.t, os.WriteFile(d.storageDirectory, nil, 0o600))
	return func() {
		require.NoError(d.t, os.Remove(d.storageDirectory))
		require.NoError(d.t, os.Rename(movedDirectory, d.storageDirectory))
	}
}
