import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showSuccessToast } from '../../components/toasts';
import { useProfile, useWorkspace } from '../../context/workspace';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { requireText, validateNewPassword } from '../../utils/validation';

export function ChangePasswordScreen({ navigation }) {
  const { changePassword, updateSession } = useWorkspace();
  const { requiresCurrentPassword } = useProfile();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function savePassword(values) {
    try {
      await changePassword(values);
    } catch (error) {
      if (error.details?.field !== 'currentPassword') {
        throw error;
      }
      // The time allowed after a sign-in by code may have run out, which brings the field back.
      await updateSession({ requiresCurrentPassword: true });
      form.setError('currentPassword', { message: "This isn't your current password" });
      return;
    }
    showSuccessToast('Password changed');
    allowLeaving();
    navigation.goBack();
  }

  const [submitForm, isSaving] = useAsyncHandler(form.handleSubmit(savePassword));

  return (
    <Screen
      title="Change password"
      footer={
        <Button label="Save password" needsConnection loading={isSaving} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <Card padded>
          {requiresCurrentPassword && (
            <PasswordField
              form={form}
              name="currentPassword"
              label="Current password"
              hint="Forgotten it? Sign in with an e-mailed code, then come back here."
              autoComplete="current-password"
              validate={requireText('Enter your current password')}
              nextField="newPassword"
            />
          )}
          <PasswordField
            form={form}
            name="newPassword"
            label="New password"
            hint="At least 8 characters"
            autoComplete="new-password"
            validate={validateNewPassword}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        </Card>
        <Notice tone="info" title="Your other phones will be signed out" />
      </ScrollContent>
    </Screen>
  );
}
