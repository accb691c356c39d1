package system_test

import (
	"bytes"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/serverprocess"
	"trackwright/internal/devkit/testserver"
)

const (
	s3Identities = `{"identities": [{"name": "test", "actions": ["Read", "Write", "List"],
		"credentials": [{"accessKey": "test-access-key", "secretKey": "test-secret-key"}]}]}`
	// bucketPath is where SeaweedFS's file API shows the bucket.
	bucketPath = "/buckets/documents/"
)

// The subtests share one SeaweedFS server, which takes about 15 s to warm up.
func TestS3Storage(t *testing.T) {
	t.Parallel()
	if _, err := exec.LookPath("weed"); err != nil {
		t.Skip("the S3 tests need SeaweedFS's weed command on PATH")
	}
	d := createDeployment(t)
	fileAPI, stopS3 := d.useS3Storage()
	_, admin := d.startWithAdmin()

	t.Run("a document of the maximum size is served unchanged", func(t *testing.T) {
		admin := testserver.NewClient(t, admin.API.BaseURL).WithToken(admin.API.Token)
		form := buildDocumentForm(admin.CreateVehicle().ID)
		form.File = bytes.Repeat(documentContent, 1<<19)[:10<<20]

		document := testserver.Decode[api.VehicleDocument](admin.Post("/documents", form))

		assert.True(t, bytes.Equal(form.File, admin.Get(document.FilePath).Body), "the download differs from the upload")
	})

	t.Run("deleting a document removes its object", func(t *testing.T) {
		admin := testserver.NewClient(t, admin.API.BaseURL).WithToken(admin.API.Token)
		document := uploadDocument(admin)
		key := d.queryColumn("SELECT file_key FROM vehicle_documents ORDER BY uploaded_at DESC")[0]
		require.Equal(t, documentContent, fileAPI.Get(bucketPath+key).Body)

		admin.Delete("/documents/" + document.ID.String()).RequireSuccess()

		testserver.WaitUntil(t, "the object is deleted", func() bool { return fileAPI.Get(bucketPath+key).Status == http.StatusNotFound })
	})

	t.Run("an upload gets 503 while the S3 server is down", func(t *testing.T) {
		admin := testserver.NewClient(t, admin.API.BaseURL).WithToken(admin.API.Token)
		stopS3()

		requireUnavailable(t, admin.Post("/documents", buildDocumentForm(admin.CreateVehicle().ID)))
	})
}

// useS3Storage starts SeaweedFS on loopback, and gives later instances a bucket on it.
func (d *deployment) useS3Storage() (fileAPI testserver.Client, stopS3 func()) {
	t, dataDirectory := d.t, d.t.TempDir()
	command := exec.Command("weed", "server", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-dir="+dataDirectory,
		"-master.telemetry=false", "-master.peers=none", "-master.volumeSizeLimitMB=64", "-volume.max=32",
		"-s3", "-s3.port.iceberg=0", "-s3.config="+writeFile(t, "s3.json", s3Identities),
		"-filer.localSocket="+filepath.Join(dataDirectory, "filer.sock"), "-s3.localSocket="+filepath.Join(dataDirectory, "s3.sock"))
	command.Dir, command.Stderr = dataDirectory, t.Output()
	ports := findFreePorts(t, "master.port", "master.port.grpc", "volume.port", "volume.port.grpc",
		"filer.port", "filer.port.grpc", "s3.port", "s3.port.grpc")
	for flagName, port := range ports {
		command.Args = append(command.Args, "-"+flagName+"="+port)
	}
	require.NoError(t, command.Start())
	stopS3 = func() {
		// A second call fails in both steps, and Wait always reports the signal.
		_ = command.Process.Kill()
		_ = command.Wait()
	}
	t.Cleanup(func() {
		stopS3()
		// No flag moves these sockets into dataDirectory.
		for _, service := range []string{"master", "volume", "filer", "s3"} {
			os.Remove("/tmp/seaweedfs-" + service + "-grpc-" + ports[service+".port.grpc"] + ".sock")
		}
	})

	s3API := testserver.NewClient(t, "http://127.0.0.1:"+ports["s3.port"]).API
	testserver.WaitUntil(t, "SeaweedFS answers", func() bool {
		_, err := s3API.Send(http.MethodGet, "/healthz", nil)
		return err == nil
	})
	fileAPI = testserver.NewClient(t, "http://127.0.0.1:"+ports["filer.port"])
	fileAPI.WithHeader("Content-Type", "").Post(bucketPath, nil).RequireSuccess()

	d.program = d.program.WithSettings(serverprocess.Settings{
		"STORAGE_URL":               "s3://documents?region=us-east-1&use_path_style=true&endpoint=" + s3API.BaseURL,
		"AWS_ACCESS_KEY_ID":         "test-access-key",
		"AWS_SECRET_ACCESS_KEY":     "test-secret-key",
		"AWS_EC2_METADATA_DISABLED": "true",
	})
	return fileAPI, stopS3
}

// findFreePorts returns a different free loopback port for each name.
func findFreePorts(t *testing.T, names ...string) map[string]string {
	ports := map[string]string{}
	for _, name := range names {
		listener := listenOnFreePort(t)
		defer listener.Close()
		ports[name] = getPort(listener)
	}
	return ports
}
