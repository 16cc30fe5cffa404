import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import type { WriteState } from '@/hooks/useApiMutation';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';

import { SubmitButton } from './WriteControls';

type Props<Values extends FieldValues, Parsed> = {
  title: string;
  /** Defaults to the title. */
  submitLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  form: ValidatedForm<Values, Parsed>;
  write: WriteState;
  onSubmit: (values: Parsed) => unknown;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a form. It asks before typed text is thrown away. */
export function FormSheet<Values extends FieldValues, Parsed>({
  title,
  submitLabel,
  isDestructive,
  isDisabled,
  form,
  write,
  onSubmit,
  onClose,
  children,
}: Props<Values, Parsed>): ReactNode {
  const { t } = useLocale();
  const { isDirty } = useFormState({ control: form.control });
  const [isAsking, setIsAsking] = useState(false);

  // Asked in the sheet itself: iOS cannot dismiss a modal together with one that it presents.
  const footer = isAsking ? (
    <>
      <Notice title={t('discard.title')} text={t('discard.text')} />
      <Button variant="destructive" label={t('discard.confirm')} onPress={onClose} />
      <Button variant="quiet" label={t('discard.keep')} onPress={() => setIsAsking(false)} />
    </>
  ) : (
    <SubmitButton
      write={write}
      variant={isDestructive ? 'destructive' : 'main'}
      label={submitLabel ?? title}
      isDisabled={isDisabled}
      onPress={form.handleSubmit((values) => onSubmit(values))}
    />
  );

  return (
    <Overlay kind="sheet" title={title} onClose={isDirty ? () => setIsAsking(!isAsking) : onClose} footer={footer}>
      {children}
    </Overlay>
  );
}
