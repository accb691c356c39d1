package system_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const stockList = "serial,model\n009990000000025,FMB920\n009990000000033,GT06N\n"

func TestDeviceImportAddsEachRow(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	output := d.runCommand("device", "import", "--dealer", d.createDealer(), writeFile(t, "stock.csv", stockList))

	assert.Equal(t, "2 added, 0 updated, 0 unchanged", output)
	assert.ElementsMatch(t, []string{"009990000000025", "009990000000033"}, d.queryColumn("SELECT serial FROM devices"))
}

func TestDeviceImportDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	output := d.runCommand("device", "import", "--dealer", d.createDealer(), "--dry-run", writeFile(t, "stock.csv", stockList))

	assert.Equal(t, "2 added, 0 updated, 0 unchanged\nDry run: nothing was stored.", output)
	assert.Zero(t, d.countRows("devices"))
}

func TestRepeatedDeviceImportUpdatesOnlyTheChangedRows(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	dealerID := d.createDealer()
	d.runCommand("device", "import", "--dealer", dealerID, writeFile(t, "stock.csv", stockList))
	changedList := "serial,model\n009990000000025,FMB920\n009990000000033,GT06E\n"

	output := d.runCommand("device", "import", "--dealer", dealerID, writeFile(t, "stock.csv", changedList))

	assert.Equal(t, "0 added, 1 updated, 1 unchanged", output)
	assert.ElementsMatch(t, []string{"FMB920", "GT06E"}, d.queryColumn("SELECT model FROM devices"))
}

func TestDeviceImportWithARowErrorStoresNothing(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	_, err := d.tryCommand("device", "import", "--dealer", d.createDealer(), writeFile(t, "stock.csv", stockList+"009990000000041,\n"))

	assert.ErrorContains(t, err, "row 4: the model is empty")
	assert.Zero(t, d.countRows("devices"))
}

func TestDeviceImportRefusesAnotherDealersSerial(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	path := writeFile(t, "stock.csv", stockList)
	d.runCommand("device", "import", "--dealer", d.createDealer(), path)

	_, err := d.tryCommand("device", "import", "--dealer", d.createDealer(), path)

	assert.ErrorContains(t, err, "row 2: serial 009990000000025 belongs to another dealer")
}

func TestDeviceImportWarnsOnceAboutEachRequiredSignalThatTraccarNeverSends(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	var stderr strings.Builder
	d.program.Stderr = &stderr
	path := writeFile(t, "stock.csv", "serial,model,required signals\n"+
		"009990000000025,FMB920,in1 adc2 sos charge input\n"+
		"009990000000033,GT06N,panic\n"+
		"009990000000041,GT06N,panic door\n")

	d.runCommand("device", "import", "--dealer", d.createDealer(), path)

	warnings := regexp.MustCompile(`Warning: .*"`).FindAllString(stderr.String(), -1)
	assert.Equal(t, []string{`Warning: row 3: required signal "panic"`, `Warning: row 4: required signal "door"`}, warnings)
}
