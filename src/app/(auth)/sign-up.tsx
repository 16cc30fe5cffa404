import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { CodeScreen } from '@/components/auth/CodeScreen';
import { SIGN_UP_STEPS, SignUpStep, signUpFormSchema } from '@/components/auth/SignUpStep';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { OnlineButton } from '@/components/forms/WriteControls';
import { goBack } from '@/components/shell/navigation';
import { WizardFrame } from '@/components/shell/WizardFrame';
import { Button } from '@/components/ui/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLeaveInterception } from '@/hooks/useLeaveInterception';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';

const EMPTY_FORM = {
  role: 'student',
  firstName: '',
  lastName: '',
  className: '',
  claimCode: '',
  email: '',
  password: '',
} as const;

export default function SignUpScreen(): ReactNode {
  const { t, language } = useLocale();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useValidatedForm(signUpFormSchema, EMPTY_FORM);
  const { isDirty } = useFormState({ control: form.control });
  const [email, password] = useWatch({ control: form.control, name: ['email', 'password'] });
  const signUp = useApiMutation('signUp', () => setStepIndex(SIGN_UP_STEPS.length));
  const submitForm = form.handleSubmit((values) => signUp.submit({ ...values, language }));
  const step = SIGN_UP_STEPS[stepIndex];
  const isLastStep = stepIndex === SIGN_UP_STEPS.length - 1;

  // Every way back, Android's button included, goes to the previous step.
  useLeaveInterception(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  if (!step)
    return (
      <CodeScreen purpose="verify" email={email} knownPassword={password} onBack={() => setStepIndex(stepIndex - 1)} />
    );

  async function goToNextStep(): Promise<void> {
    if (await form.trigger(step?.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return (
    <WizardFrame
      title={t(`signUp.steps.${step.name}`)}
      stepIndex={stepIndex}
      stepCount={SIGN_UP_STEPS.length}
      error={signUp.error}
      onBack={stepIndex === 0 ? goBack : () => setStepIndex(stepIndex - 1)}
      nextButton={
        isLastStep ? (
          <OnlineButton label={t('signUp.submit')} isBusy={signUp.isPending} onPress={submitForm} />
        ) : (
          <Button label={t('common.next')} onPress={goToNextStep} />
        )
      }
    >
      <SignUpStep name={step.name} form={form} onSubmit={isLastStep ? submitForm : goToNextStep} />
      <LeaveGuard hasChanges={isDirty && stepIndex === 0} />
    </WizardFrame>
  );
}
