package api_test

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

const (
	publicScheme    = ""
	installerScheme = "installerToken"
	adminScheme     = "adminToken"
	customerScheme  = "customerToken"
	ingestScheme    = "ingestKey"
)

// route is one operation of the contract.
type route struct {
	*openapi3.Operation
	method, pattern string
}

// recordIDs holds one record's id under the name of each collection, and the device's under "serial".
type recordIDs map[string]string

// listRoutes returns the operations that have one of the security schemes.
func listRoutes(schemes ...string) (routes []route) {
	for _, pattern := range slices.Sorted(maps.Keys(contract.Paths.Map())) {
		operations := contract.Paths.Value(pattern).Operations()
		for _, method := range slices.Sorted(maps.Keys(operations)) {
			security := lo.FromPtrOr(operations[method].Security, contract.Security)
			if slices.Contains(schemes, lo.FirstOrEmpty(lo.Keys(lo.FirstOrEmpty(security)))) {
				routes = append(routes, route{Operation: operations[method], method: method, pattern: pattern})
			}
		}
	}
	return routes
}

// createOneOfEachRecord returns the ids of an installed device and of every record around it.
func (f fixture) createOneOfEachRecord() recordIDs {
	mapping := f.createMapping()
	return recordIDs{
		"serial":         mapping.DeviceSerial,
		"devices":        mapping.DeviceID.String(),
		"installers":     f.InstallerSession.Installer.ID.String(),
		"customers":      mapping.Vehicle.CustomerID.String(),
		"vehicles":       mapping.VehicleID.String(),
		"documents":      f.createDocument(mapping.VehicleID, api.DocumentKindInsurance, "2020-03-31").ID.String(),
		"mappings":       mapping.ID.String(),
		"photos":         f.createPhoto(mapping.ID, api.PhotoKindDevice).ID.String(),
		"install-checks": f.passCheck(mapping).ID.String(),
		"tickets":        f.createTicket(f.createMapping()).ID.String(),
	}
}

func generateUnknownIDs(known recordIDs) recordIDs {
	ids := lo.MapValues(known, func(string, string) string { return uuid.NewString() })
	ids["serial"] = "000000000000000"
	return ids
}

func (r route) buildPath(ids recordIDs) string {
	collection := strings.Split(r.pattern, "/")[1]
	return strings.NewReplacer("{id}", ids[collection], "{serial}", ids["serial"]).Replace(r.pattern)
}

// buildFields returns a well-formed body for the operation, which is empty if no field is required.
func (r route) buildFields(ids recordIDs) object {
	const email = "fleet@lakeside.example"
	id := uuid.NewString()
	return lo.Assign(map[string]object{
		"signIn":          {"email": email, "password": testserver.Password},
		"signInCustomer":  {"dealerId": id, "email": email, "password": testserver.Password},
		"requestCode":     {"email": email},
		"verifyCode":      {"email": email, "code": "123456"},
		"changePassword":  {"currentPassword": testserver.Password, "newPassword": newPassword},
		"createInstaller": {"id": id, "name": "Field Engineer", "email": email, "role": "installer"},
		"createCustomer":  {"id": id, "name": "Fleet Manager", "email": email, "mobile": "+919000000100"},
		"createVehicle": {
			"id": id, "customerId": ids["customers"], "registration": "KA01AB1234",
			"make": "Tata", "model": "Ace", "year": 2024, "type": "truck",
		},
		"createDocument":     {"id": id, "vehicleId": ids["vehicles"], "kind": "fitness"},
		"updateDocument":     {"expiresOn": "2030-03-31"},
		"createDevice":       {"serial": "356307042441013", "model": "FMB920"},
		"createMapping":      {"id": id, "deviceId": ids["devices"], "vehicleId": ids["vehicles"]},
		"createInstallPhoto": {"id": id, "kind": "wiring"},
		"createTicket":       {"id": id, "deviceId": ids["devices"], "expectedDeviceMappingId": ids["mappings"], "reason": "No fix"},
	}[r.OperationID])
}

func (r route) sendFields(client testserver.Client, ids recordIDs, fields object) testserver.Response {
	var body any
	switch {
	case r.isUpload():
		textFields := lo.MapValues(fields, func(value any, _ string) string { return fmt.Sprint(value) })
		body = apiclient.Form{Fields: textFields, File: encodePNG()}
	case r.RequestBody != nil:
		body = fields
	}
	return client.Send(r.method, r.buildPath(ids), body)
}

func (r route) sendRequest(client testserver.Client, ids recordIDs) testserver.Response {
	return r.sendFields(client, ids, r.buildFields(ids))
}

func (r route) isUpload() bool { return r.getProperties("multipart/form-data") != nil }

// getProperties returns the fields of the operation's body, or nil if it has another media type.
func (r route) getProperties(mediaType string) openapi3.Schemas {
	if r.RequestBody == nil || r.RequestBody.Value.Content[mediaType] == nil {
		return nil
	}
	return r.RequestBody.Value.Content[mediaType].Schema.Value.Properties
}

// getTextProperties returns the string fields of a JSON or multipart body, apart from the file.
func (r route) getTextProperties() openapi3.Schemas {
	properties := lo.Assign(r.getProperties("application/json"), r.getProperties("multipart/form-data"))
	return lo.PickBy(properties, func(_ string, schema *openapi3.SchemaRef) bool {
		return schema.Value.Type.Is(openapi3.TypeString) && schema.Value.Format != "binary"
	})
}
