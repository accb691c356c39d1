package testserver

import "testing"

// WithTest returns a copy of the client that fails t, for use in a subtest.
func (c Client) WithTest(t *testing.T) Client { return Client{API: c.API, t: t} }

// WithTest returns a copy of the dealer whose clients fail t, for use in a subtest.
func (d Dealer) WithTest(t *testing.T) Dealer {
	d.Client, d.Installer = d.Client.WithTest(t), d.Installer.WithTest(t)
	return d
}
