package ingest

import (
	"context"
	"crypto/rand"
	"sync"
	"time"

	"github.com/google/uuid"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/pubsub"
	"trackwright/internal/secret"
)

// keyCacheLifetime bounds how long a revoked key works if its notification is missed.
const keyCacheLifetime = 5 * time.Second

// CreateKey stores the hash of a new ingest key, and returns the key.
func CreateKey(ctx context.Context, db *database.DB, name string) (string, error) {
	var parser field.Parser
	name = parser.ParseText("name", name)
	if parser.Err() != nil {
		return "", parser.Err()
	}
	key := "twk_" + rand.Text()
	return key, db.SystemQueries().InsertIngestKey(ctx, dbgen.InsertIngestKeyParams{Name: name, KeyHash: secret.HashToken(key)})
}

// RevokeKey ends a key on every instance.
func RevokeKey(ctx context.Context, db *database.DB, id uuid.UUID) error {
	return db.WithSystemTx(ctx, func(tx *database.Tx) error {
		rowCount, err := tx.RevokeIngestKey(ctx, id)
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return apperror.NotFound("ingest key")
		}
		return tx.PublishTopic(ctx, pubsub.IngestKeysTopic)
	})
}

// KeyVerifier checks ingest keys without a query per report.
type KeyVerifier struct {
	DB  *database.DB
	Hub *pubsub.Hub
	// cacheExpiries maps a valid key's hash to the time.Time when it must be checked again.
	cacheExpiries sync.Map
}

// Verify returns an error unless the key exists and has not been revoked.
func (v *KeyVerifier) Verify(ctx context.Context, key string) error {
	hash := secret.HashToken(key)
	if expiry, ok := v.cacheExpiries.Load(string(hash)); ok && time.Now().Before(expiry.(time.Time)) {
		return nil
	}
	isActive, err := v.DB.SystemQueries().IsIngestKeyActive(ctx, hash)
	if err != nil {
		return err
	}
	if !isActive {
		return apperror.New(api.ErrorCodeUnauthenticated, "the ingest key is missing, unknown or revoked")
	}
	v.cacheExpiries.Store(string(hash), time.Now().Add(keyCacheLifetime))
	return nil
}

// Run empties the cache whenever a key is revoked, until ctx ends.
func (v *KeyVerifier) Run(ctx context.Context) {
	revocations, unsubscribe := v.Hub.Subscribe(pubsub.IngestKeysTopic)
	defer unsubscribe()
	for {
		select {
		case <-ctx.Done():
			return
		case <-revocations.Ready():
			v.cacheExpiries.Clear()
		}
	}
}
