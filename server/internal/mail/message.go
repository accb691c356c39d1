package mail

import (
	"embed"
	htmltemplate "html/template"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
)

// Message is the content of a mail, from which both its text and HTML parts are rendered.
type Message struct {
	To         string
	Subject    string
	SenderName string
	Heading    string
	Paragraphs []string
	Code       string
	Button     *Button
	Rows       []Row
	Footnote   string
	Attachment *Attachment
}

// Button is a message's main link.
type Button struct{ Label, URL string }

// Row is one line of a message's table.
type Row struct{ Title, Subtitle, Value string }

// Attachment is a file sent with a message.
type Attachment struct {
	Name    string
	Content []byte
}
