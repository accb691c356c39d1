package system_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"trackwright/internal/devkit/testserver"
)

func listenOnFreePort(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

func getPort(listener net.Listener) string { return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port) }

// databaseProxy forwards a loopback port to PostgreSQL, so that a test can cut its own connections
// without disturbing the other users of the database server.
type databaseProxy struct {
	upstreamNetwork, upstreamAddress string

	mutex   sync.Mutex
	isCut   bool
	clients []net.Conn
}

// startDatabaseProxy routes the connections of later commands and instances through a proxy.
func (d *deployment) startDatabaseProxy() *databaseProxy {
	proxy, listener := &databaseProxy{}, listenOnFreePort(d.t)
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(d.database.Config().Host, d.database.Config().Port)
	d.t.Cleanup(proxy.cutConnections)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client)
		}
	}()
	d.setDatabaseParameter("host", "127.0.0.1")
	d.setDatabaseParameter("port", getPort(listener))
	return proxy
}

// cutConnections closes the open connections, and each new one until allowConnections is called.
func (p *databaseProxy) cutConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, client := range p.clients {
		client.Close()
	}
	p.isCut, p.clients = true, nil
}

func (p *databaseProxy) allowConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}

func (p *databaseProxy) registerClient(client net.Conn) (isAllowed bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.clients = append(p.clients, client)
	return !p.isCut
}

func (p *databaseProxy) forwardConnection(client net.Conn) {
	defer client.Close()
	if !p.registerClient(client) {
		return
	}
	upstream, err := net.Dial(p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	// Either copy ends with an error when the connection is cut.
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, client)
	}()
	_, _ = io.Copy(client, upstream)
}

// partialRequest is a POST whose body has not been sent.
type partialRequest struct {
	t          *testing.T
	connection net.Conn
	reader     *bufio.Reader
}

func sendHeaders(t *testing.T, client testserver.Client, path string, headers ...string) partialRequest {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(client.API.BaseURL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n%s\r\n\r\n",
		path, client.API.Token, strings.Join(headers, "\r\n"))
	require.NoError(t, err)
	return partialRequest{t: t, connection: connection, reader: bufio.NewReader(connection)}
}

// startStalledRequest returns once the handler waits for the body, which is when the server sends 100 Continue.
func startStalledRequest(t *testing.T, client testserver.Client, path, contentType string) partialRequest {
	t.Helper()
	request := sendHeaders(t, client, path, "Content-Type: "+contentType, "Transfer-Encoding: chunked", "Expect: 100-continue")
	require.Equal(t, http.StatusContinue, request.readStatus())
	return request
}

func (r partialRequest) sendBody(body []byte) {
	_, err := fmt.Fprintf(r.connection, "%x\r\n%s\r\n0\r\n\r\n", len(body), body)
	require.NoError(r.t, err)
}

func (r partialRequest) readStatus() int {
	r.t.Helper()
	require.NoError(r.t, r.connection.SetReadDeadline(time.Now().Add(testserver.WaitTimeout)))
	response, err := http.ReadResponse(r.reader, nil)
	require.NoError(r.t, err)
	defer response.Body.Close()
	return response.StatusCode
}
