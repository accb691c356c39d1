package filestore_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/filestore"
)

func TestImageOverThePixelLimitIsRefusedFromItsHeader(t *testing.T) {
	const startOfFrameMarker, dimensionsOffset, sideLength = "\xff\xc0", 5, 60_000
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	content := encoded.Bytes()
	dimensions := content[bytes.Index(content, []byte(startOfFrameMarker))+dimensionsOffset:]
	binary.BigEndian.PutUint16(dimensions, sideLength)
	binary.BigEndian.PutUint16(dimensions[2:], sideLength)

	_, err := filestore.InspectUpload(bytes.NewReader(content), int64(len(content)), filestore.MimeJPEG)

	assert.True(t, apperror.HasCode(err, api.ErrorCodeTooLarge), err)
}
