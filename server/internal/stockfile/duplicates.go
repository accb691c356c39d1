package stockfile

import (
	"fmt"
	"reflect"
)

// deviceSet collects rows whose serials and tracker ids are unique within one shared namespace.
type deviceSet struct {
	rows              []Row
	indexByIdentifier map[string]int
}

func newDeviceSet(capacity int) *deviceSet {
	return &deviceSet{rows: make([]Row, 0, capacity), indexByIdentifier: make(map[string]int, capacity)}
}

// add appends row, unless it repeats an earlier row or conflicts with one. Only a conflict is an error.
func (s *deviceSet) add(row Row) error {
	if index, exists := s.indexByIdentifier[row.Serial]; exists {
		return checkRepeatedSerial(s.rows[index], row)
	}
	if row.TrackerID != nil && *row.TrackerID != "" {
		if index, exists := s.indexByIdentifier[*row.TrackerID]; exists {
			return fmt.Errorf("tracker id %s already identifies the device in row %d", *row.TrackerID, s.rows[index].Number)
		}
		s.indexByIdentifier[*row.TrackerID] = len(s.rows)
	}
	s.indexByIdentifier[row.Serial] = len(s.rows)
	s.rows = append(s.rows, row)
	return nil
}

func checkRepeatedSerial(earlier, row Row) error {
	row.Number = earlier.Number
	switch {
	case row.Serial != earlier.Serial:
		return fmt.Errorf("serial %s is already the tracker id in row %d", row.Serial, earlier.Number)
	case roundedNumberPattern.MatchString(row.Serial):
		// Rounding makes different devices look like one repeated row.
		return newLostDigitsError("serial", row.Serial)
	case !reflect.DeepEqual(earlier, row):
		return fmt.Errorf("serial %s is also in row %d, with different values", row.Serial, earlier.Number)
	default:
		return nil
	}
}
