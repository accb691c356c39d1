package seed

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"sync"

	"github.com/samber/lo"
)

// GetDocumentImage returns a PNG that looks like a printed form.
var GetDocumentImage = sync.OnceValue(func() []byte {
	sheet := image.NewRGBA(image.Rect(0, 0, 600, 800))
	fill := func(area image.Rectangle, shade color.RGBA) {
		draw.Draw(sheet, area, image.NewUniform(shade), image.Point{}, draw.Src)
	}
	fill(sheet.Bounds(), color.RGBA{250, 249, 245, 255})
	fill(image.Rect(60, 70, 360, 120), color.RGBA{51, 78, 130, 255})
	for index, width := range []int{480, 420, 460, 300, 440, 380, 220} {
		top := 190 + index*76
		fill(image.Rect(60, top, 60+width, top+24), color.RGBA{190, 198, 210, 255})
	}
	var encoded bytes.Buffer
	lo.Must0(png.Encode(&encoded, sheet))
	return encoded.Bytes()
})
