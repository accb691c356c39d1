package mail

import (
	"bytes"
	"crypto/x509"
	"mime"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const recipient = "fleet@customer.example"

func TestSendAuthenticatesWithTheURLsCredentials(t *testing.T) {
	for smtpURL, mode := range map[string]tlsMode{
		"smtp://mailer:p%40ss@localhost":    noTLS,
		"smtp://mailer:p%40ss@example.com":  startTLS,
		"smtps://mailer:p%40ss@example.com": implicitTLS,
	} {
		t.Run(smtpURL, func(t *testing.T) {
			sender, deliveries := startSMTPServer(t, mode, smtpURL)

			require.NoError(t, sender.Send(t.Context(), Message{To: recipient}))

			delivered := <-deliveries
			assert.Equal(t, "mailer", delivered.username)
			assert.Equal(t, "p@ss", delivered.password)
		})
	}
}

func TestSendUsesSTARTTLSOffLoopback(t *testing.T) {
	sender, deliveries := startSMTPServer(t, startTLS, "smtp://example.com")

	require.NoError(t, sender.Send(t.Context(), Message{To: recipient}))

	assert.True(t, (<-deliveries).isEncrypted)
}

func TestSendRefusesAServerWithoutSTARTTLSOffLoopback(t *testing.T) {
	sender, deliveries := startSMTPServer(t, noTLS, "smtp://example.com")

	err := sender.Send(t.Context(), Message{To: recipient})

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, deliveries)
}

func TestSendRefusesACertificateForAnotherHost(t *testing.T) {
	for smtpURL, mode := range map[string]tlsMode{"smtp://mail.example": startTLS, "smtps://mail.example": implicitTLS} {
		sender, _ := startSMTPServer(t, mode, smtpURL)

		err := sender.Send(t.Context(), Message{To: recipient})

		assert.ErrorAs(t, err, &x509.HostnameError{}, smtpURL)
	}
}

func TestSubjectArrivesAsTheSameText(t *testing.T) {
	for name, subject := range map[string]string{
		"line break":        "Deccan\r\nBcc: other@customer.example",
		"Devanagari":        "डेक्कन टेलीमैटिक्स has set up your fleet account",
		"encoded word":      "=?UTF-8?q?Another_Dealer?= has set up your fleet account",
		"long encoded word": strings.Repeat("=?UTF-8?b?QQ==?= ", 9) + "has set up your fleet account",
	} {
		t.Run(name, func(t *testing.T) {
			sender, deliveries := startSMTPServer(t, noTLS, "smtp://localhost")

			require.NoError(t, sender.Send(t.Context(), Message{To: recipient, Subject: subject}))

			received, err := netmail.ReadMessage(bytes.NewReader((<-deliveries).content))
			require.NoError(t, err)
			receivedSubject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
			require.NoError(t, err)
			assert.Equal(t, subject, receivedSubject)
		})
	}
}

func TestHTMLPartEscapesUsersText(t *testing.T) {
	const markup = "<marquee>"
	var html strings.Builder

	require.NoError(t, htmlTemplate.Execute(&html, Message{
		Subject: markup, SenderName: markup, Paragraphs: []string{markup}, Rows: []Row{{markup, markup, markup}},
	}))

	assert.NotContains(t, html.String(), markup)
}
