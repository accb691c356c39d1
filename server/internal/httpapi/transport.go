package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"trackwright/internal/api"
)

// RequireSecureTransport refuses plain HTTP, except from this machine or from a trusted proxy.
func RequireSecureTransport(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if peer := getPeerAddress(r); r.TLS == nil && !peer.IsLoopback() && !isTrusted(peer, trustedProxies) {
			writeJSON(w, http.StatusForbidden, api.Error{Code: api.ErrorCodeTLSRequired, Message: "the server takes only HTTPS"})
			return
		}
		next.ServeHTTP(w, r)
	})
}

// getClientAddress follows X-Forwarded-For back through trusted proxies, and no further, since the
// client can write anything ahead of them.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	client := getPeerAddress(r)
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		forwarded, err := parseForwardedAddress(strings.TrimSpace(hop))
		if err != nil || !isTrusted(client, trustedProxies) {
			break
		}
		client = forwarded.Unmap()
	}
	return client
}

// parseForwardedAddress also takes the address:port form that some load balancers write.
func parseForwardedAddress(hop string) (netip.Addr, error) {
	if addressAndPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressAndPort.Addr(), nil
	}
	return netip.ParseAddr(hop)
}

func getPeerAddress(r *http.Request) netip.Addr {
	return netip.MustParseAddrPort(r.RemoteAddr).Addr().Unmap()
}

func isTrusted(address netip.Addr, trustedProxies []netip.Prefix) bool {
	return slices.ContainsFunc(trustedProxies, func(network netip.Prefix) bool { return network.Contains(address) })
}
