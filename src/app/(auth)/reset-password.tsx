import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CodeScreen } from '@/components/auth/CodeScreen';
import { EmailField } from '@/components/forms/FormFields';
import { SubmitButton } from '@/components/forms/WriteControls';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { ENDPOINTS } from '@contract/endpoints';

export default function ResetPasswordScreen(): ReactNode {
  const { t } = useLocale();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useValidatedForm(ENDPOINTS.requestPasswordReset.input, { email });
  const typedEmail = useWatch({ control: form.control, name: 'email' });
  const request = useApiMutation('requestPasswordReset');
  const submitForm = form.handleSubmit((values) => request.submit(values));

  if (request.data) return <CodeScreen purpose="reset" email={typedEmail} onBack={request.reset} />;
  return (
    <Screen
      title={t('signIn.forgot')}
      footer={<SubmitButton write={request} label={t('code.send')} onPress={submitForm} />}
    >
      <AppText color="muted">{t('code.requestLead')}</AppText>
      <EmailField form={form} name="email" returnKeyType="send" onSubmitEditing={() => submitForm()} />
    </Screen>
  );
}
