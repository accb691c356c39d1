package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/field"
	"trackwright/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

// CodeMailArgs is the job that generates a code and mails it. As a job, it keeps the code out of
// the queue and makes a request for a known address as quick as one for an unknown address.
type CodeMailArgs struct {
	DealerID    uuid.UUID `json:"dealerId"`
	InstallerID uuid.UUID `json:"installerId"`
}

// Kind implements river.JobArgs.
func (CodeMailArgs) Kind() string { return "mail_sign_in_code" }

// InsertOpts stops the retries after about two minutes, when nobody is waiting for the code.
func (CodeMailArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 4} }

// RequestCode has a one-time code mailed, if the address is an active installer's.
func (s *Service) RequestCode(ctx context.Context, email string, client netip.Addr) error {
	email = field.NormalizeEmail(email)
	if err := s.countAttempt(ctx, codeRequestLimit, email, client); err != nil {
		return err
	}
	installer, err := s.findActiveInstaller(ctx, email)
	if err != nil || installer == nil {
		return err
	}
	return s.DB.WithDealerTx(ctx, installer.DealerID, func(tx *database.Tx) error {
		return tx.EnqueueJob(ctx, CodeMailArgs{DealerID: installer.DealerID, InstallerID: installer.ID}, nil)
	})
}

// MailCode works a CodeMailArgs job. The new code replaces any earlier one.
func (s *Service) MailCode(ctx context.Context, job *river.Job[CodeMailArgs]) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code, installerID := fmt.Sprintf("%06d", number), job.Args.InstallerID
	installer, err := database.QueryAsDealer(ctx, s.DB, job.Args.DealerID, func(tx *database.Tx) (dbgen.Installer, error) {
		err := tx.UpsertSignInCode(ctx, dbgen.UpsertSignInCodeParams{
			InstallerID: installerID, CodeHash: s.hashCode(installerID, code), ExpiresAt: s.Now().Add(codeLifetime),
		})
		if err != nil {
			return dbgen.Installer{}, err
		}
		return tx.GetInstaller(ctx, installerID)
	})
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, mail.Message{
		To: installer.Email, Subject: "Your Trackwright sign-in code", SenderName: "Trackwright",
		Heading:    "Your sign-in code",
		Paragraphs: []string{"Type this code in the app. It works once, for the next 10 minutes."},
		Code:       code,
		Footnote:   "If you did not ask for a code, you can ignore this e-mail.",
	})
}

// VerifyCode starts a session for an installer's e-mail and one-time code.
func (s *Service) VerifyCode(ctx context.Context, credentials api.CodeCredentials, client netip.Addr) (api.Session, error) {
	email := field.NormalizeEmail(credentials.Email)
	if err := s.countAttempt(ctx, codeVerifyLimit, email, client); err != nil {
		return api.Session{}, err
	}
	installer, err := s.findActiveInstaller(ctx, email)
	if err != nil {
		return api.Session{}, err
	}
	if installer == nil {
		return api.Session{}, errInvalidCredentials
	}

	// A wrong code must still commit, so that its attempt counts.
	var isAccepted bool
	session, err := database.QueryAsDealer(ctx, s.DB, installer.DealerID, func(tx *database.Tx) (api.Session, error) {
		if isAccepted, err = s.consumeCode(ctx, tx, installer.ID, credentials.Code); err != nil || !isAccepted {
			return api.Session{}, err
		}
		return s.startSession(ctx, tx, installer.ID, new(s.Now()))
	})
	if err == nil && !isAccepted {
		return api.Session{}, errInvalidCredentials
	}
	return session, err
}

func (s *Service) consumeCode(ctx context.Context, tx *database.Tx, installerID uuid.UUID, code string) (bool, error) {
	storedHash, err := tx.CountSignInCodeAttempt(ctx, dbgen.CountSignInCodeAttemptParams{
		InstallerID: installerID, Now: s.Now(), MaxAttempts: maxCodeAttempts,
	})
	if database.IsNotFound(err) {
		return false, nil
	}
	if err != nil || !hmac.Equal(storedHash, s.hashCode(installerID, code)) {
		return false, err
	}
	return true, tx.DeleteSignInCode(ctx, installerID)
}

// hashCode is keyed, because a plain hash of six digits is trivial to brute-force.
func (s *Service) hashCode(installerID uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, s.JWTSecret)
	fmt.Fprintf(mac, "sign-in code %s %s", installerID, code)
	return mac.Sum(nil)
}
