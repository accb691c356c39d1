import { useIsOnline } from '../context/services';
import { AppText } from './AppText';
import { Row } from './Row';

/** A Row that runs an action, or says why it can't. */
export function ActionRow({ needsConnection, disabledReason, ...rowProps }) {
  const isOnline = useIsOnline();
  const reason = disabledReason || (needsConnection && !isOnline && 'Needs connection');
  if (!reason) {
    return <Row {...rowProps} />;
  }
  // The row is not faded, because its reason must stay readable.
  return (
    <Row
      {...rowProps}
      disabled
      tone="neutral"
      title={<AppText secondary>{rowProps.title}</AppText>}
      subtitle={reason}
      trailing={null}
    />
  );
}
