import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EMAIL_INPUT_PROPS, FormField, PERSON_NAME_INPUT_PROPS } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAdapters } from '../../context/services';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { describeError } from '../../utils/errors';
import {
  normalizeEmail,
  parseMobile,
  requireText,
  validateEmail,
  validateMobile,
} from '../../utils/validation';

/**
 * @param {object} props
 * @param {(fields: object) => Promise<object>} props.onSave Resolves to the customer's id and name.
 * @param {(customer: object) => void} props.onSaved
 * @param {(customerId: string) => void} [props.onOpenExisting] Replaces opening the duplicate's details.
 */
export function CustomerForm({ title, customer, emailHint, onSave, onSaved, onOpenExisting }) {
  const navigation = useNavigation();
  const regionCode = useAdapters().locale.getRegionCode();
  const form = useForm({
    defaultValues: {
      name: customer?.name ?? '',
      mobile: customer?.mobile ?? '',
      email: customer?.email ?? '',
      company: customer?.company ?? '',
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [error, setError] = useState(null);

  const [saveCustomer, isSaving] = useAsyncHandler(
    form.handleSubmit(({ name, mobile, email, company }) => {
      setError(null);
      const fields = {
        name: name.trim(),
        mobile: parseMobile(mobile, regionCode),
        email: normalizeEmail(email),
        company: company.trim() || null,
      };
      return onSave(fields).then(closeForm, setError);
    }),
  );

  function closeForm(saved) {
    allowLeaving();
    onSaved(saved);
  }

  function openExisting() {
    const { customerId } = error.details;
    if (!onOpenExisting) {
      return navigation.push('CustomerDetail', { customerId });
    }
    allowLeaving();
    return onOpenExisting(customerId);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {error && (
            <Notice
              tone="error"
              title={describeError(error)}
              action={error.code === 'customer_exists' && { label: 'Open', onPress: openExisting }}
            />
          )}
          <Button label="Save customer" loading={isSaving} onPress={saveCustomer} />
        </>
      }
    >
      <ScrollContent>
        <Card padded>
          {/* Autofill is off, since it would offer the installer's own details. */}
          <FormField
            {...PERSON_NAME_INPUT_PROPS}
            form={form}
            name="name"
            label="Name"
            validate={requireText("Enter the customer's name")}
            nextField="mobile"
          />
          <FormField
            form={form}
            name="mobile"
            label="Mobile"
            validate={(text) => validateMobile(text, regionCode)}
            inputMode="tel"
            autoComplete="off"
            nextField="email"
          />
          <FormField
            {...EMAIL_INPUT_PROPS}
            form={form}
            name="email"
            label="E-mail"
            hint={emailHint}
            validate={validateEmail}
            autoComplete="off"
            nextField="company"
          />
          <FormField
            form={form}
            name="company"
            label="Company (optional)"
            autoCapitalize="words"
            autoComplete="off"
            maxLength={120}
            enterKeyHint="done"
            onSubmitEditing={saveCustomer}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
