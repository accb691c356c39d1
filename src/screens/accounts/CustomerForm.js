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
import { formatMobile } from '../../utils/text';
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
 * @param {(customerId: string) => Promise<object>} [props.fetchExisting] Resolves to the customer who
 *   already has the e-mail. With it, "Open" closes the form and passes them to `onSaved`.
 */
export function CustomerForm({ title, customer, emailHint, onSave, onSaved, fetchExisting }) {
  const navigation = useNavigation();
  const regionCode = useAdapters().locale.getRegionCode();
  const form = useForm({
    defaultValues: {
      name: customer?.name ?? '',
      mobile: customer ? formatMobile(customer.mobile) : '',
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
    return fetchExisting
      ? fetchExisting(customerId).then(closeForm)
      : navigation.push('CustomerDetail', { customerId });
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
            autoCorrect={false}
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
