import { CloudOff } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { describeError } from '../../utils/errors';

/** `hint` says what to check when the credentials were wrong. */
export function SignInError({ error, hint }) {
  if (error.code === 'offline') {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title="You're offline"
        message="Signing in needs a connection."
      />
    );
  }
  return (
    <Notice
      tone="error"
      title="Sign-in failed"
      message={error.code === 'invalid_credentials' ? hint : describeError(error)}
    />
  );
}
