package installcheck

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/certificate"
	"trackwright/internal/clock"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/mail"
)

// CertificateArgs names one certificate. It is also the job that mails it to the customer.
type CertificateArgs struct {
	DealerID uuid.UUID `json:"dealerId"`
	CheckID  uuid.UUID `json:"checkId"`
	// TimeZone is nil or empty for the dealer's.
	TimeZone *string `json:"timeZone"`
}

// Kind implements river.JobArgs.
func (CertificateArgs) Kind() string { return "mail_certificate" }

// certificateSource is what the database holds for one certificate.
type certificateSource struct {
	check  api.InstallCheck
	photos []dbgen.InstallPhoto
	zone   *time.Location
}

// RenderCertificate returns a passed check's PDF.
func (s *Service) RenderCertificate(ctx context.Context, args CertificateArgs) ([]byte, error) {
	source, err := s.loadSource(ctx, args)
	if err != nil {
		return nil, err
	}
	return s.renderSource(ctx, source)
}

// QueueCertificateMail has the certificate mailed, and returns the customer's address.
func (s *Service) QueueCertificateMail(ctx context.Context, actor identity.Actor, args CertificateArgs) (string, error) {
	source, err := s.loadSource(ctx, args)
	if err != nil {
		return "", err
	}
	return database.QueryAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (string, error) {
		recipient, err := tx.GetCustomer(ctx, source.check.Facts.CustomerID)
		if err != nil {
			return "", apperror.MapNoRows(err, "customer")
		}
		if err := tx.EnqueueJob(ctx, args, nil); err != nil {
			return "", err
		}
		return recipient.Email, recordActivity(ctx, tx, actor, api.ActivityActionCertificateEmailed, source.check)
	})
}

// MailCertificate works a CertificateArgs job.
func (s *Service) MailCertificate(ctx context.Context, job *river.Job[CertificateArgs]) error {
	source, err := s.loadSource(ctx, job.Args)
	if err != nil {
		return err
	}
	facts := source.check.Facts
	recipient, err := database.ReadAsDealer(ctx, s.DB, job.Args.DealerID, func(tx *database.Tx) (dbgen.Customer, error) {
		return tx.GetCustomer(ctx, facts.CustomerID)
	})
	if database.IsNotFound(err) {
		return river.JobCancel(err)
	}
	if err != nil {
		return err
	}
	pdf, err := s.renderSource(ctx, source)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, mail.Message{
		To: recipient.Email, Subject: "Installation certificate for " + facts.Registration, SenderName: facts.DealerName,
		Heading: "Your tracker is fitted and working",
		Paragraphs: []string{
			fmt.Sprintf("Hello %s,", recipient.Name),
			fmt.Sprintf("The tracker in your %s %s (%s) has passed its install check. The certificate is attached.",
				facts.Make, facts.Model, facts.Registration),
		},
		Attachment: &mail.Attachment{Name: fmt.Sprintf("certificate-%s.pdf", facts.Registration), Content: pdf},
	})
}

func (s *Service) loadSource(ctx context.Context, args CertificateArgs) (certificateSource, error) {
	return database.ReadAsDealer(ctx, s.DB, args.DealerID, func(tx *database.Tx) (source certificateSource, err error) {
		if source.check, err = loadCheck(ctx, tx, args.CheckID); err != nil {
			return source, err
		}
		if !source.check.Passed {
			return source, apperror.New(api.ErrorCodeCheckNotPassed, "only a passed check has a certificate")
		}
		dealer, err := tx.GetDealer(ctx, args.DealerID)
		if err != nil {
			return source, err
		}
		if source.zone, err = clock.LoadZone("timeZone", cmp.Or(lo.FromPtr(args.TimeZone), dealer.TimeZone)); err != nil {
			return source, err
		}
		source.photos, err = tx.ListInstallPhotos(ctx, source.check.MappingID)
		return source, err
	})
}

func (s *Service) renderSource(ctx context.Context, source certificateSource) ([]byte, error) {
	if err := s.RenderLimiter.Acquire(ctx); err != nil {
		return nil, err
	}
	defer s.RenderLimiter.Release()

	photos, err := lo.MapErr(source.photos, func(row dbgen.InstallPhoto, _ int) (certificate.Photo, error) {
		content, err := s.Files.ReadFile(ctx, row.FileKey)
		return certificate.Photo{Kind: row.Kind, Content: content}, err
	})
	if err != nil {
		return nil, err
	}
	var pdf bytes.Buffer
	err = certificate.Render(&pdf, source.check, photos, source.zone)
	return pdf.Bytes(), err
}
