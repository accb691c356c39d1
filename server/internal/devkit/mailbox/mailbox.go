// Package mailbox is an in-memory SMTP server on loopback.
package mailbox

import (
	"errors"
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
)

// Mode is how the server answers a message.
type Mode int32

// The modes of a Mailbox.
const (
	Accept Mode = iota
	Refuse
	Hang
)

// Message is a received mail with its parts decoded.
type Message struct {
	To         string    `json:"to"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	HTML       string    `json:"html"`
	Attachment []byte    `json:"attachment"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// Mailbox keeps every message that is sent to URL.
type Mailbox struct {
	URL string

	server *smtp.Server
	closed chan struct{}
	mode   atomic.Int32

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free port.
func Start() (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{URL: "smtp://" + listener.Addr().String(), closed: make(chan struct{})}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	go mailbox.server.Serve(listener) //nolint:errcheck // It returns only when Close is called.
	return mailbox, nil
}

// Close stops the server.
func (m *Mailbox) Close() error {
	close(m.closed)
	return m.server.Close()
}

// SetMode changes how later messages are answered.
func (m *Mailbox) SetMode(mode Mode) { m.mode.Store(int32(mode)) }

// ListMessages returns the messages to a recipient, or all of them for "", oldest first.
func (m *Mailbox) ListMessages(recipient string) []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(append([]Message{}, m.messages...), func(message Message) bool {
		return recipient != "" && message.To != recipient
	})
}

type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	mode := Mode(s.mailbox.mode.Load())
	if mode == Hang {
		<-s.mailbox.closed
	}
	if mode != Accept {
		return errors.New("the mailbox is set to fail")
	}
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipient = to
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := decodeMessage(content)
	if err != nil {
		return err
	}
	message.To, message.ReceivedAt = s.recipient, time.Now()
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	s.mailbox.messages = append(s.mailbox.messages, message)
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }

func decodeMessage(content io.Reader) (message Message, err error) {
	reader, err := mail.CreateReader(content)
	if err != nil {
		return message, err
	}
	if message.Subject, err = reader.Header.Subject(); err != nil {
		return message, err
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return message, err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return message, err
		}
		if _, isAttachment := part.Header.(*mail.AttachmentHeader); isAttachment {
			message.Attachment = body
		} else if message.Text == "" {
			message.Text = string(body)
		} else {
			message.HTML = string(body)
		}
	}
}
