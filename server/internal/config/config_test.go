package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/config"
)

func loadSettings(t *testing.T, overrides map[string]string) (config.Server, error) {
	environment := map[string]string{
		"DATABASE_URL":   "postgres:///trackwright",
		"PUBLIC_URL":     "https://trackwright.example",
		"JWT_SECRET":     strings.Repeat("s", 32),
		"SMTP_URL":       "smtp://localhost",
		"MAIL_FROM":      "no-reply@trackwright.example",
		"STORAGE_URL":    "file:///var/lib/trackwright",
		"LISTEN_ADDRESS": "", "METRICS_ADDRESS": "", "TLS_CERT_FILE": "", "TLS_KEY_FILE": "", "TRUSTED_PROXY_CIDRS": "",
	}
	maps.Copy(environment, overrides)
	for name, value := range environment {
		t.Setenv(name, value)
	}
	return config.LoadServer()
}

func TestDefaultsOpenOnlyALoopbackListener(t *testing.T) {
	settings, err := loadSettings(t, nil)

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress)
	assert.Empty(t, settings.MetricsAddress)
}

func TestErrorNamesTheInvalidSetting(t *testing.T) {
	for _, test := range []struct{ setting, value string }{
		{"DATABASE_URL", ""},
		{"SMTP_URL", ""},
		{"MAIL_FROM", ""},
		{"STORAGE_URL", ""},
		{"JWT_SECRET", strings.Repeat("s", 31)},
		{"PUBLIC_URL", ""},
		{"PUBLIC_URL", "::"},
		{"PUBLIC_URL", "trackwright.example"},
		{"PUBLIC_URL", "http://trackwright.example"},
		{"PUBLIC_URL", "ftp://localhost"},
		{"LISTEN_ADDRESS", "localhost"},
		{"TLS_CERT_FILE", "certificate-without-key.pem"},
		{"TLS_KEY_FILE", "key-without-certificate.pem"},
		{"TRUSTED_PROXY_CIDRS", "10.0.0.1"},
	} {
		_, err := loadSettings(t, map[string]string{test.setting: test.value})

		assert.ErrorContains(t, err, test.setting, "%s=%s", test.setting, test.value)
	}
}

func TestPlainHTTPListenerNeedsLoopbackOrATrustedProxy(t *testing.T) {
	for _, test := range []struct {
		listenAddress, trustedProxies string
		isValid                       bool
	}{
		{"localhost:8080", "", true},
		{"[::1]:8080", "", true},
		{":8080", "10.0.0.0/8,fd00::/8", true},
		{":8080", "", false},
		{"0.0.0.0:8080", "", false},
		{"192.0.2.1:8080", "", false},
	} {
		_, err := loadSettings(t, map[string]string{"LISTEN_ADDRESS": test.listenAddress, "TRUSTED_PROXY_CIDRS": test.trustedProxies})

		assert.Equal(t, test.isValid, err == nil, "%+v: %v", test, err)
	}
}

func TestPublicURLMayBePlainHTTPOnLoopback(t *testing.T) {
	_, err := loadSettings(t, map[string]string{"PUBLIC_URL": "http://localhost:8080"})

	assert.NoError(t, err)
}
