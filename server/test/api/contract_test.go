package api_test

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
)

// The embedded copy of the contract lacks the routes that are not generated.
var (
	contract       = lo.Must(openapi3.NewLoader().LoadFromFile("../../openapi.yaml"))
	contractRouter = lo.Must(gorillamux.NewRouter(contract))
)

// contractTransport fails the test on a 500, and on a response that the contract does not describe.
type contractTransport struct {
	*http.Transport
	t *testing.T
}

func (c contractTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := c.Transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	body, err := io.ReadAll(response.Body)
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return nil, err
	}
	response.Body = io.NopCloser(bytes.NewReader(body))

	assert.NotEqual(c.t, http.StatusInternalServerError, response.StatusCode, "%s %s", request.Method, request.URL)
	if route, _, err := contractRouter.FindRoute(request); err == nil {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 response.StatusCode,
			Header:                 response.Header,
			Options: &openapi3filter.Options{
				IncludeResponseStatus: true,
				ExcludeResponseBody:   response.Header.Get("Content-Type") != "application/json",
			},
		}
		err := openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(body))
		assert.NoError(c.t, err, "%s %s", request.Method, request.URL)
	}
	return response, nil
}

func TestContractIsValidOpenAPI(t *testing.T) {
	require.NoError(t, contract.Validate(t.Context()))
}

func TestEveryReadOperationMatchesTheContract(t *testing.T) {
	f := newFixture(t)
	ids := f.createOneOfEachRecord()

	for _, route := range listRoutes(installerScheme, adminScheme) {
		if route.method == http.MethodGet && route.Responses.Status(http.StatusOK) != nil {
			f.runSubtest(route.OperationID, func(_ *testing.T, f fixture) {
				f.Get(route.buildPath(ids) + "?query=0").RequireSuccess()
			})
		}
	}
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	newFixture(t).Get("/trackers").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnknownMethodIsNotAllowed(t *testing.T) {
	newFixture(t).Delete("/customers").RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}
