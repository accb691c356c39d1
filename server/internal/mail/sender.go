// Package mail renders messages and sends them by SMTP.
package mail

import (
	"bytes"
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"

	gomail "github.com/wneessen/go-mail"

	"trackwright/internal/config"
)

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// Sender delivers messages through one SMTP server.
type Sender struct {
	server *url.URL
	from   *netmail.Address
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
	return &Sender{server: server, from: fromAddress}, nil
}

// Send delivers one message, and gives up when ctx ends.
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
	encoded.Subject(message.Subject)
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

func (s *Sender) newClient(ctx context.Context) (*gomail.Client, error) {
	options := []gomail.Option{
		gomail.WithDialContextFunc(func(context.Context, string, string) (net.Conn, error) { return s.dial(ctx) }),
	}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case s.server.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case config.IsLoopbackHost(s.server.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if password, ok := s.server.User.Password(); ok {
		options = append(options, gomail.WithSMTPAuth(authType),
			gomail.WithUsername(s.server.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(s.server.Hostname(), options...)
}

// dial opens a connection that closes when ctx ends, since go-mail does not watch ctx once connected.
func (s *Sender) dial(ctx context.Context) (net.Conn, error) {
	address := net.JoinHostPort(s.server.Hostname(), cmp.Or(s.server.Port(), defaultPorts[s.server.Scheme]))
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { connection.Close() })
	if s.server.Scheme == "smtps" {
		return tls.Client(connection, &tls.Config{ServerName: s.server.Hostname()}), nil
	}
	return connection, nil
}
