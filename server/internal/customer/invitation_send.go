package customer

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/mail"
	"trackwright/internal/secret"
)

const (
	invitationLifetime = 7 * 24 * time.Hour
	// firstSendTimeout is short, because an installer is waiting for the answer.
	firstSendTimeout = 4 * time.Second
	retrySendTimeout = 30 * time.Second
	firstRetryDelay  = 10 * time.Second
)

// InvitationArgs is the job that sends an invitation if the first attempt did not.
type InvitationArgs struct {
	DealerID   uuid.UUID `json:"dealerId"`
	CustomerID uuid.UUID `json:"customerId"`
	// Sequence is the customer's InviteSequence when the job was queued.
	Sequence int `json:"sequence"`
}

// Kind implements river.JobArgs.
func (InvitationArgs) Kind() string { return "mail_invitation" }

// InsertOpts spreads the retries over about half a day.
func (InvitationArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 12} }

// ResendInvitation mails a new link, which also lets a customer replace a forgotten password.
func (s *Service) ResendInvitation(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Customer, error) {
	_, err := s.changeCustomer(ctx, actor.DealerID, id, func(tx *database.Tx, row dbgen.Customer) error {
		if !row.Active {
			return errInactive
		}
		if err := queueInvitation(ctx, tx, row); err != nil {
			return err
		}
		return recordActivity(ctx, tx, actor, api.ActivityActionCustomerInvited, row)
	})
	if err != nil {
		return api.Customer{}, err
	}
	return s.attemptInvitation(ctx, actor, id)
}

// RetryInvitation works an InvitationArgs job, unless a later request to invite has superseded it.
func (s *Service) RetryInvitation(ctx context.Context, job *river.Job[InvitationArgs]) error {
	row, err := database.QueryAsDealer(ctx, s.DB, job.Args.DealerID, func(tx *database.Tx) (dbgen.Customer, error) {
		return tx.GetCustomer(ctx, job.Args.CustomerID)
	})
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil || row.InviteSequence != job.Args.Sequence {
		return err
	}
	return s.sendDueInvitation(ctx, row.DealerID, row.ID, retrySendTimeout)
}

// queueInvitation enqueues the job in the change's transaction, so that a crash cannot lose it.
func queueInvitation(ctx context.Context, tx *database.Tx, row dbgen.Customer) error {
	sequence, err := tx.MarkInvitePending(ctx, row.ID)
	if err != nil {
		return err
	}
	return tx.EnqueueJob(ctx, InvitationArgs{DealerID: row.DealerID, CustomerID: row.ID, Sequence: sequence},
		&river.InsertOpts{ScheduledAt: time.Now().Add(firstRetryDelay)})
}

// attemptInvitation makes the first attempt, and returns the customer with its outcome in InviteState.
func (s *Service) attemptInvitation(ctx context.Context, actor identity.Actor, id uuid.UUID) (api.Customer, error) {
	// A client that disconnects must not leave a sent mail unrecorded, or the retry would repeat it.
	ctx = context.WithoutCancel(ctx)
	if err := s.sendDueInvitation(ctx, actor.DealerID, id, firstSendTimeout); err != nil {
		s.Logger.Warn("invitation will be retried", "customer_id", id, "error", err)
	}
	return s.Get(ctx, actor, id)
}

func (s *Service) sendDueInvitation(ctx context.Context, dealerID, id uuid.UUID, timeout time.Duration) error {
	expiresAt := s.Now().Add(invitationLifetime)
	message, err := database.QueryAsDealer(ctx, s.DB, dealerID, func(tx *database.Tx) (*mail.Message, error) {
		return s.issueInvitation(ctx, tx, id, expiresAt)
	})
	if err != nil || message == nil {
		return err
	}

	sendCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	sendErr := s.Mailer.Send(sendCtx, *message)

	_, err = s.changeCustomer(ctx, dealerID, id, func(tx *database.Tx, row dbgen.Customer) error {
		if row.Email != message.To || !isInvitationDue(row) {
			return nil
		}
		if sendErr != nil {
			return setInviteState(ctx, tx, row.ID, api.InviteStateFailed)
		}
		if err := setInviteState(ctx, tx, row.ID, api.InviteStateSent); err != nil {
			return err
		}
		return tx.ExpireEarlierInvitations(ctx, dbgen.ExpireEarlierInvitationsParams{CustomerID: row.ID, ExpiresAt: expiresAt})
	})
	return errors.Join(sendErr, err)
}

// issueInvitation stores a new link and returns its mail, or nil if no invitation is due.
func (s *Service) issueInvitation(ctx context.Context, tx *database.Tx, id uuid.UUID, expiresAt time.Time) (*mail.Message, error) {
	row, err := tx.LockCustomer(ctx, id)
	if database.IsNotFound(err) {
		return nil, nil
	}
	if err != nil || !isInvitationDue(row) {
		return nil, err
	}
	dealer, err := tx.GetDealer(ctx, row.DealerID)
	if err != nil {
		return nil, err
	}
	token := rand.Text()
	err = tx.InsertInvitation(ctx, dbgen.InsertInvitationParams{TokenHash: secret.HashToken(token), CustomerID: id, ExpiresAt: expiresAt})
	return &mail.Message{
		To: row.Email, Subject: fmt.Sprintf("%s has set up your fleet account", dealer.Name), SenderName: dealer.Name,
		Heading: "Your fleet account is ready",
		Paragraphs: []string{
			fmt.Sprintf("Hello %s,", row.Name),
			fmt.Sprintf("%s has opened a vehicle tracking account for you. Choose a password, "+
				"then sign in to your fleet app with this e-mail address to see your vehicles.", dealer.Name),
		},
		Button:   &mail.Button{Label: "Set your password", URL: s.PublicURL.JoinPath("invitations", token).String()},
		Footnote: "The link works once, for the next 7 days. If you were not expecting it, you can ignore this e-mail.",
	}, err
}

func isInvitationDue(row dbgen.Customer) bool {
	return row.Active && (row.InviteState == api.InviteStatePending || row.InviteState == api.InviteStateFailed)
}

func setInviteState(ctx context.Context, tx *database.Tx, id uuid.UUID, state api.InviteState) error {
	return tx.SetInviteState(ctx, dbgen.SetInviteStateParams{ID: id, InviteState: state})
}
