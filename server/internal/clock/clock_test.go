package clock_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/clock"
)

func TestLoadZoneReturnsAnIANAZone(t *testing.T) {
	zone, err := clock.LoadZone("timeZone", "Asia/Kolkata")

	require.NoError(t, err)
	assert.Equal(t, "Asia/Kolkata", zone.String())
}

func TestLoadZoneRefusesANameThatIsNoIANAZone(t *testing.T) {
	for _, name := range []string{"", "Local", "Asia/Nowhere"} {
		_, err := clock.LoadZone("timeZone", name)

		assert.ErrorContains(t, err, "is not an IANA time zone", "name %q", name)
	}
}
