import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { CodeField, EmailField, NameField, PasswordField } from '@/components/forms/FormFields';
import { ChoiceList } from '@/components/ui/ChoiceRow';
import { Column } from '@/components/ui/Layout';
import { allowEmpty } from '@/domain/validation';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { ENDPOINTS } from '@contract/endpoints';
import { SIGN_UP_ROLES } from '@contract/endpoints/auth';
import { classNameSchema, codeSchema } from '@contract/fields';

export const signUpFormSchema = ENDPOINTS.signUp.input
  .extend({ className: allowEmpty(classNameSchema), claimCode: allowEmpty(codeSchema) })
  // `when` runs the check although the later steps' fields are still empty.
  .refine((values) => values.role !== 'student' || Boolean(values.className), {
    path: ['className'],
    message: 'required',
    when: () => true,
  });

export const SIGN_UP_STEPS = [
  { name: 'role', fields: ['role'] },
  { name: 'name', fields: ['firstName', 'lastName', 'className', 'claimCode'] },
  { name: 'login', fields: ['email', 'password'] },
] as const;

type Props = {
  name: (typeof SIGN_UP_STEPS)[number]['name'];
  form: ValidatedForm<z.input<typeof signUpFormSchema>, z.output<typeof signUpFormSchema>>;
  onSubmit: () => void;
};

export function SignUpStep({ name, form, onSubmit }: Props): ReactNode {
  const { t } = useLocale();
  const role = useWatch({ control: form.control, name: 'role' });
  const isPupil = role === 'student';

  if (name === 'role') {
    return (
      <ChoiceList
        label={t('signUp.steps.role')}
        values={SIGN_UP_ROLES}
        selected={role}
        getLabel={(value) => t(`roles.${value}`)}
        getHint={(value) => t(`signUp.roleHints.${value}`)}
        onSelect={(value) => form.setValue('role', value)}
      />
    );
  }
  if (name === 'name') {
    return (
      <Column gap={16}>
        <NameField form={form} name="firstName" nextName="lastName" isOwn />
        <NameField form={form} name="lastName" nextName={isPupil ? 'className' : undefined} isOwn />
        {isPupil && <CodeField form={form} name="className" nextName="claimCode" label={t('fields.className')} />}
        {isPupil && (
          <CodeField
            form={form}
            name="claimCode"
            label={t('signUp.claimCode')}
            hint={t('signUp.claimCodeHint')}
            onSubmitEditing={() => onSubmit()}
          />
        )}
      </Column>
    );
  }
  return (
    <Column gap={16}>
      <EmailField form={form} name="email" nextName="password" hint={t('signUp.emailHint')} />
      <PasswordField
        form={form}
        name="password"
        label={t('fields.password')}
        isNew
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </Column>
  );
}
