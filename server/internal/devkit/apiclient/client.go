// Package apiclient calls the API for the seed, the tests and the benchmark.
package apiclient

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
)

// Client sends requests with one bearer token.
type Client struct {
	BaseURL string
	Token   string
	Header  http.Header
	// HTTP is nil for http.DefaultClient.
	HTTP *http.Client
}

// Response is a response that has been read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Form is a multipart body.
type Form struct {
	Fields map[string]string
	File   []byte
}

// WithToken returns a copy of the client that sends another token.
func (c Client) WithToken(token string) Client {
	c.Token = token
	return c
}

// WithHeader returns a copy of the client that also sends one header.
func (c Client) WithHeader(name, value string) Client {
	c.Header = http.Header{name: {value}}
	return c
}

// Send makes a request. Its body is nil, a Form, raw JSON as []byte, or a value to encode as JSON.
func (c Client) Send(method, path string, body any) (Response, error) {
	content, contentType, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequest(method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)

	response, err := cmp.Or(c.HTTP, http.DefaultClient).Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err = io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content}, err
}

// Call makes a request that must succeed, and decodes its JSON response.
func Call[Result any](client Client, method, path string, body any) (result Result, err error) {
	response, err := client.Send(method, path, body)
	if err != nil || response.Status == http.StatusNoContent {
		return result, err
	}
	if response.Status >= http.StatusMultipleChoices {
		return result, fmt.Errorf("%s %s: status %d: %s", method, path, response.Status, response.Body)
	}
	err = json.Unmarshal(response.Body, &result)
	return result, err
}

func encodeBody(body any) (content []byte, contentType string, err error) {
	switch body := body.(type) {
	case Form:
		return body.Encode()
	case nil:
	case []byte:
		content = body
	default:
		content, err = json.Marshal(body)
	}
	return content, "application/json", err
}

// Encode returns the form as a request body.
func (f Form) Encode() (content []byte, contentType string, err error) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range f.Fields {
		if err := writer.WriteField(name, value); err != nil {
			return nil, "", err
		}
	}
	part, err := writer.CreateFormFile("file", "upload")
	if err != nil {
		return nil, "", err
	}
	_, err = part.Write(f.File)
	err = errors.Join(err, writer.Close())
	return buffer.Bytes(), writer.FormDataContentType(), err
}
