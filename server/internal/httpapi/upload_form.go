package httpapi

import (
	"errors"
	"io/fs"
	"mime/multipart"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/apperror"
	"trackwright/internal/field"
	"trackwright/internal/filestore"
)

// maxFormMemoryBytes is the size above which an uploaded file waits in a temporary file.
const maxFormMemoryBytes = 512 << 10

// uploadForm reads the fields of a multipart request, and keeps the first error.
type uploadForm struct {
	field.Parser
	form *multipart.Form
	file multipart.File
}

func readUploadForm(reader *multipart.Reader) (*uploadForm, error) {
	form, err := reader.ReadForm(maxFormMemoryBytes)
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return nil, err
	}
	if err != nil {
		return nil, describeBodyError(err, "multipart/form-data")
	}
	return &uploadForm{form: form}, nil
}

// Close removes the form's temporary files.
func (f *uploadForm) Close() error {
	if f.file != nil {
		f.file.Close()
	}
	return f.form.RemoveAll()
}

func (f *uploadForm) getText(name string) string { return lo.FirstOrEmpty(f.form.Value[name]) }

func (f *uploadForm) parseID(name string) uuid.UUID {
	id, err := uuid.Parse(f.getText(name))
	f.Require(err == nil, name, "must be a UUID")
	return id
}

func (f *uploadForm) parseOptionalID(name string) *uuid.UUID {
	if f.getText(name) == "" {
		return nil
	}
	return new(f.parseID(name))
}

func (f *uploadForm) parseOptionalDate(name string) *time.Time {
	if f.getText(name) == "" {
		return nil
	}
	date, err := time.Parse(time.DateOnly, f.getText(name))
	f.Require(err == nil, name, "must be a date such as 2027-03-31")
	return &date
}

// inspectFile returns the first field's error, or else the checked file.
func (f *uploadForm) inspectFile(allowedMimes ...string) (_ filestore.Upload, err error) {
	if f.Err() != nil {
		return filestore.Upload{}, f.Err()
	}
	headers := f.form.File["file"]
	if len(headers) != 1 {
		return filestore.Upload{}, apperror.Invalid("file", "must be one part with a filename")
	}
	if f.file, err = headers[0].Open(); err != nil {
		return filestore.Upload{}, err
	}
	return filestore.InspectUpload(f.file, headers[0].Size, allowedMimes...)
}
