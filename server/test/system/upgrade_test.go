package system_test

import (
	"os"
	"testing"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/testserver"
)

// restoreSchemaVersion3 leaves the database as the first release did after one install.
func (d *deployment) restoreSchemaVersion3() {
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDB(*d.database.Config()), os.DirFS("../../internal/database/migrations"))
	require.NoError(d.t, err)
	defer provider.Close()
	_, err = provider.UpTo(d.t.Context(), 3)
	require.NoError(d.t, err)
	rows, err := os.ReadFile("testdata/schema_version_3.sql")
	require.NoError(d.t, err)
	d.executeSQL(string(rows))
}

func TestRecordsOfSchemaVersion3AreReadableAfterAnUpgrade(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.restoreSchemaVersion3()

	admin := signInAdmin(d.startInstance().Client)

	mapping := testserver.Decode[api.Device](admin.Get("/devices/" + deviceSerial)).Mapping
	require.NotNil(t, mapping)
	checks := testserver.Decode[api.InstallCheckList](admin.Get("/mappings/" + mapping.ID.String() + "/install-checks")).Items
	require.Len(t, checks, 1)
	assert.True(t, checks[0].Passed)
	admin.Get("/install-checks/" + checks[0].ID.String() + "/certificate").RequireSuccess()
	assert.Len(t, *testserver.Decode[api.Vehicle](admin.Get("/vehicles/" + mapping.VehicleID.String())).Documents, 1)
	assert.Equal(t, new(12.4), testserver.Decode[api.LiveSnapshot](admin.Get("/devices/"+deviceSerial+"/snapshot")).MainVoltage)
	assert.Len(t, testserver.Decode[api.ActivityList](admin.Get("/activity")).Items, 5)
}
