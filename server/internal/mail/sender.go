// Package mail renders messages and sends them by SMTP.
package mail

import (
	"bytes"
	"cmp"
	"context"
	"crypto/tls"
	"encoding/base64"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"slices"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"trackwright/internal/config"
)

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// Sender delivers messages through one SMTP server.
type Sender struct {
	server      *url.URL
	dialAddress string
	tlsConfig   *tls.Config
	from        *netmail.Address
}

// NewSender validates the SMTP_URL and MAIL_FROM settings. It opens no connection.
func NewSender(smtpURL, from string) (*Sender, error) {
	server, err := url.Parse(smtpURL)
	// The parser's error would repeat the URL with its password.
	if err != nil || server.Hostname() == "" || defaultPorts[server.Scheme] == "" {
		return nil, errors.New("SMTP_URL must be smtp://[user:password@]host[:port], or the same with smtps")
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	return &Sender{
		server:      server,
		dialAddress: net.JoinHostPort(server.Hostname(), cmp.Or(server.Port(), defaultPorts[server.Scheme])),
		tlsConfig:   &tls.Config{ServerName: server.Hostname()},
		from:        fromAddress,
	}, nil
}

// Send delivers one message, and aborts when ctx ends.
func (s *Sender) Send(ctx context.Context, message Message) error {
	encoded, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	client, err := s.newClient(ctx)
	if err != nil {
		return err
	}
	// A server that hangs at QUIT has already taken the message, and a retry would send it twice.
	if err := client.DialAndSendWithContext(ctx, encoded); err != nil && !encoded.IsDelivered() {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func (s *Sender) encodeMessage(message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(s.from)
	encoded.Subject(escapeEncodedWords(message.Subject))
	err := errors.Join(
		encoded.To(message.To),
		encoded.SetBodyTextTemplate(textTemplate, message),
		encoded.AddAlternativeHTMLTemplate(htmlTemplate, message),
	)
	if file := message.Attachment; file != nil {
		err = errors.Join(err, encoded.AttachReader(file.Name, bytes.NewReader(file.Content)))
	}
	return encoded, err
}

// escapeEncodedWords keeps text that resembles an RFC 2047 encoded word from being decoded by the
// recipient. go-mail encodes a header only if it has control or non-ASCII characters.
func escapeEncodedWords(text string) string {
	if !strings.Contains(text, "=?") {
		return text
	}
	const runesPerWord = 11 // A word holds at most 45 bytes.
	var words []string
	for chunk := range slices.Chunk([]rune(text), runesPerWord) {
		words = append(words, "=?UTF-8?b?"+base64.StdEncoding.EncodeToString([]byte(string(chunk)))+"?=")
	}
	return strings.Join(words, " ")
}

func (s *Sender) newClient(ctx context.Context) (*gomail.Client, error) {
	options := []gomail.Option{
		gomail.WithDialContextFunc(func(context.Context, string, string) (net.Conn, error) { return s.dial(ctx) }),
		gomail.WithTLSConfig(s.tlsConfig),
	}
	switch {
	case s.server.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case config.IsLoopbackHost(s.server.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if password, ok := s.server.User.Password(); ok {
		// Auto-discovery would reject both mechanisms for smtps, since it takes dial's connection as unencrypted.
		options = append(options, gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(s.server.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(s.server.Hostname(), options...)
}

// dial opens a connection that closes when ctx ends, since go-mail does not watch ctx once connected.
func (s *Sender) dial(ctx context.Context) (net.Conn, error) {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.dialAddress)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { connection.Close() })
	if s.server.Scheme == "smtps" {
		return tls.Client(connection, s.tlsConfig), nil
	}
	return connection, nil
}
