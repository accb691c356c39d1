package api_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"trackwright/internal/api"
	"trackwright/internal/database"
	"trackwright/internal/devkit/apiclient"
	"trackwright/internal/devkit/testserver"
)

type object = map[string]any

type listPage[Item any] struct {
	Items      []Item
	NextCursor *string
}

// listAll follows nextCursor to the end of a list.
func listAll[Item any](client testserver.Client, path string) (items []Item) {
	location := lo.Must(url.Parse(path))
	for {
		page := testserver.Decode[listPage[Item]](client.Get(location.String()))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		query := location.Query()
		query.Set("cursor", *page.NextCursor)
		location.RawQuery = query.Encode()
	}
}

func requireInvalidField(t *testing.T, response testserver.Response, expectedField string) {
	t.Helper()
	body := response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Equal(t, expectedField, lo.FromPtr(body.Field), body.Message)
}

// sendConcurrently starts requestCount calls of send together, and counts the responses by status.
func sendConcurrently(t *testing.T, requestCount int, send func(index int) (apiclient.Response, error)) map[int]int {
	t.Helper()
	statuses, start := make([]int, requestCount), make(chan struct{})
	var group errgroup.Group
	for index := range requestCount {
		group.Go(func() error {
			<-start
			response, err := send(index)
			statuses[index] = response.Status
			return err
		})
	}
	close(start)
	require.NoError(t, group.Wait())
	return lo.CountValues(statuses)
}

func (f fixture) postConcurrently(requestCount int, path string, buildBody func(index int) any) map[int]int {
	f.t.Helper()
	return sendConcurrently(f.t, requestCount, func(index int) (apiclient.Response, error) {
		return f.API.Send(http.MethodPost, path, buildBody(index))
	})
}

// queueOnDeviceLock holds the device's row lock until all requests wait for it, in their order.
func (f fixture) queueOnDeviceLock(deviceID uuid.UUID, requests ...func() (apiclient.Response, error)) {
	f.t.Helper()
	var group errgroup.Group
	require.NoError(f.t, f.server.DB.WithSystemTx(f.t.Context(), func(tx *database.Tx) error {
		if err := tx.LockDevices(f.t.Context(), []uuid.UUID{deviceID}); err != nil {
			return err
		}
		for index, send := range requests {
			group.Go(func() error {
				_, err := send()
				return err
			})
			testserver.WaitUntil(f.t, "the request waits for the lock", func() bool {
				return len(queryColumn[int](f, `
					SELECT pid FROM pg_stat_activity
					WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`)) > index
			})
		}
		return nil
	}))
	require.NoError(f.t, group.Wait())
}
