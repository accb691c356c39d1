package httpapi

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

var proxyNetworks = []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}

func TestPlainHTTPIsServedOnlyFromLoopbackOrATrustedProxy(t *testing.T) {
	handler := RequireSecureTransport(proxyNetworks, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {}))
	for _, test := range []struct {
		name, scheme, peer, forwardedFor string
		expectedStatus                   int
	}{
		{"IPv4 loopback", "http", "127.0.0.1:4000", "", http.StatusOK},
		{"IPv6 loopback", "http", "[::1]:4000", "", http.StatusOK},
		{"trusted proxy", "http", "10.0.0.5:4000", "203.0.113.7", http.StatusOK},
		{"trusted proxy with a mapped address", "http", "[::ffff:10.0.0.5]:4000", "", http.StatusOK},
		{"other peer over TLS", "https", "203.0.113.7:4000", "", http.StatusOK},
		{"other peer", "http", "203.0.113.7:4000", "", http.StatusForbidden},
		{"other peer that forwards for loopback", "http", "203.0.113.7:4000", "127.0.0.1", http.StatusForbidden},
	} {
		request, response := httptest.NewRequest(http.MethodGet, test.scheme+"://trackwright.example/", nil), httptest.NewRecorder()
		request.RemoteAddr = test.peer
		request.Header.Set("X-Forwarded-For", test.forwardedFor)

		handler.ServeHTTP(response, request)

		assert.Equal(t, test.expectedStatus, response.Code, test.name)
	}
}

func TestClientAddressIsTheLastHopThatIsNotATrustedProxy(t *testing.T) {
	for _, test := range []struct {
		name, peer      string
		forwardedFor    []string
		expectedAddress string
	}{
		{"no header", "10.0.0.5:4000", nil, "10.0.0.5"},
		{"untrusted peer", "203.0.113.7:4000", []string{"198.51.100.1"}, "203.0.113.7"},
		{"one proxy", "10.0.0.5:4000", []string{"203.0.113.7"}, "203.0.113.7"},
		{"two proxies", "10.0.0.5:4000", []string{"203.0.113.7, 10.0.0.6"}, "203.0.113.7"},
		{"entry written by the client", "10.0.0.5:4000", []string{"198.51.100.1, 203.0.113.7"}, "203.0.113.7"},
		{"repeated header", "10.0.0.5:4000", []string{"198.51.100.1", "203.0.113.7"}, "203.0.113.7"},
		{"IPv4 with a port", "10.0.0.5:4000", []string{"203.0.113.7:51000"}, "203.0.113.7"},
		{"IPv6", "10.0.0.5:4000", []string{"2001:db8::7"}, "2001:db8::7"},
		{"IPv6 with a port", "10.0.0.5:4000", []string{"[2001:db8::7]:51000"}, "2001:db8::7"},
		{"malformed entry", "10.0.0.5:4000", []string{"198.51.100.1, unknown"}, "10.0.0.5"},
	} {
		request := httptest.NewRequest(http.MethodGet, "/", nil)
		request.RemoteAddr, request.Header["X-Forwarded-For"] = test.peer, test.forwardedFor

		assert.Equal(t, test.expectedAddress, getClientAddress(request, proxyNetworks).String(), test.name)
	}
}
