package certificate

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"runtime"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

const (
	// thumbnailSize, in pixels, gives over 300 dpi in a photo frame.
	thumbnailSize    = 800
	thumbnailQuality = 82
)

// transformByOrientation makes an image upright, for each EXIF orientation that is not.
var transformByOrientation = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV, 5: imaging.Transpose,
	6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

// createThumbnail returns a photo as an upright JPEG without metadata, within thumbnailSize.
func createThumbnail(content []byte) ([]byte, error) {
	// The collector would otherwise let the heap grow by several full-size images before it frees one.
	defer runtime.GC()

	original, err := imaging.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	scaled := imaging.Fit(original, thumbnailSize, thumbnailSize, imaging.Box)
	// imaging.AutoOrientation would rotate before scaling, into a copy of 4 bytes per original pixel.
	if transform, exists := transformByOrientation[readOrientation(content)]; exists {
		scaled = transform(scaled)
	}
	if !scaled.Opaque() {
		background := imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White)
		scaled = imaging.Overlay(background, scaled, image.Point{}, 1)
	}
	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, scaled, &jpeg.Options{Quality: thumbnailQuality})
	return encoded.Bytes(), err
}

// readOrientation returns 0 unless content is a JPEG with a readable EXIF orientation.
func readOrientation(content []byte) uint16 {
	var tags imagemeta.Tags
	// An error leaves the tags that were read before it.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R: bytes.NewReader(content), ImageFormat: imagemeta.JPEG, Sources: imagemeta.EXIF,
		HandleTag: func(tag imagemeta.TagInfo) error { tags.Add(tag); return nil },
	})
	orientation, _ := tags.EXIF()["Orientation"].Value.(uint16)
	return orientation
}
