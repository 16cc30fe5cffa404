import type { ReactNode } from 'react';

import { beginSession } from '@/api/sessionLifecycle';
import { CodeField, EmailField, PasswordField } from '@/components/forms/FormFields';
import { SubmitButton } from '@/components/forms/WriteControls';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import { ENDPOINTS } from '@contract/endpoints';

const REDEEMING_ENDPOINTS = { verify: 'verifySignUp', reset: 'resetPassword', invitation: 'acceptInvitation' } as const;

type Props = {
  purpose: keyof typeof REDEEMING_ENDPOINTS;
  email?: string;
  /** From the sign-up just made. Only the code is then asked for. */
  knownPassword?: string;
  onBack?: () => void;
};

/** Exchanges a mailed code and a password for a session. */
export function CodeScreen({ purpose, email = '', knownPassword, onBack }: Props): ReactNode {
  const { t } = useLocale();
  const endpoint = REDEEMING_ENDPOINTS[purpose];
  const form = useValidatedForm(ENDPOINTS[endpoint].input, { email, code: '', password: knownPassword ?? '' });
  const redeem = useApiMutation(endpoint, beginSession);
  const resend = useApiMutation(purpose === 'reset' ? 'requestPasswordReset' : 'resendSignUpCode', () =>
    showSnackbar(t('code.resent')),
  );
  const submitForm = form.handleSubmit((values) => redeem.submit(values));
  const isInvitation = purpose === 'invitation';

  async function resendCode(): Promise<void> {
    if (await form.trigger('email')) await resend.submit({ email: form.getValues('email') });
  }

  return (
    <Screen
      title={t(`code.${purpose}.title`)}
      onBack={onBack}
      footer={<SubmitButton write={redeem} label={t(`code.${purpose}.submit`)} onPress={submitForm} />}
    >
      <Column gap={16}>
        <AppText color="muted">{knownPassword ? t('code.sentTo', { email }) : t(`code.${purpose}.lead`)}</AppText>
        {!knownPassword && <EmailField form={form} name="email" nextName="code" />}
        <CodeField
          form={form}
          name="code"
          label={t('fields.code')}
          inputMode={purpose === 'verify' ? 'numeric' : 'text'}
          autoComplete="one-time-code"
          onSubmitEditing={() => submitForm()}
        />
        {!knownPassword && (
          <PasswordField
            form={form}
            name="password"
            label={t(purpose === 'verify' ? 'fields.password' : 'fields.newPassword')}
            isNew={purpose !== 'verify'}
            onSubmitEditing={() => submitForm()}
          />
        )}
        {!isInvitation && <SubmitButton write={resend} variant="bare" label={t('code.resend')} onPress={resendCode} />}
      </Column>
    </Screen>
  );
}
