// Package secret hashes passwords and tokens for storage.
package secret

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"runtime"
	"sync"
	"time"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"trackwright/internal/field"
	"trackwright/internal/limiter"
)

const (
	// ProductionCost is the bcrypt cost outside tests.
	ProductionCost = 11
	// MaxPasswordBytes is bcrypt's limit.
	MaxPasswordBytes = 72

	minPasswordLength = 8
	hashQueueTimeout  = 5 * time.Second
)

// HashToken returns the stored form of a random token, which is too long to need a slow hash.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// PasswordHasher runs bcrypt on at most half of the cores, so that sign-ins cannot stall ingestion.
type PasswordHasher struct {
	cost         int
	limiter      *limiter.Limiter
	getDummyHash func() []byte
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) *PasswordHasher {
	return &PasswordHasher{
		cost:    cost,
		limiter: limiter.New(max(1, runtime.GOMAXPROCS(0)/2), hashQueueTimeout),
		getDummyHash: sync.OnceValue(func() []byte {
			return lo.Must(bcrypt.GenerateFromPassword([]byte(rand.Text()), cost))
		}),
	}
}

// Hash validates a new password, naming fieldName in the error, and hashes it.
func (h *PasswordHasher) Hash(ctx context.Context, fieldName, password string) (string, error) {
	var parser field.Parser
	parser.RequireValidText(fieldName, password)
	parser.Require(utf8.RuneCountInString(password) >= minPasswordLength && len(password) <= MaxPasswordBytes,
		fieldName, "must have at least %d characters and at most %d bytes", minPasswordLength, MaxPasswordBytes)
	if parser.Err() != nil {
		return "", parser.Err()
	}
	if err := h.limiter.Acquire(ctx); err != nil {
		return "", err
	}
	defer h.limiter.Release()
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	return string(hash), err
}

// Verify reports whether password matches hash. A nil hash never matches and takes as long, so
// that timing does not reveal which accounts exist.
func (h *PasswordHasher) Verify(ctx context.Context, hash *string, password string) (bool, error) {
	if err := h.limiter.Acquire(ctx); err != nil {
		return false, err
	}
	defer h.limiter.Release()
	storedHash := h.getDummyHash()
	// bcrypt ignores bytes past its limit, so a longer password would match its own prefix.
	if hash != nil && len(password) <= MaxPasswordBytes {
		storedHash = []byte(*hash)
	}
	return bcrypt.CompareHashAndPassword(storedHash, []byte(password)) == nil, nil
}
