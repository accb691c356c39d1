import { Button } from '../../components/Button';
import { RefreshCw } from '../../components/icons';
import { Notice } from '../../components/Notice';

/** The confirming button of a mapping change, with the outcome of its last try. */
export function ChangeFooter({ mappingChange, ...buttonProps }) {
  const { notice, checkOutcome } = mappingChange;
  return (
    <>
      {notice && <Notice {...notice} />}
      {checkOutcome ? (
        <Button
          label="Check what happened"
          icon={RefreshCw}
          needsConnection
          onPress={checkOutcome}
        />
      ) : (
        <Button {...buttonProps} needsConnection />
      )}
    </>
  );
}
