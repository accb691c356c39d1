import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EMAIL_INPUT_PROPS, FormField, PasswordField } from '../../components/FormField';
import { Mail } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/services';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { normalizeEmail, requireText, validateEmail } from '../../utils/validation';
import { AuthLayout } from './AuthLayout';
import { SignInError } from './SignInError';

export function SignInScreen({ navigation }) {
  const { authApi, sessionStore } = useServices();
  const { expiredEmail, saveSession } = useStore(sessionStore);
  const form = useForm({ defaultValues: { email: expiredEmail ?? '', password: '' } });
  const [error, setError] = useState(null);

  const [signIn, isSigningIn] = useAsyncHandler(
    form.handleSubmit(({ email, password }) => {
      setError(null);
      return authApi.signIn({ email: normalizeEmail(email), password }).then(saveSession, setError);
    }),
  );

  async function requestCode() {
    setError(null);
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = normalizeEmail(form.getValues('email'));
      await authApi
        .requestCode(email)
        .then(() => navigation.navigate('CodeSignIn', { email }), setError);
    }
  }

  return (
    <AuthLayout title="Sign in">
      {error && <SignInError error={error} hint="Check your e-mail and password." />}
      {expiredEmail && !error && (
        <Notice
          tone="info"
          title="Your session has ended"
          message="Sign in again. Unsent work is still on this phone."
        />
      )}
      <FormField
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        label="E-mail"
        autoComplete="username"
        validate={validateEmail}
        nextField="password"
      />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        validate={requireText('Enter your password')}
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <Button label="Sign in" loading={isSigningIn} onPress={signIn} />
      <Button label="E-mail me a code" icon={Mail} variant="secondary" onPress={requestCode} />
    </AuthLayout>
  );
}
