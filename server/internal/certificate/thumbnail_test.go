package certificate

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"runtime"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func decodeThumbnail(t *testing.T, content []byte) image.Image {
	t.Helper()
	encoded, err := createThumbnail(content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	return decoded
}

func TestThumbnailKeepsAspectRatio(t *testing.T) {
	assert.Equal(t, image.Pt(800, 200), decodeThumbnail(t, newJPEG(t, 1600, 400)).Bounds().Size())
}

func TestThumbnailAppliesEachEXIFOrientation(t *testing.T) {
	const compressionTolerance = 32
	for orientation := byte(1); orientation <= 8; orientation++ {
		content := addOrientation(newJPEG(t, 40, 30), orientation)
		expected, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
		require.NoError(t, err)

		actual := decodeThumbnail(t, content)

		assert.InDeltaSlice(t, imaging.Clone(expected).Pix, imaging.Clone(actual).Pix, compressionTolerance, "orientation %d", orientation)
	}
}

func TestThumbnailFillsTransparencyWithWhite(t *testing.T) {
	var transparent bytes.Buffer
	require.NoError(t, png.Encode(&transparent, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	decoded := decodeThumbnail(t, transparent.Bytes())

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decoded.At(4, 4)))
}

func TestThumbnailOfARotatedPhotoAllocatesNoFullSizeCopy(t *testing.T) {
	const width, height, copyBytesPerPixel = 4000, 800, 4
	content := addOrientation(newJPEG(t, width, height), rotatedOrientation)
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	_, err := createThumbnail(content)
	runtime.ReadMemStats(&after)

	require.NoError(t, err)
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(width*height*copyBytesPerPixel))
}
