package certificate

import (
	"bytes"

	"codeberg.org/go-pdf/fpdf"
	"github.com/samber/lo"

	"trackwright/internal/api"
)

const (
	photoFrameWidth    = (contentWidth - 2*cardGap) / 3
	captionHeight      = 17.0
	photoSectionHeight = headingHeight + photoFrameWidth*3/4 + captionHeight
)

// photoKinds is in print order.
var photoKinds = []struct {
	kind    api.PhotoKind
	caption string
}{
	{api.PhotoKindDevice, "Device"},
	{api.PhotoKindWiring, "Wiring"},
	{api.PhotoKindNumberPlate, "Number plate"},
}

type thumbnail struct {
	caption string
	jpeg    []byte
}

// createThumbnails omits a photo that cannot be decoded, since an upload checks only the header.
func createThumbnails(photos []Photo) []thumbnail {
	var thumbnails []thumbnail
	for _, entry := range photoKinds {
		photo, exists := lo.Find(photos, func(photo Photo) bool { return photo.Kind == entry.kind })
		if !exists {
			continue
		}
		if content, err := createThumbnail(photo.Content); err == nil {
			thumbnails = append(thumbnails, thumbnail{caption: entry.caption, jpeg: content})
		}
	}
	return thumbnails
}

// drawPhotos draws one row of frames from top, which shrink to end above the footer.
func drawPhotos(page *canvas, thumbnails []thumbnail, top float64) {
	if len(thumbnails) == 0 {
		return
	}
	page.drawParagraph(page.fitLine("Install photos", styleHeading, contentWidth), pageMargin, top)
	frameHeight := min(photoSectionHeight, contentBottom-top) - headingHeight - captionHeight
	frame := rectangle{pageMargin, top + headingHeight, photoFrameWidth, frameHeight}
	for _, photo := range thumbnails {
		drawPhoto(page, photo, frame)
		page.drawText(photo.caption, styleLabel, rectangle{frame.x, frame.bottom(), frame.width, captionHeight})
		frame.x += photoFrameWidth + cardGap
	}
}

// drawPhoto centres the whole photo in frame, since cropping could remove what it documents.
func drawPhoto(page *canvas, photo thumbnail, frame rectangle) {
	options := fpdf.ImageOptions{ImageType: "JPEG"}
	info := page.pdf.RegisterImageOptionsReader(photo.caption, options, bytes.NewReader(photo.jpeg))
	if page.pdf.Err() {
		return
	}
	scale := min(frame.width/info.Width(), frame.height/info.Height())
	width, height := scale*info.Width(), scale*info.Height()

	page.fillRectangle(frame, cardRadius, colorBackground)
	page.pdf.ClipRoundedRect(frame.x, frame.y, frame.width, frame.height, cardRadius, false)
	page.pdf.ImageOptions(photo.caption, frame.x+(frame.width-width)/2, frame.centerY()-height/2, width, height,
		false, options, 0, "")
	page.pdf.ClipEnd()
}
