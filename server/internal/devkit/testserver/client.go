package testserver

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"trackwright/internal/api"
	"trackwright/internal/devkit/apiclient"
)

// Client is an API client that fails the test when a request cannot be made.
type Client struct {
	API apiclient.Client
	t   *testing.T
}

// Response is a response with assertions on it.
type Response struct {
	apiclient.Response
	t *testing.T
}

// NewClient returns a client whose connections close when the test ends.
func NewClient(t *testing.T, baseURL string) Client {
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return Client{API: apiclient.Client{BaseURL: baseURL, HTTP: httpClient}, t: t}
}

// WithTest returns a copy of the client that fails t, for use in a subtest.
func (c Client) WithTest(t *testing.T) Client { return Client{API: c.API, t: t} }

// WithToken returns a copy of the client that sends another token.
func (c Client) WithToken(token string) Client { return Client{API: c.API.WithToken(token), t: c.t} }

// WithHeader returns a copy of the client that also sends one header.
func (c Client) WithHeader(name, value string) Client {
	return Client{API: c.API.WithHeader(name, value), t: c.t}
}

// Send makes a request with any body that apiclient takes.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.API.Send(method, path, body)
	require.NoError(c.t, err)
	return Response{Response: response, t: c.t}
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "%s", r.Body)
}

// RequireError fails the test unless the response is that error, and returns its body.
func (r Response) RequireError(status int, code api.ErrorCode) (body api.Error) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "%s", r.Body)
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code)
	return body
}

// Decode returns the body of a response that must have succeeded.
func Decode[Body any](r Response) (body Body) {
	r.t.Helper()
	r.RequireSuccess()
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}
