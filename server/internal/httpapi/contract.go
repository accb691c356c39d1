package httpapi

import (
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/samber/lo"
)

// findOperation returns the contract's entry for a request that a generated route has matched.
func findOperation(spec *openapi3.T, r *http.Request) *openapi3.Operation {
	return spec.Paths.Value(getRoutePattern(r)).GetOperation(r.Method)
}

func getRoutePattern(r *http.Request) string { return chi.RouteContext(r.Context()).RoutePattern() }

// getSecurityScheme returns the name of the operation's scheme, or "" for a public operation.
func getSecurityScheme(spec *openapi3.T, operation *openapi3.Operation) string {
	requirements := lo.FromPtrOr(operation.Security, spec.Security)
	return lo.FirstOrEmpty(lo.Keys(lo.FirstOrEmpty(requirements)))
}

func isFileTransfer(operation *openapi3.Operation) bool {
	return operation.Extensions["x-file-transfer"] == true
}
