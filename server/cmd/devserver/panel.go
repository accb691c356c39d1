package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"html/template"
	"image/png"
	"net/http"
	"os"
	"slices"
	"strconv"

	"github.com/boombuler/barcode"
	"github.com/boombuler/barcode/qr"

	"trackwright/internal/api"
	"trackwright/internal/devkit/mailbox"
	"trackwright/internal/devkit/seed"
	"trackwright/internal/devkit/simulator"
)

const labelPixels = 150

//go:embed templates/panel.html
var panelSource string

var panelTemplate = template.Must(template.New("panel").Parse(panelSource))

// panel is the loopback page that shows the inbox and controls the simulated trackers.
type panel struct {
	inbox   *mailbox.Mailbox
	fleet   *simulator.Fleet
	seeder  seed.Seeder
	dealers []seed.Dealer
}

// loadSeedFile simulates the file's trackers, and creates its dealers if the database has none.
func (p *panel) loadSeedFile(ctx context.Context, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, &p.dealers); err != nil {
		return err
	}
	existing, err := p.seeder.DB.SystemQueries().ListDealers(ctx)
	for _, dealer := range p.dealers {
		if err == nil && len(existing) == 0 {
			_, err = p.seeder.CreateDealer(ctx, dealer)
		}
		p.fleet.AddTrackers(dealer.ListTrackers()...)
	}
	return err
}

func (p *panel) serve(ctx context.Context, port int) error {
	mux := http.NewServeMux()
	for pattern, handler := range map[string]func(http.ResponseWriter, *http.Request) error{
		"GET /{$}":                         p.showPage,
		"GET /labels/{serial}":             showLabel,
		"GET /messages":                    p.listMessages,
		"GET /messages/{index}/attachment": p.showAttachment,
		"POST /trackers/{serial}":          p.setControls,
		"POST /dealers":                    p.createDealer,
	} {
		mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
			if err := handler(w, r); err != nil {
				http.Error(w, err.Error(), http.StatusBadRequest)
			}
		})
	}
	server := &http.Server{Addr: fmt.Sprintf("127.0.0.1:%d", port), Handler: http.NewCrossOriginProtection().Handler(mux)}
	context.AfterFunc(ctx, func() { server.Close() })
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

func (p *panel) showPage(w http.ResponseWriter, _ *http.Request) error {
	return panelTemplate.Execute(w, map[string]any{
		"Dealers": p.dealers, "Trackers": p.fleet.ListTrackers(), "Faults": simulator.Faults,
		"Messages": slices.Backward(p.inbox.ListMessages("")),
	})
}

func showLabel(w http.ResponseWriter, r *http.Request) error {
	code, err := qr.Encode("IMEI:"+r.PathValue("serial"), qr.M, qr.Auto)
	if err != nil {
		return err
	}
	if code, err = barcode.Scale(code, labelPixels, labelPixels); err != nil {
		return err
	}
	return png.Encode(w, code)
}

func (p *panel) listMessages(w http.ResponseWriter, r *http.Request) error {
	return json.NewEncoder(w).Encode(p.inbox.ListMessages(r.FormValue("to")))
}

func (p *panel) showAttachment(w http.ResponseWriter, r *http.Request) error {
	messages := p.inbox.ListMessages("")
	index, err := strconv.Atoi(r.PathValue("index"))
	if err != nil || index < 0 || index >= len(messages) {
		return fmt.Errorf("no message has index %q", r.PathValue("index"))
	}
	_, err = w.Write(messages[index].Attachment)
	return err
}

func (p *panel) setControls(w http.ResponseWriter, r *http.Request) error {
	err := p.fleet.SetControls(r.PathValue("serial"), simulator.Controls{
		IsKeyOn:  r.FormValue("isKeyOn") == "true",
		IsPaused: r.FormValue("isPaused") == "true",
		Fault:    api.FindingCode(r.FormValue("fault")),
	})
	if err == nil {
		w.WriteHeader(http.StatusNoContent) // A browser then stays on the page.
	}
	return err
}

// createDealer gives an end-to-end test a dealer of its own.
func (p *panel) createDealer(w http.ResponseWriter, r *http.Request) error {
	var dealer seed.Dealer
	if err := json.NewDecoder(r.Body).Decode(&dealer); err != nil {
		return err
	}
	sessions, err := p.seeder.CreateDealer(r.Context(), dealer)
	if err != nil {
		return err
	}
	p.fleet.AddTrackers(dealer.ListTrackers()...)
	return json.NewEncoder(w).Encode(sessions)
}
