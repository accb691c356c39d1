package: api
output: internal/api/api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # These operations need the raw request or connection, so httpapi routes them by hand.
  exclude-operation-ids:
    - streamTelemetry
    - ingestSnapshots
    - ingestTraccar
    - showInvitation
    - acceptInvitation
