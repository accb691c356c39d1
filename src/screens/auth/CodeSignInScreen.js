import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Inline } from '../../components/Inline';
import { showSuccessToast } from '../../components/toasts';
import { useServices } from '../../context/services';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { AuthLayout } from './AuthLayout';
import { SignInError } from './SignInError';

const CODE_LENGTH = 6;

// A pasted code can come with spaces or a line end.
function keepDigits(text) {
  return text.replace(/\D/g, '');
}

function validateCode(text) {
  return keepDigits(text).length === CODE_LENGTH ? undefined : 'Enter the 6 digits from the e-mail';
}

export function CodeSignInScreen({ navigation, route }) {
  const { email } = route.params;
  const { authApi, sessionStore } = useServices();
  const form = useForm({ defaultValues: { code: '' } });
  const code = keepDigits(useWatch({ control: form.control, name: 'code' }));
  const [error, setError] = useState(null);

  const [signIn, isSigningIn] = useAsyncHandler(
    form.handleSubmit(() => {
      setError(null);
      return authApi
        .verifyCode({ email, code })
        .then(sessionStore.getState().saveSession, setError);
    }),
  );
  const submitCompleteCode = useEffectEvent(signIn);

  useEffect(() => {
    if (code.length === CODE_LENGTH) {
      submitCompleteCode();
    }
  }, [code]);

  async function resendCode() {
    setError(null);
    form.reset();
    await authApi.requestCode(email).then(() => showSuccessToast('New code sent'), setError);
  }

  return (
    <AuthLayout title="Check your e-mail">
      <AppText secondary>
        A code is on its way to {email}, if it has an account. The code works for 10 minutes.
      </AppText>
      {error && <SignInError error={error} hint="The code is wrong or has expired." />}
      <FormField
        form={form}
        name="code"
        label="6-digit code"
        validate={validateCode}
        monospace
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button label="Sign in" loading={isSigningIn} onPress={signIn} />
      <Inline>
        <Button
          label="Use password"
          variant="link"
          onPress={navigation.goBack}
          style={styles.link}
        />
        <Button label="Send a new code" variant="link" onPress={resendCode} style={styles.link} />
      </Inline>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 } });
