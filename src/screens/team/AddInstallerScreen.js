import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EMAIL_INPUT_PROPS, FormField, PERSON_NAME_INPUT_PROPS } from '../../components/FormField';
import { ShieldCheck, Wrench } from '../../components/icons';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showSuccessToast } from '../../components/toasts';
import { useWorkspace } from '../../context/workspace';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { describeError } from '../../utils/errors';
import { generateId } from '../../utils/records';
import { normalizeEmail, requireText, validateEmail } from '../../utils/validation';

const ROLE_OPTIONS = [
  {
    value: 'installer',
    icon: Wrench,
    title: 'Installer',
    subtitle: 'Fits devices and adds customers',
  },
  {
    value: 'admin',
    icon: ShieldCheck,
    title: 'Admin',
    subtitle: 'Also has Team and the Activity Log',
  },
];

export function AddInstallerScreen({ navigation }) {
  const { api, queryClient } = useWorkspace();
  const form = useForm({ defaultValues: { name: '', email: '' } });
  const [role, setRole] = useState('installer');
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function addInstaller(values) {
    const name = values.name.trim();
    try {
      await api.createInstaller({
        id: generateId(),
        name,
        email: normalizeEmail(values.email),
        role,
      });
    } catch (error) {
      if (error.code !== 'installer_exists') {
        throw error;
      }
      form.setError('email', { message: describeError(error) });
      return;
    }
    queryClient.invalidateQueries();
    showSuccessToast(`${name} can now sign in by code`);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title="Add installer"
      footer={
        <Button label="Add to team" needsConnection onPress={form.handleSubmit(addInstaller)} />
      }
    >
      <ScrollContent>
        <Card padded>
          <FormField
            {...PERSON_NAME_INPUT_PROPS}
            form={form}
            name="name"
            label="Name"
            validate={requireText('Enter their name')}
            nextField="email"
          />
          <FormField
            {...EMAIL_INPUT_PROPS}
            form={form}
            name="email"
            label="E-mail"
            hint="They first sign in with “E-mail me a code”."
            validate={validateEmail}
            autoComplete="off"
            enterKeyHint="done"
          />
        </Card>
        <RadioGroup label="Role" options={ROLE_OPTIONS} selectedValue={role} onChange={setRole} />
      </ScrollContent>
    </Screen>
  );
}
