package mail

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

type tlsMode int

const (
	noTLS tlsMode = iota
	startTLS
	implicitTLS
)

// delivery is what an SMTP server saw of one message.
type delivery struct {
	isEncrypted        bool
	username, password string
	content            []byte
}

// startSMTPServer listens on loopback, and returns a sender that dials it whatever host smtpURL
// names. The server has httptest's certificate, which is valid for example.com.
func startSMTPServer(t *testing.T, mode tlsMode, smtpURL string) (*Sender, <-chan delivery) {
	deliveries := make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &smtpSession{delivery: delivery{isEncrypted: isEncrypted}, deliveries: deliveries}, nil
	}))
	// Close does not wait for a connection's goroutine, which can log after the test has ended.
	server.AllowInsecureAuth, server.ErrorLog = true, log.New(io.Discard, "", 0)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	switch tlsConfig := (&tls.Config{Certificates: certificateSource.TLS.Certificates}); mode {
	case startTLS:
		server.TLSConfig = tlsConfig
	case implicitTLS:
		listener = tls.NewListener(listener, tlsConfig)
	case noTLS:
	}
	go server.Serve(listener) //nolint:errcheck // It returns only when Close is called.
	t.Cleanup(func() { server.Close() })

	sender, err := NewSender(smtpURL, "no-reply@trackwright.example")
	require.NoError(t, err)
	sender.dialAddress, sender.tlsConfig.RootCAs = listener.Addr().String(), x509.NewCertPool()
	sender.tlsConfig.RootCAs.AddCert(certificateSource.Certificate())
	return sender, deliveries
}

type smtpSession struct {
	delivery
	deliveries chan<- delivery
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.username, s.password = username, password
		return nil
	}), nil
}

func (s *smtpSession) Data(content io.Reader) (err error) {
	s.content, err = io.ReadAll(content)
	s.deliveries <- s.delivery
	return err
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
