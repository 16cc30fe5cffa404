import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Overlay } from '@/components/ui/Overlay';
import type { WriteState } from '@/hooks/useApiMutation';
import type { ValidatedForm } from '@/hooks/useValidatedForm';

import { DiscardDialog } from './ConfirmDialog';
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
  const { isDirty } = useFormState({ control: form.control });
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Overlay
      kind="sheet"
      title={title}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      footer={
        <SubmitButton
          write={write}
          variant={isDestructive ? 'destructive' : 'main'}
          label={submitLabel ?? title}
          isDisabled={isDisabled}
          onPress={form.handleSubmit((values) => onSubmit(values))}
        />
      }
    >
      {children}
      {isAsking && <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </Overlay>
  );
}
