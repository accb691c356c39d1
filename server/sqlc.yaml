version: '2'
sql:
  - engine: postgresql
    schema: internal/database/migrations
    queries: internal/database/queries
    gen:
      go:
        package: dbgen
        out: internal/database/dbgen
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        overrides:
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: date, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { column: renewals.expires_on, go_type: time.Time }
          - column: '*.end_reason'
            go_type: { import: trackwright/internal/api, type: MappingEndReason, pointer: true }
          - column: devices.unsupported_signals
            go_type: { import: trackwright/internal/api, type: UnsupportedSignal, slice: true }
          - { column: installers.role, go_type: trackwright/internal/api.Role }
          - { column: customers.invite_state, go_type: trackwright/internal/api.InviteState }
          - { column: devices.status, go_type: trackwright/internal/api.DeviceStatus }
          - { column: vehicles.type, go_type: trackwright/internal/api.VehicleType }
          - { column: mapping_details.type, go_type: trackwright/internal/api.VehicleType }
          - { column: vehicle_documents.kind, go_type: trackwright/internal/api.DocumentKind }
          - { column: renewals.kind, go_type: trackwright/internal/api.DocumentKind }
          - { column: mappings.reason, go_type: trackwright/internal/api.MappingReason }
          - { column: mapping_details.reason, go_type: trackwright/internal/api.MappingReason }
          - { column: install_photos.kind, go_type: trackwright/internal/api.PhotoKind }
          - { column: install_checks.result, go_type: trackwright/internal/api.CheckResult }
          - { column: install_checks.facts, go_type: trackwright/internal/api.InstallFacts }
          - { column: activity_entries.action, go_type: trackwright/internal/api.ActivityAction }
          - { column: activity_entries.details, go_type: trackwright/internal/api.ActivityDetails }
