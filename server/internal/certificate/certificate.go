// Package certificate renders the one-page PDF certificate of a passed install check.
package certificate

import (
	"errors"
	"fmt"
	"io"
	"time"

	"trackwright/internal/api"
)

// ErrCheckNotPassed is returned by Render for a check that did not pass.
var ErrCheckNotPassed = errors.New("certificate requires a passed install check")

// Photo is an install photo in JPEG or PNG format.
type Photo struct {
	Kind    api.PhotoKind
	Content []byte
}

// Render writes the A4 certificate of check to output, with its times in location. It is safe for
// concurrent use, but each call holds one decoded photo at a time, so the caller must limit them.
func Render(output io.Writer, check api.InstallCheck, photos []Photo, location *time.Location) error {
	if !check.Passed {
		return ErrCheckNotPassed
	}
	fonts, err := loadFonts()
	if err != nil {
		return fmt.Errorf("load certificate fonts: %w", err)
	}
	thumbnails := createThumbnails(photos)

	page := newCanvas(fonts)
	page.pdf.SetTitle("Installation certificate "+check.Facts.Registration, false)
	page.pdf.SetCreator("Trackwright", false)
	page.pdf.SetCreationDate(check.CheckedAt.UTC())

	// Each section starts below the previous one. The table and the photos share the remaining height.
	criteriaLimit := contentBottom
	if len(thumbnails) > 0 {
		criteriaLimit -= sectionGap + photoSectionHeight
	}
	bottom := drawHeader(page, check, location)
	bottom = drawFacts(page, check, location, bottom+sectionGap)
	bottom = drawCriteria(page, buildCriterionRows(check.Criteria, location), bottom+sectionGap, criteriaLimit)
	drawPhotos(page, thumbnails, bottom+sectionGap)
	drawFooter(page, check)

	if err := page.pdf.Output(output); err != nil {
		return fmt.Errorf("write certificate %s: %w", check.ID, err)
	}
	return nil
}
