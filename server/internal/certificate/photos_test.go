package certificate

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"

	"trackwright/internal/api"
)

func countImages(document []byte) int {
	return bytes.Count(document, []byte("/Subtype /Image"))
}

func TestRenderEmbedsOnePhotoOfEachKind(t *testing.T) {
	document := renderPDF(t, newCheck(), []Photo{
		{api.PhotoKindNumberPlate, newJPEG(t, 40, 30)},
		{api.PhotoKindWiring, newJPEG(t, 41, 30)},
		{api.PhotoKindDevice, newJPEG(t, 42, 30)},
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
