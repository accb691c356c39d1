package apiclient

import (
	"net/http"
	"strings"

	"github.com/gorilla/websocket"
)

// OpenStream opens a device's telemetry socket.
func (c Client) OpenStream(serial string) (*websocket.Conn, error) {
	url := strings.Replace(c.BaseURL, "http", "ws", 1) + "/telemetry/" + serial
	//nolint:bodyclose // gorilla/websocket documents that the handshake's body needs no Close.
	socket, _, err := websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + c.Token}})
	return socket, err
}
