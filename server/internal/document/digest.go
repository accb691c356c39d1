package document

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/mail"
)

// maxDigestRows keeps a large fleet's digest within what mail servers accept.
const maxDigestRows = 1000

var kindLabels = map[api.DocumentKind]string{
	api.DocumentKindRegistration: "Registration",
	api.DocumentKindInsurance:    "Insurance",
	api.DocumentKindPermit:       "Permit",
	api.DocumentKindFitness:      "Fitness",
	api.DocumentKindPollution:    "Pollution",
	api.DocumentKindOther:        "Other document",
}

// SweepArgs is the periodic job that finds documents that have reached 30 days or 1 day.
type SweepArgs struct{}

// Kind implements river.JobArgs.
func (SweepArgs) Kind() string { return "sweep_renewals" }

// DigestArgs is the job that mails one day's digest to one admin.
type DigestArgs struct {
	DealerID    uuid.UUID `json:"dealerId"`
	InstallerID uuid.UUID `json:"installerId"`
	Date        time.Time `json:"date"`
}

// Kind implements river.JobArgs.
func (DigestArgs) Kind() string { return "mail_renewal_digest" }

// SweepRenewals works a SweepArgs job. However often it runs, a dealer gets one digest a day, and a
// threshold that passed while the server was down goes into the next one.
func (s *Service) SweepRenewals(ctx context.Context, _ *river.Job[SweepArgs]) error {
	dealers, err := s.DB.SystemQueries().ListDealers(ctx)
	for _, dealer := range dealers {
		err = errors.Join(err, s.DB.WithDealerTx(ctx, dealer.ID, func(tx *database.Tx) error {
			return s.queueDigests(ctx, tx, dealer)
		}))
	}
	return err
}

func (s *Service) queueDigests(ctx context.Context, tx *database.Tx, dealer dbgen.Dealer) error {
	today, err := s.Now.GetDate(dealer.TimeZone)
	if err != nil {
		return err
	}
	noticeCount, err := tx.InsertRenewalNotices(ctx, dbgen.InsertRenewalNoticesParams{Today: today, NoticeDays: noticeDays})
	if err != nil || noticeCount == 0 {
		return err
	}
	adminIDs, err := tx.ListActiveAdminIDs(ctx)
	if err != nil {
		return err
	}
	for _, adminID := range adminIDs {
		if err := tx.EnqueueJob(ctx, DigestArgs{DealerID: dealer.ID, InstallerID: adminID, Date: today}, nil); err != nil {
			return err
		}
	}
	return nil
}

// MailDigest works a DigestArgs job.
func (s *Service) MailDigest(ctx context.Context, job *river.Job[DigestArgs]) error {
	var admin dbgen.Installer
	renewals, err := database.ReadAsDealer(ctx, s.DB, job.Args.DealerID, func(tx *database.Tx) (_ []dbgen.Renewal, err error) {
		if admin, err = tx.GetInstaller(ctx, job.Args.InstallerID); err != nil {
			return nil, err
		}
		return tx.ListDigestRenewals(ctx, job.Args.Date)
	})
	if err != nil || !admin.Active || admin.Role != api.RoleAdmin || len(renewals) == 0 {
		return err
	}
	return s.Mailer.Send(ctx, buildDigest(admin.Email, renewals))
}

func buildDigest(recipient string, renewals []dbgen.Renewal) mail.Message {
	message := mail.Message{
		To: recipient, Subject: fmt.Sprintf("%d documents are due for renewal", len(renewals)), SenderName: "Trackwright",
		Heading:    "Renewals due",
		Paragraphs: []string{"These documents expire within 30 days, on the dates shown."},
		Footnote:   "Open “Renewals due” in the app for everything that is due.",
		Rows: lo.Map(lo.Slice(renewals, 0, maxDigestRows), func(renewal dbgen.Renewal, _ int) mail.Row {
			return mail.Row{
				Title:    renewal.Registration,
				Subtitle: kindLabels[renewal.Kind] + " · " + renewal.CustomerName,
				Value:    renewal.ExpiresOn.Format("2 Jan 2006"),
			}
		}),
	}
	if len(renewals) == 1 {
		message.Subject = "1 document is due for renewal"
	}
	if len(renewals) > maxDigestRows {
		message.Footnote = fmt.Sprintf("These are the soonest %d. %s", maxDigestRows, message.Footnote)
	}
	return message
}
