import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { FONTS, RADIUS, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Eye, EyeOff } from './icons';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 254,
};
// Autofill is off, since it would offer the installer's own name.
export const PERSON_NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
  maxLength: 120,
};
export const CODE_INPUT_PROPS = {
  monospace: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
};

/**
 * A text field of a react-hook-form form, with its error or hint below it.
 *
 * @param {object} props
 * @param {(text: string) => string | undefined} [props.validate]
 * @param {string} [props.nextField] The field that the keyboard's next key moves to.
 * @param {{ icon: Function, label: string, onPress: () => void }} [props.action]
 */
export function FormField({
  form,
  name,
  validate,
  label,
  hint,
  nextField,
  monospace,
  action,
  ...inputProps
}) {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name, rules: { validate } });
  useAnnouncement(error && `${label}: ${error.message}`);
  const nextKeyProps = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        activeOutlineColor={colors.text}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.card }}
        contentStyle={[monospace && styles.monospace, action && styles.besideAction]}
        {...nextKeyProps}
        {...inputProps}
      />
      {action && <IconButton {...action} color={colors.text} style={styles.action} />}
      {(error || hint) && (
        <AppText variant="caption" color={error && colors.error} style={styles.message}>
          {error?.message ?? hint}
        </AppText>
      )}
    </View>
  );
}

export function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      action={{
        icon: isVisible ? EyeOff : Eye,
        label: `${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`,
        onPress: () => setIsVisible(!isVisible),
      }}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  monospace: { fontFamily: FONTS.monoBold },
  besideAction: { marginRight: SPACING.xxl },
  action: { position: 'absolute', top: 6, right: SPACING.xs },
  message: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
});
