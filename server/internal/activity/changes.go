package activity

import (
	"maps"
	"slices"
)

// ListChangedFields returns, in order, the names of the fields whose value is true.
func ListChangedFields(isChanged map[string]bool) []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(isChanged)), func(name string) bool { return !isChanged[name] })
}
