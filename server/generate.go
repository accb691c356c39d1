// Package server holds the code generation directives of the module.
package server

//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate env CGO_ENABLED=0 go tool -modfile=tools/sqlc/go.mod sqlc generate
