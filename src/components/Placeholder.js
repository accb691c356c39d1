import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** What stands in for data that has not arrived: a skeleton, or the reason with a retry. */
export function Placeholder({ query, rowCount }) {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton rowCount={rowCount} />
  );
}
