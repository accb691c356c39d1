package api_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
)

var appRoutes = listRoutes(publicScheme, installerScheme, adminScheme)

// requireRefusedInEveryTextField sends the value in each text field of each route in turn.
func (f fixture) requireRefusedInEveryTextField(value any) {
	ids := f.createOneOfEachRecord()
	before := f.dumpTables()
	for _, route := range appRoutes {
		for name := range route.getTextProperties() {
			f.runSubtest(route.OperationID+" "+name, func(t *testing.T, f fixture) {
				requireInvalidField(t, route.sendFields(f.Client, ids, lo.Assign(route.buildFields(ids), object{name: value})), name)
			})
		}
	}
	assert.Equal(f.t, before, f.dumpTables())
}

func TestNULCharacterInABodyFieldIsRefused(t *testing.T) {
	newFixture(t).requireRefusedInEveryTextField("lake\x00side")
}

func TestOverlongBodyFieldIsRefused(t *testing.T) {
	newFixture(t).requireRefusedInEveryTextField(strings.Repeat("a", 1001))
}

func TestNumberInATextFieldIsRefused(t *testing.T) {
	newFixture(t).requireRefusedInEveryTextField(123456)
}

func TestUnstorableTextInAQueryParameterIsRefused(t *testing.T) {
	f := newFixture(t)
	ids := f.createOneOfEachRecord()

	for _, route := range appRoutes {
		for _, parameter := range route.Parameters {
			if name := parameter.Value.Name; parameter.Value.In == openapi3.ParameterInQuery {
				f.runSubtest(route.OperationID+" "+name, func(t *testing.T, f fixture) {
					for _, value := range []string{"a%00b", "a%FFb"} {
						requireInvalidField(t, f.Send(route.method, route.buildPath(ids)+"?"+name+"="+value, nil), name)
					}
				})
			}
		}
	}
}

func TestUnstorableTextInAPathIsRefused(t *testing.T) {
	f := newFixture(t)
	ids := f.createOneOfEachRecord()

	for _, route := range listRoutes(installerScheme, adminScheme) {
		for _, parameter := range contract.Paths.Value(route.pattern).Parameters {
			f.runSubtest(route.OperationID, func(t *testing.T, f fixture) {
				for _, value := range []string{"a%00b", "a%FFb"} {
					invalidIDs := lo.MapValues(ids, func(string, string) string { return value })
					requireInvalidField(t, route.sendRequest(f.Client, invalidIDs), parameter.Value.Name)
				}
			})
		}
	}
}

func TestInvalidIdempotencyKeyIsRefused(t *testing.T) {
	f := newFixture(t)
	path := "/customers/" + f.CreateCustomer().ID.String()

	for _, key := range []string{"key\xff", strings.Repeat("k", 101)} {
		requireInvalidField(t, f.WithHeader("Idempotency-Key", key).Patch(path, object{"name": "Manager"}), "Idempotency-Key")
	}
}

func TestMalformedCursorIsRefused(t *testing.T) {
	f := newFixture(t)
	ids := f.createOneOfEachRecord()

	for _, route := range appRoutes {
		if route.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") == nil {
			continue
		}
		f.runSubtest(route.OperationID, func(t *testing.T, f fixture) {
			for _, content := range []string{`{"text":"a\u0000"}`, `{"time":"soon"}`, `{"id":1}`, `[]`, `text`} {
				cursor := base64.RawURLEncoding.EncodeToString([]byte(content))
				requireInvalidField(t, f.Get(route.buildPath(ids)+"?cursor="+cursor), "cursor")
			}
		})
	}
}

func TestUnknownPatchFieldIsRefused(t *testing.T) {
	f := newFixture(t)
	ids := f.createOneOfEachRecord()

	for _, route := range appRoutes {
		if route.method == http.MethodPatch {
			f.runSubtest(route.OperationID, func(t *testing.T, f fixture) {
				fields := lo.Assign(route.buildFields(ids), object{"dealerId": f.AdminSession.Dealer.ID})
				requireInvalidField(t, route.sendFields(f.Client, ids, fields), "dealerId")
			})
		}
	}
}

func TestFieldNameInAnotherLetterCaseCannotSkipValidation(t *testing.T) {
	f := newFixture(t)
	ids := f.createOneOfEachRecord()

	for _, route := range appRoutes {
		for name := range route.getProperties("application/json") {
			f.runSubtest(route.OperationID+" "+name, func(t *testing.T, f fixture) {
				fields := lo.Assign(route.buildFields(ids), object{strings.ToUpper(name): strings.Repeat("a", 1001)})
				requireInvalidField(t, route.sendFields(f.Client, ids, fields), strings.ToUpper(name))
			})
		}
	}
}

func TestInvalidQueryValueIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, test := range []struct {
		path, parameter string
		values          []string
	}{
		{"/devices", "limit", []string{"", "0", "-1", "201", "0310", "1.5", "1e2", "ten", "99999999999999999999", "1&limit=500"}},
		{"/devices", "status", []string{"lost", "INSTALLED"}},
		{"/devices", "attention", []string{"", "all"}},
		{"/vehicles", "customerId", []string{"", "42"}},
		{"/renewals", "today", []string{"", "2030-02-30", "2030-13-01", "31/03/2030", "2030-03-31T00:00:00Z"}},
		{"/activity", "from", []string{"yesterday", "2030-03-31", "2030-02-30T00:00:00Z"}},
		{"/search", "query", []string{"", strings.Repeat("a", 101)}},
	} {
		for _, value := range test.values {
			f.runSubtest(test.parameter+"="+value, func(t *testing.T, f fixture) {
				requireInvalidField(t, f.Get(fmt.Sprintf("%s?%s=%s", test.path, test.parameter, value)), test.parameter)
			})
		}
	}
}

func TestExtremeDatesInAQueryAreAnswered(t *testing.T) {
	f := newFixture(t)

	for _, date := range []string{"0000-01-01", "9999-12-31"} {
		for _, format := range []string{"/summary?today=%s", "/renewals?today=%s", "/renewals/calendar?today=%s", "/activity?to=%sT23:59:59-12:00"} {
			f.Get(fmt.Sprintf(format, date)).RequireSuccess()
		}
	}
}

func TestYearThatIsNotAPlainIntegerIsRefused(t *testing.T) {
	f := newFixture(t)
	path := "/vehicles/" + f.CreateVehicle().ID.String()

	for _, year := range []string{`2020.5`, `2.02e3`, `1e400`, `99999999999999999999`, `-2020`, `"2020"`, `null`, `[2020]`} {
		f.runSubtest(year, func(t *testing.T, f fixture) {
			requireInvalidField(t, f.Patch(path, object{"year": json.RawMessage(year)}), "year")
		})
	}
}

func TestMissingRequiredFieldIsNamed(t *testing.T) {
	f := newFixture(t)

	requireInvalidField(t, f.Post("/customers", object{"name": "Manager", "mobile": "+919000000100", "email": "a@b.example"}), "id")
}

func TestBodyThatIsNotOneJSONObjectIsRefused(t *testing.T) {
	f := newFixture(t)
	path := "/customers/" + f.CreateCustomer().ID.String()

	for _, body := range []string{``, `null`, `[]`, `"text"`, `{"name":`, `{"name":"Manager"} {}`} {
		f.runSubtest(body, func(t *testing.T, f fixture) { requireInvalidField(t, f.Patch(path, []byte(body)), "body") })
	}
}

func TestUploadSentAsJSONIsToldTheExpectedType(t *testing.T) {
	f := newFixture(t)

	body := f.Post("/documents", object{}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, body.Message, "multipart/form-data")
}

func TestErrorsNeverEchoAPassword(t *testing.T) {
	f := newFixture(t)

	for _, test := range []struct{ path, body string }{
		{"/auth/login", `{"password":"s3cret"}`},
		{"/auth/login", `{"email":1,"password":"s3cret"}`},
		{"/auth/login", `{"email":"a@b.example","password":["s3cret"]}`},
		{"/auth/login", `{"email":"a@b.example","password":s3cret}`},
		{"/auth/login", `{"email":"a@b.example","password":"s3cret\u0000"}`},
		{"/fleet/auth/login", `{"dealerId":"1","email":"a@b.example","password":"s3cret"}`},
		{"/auth/password", `{"newPassword":"s3cret"}`},
		{"/auth/password", `{"currentPassword":"s3cret","newPassword":"s3cret-s3cret"}`},
	} {
		response := f.Post(test.path, []byte(test.body))

		response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.NotContains(t, string(response.Body), "s3cret")
	}
}
