package pubsub

import "github.com/google/uuid"

// A device's topics are its serial and its tracker id. A report is the body of the one that it
// arrived under, and a trigger publishes the serial when the device's settings change.

// IngestKeysTopic is published when an ingest key is revoked.
const IngestKeysTopic = "ingest-keys"

// InstallerTopic is published when one of the installer's sessions ends.
func InstallerTopic(installerID uuid.UUID) string { return "installer:" + installerID.String() }
