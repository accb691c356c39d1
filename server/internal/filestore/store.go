// Package filestore keeps uploaded files in a directory or an S3-compatible bucket.
package filestore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"path"
	"path/filepath"
	"runtime"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3 scheme.

	"trackwright/internal/api"
	"trackwright/internal/apperror"
	"trackwright/internal/database"
)

// keySegmentCount is the number of path segments in a key from generateKey.
const keySegmentCount = 3

var errUnavailable = apperror.New(api.ErrorCodeUnavailable, "the file store is unavailable")

// Store writes a file before the row that names it, so that no row lacks its file.
type Store struct {
	bucket *blob.Bucket
	db     *database.DB
}

// File is a stored file that is open for reading.
type File struct {
	Content io.ReadCloser
	Mime    string
	Size    int64
}

// Open connects to the store at storageURL.
func Open(ctx context.Context, storageURL string, db *database.DB) (*Store, error) {
	bucket, err := openBucket(ctx, storageURL)
	if err != nil {
		return nil, fmt.Errorf("open STORAGE_URL: %w", err)
	}
	return &Store{bucket: bucket, db: db}, nil
}

func openBucket(ctx context.Context, storageURL string) (*blob.Bucket, error) {
	location, err := url.Parse(storageURL)
	if err != nil {
		return nil, err
	}
	if location.Scheme != fileblob.Scheme {
		return blob.OpenBucket(ctx, storageURL)
	}
	if location.Host != "" || location.Path == "" {
		return nil, fmt.Errorf("%q must be file:/// and an absolute path", storageURL)
	}
	return fileblob.OpenBucket(location.Path, &fileblob.Options{
		CreateDir: true, DirFileMode: 0o700, NoTempDir: true, Metadata: fileblob.MetadataDontWrite,
	})
}

// Close releases the store's connections.
func (s *Store) Close() error { return s.bucket.Close() }

// CreateWithFile is database.CreateOnce for a record that names a file. The file is durable before
// insert runs, and no connection is held while it is written.
func CreateWithFile[Record any](
	ctx context.Context, s *Store, dealerID, id uuid.UUID, upload Upload,
	load func(context.Context, *database.Tx, uuid.UUID) (Record, error),
	insert func(tx *database.Tx, fileKey string) error,
) (Record, error) {
	stored, err := database.QueryAsDealer(ctx, s.db, dealerID, func(tx *database.Tx) (Record, error) { return load(ctx, tx, id) })
	if !database.IsNotFound(err) {
		return stored, err
	}

	// The sweep is queued first, so that it also removes the file after a crash.
	key := generateKey(dealerID)
	if err := s.scheduleSweep(ctx, dealerID, key); err != nil {
		return stored, err
	}
	if err := s.writeFile(ctx, key, upload); err != nil {
		return stored, errors.Join(errUnavailable, err)
	}
	stored, err = database.QueryAsDealer(ctx, s.db, dealerID, func(tx *database.Tx) (Record, error) {
		return database.CreateOnce(ctx, tx, id, load, func() error { return insert(tx, key) })
	})
	// Only a refusal proves that no row was committed.
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		err = errors.Join(err, s.bucket.Delete(ctx, key))
	}
	return stored, err
}

// generateKey spreads a dealer's files over 256 directories, which keeps each quick to list.
func generateKey(dealerID uuid.UUID) string {
	name := uuid.NewString()
	return path.Join(dealerID.String(), name[:2], name)
}

func (s *Store) writeFile(ctx context.Context, key string, upload Upload) error {
	var localFile *os.File
	writer, err := s.bucket.NewWriter(ctx, key, &blob.WriterOptions{
		ContentType: upload.Mime,
		BeforeWrite: func(as func(any) bool) error { as(&localFile); return nil },
	})
	if err != nil {
		return err
	}
	_, err = io.Copy(writer, io.NewSectionReader(upload.content, 0, upload.Size))
	if err != nil || localFile == nil {
		return errors.Join(err, writer.Close())
	}
	// fileblob never syncs, so a power cut could otherwise lose an acknowledged file.
	return errors.Join(localFile.Sync(), writer.Close(), syncParentDirectories(localFile.Name()))
}

// syncParentDirectories makes a file's rename durable, and the creation of its key's directories.
func syncParentDirectories(filePath string) error {
	if runtime.GOOS == "windows" {
		return nil // Windows cannot sync a directory.
	}
	for range keySegmentCount {
		filePath = filepath.Dir(filePath)
		directory, err := os.Open(filePath)
		if err != nil {
			return err
		}
		if err := errors.Join(directory.Sync(), directory.Close()); err != nil {
			return err
		}
	}
	return nil
}

// OpenFile opens the file with that key. The caller closes its Content.
func (s *Store) OpenFile(ctx context.Context, key, mime string) (File, error) {
	reader, err := s.bucket.NewReader(ctx, key, nil)
	if err != nil {
		return File{}, errors.Join(errUnavailable, err)
	}
	return File{Content: reader, Mime: mime, Size: reader.Size()}, nil
}

// ReadFile returns the content of the file with that key.
func (s *Store) ReadFile(ctx context.Context, key string) ([]byte, error) {
	content, err := s.bucket.ReadAll(ctx, key)
	if err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return content, nil
}
