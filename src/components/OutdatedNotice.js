import { useIsOnline } from '../context/services';
import { describeError } from '../utils/errors';
import { Notice } from './Notice';

/** Shows above cached data whose refetch failed. Offline, the screen's banner says enough. */
export function OutdatedNotice({ query, subject }) {
  const isOnline = useIsOnline();
  if (!query.error || !isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`This ${subject} may be out of date`}
      message={describeError(query.error)}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
