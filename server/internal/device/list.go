package device

import (
	"context"
	"regexp"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
	"trackwright/internal/database/dbgen"
	"trackwright/internal/identity"
	"trackwright/internal/page"
	"trackwright/internal/serial"
)

var lastDigitsPattern = regexp.MustCompile(`^[0-9]{4,}$`)

// List returns one page of devices: by serial, or newest first for those that need attention.
func (s *Service) List(ctx context.Context, actor identity.Actor, params api.ListDevicesParams) (api.DeviceList, error) {
	request, err := page.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return api.DeviceList{}, err
	}
	search, status := serial.Normalize(lo.FromPtr(params.Search)), lo.FromPtr(params.Status)
	if params.Attention != nil && (search != "" || status != "") {
		return api.DeviceList{}, apperror.Invalid("attention", "cannot be combined with search or status")
	}
	return database.ReadAsDealer(ctx, s.DB, actor.DealerID, func(tx *database.Tx) (api.DeviceList, error) {
		if params.Attention != nil {
			return s.listNeedingAttention(ctx, tx, *params.Attention, request)
		}
		ids, err := listIDs(ctx, tx, search, status, request)
		if err != nil {
			return api.DeviceList{}, err
		}
		devices, err := loadDevices(ctx, tx, ids)
		devices, nextCursor := page.Trim(request, devices, func(last api.Device) page.Key { return page.Key{Text: last.Serial} })
		return api.DeviceList{Items: devices, NextCursor: nextCursor}, err
	})
}

// listIDs has a query per filter, because one query with optional filters loses its indexes under
// a generic plan.
func listIDs(ctx context.Context, tx *database.Tx, search string, status api.DeviceStatus, request page.Request) ([]uuid.UUID, error) {
	switch {
	case search != "":
		return searchIDs(ctx, tx, search, status, request)
	case status != "":
		return tx.ListDeviceIDsByStatus(ctx, dbgen.ListDeviceIDsByStatusParams{
			Status: status, AfterSerial: request.After.Text, RowLimit: request.RowLimit(),
		})
	default:
		return tx.ListDeviceIDs(ctx, dbgen.ListDeviceIDsParams{AfterSerial: request.After.Text, RowLimit: request.RowLimit()})
	}
}

// searchIDs reads four or more digits as the end of a serial or a registration, which is how
// installers quote them and what an index can find. If none ends so, it matches anywhere.
func searchIDs(ctx context.Context, tx *database.Tx, search string, status api.DeviceStatus, request page.Request) ([]uuid.UUID, error) {
	if lastDigitsPattern.MatchString(search) {
		ids, err := tx.SearchDeviceIDsBySuffix(ctx, dbgen.SearchDeviceIDsBySuffixParams{
			Suffix: search, Status: string(status), AfterSerial: request.After.Text, RowLimit: request.RowLimit(),
		})
		if err != nil || len(ids) > 0 {
			return ids, err
		}
	}
	return tx.SearchDeviceIDs(ctx, dbgen.SearchDeviceIDsParams{
		Search: search, Status: string(status), AfterSerial: request.After.Text, RowLimit: request.RowLimit(),
	})
}

func (s *Service) listNeedingAttention(
	ctx context.Context, tx *database.Tx, attention api.DeviceAttention, request page.Request,
) (api.DeviceList, error) {
	keys, err := s.listAttentionKeys(ctx, tx, attention, request)
	if err != nil {
		return api.DeviceList{}, err
	}
	keys, nextCursor := page.Trim(request, keys, func(last page.Key) page.Key { return last })
	devices, err := loadDevices(ctx, tx, lo.Map(keys, func(key page.Key, _ int) uuid.UUID { return key.ID }))
	return api.DeviceList{Items: devices, NextCursor: nextCursor}, err
}

func (s *Service) listAttentionKeys(
	ctx context.Context, tx *database.Tx, attention api.DeviceAttention, request page.Request,
) ([]page.Key, error) {
	if attention == api.DeviceAttentionUnchecked {
		rows, err := tx.ListUncheckedDevices(ctx, dbgen.ListUncheckedDevicesParams{
			BeforeTime: request.BeforeTime(), BeforeID: request.After.ID, RowLimit: request.RowLimit(),
		})
		return lo.Map(rows, func(row dbgen.ListUncheckedDevicesRow, _ int) page.Key {
			return page.Key{Time: row.StartedAt, ID: row.DeviceID}
		}), err
	}
	rows, err := tx.ListSilentDevices(ctx, dbgen.ListSilentDevicesParams{
		SilentSince: s.getSilenceStart(),
		BeforeTime:  request.BeforeTime(), BeforeID: request.After.ID, RowLimit: request.RowLimit(),
	})
	return lo.Map(rows, func(row dbgen.ListSilentDevicesRow, _ int) page.Key {
		return page.Key{Time: row.ContactLowerBound, ID: row.DeviceID}
	}), err
}
