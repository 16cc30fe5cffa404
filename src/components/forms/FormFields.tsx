import { useState, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { describeIssue } from '@/domain/validation';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { MIN_PASSWORD_LENGTH } from '@contract/limits';

type Props<Values extends FieldValues, Parsed> = TextFieldProps & {
  form: ValidatedForm<Values, Parsed>;
  name: FieldPath<Values>;
  /** The field that the keyboard's "next" key moves to. */
  nextName?: FieldPath<Values>;
};

export function FormField<Values extends FieldValues, Parsed>({
  form,
  name,
  nextName,
  ...props
}: Props<Values, Parsed>): ReactNode {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const issue = fieldState.error?.message;
  const nextKeyProps =
    nextName &&
    ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) } as const);

  function changeText(text: string): void {
    onChange(text);
    if (issue) void form.trigger(name);
  }

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={changeText}
      onBlur={onBlur}
      error={issue && describeIssue(issue, t)}
      {...nextKeyProps}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Parsed>(props: Omit<Props<Values, Parsed>, 'label'>): ReactNode {
  const { t } = useLocale();
  return (
    <FormField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const NAME_AUTOFILL = { firstName: 'given-name', lastName: 'family-name' } as const;

/** Only a user's own name is filled in by the device. */
export function NameField<Values extends FieldValues, Parsed>({
  isOwn,
  ...props
}: Omit<Props<Values, Parsed>, 'label'> & { name: keyof typeof NAME_AUTOFILL; isOwn?: boolean }): ReactNode {
  const { t } = useLocale();
  const name: keyof typeof NAME_AUTOFILL = props.name;
  return (
    <FormField
      label={t(`fields.${name}`)}
      autoComplete={isOwn ? NAME_AUTOFILL[name] : 'off'}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...props
}: Props<Values, Parsed> & { isNew?: boolean }): ReactNode {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  const revealButton = (
    <Touchable
      aria-label={t(isVisible ? 'fields.hide' : 'fields.reveal')}
      onPress={() => setIsVisible(!isVisible)}
      style={styles.suffix}
    >
      <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} />
    </Touchable>
  );
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('validation.tooShort', { limit: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={revealButton}
      {...props}
    />
  );
}

export function AmountField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactNode {
  return (
    <FormField
      inputMode="decimal"
      trailing={
        <AppText color="muted" style={styles.suffix}>
          €
        </AppText>
      }
      {...props}
    />
  );
}

/** For printed codes, classes and student numbers. */
export function CodeField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactNode {
  return <FormField autoCapitalize="characters" autoCorrect={false} autoComplete="off" {...props} />;
}

const styles = StyleSheet.create({ suffix: { paddingHorizontal: 14 } });
