package certificate

import "codeberg.org/go-pdf/fpdf"

type rectangle struct{ x, y, width, height float64 }

func (r rectangle) right() float64   { return r.x + r.width }
func (r rectangle) bottom() float64  { return r.y + r.height }
func (r rectangle) centerY() float64 { return r.y + r.height/2 }

// canvas is the page of one render. fpdf records the first drawing error and returns it from Output.
type canvas struct {
	*typesetter
	pdf        *fpdf.Fpdf
	glyphPaths map[glyphKey]string
	// hasOmissions is true once an omissionMark has been drawn.
	hasOmissions bool
}

func newCanvas(fonts fontSet) *canvas {
	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, fpdf.PageSizeA4, "")
	pdf.SetLang("en")
	pdf.SetAutoPageBreak(false, 0)
	pdf.AddPage()
	pdf.SetLineCapStyle("round")
	pdf.SetLineJoinStyle("round")
	return &canvas{typesetter: newTypesetter(fonts), pdf: pdf, glyphPaths: map[glyphKey]string{}}
}

func (c *canvas) setFill(color rgb) {
	c.pdf.SetFillColor(color.red, color.green, color.blue)
}

func (c *canvas) setStroke(color rgb, width float64) {
	c.pdf.SetDrawColor(color.red, color.green, color.blue)
	c.pdf.SetLineWidth(width)
}

func (c *canvas) fillRectangle(area rectangle, radius float64, color rgb) {
	c.setFill(color)
	c.pdf.RoundedRectExt(area.x, area.y, area.width, area.height, radius, radius, radius, radius, "F")
}

func (c *canvas) strokeRectangle(area rectangle, radius float64, color rgb) {
	c.setStroke(color, borderWidth)
	c.pdf.RoundedRectExt(area.x, area.y, area.width, area.height, radius, radius, radius, radius, "D")
}

// drawDivider draws a horizontal line between the page margins.
func (c *canvas) drawDivider(y float64) {
	c.setStroke(colorBorder, borderWidth)
	c.pdf.Line(pageMargin, y, contentRight, y)
}

// drawTick draws a tick of the given width, centred on x and y.
func (c *canvas) drawTick(x, y, width float64, color rgb) {
	c.setStroke(color, width/4)
	c.pdf.MoveTo(x-width/2, y)
	c.pdf.LineTo(x-width/6, y+width/3)
	c.pdf.LineTo(x+width/2, y-width/3)
	c.pdf.DrawPath("D")
}

// drawLogo draws the pin-and-tick mark on a square tile whose top left corner is x, y.
func (c *canvas) drawLogo(x, y, size float64, tileColor, markColor rgb) {
	c.fillRectangle(rectangle{x, y, size, size}, size/4, tileColor)

	radius := size * 0.24
	centerX, centerY := x+size/2, y+size*0.44
	tipY := centerY + 1.5*radius
	c.setStroke(markColor, radius/4.5)
	c.pdf.MoveTo(centerX+radius, centerY)
	c.pdf.ArcTo(centerX, centerY, radius, radius, 0, 0, 180)
	c.pdf.CurveBezierCubicTo(centerX-radius, centerY+0.65*radius, centerX-0.3*radius, tipY-0.25*radius, centerX, tipY)
	c.pdf.CurveBezierCubicTo(centerX+0.3*radius, tipY-0.25*radius, centerX+radius, centerY+0.65*radius, centerX+radius, centerY)
	c.pdf.ClosePath()
	c.pdf.DrawPath("D")
	c.drawTick(centerX, centerY+0.05*radius, 0.85*radius, markColor)
}
