import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { beginSession } from '@/api/sessionLifecycle';
import { BrandHero } from '@/components/auth/BrandHero';
import { EmailField, PasswordField } from '@/components/forms/FormFields';
import { SubmitButton } from '@/components/forms/WriteControls';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { i18n } from '@/i18n';
import { useLocale } from '@/i18n/useLocale';
import { ENDPOINTS } from '@contract/endpoints';
import { LANGUAGES } from '@contract/vocabulary';

export default function SignInScreen(): ReactNode {
  const { t, language } = useLocale();
  const form = useValidatedForm(ENDPOINTS.signIn.input, { email: '', password: '' });
  const signIn = useApiMutation('signIn', beginSession);
  const submitForm = form.handleSubmit((values) => signIn.submit(values));

  function openWithEmail(pathname: '/reset-password' | '/verify'): void {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <Screen onBack={null}>
      <Column gap={14}>
        <BrandHero />
        <SegmentedControl
          values={LANGUAGES}
          selected={language}
          getLabel={(value) => LANGUAGE_NAMES[value]}
          onSelect={(value) => i18n.changeLanguage(value)}
        />
        <EmailField form={form} name="email" nextName="password" autoComplete="username" />
        <PasswordField
          form={form}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <SubmitButton write={signIn} label={t('signIn.submit')} onPress={submitForm} />
      </Column>
      <Button variant="quiet" label={t('signIn.createAccount')} onPress={() => router.push('/sign-up')} />
      <Row wraps gap={0} style={{ justifyContent: 'center' }}>
        <Button variant="bare" isCompact label={t('signIn.forgot')} onPress={() => openWithEmail('/reset-password')} />
        <Button variant="bare" isCompact label={t('signIn.enterCode')} onPress={() => openWithEmail('/verify')} />
        <Button variant="bare" isCompact label={t('privacy.title')} onPress={() => router.push('/privacy-notice')} />
      </Row>
    </Screen>
  );
}
