import { useIsOnline } from '../context/services';
import { describeError } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { CloudOff, RefreshCw, SearchX, TriangleAlert } from './icons';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** Returns the props of an EmptyState or a Notice for a query that has failed. */
function describeFailure({ error, refetch }, isOnline) {
  if (error.code === 'not_found') {
    return {
      icon: SearchX,
      tone: 'neutral',
      title: 'No longer here',
      message: 'This record has been deleted.',
    };
  }
  const action = { label: 'Try again', icon: RefreshCw, variant: 'secondary', onPress: refetch };
  if (error.code === 'offline' || !isOnline) {
    return {
      icon: CloudOff,
      tone: 'warning',
      title: 'Not saved on this phone',
      message: 'This loads when you have a connection.',
      action,
    };
  }
  return {
    icon: TriangleAlert,
    tone: 'error',
    title: "Couldn't load this",
    message: describeError(error),
    action,
  };
}

/**
 * What stands in for data that has not arrived: a skeleton, or the reason with a retry.
 *
 * @param {object} props
 * @param {boolean} [props.isSection] Keeps a failure small, for one part of a screen.
 */
export function Placeholder({ query, isSection, ...skeletonProps }) {
  const isOnline = useIsOnline();
  if (!query.error) {
    return <Skeleton {...skeletonProps} />;
  }
  const failure = describeFailure(query, isOnline);
  return isSection ? <Notice {...failure} /> : <EmptyState {...failure} />;
}
