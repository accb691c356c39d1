// Package config reads the server's settings from the environment.
package config

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Database holds the one setting that every command needs.
type Database struct {
	// DatabaseURL is a PostgreSQL connection string. Its pool_max_conns parameter sizes the pool.
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database
	// ListenAddress is the host and port of the API.
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// MetricsAddress is the host and port of the Prometheus listener, which is off when empty.
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// PublicURL is the address that invitation links start with.
	PublicURL url.URL `env:"PUBLIC_URL,notEmpty"`
	// JWTSecret signs session tokens and keys the hashes of one-time codes.
	JWTSecret string `env:"JWT_SECRET,notEmpty"`
	// SMTPURL is smtp://user:password@host:port for STARTTLS, or smtps:// for implicit TLS.
	SMTPURL string `env:"SMTP_URL,notEmpty"`
	// MailFrom is the sender of every mail.
	MailFrom string `env:"MAIL_FROM,notEmpty"`
	// StorageURL is file:///directory or s3://bucket.
	StorageURL string `env:"STORAGE_URL,notEmpty"`
	// TLSCertFile and TLSKeyFile are PEM files that turn on HTTPS.
	TLSCertFile string `env:"TLS_CERT_FILE"`
	TLSKeyFile  string `env:"TLS_KEY_FILE"`
	// TrustedProxies may send plain HTTP and name the client in X-Forwarded-For.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXY_CIDRS"`
}

// LoadDatabase reads the settings of an operator command.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads and validates the settings of the serve command.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	// The library's parse error names the struct field, which the operator does not know.
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Server]().FieldByName(parseErr.Name)
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return Server{}, fmt.Errorf("parse %s: %w", name, parseErr.Err)
	}
	if err != nil {
		return Server{}, err
	}
	return settings, settings.validate()
}

func (s Server) validate() error {
	listenHost, _, err := net.SplitHostPort(s.ListenAddress)
	if err != nil {
		return fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	switch {
	case len(s.JWTSecret) < minSecretBytes:
		return fmt.Errorf("JWT_SECRET has %d bytes and needs %d or more", len(s.JWTSecret), minSecretBytes)
	case !isSecureURL(s.PublicURL):
		return fmt.Errorf("PUBLIC_URL %q must start with https://", s.PublicURL.String())
	case (s.TLSCertFile == "") != (s.TLSKeyFile == ""):
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	case s.TLSCertFile == "" && len(s.TrustedProxies) == 0 && !IsLoopbackHost(listenHost):
		return fmt.Errorf(
			"LISTEN_ADDRESS %q is not loopback: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY_CIDRS",
			s.ListenAddress)
	case s.TLSCertFile != "":
		if _, err := tls.LoadX509KeyPair(s.TLSCertFile, s.TLSKeyFile); err != nil {
			return fmt.Errorf("load TLS_CERT_FILE %q and TLS_KEY_FILE %q: %w", s.TLSCertFile, s.TLSKeyFile, err)
		}
	}
	return nil
}

func isSecureURL(location url.URL) bool {
	host := location.Hostname()
	return (location.Scheme == "https" && host != "") || (location.Scheme == "http" && IsLoopbackHost(host))
}

// IsLoopbackHost reports whether a host name or address stays on this machine.
func IsLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
