package certificate

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
)

func encodePNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

func decodeThumbnail(t *testing.T, content []byte) image.Image {
	t.Helper()
	encoded, err := downscalePhoto(content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	return decoded
}

func countImages(document []byte) int {
	return bytes.Count(document, []byte("/Subtype /Image"))
}

func TestRenderEmbedsOnePhotoOfEachKind(t *testing.T) {
	document := renderPDF(t, newCheck(), []Photo{
		{api.PhotoKindNumberPlate, newJPEG(t, 40, 30)},
		{api.PhotoKindWiring, newJPEG(t, 41, 30)},
		{api.PhotoKindDevice, newJPEG(t, 42, 30)},
		{api.PhotoKindDevice, newJPEG(t, 43, 30)},
	})

	assert.Equal(t, 3, countImages(document))
}

func TestRenderOmitsUndecodablePhoto(t *testing.T) {
	content := newJPEG(t, 400, 300)

	document := renderPDF(t, newCheck(), []Photo{
		{api.PhotoKindDevice, content[:len(content)/2]},
		{api.PhotoKindWiring, content},
	})

	assert.Equal(t, 1, countImages(document))
}

func TestRenderOmitsPhotoHeadingWithoutPhotos(t *testing.T) {
	assert.NotContains(t, readTexts(t, renderPDF(t, newCheck(), nil)), "Install photos")
}

func TestDownscalePhotoKeepsAspectRatio(t *testing.T) {
	assert.Equal(t, image.Pt(800, 200), decodeThumbnail(t, newJPEG(t, 1600, 400)).Bounds().Size())
}

func TestDownscalePhotoAppliesEXIFOrientation(t *testing.T) {
	assert.Equal(t, image.Pt(30, 40), decodeThumbnail(t, addQuarterTurn(newJPEG(t, 40, 30))).Bounds().Size())
}

func TestDownscalePhotoFillsTransparencyWithWhite(t *testing.T) {
	decoded := decodeThumbnail(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decoded.At(4, 4)))
}

func TestDownscalePhotoRejectsExcessivePixelCount(t *testing.T) {
	// The JPEG frame header holds the height and the width: 30 × 40 becomes 10,000 × 10,000.
	content := bytes.Replace(newJPEG(t, 40, 30), []byte("\x00\x1e\x00\x28"), []byte("\x27\x10\x27\x10"), 1)

	_, err := downscalePhoto(content)

	assert.ErrorContains(t, err, "10000 × 10000 exceeds")
}
