package auth

import (
	"context"
	"net/netip"
	"time"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/secret"
)

const (
	rateLimitWindow = 15 * time.Minute
	// One IPv6 subscriber holds at least a /64.
	ipv6SubscriberBits = 64
)

// rateLimit is the number of attempts allowed in rateLimitWindow. An address gets more than an
// account, because a workshop or a mobile network puts many phones behind one.
type rateLimit struct {
	name                   string
	perAccount, perAddress int
}

var (
	passwordLimit    = rateLimit{name: "password", perAccount: 10, perAddress: 50}
	codeRequestLimit = rateLimit{name: "code request", perAccount: 5, perAddress: 30}
	codeVerifyLimit  = rateLimit{name: "code verify", perAccount: 15, perAddress: 60}
)

type counter struct {
	keyHash     []byte
	maxAttempts int
}

func (l rateLimit) getCounters(account string, client netip.Addr) []counter {
	network := netip.PrefixFrom(client, min(client.BitLen(), ipv6SubscriberBits)).Masked()
	return []counter{
		{secret.HashToken(l.name + " address " + network.String()), l.perAddress},
		{secret.HashToken(l.name + " account " + account), l.perAccount},
	}
}

func (s *Service) countAttempt(ctx context.Context, limit rateLimit, account string, client netip.Addr) error {
	now := s.Now()
	for _, counter := range limit.getCounters(account, client) {
		state, err := s.DB.SystemQueries().CountAttempt(ctx, dbgen.CountAttemptParams{
			KeyHash: counter.keyHash, Now: now, ExpiresAt: now.Add(rateLimitWindow),
		})
		if err != nil {
			return err
		}
		if state.AttemptCount > counter.maxAttempts {
			limitErr := apperror.New(api.ErrorCodeRateLimited, "too many %s attempts", limit.name)
			limitErr.RetryAfter = state.ExpiresAt.Sub(now)
			return limitErr
		}
	}
	return nil
}

func (s *Service) discountAttempt(ctx context.Context, limit rateLimit, account string, client netip.Addr) error {
	for _, counter := range limit.getCounters(account, client) {
		if err := s.DB.SystemQueries().DiscountAttempt(ctx, counter.keyHash); err != nil {
			return err
		}
	}
	return nil
}
