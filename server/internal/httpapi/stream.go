package httpapi

import (
	"context"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/goccy/go-json"
	"github.com/gorilla/websocket"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/identity"
)

const (
	bearerSubprotocol    = "bearer"
	closeSessionEnded    = 4401
	socketWriteTimeout   = 30 * time.Second
	maxClientMessageSize = 512
	// socketWriteBufferSize holds a usual snapshot, which then takes one frame and one system call.
	socketWriteBufferSize = 16 << 10
)

var socketWriteBuffers sync.Pool

func (s *Server) streamTelemetry(w http.ResponseWriter, r *http.Request) error {
	actor, err := s.Auth.Authenticate(r.Context(), getStreamToken(r))
	if err != nil {
		return err
	}
	watched, err := s.Devices.Get(r.Context(), actor, chi.URLParam(r, "serial"))
	if err != nil {
		return err
	}
	if err := s.Streams.acquireSlot(r.Context()); err != nil {
		return err
	}
	socket := s.upgradeConnection(w, r)
	if socket == nil {
		s.Streams.releaseSlot()
		return nil
	}
	// Returning from the handler frees net/http's buffers and its deep stack.
	go func() {
		defer s.Streams.releaseSlot()
		s.serveSocket(s.Streams.ctx, socket, actor, watched)
	}()
	return nil
}

func (s *Server) serveSocket(ctx context.Context, socket *websocket.Conn, actor identity.Actor, watched api.Device) {
	defer func() {
		if cause := recover(); cause != nil {
			s.Logger.Error("stream panicked", "error", cause, "stack", string(debug.Stack()))
		}
	}()
	defer socket.Close()
	s.Metrics.OpenStreams.Inc()
	defer s.Metrics.OpenStreams.Dec()

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		discardMessages(socket)
		cancel()
	}()
	err := s.Live.Stream(ctx, actor, watched, func(snapshot api.LiveSnapshot) error { return writeSnapshot(socket, snapshot) })

	closeCode := websocket.CloseTryAgainLater
	if apperror.HasCode(err, api.ErrorCodeUnauthenticated) {
		closeCode = closeSessionEnded
	} else if ctx.Err() == nil {
		s.Logger.Warn("stream failed", "error", err)
	}
	// This fails whenever it was the client that closed.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
}

// getStreamToken also reads the subprotocols, because a browser cannot set a WebSocket's headers.
func getStreamToken(r *http.Request) string {
	if protocols := websocket.Subprotocols(r); len(protocols) == 2 && protocols[0] == bearerSubprotocol {
		return protocols[1]
	}
	return getBearerToken(r)
}

// upgradeConnection returns nil once it has answered a failed handshake.
func (s *Server) upgradeConnection(w http.ResponseWriter, r *http.Request) *websocket.Conn {
	upgrader := websocket.Upgrader{
		Subprotocols:    []string{bearerSubprotocol},
		CheckOrigin:     s.CheckSocketOrigin,
		ReadBufferSize:  maxClientMessageSize,
		WriteBufferSize: socketWriteBufferSize,
		WriteBufferPool: &socketWriteBuffers,
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			s.writeError(w, r, apperror.New(api.ErrorCodeInvalidRequest, "%s", reason))
		},
	}
	socket, _ := upgrader.Upgrade(w, r, nil)
	return socket
}

// discardMessages reads until the socket closes, which also answers pings and close frames.
func discardMessages(socket *websocket.Conn) {
	socket.SetReadLimit(maxClientMessageSize)
	for {
		if _, _, err := socket.ReadMessage(); err != nil {
			return
		}
	}
}

// writeSnapshot is socket.WriteJSON with a faster encoder.
func writeSnapshot(socket *websocket.Conn, snapshot api.LiveSnapshot) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	message, err := socket.NextWriter(websocket.TextMessage)
	if err != nil {
		return err
	}
	if err := json.NewEncoder(message).Encode(&snapshot); err != nil {
		return err
	}
	return message.Close()
}
