package certificate

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"

	"codeberg.org/go-pdf/fpdf"
	"github.com/disintegration/imaging"

	"trackwright/internal/api"
)

const (
	// maxPhotoPixels is just over the upload limit. Decoding a photo of this size takes about 300 MB.
	maxPhotoPixels = 8192 * 6144
	// thumbnailSize, in pixels, gives over 300 dpi in a photo frame.
	thumbnailSize    = 800
	thumbnailQuality = 82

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

// createThumbnails returns a thumbnail of the first decodable photo of each kind.
func createThumbnails(photos []Photo) []thumbnail {
	var thumbnails []thumbnail
	for _, entry := range photoKinds {
		for _, photo := range photos {
			if photo.Kind != entry.kind {
				continue
			}
			if content, err := downscalePhoto(photo.Content); err == nil {
				thumbnails = append(thumbnails, thumbnail{caption: entry.caption, jpeg: content})
				break
			}
		}
	}
	return thumbnails
}

// downscalePhoto returns content as an upright JPEG without metadata, within thumbnailSize.
func downscalePhoto(content []byte) ([]byte, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	if format != "jpeg" && format != "png" {
		return nil, fmt.Errorf("photo format %s is not JPEG or PNG", format)
	}
	if config.Width*config.Height > maxPhotoPixels {
		return nil, fmt.Errorf("photo of %d × %d exceeds %d pixels", config.Width, config.Height, maxPhotoPixels)
	}

	original, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, err
	}
	scaled := imaging.Fit(original, thumbnailSize, thumbnailSize, imaging.Box)
	if !scaled.Opaque() {
		background := imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White)
		scaled = imaging.Overlay(background, scaled, image.Point{}, 1)
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, scaled, &jpeg.Options{Quality: thumbnailQuality}); err != nil {
		return nil, err
	}
	return encoded.Bytes(), nil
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
