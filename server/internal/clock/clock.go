// Package clock supplies the current time and calendar dates.
package clock

import (
	"time"
	_ "time/tzdata" // The binary must know every zone on a host without zone files.

	"trackwright/internal/apperror"
)

// Clock returns the current time. Production passes time.Now.
type Clock func() time.Time

// LoadZone returns the IANA time zone of that name, or an error that names field.
func LoadZone(field, name string) (*time.Location, error) {
	zone, err := time.LoadLocation(name)
	// LoadLocation reads "" as UTC, and "Local" as the zone of whichever host runs the instance.
	if err != nil || name == "" || name == "Local" {
		return nil, apperror.Invalid(field, "%q is not an IANA time zone such as Asia/Kolkata", name)
	}
	return zone, nil
}

// GetDate returns today's calendar date in the named zone, as midnight UTC, which is how pgx and
// the API types hold dates.
func (now Clock) GetDate(zoneName string) (time.Time, error) {
	zone, err := time.LoadLocation(zoneName)
	if err != nil {
		return time.Time{}, err
	}
	year, month, day := now().In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC), nil
}
