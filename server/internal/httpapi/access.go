package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/identity"
)

// caller is who sent a request. Only the part that the operation's scheme asks for is set.
type caller struct {
	address  netip.Addr
	actor    identity.Actor
	customer identity.Customer
}

type callerKey struct{}

func getCaller(ctx context.Context) caller { return ctx.Value(callerKey{}).(caller) }

func getActor(ctx context.Context) identity.Actor { return getCaller(ctx).actor }

// authorizeOperation enforces the contract's security scheme before any of the body is read.
func (s *Server) authorizeOperation(spec *openapi3.T) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return s.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
			identified, err := s.identifyCaller(r, getSecurityScheme(spec, findOperation(spec, r)))
			if err != nil {
				return err
			}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), callerKey{}, identified)))
			return nil
		})
	}
}

func (s *Server) identifyCaller(r *http.Request, scheme string) (identified caller, err error) {
	identified.address = getClientAddress(r, s.TrustedProxies)
	switch scheme {
	case "":
	case "customerToken":
		identified.customer, err = s.Auth.AuthenticateCustomer(r.Context(), getBearerToken(r))
	default:
		identified.actor, err = s.Auth.Authenticate(r.Context(), getBearerToken(r))
	}
	if err == nil && scheme == "adminToken" && identified.actor.Role != api.RoleAdmin {
		err = apperror.New(api.ErrorCodeForbidden, "the route needs the admin role")
	}
	return identified, err
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
