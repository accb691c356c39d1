package filestore

import (
	"bytes"
	"image"
	_ "image/jpeg" // Registers the format for image.DecodeConfig.
	_ "image/png"  // Registers the format for image.DecodeConfig.
	"io"
	"net/http"
	"slices"
	"strings"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
)

// The types of file that can be uploaded.
const (
	MimeJPEG = "image/jpeg"
	MimePNG  = "image/png"
	MimePDF  = "application/pdf"
)

const (
	maxFileBytes   = 10 << 20
	maxImagePixels = 50_000_000
	signatureBytes = 512
)

// Upload is a file whose size and type have been checked.
type Upload struct {
	Mime    string
	Size    int64
	content io.ReaderAt
}

// InspectUpload takes a file's type from its content, and refuses one that is too large or not of
// an allowed type.
func InspectUpload(content io.ReaderAt, size int64, allowedMimes ...string) (Upload, error) {
	if size > maxFileBytes {
		return Upload{}, refuseFile(api.ErrorCodeTooLarge, "file has %d bytes and the limit is 10 MB", size)
	}
	signature, err := io.ReadAll(io.NewSectionReader(content, 0, signatureBytes))
	if err != nil {
		return Upload{}, err
	}
	// Web portals often put a byte-order mark or blank lines before a PDF's header, and readers accept it.
	signature = bytes.TrimLeft(signature, "\ufeff \t\r\n")
	upload := Upload{Mime: http.DetectContentType(signature), Size: size, content: content}
	if !slices.Contains(allowedMimes, upload.Mime) {
		return Upload{}, refuseFile(api.ErrorCodeUnsupportedFileType,
			"file must be one of %s", strings.Join(allowedMimes, ", "))
	}
	if upload.Mime == MimePDF {
		return upload, nil
	}

	header, _, err := image.DecodeConfig(io.NewSectionReader(content, 0, size))
	if err != nil {
		return Upload{}, refuseFile(api.ErrorCodeUnsupportedFileType, "file is a damaged %s", upload.Mime)
	}
	if header.Width*header.Height > maxImagePixels {
		return Upload{}, refuseFile(api.ErrorCodeTooLarge,
			"file has %d x %d pixels and the limit is 50 megapixels", header.Width, header.Height)
	}
	return upload, nil
}

func refuseFile(code api.ErrorCode, format string, args ...any) error {
	return apperror.New(code, format, args...).WithField("file")
}
