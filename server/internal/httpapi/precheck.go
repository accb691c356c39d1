package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"trackwright/internal/apperror"
	"trackwright/internal/field"
)

// precheckParameters refuses text that a string schema accepts and PostgreSQL does not.
func precheckParameters(r *http.Request) error {
	var parser field.Parser
	for name, values := range r.URL.Query() {
		parser.RequireValidText(name, strings.Join(values, ","))
	}
	parser.RequireValidText("Idempotency-Key", r.Header.Get("Idempotency-Key"))
	return parser.Err()
}

// precheckBody finds the faults that the schema validator misses, or reports without the field.
func precheckBody(r *http.Request, operation *openapi3.Operation) error {
	if operation.RequestBody == nil {
		return nil
	}
	if isFileTransfer(operation) {
		return requireMultipartType(r)
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return describeBodyError(err, jsonBodyFormat)
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	var fields map[string]json.RawMessage
	if err := json.Unmarshal(body, &fields); err != nil {
		return describeBodyError(err, jsonBodyFormat)
	}
	return precheckFields(fields, operation.RequestBody.Value.GetMediaType("application/json").Schema.Value)
}

func requireMultipartType(r *http.Request) error {
	mediaType, params, err := mime.ParseMediaType(r.Header.Get("Content-Type"))
	if err != nil || mediaType != "multipart/form-data" || params["boundary"] == "" {
		return apperror.Invalid("body", "must be multipart/form-data, with a boundary in its Content-Type")
	}
	return nil
}

func precheckFields(fields map[string]json.RawMessage, schema *openapi3.Schema) error {
	var parser field.Parser
	knownNames := lo.Keys(schema.Properties)
	allowsUnknownNames := lo.FromPtrOr(schema.AdditionalProperties.Has, true)
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		if !slices.Contains(knownNames, name) {
			// The validator would ignore "TYPE", and encoding/json would then decode it as "type".
			isCaseVariant := slices.ContainsFunc(knownNames, func(known string) bool { return strings.EqualFold(known, name) })
			parser.Require(allowsUnknownNames && !isCaseVariant, name, "is not a field of this request")
		}
		var text string
		if json.Unmarshal(fields[name], &text) == nil {
			parser.RequireValidText(name, text)
		}
	}
	return parser.Err()
}
