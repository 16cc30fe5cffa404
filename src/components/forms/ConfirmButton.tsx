import { useState, type ReactNode } from 'react';

import type { ApiResult } from '@/api/client';
import type { ButtonProps } from '@/components/ui/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { EndpointName, RawInput } from '@contract/endpoints';

import { ConfirmDialog, type Question } from './ConfirmDialog';
import { OnlineButton } from './WriteControls';

type Props<Name extends EndpointName> = Omit<ButtonProps, 'onPress'> & {
  /** Its title and confirming label default to the button's label. */
  question: Pick<Question, 'text'> & Partial<Question>;
  endpoint: Name;
  input: RawInput<Name>;
  onSuccess?: (result: ApiResult<Name>) => void;
};

/** A button that asks before it sends a write. */
export function ConfirmButton<Name extends EndpointName>({
  question,
  endpoint,
  input,
  onSuccess,
  ...buttonProps
}: Props<Name>): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const write = useApiMutation(endpoint, (result) => {
    setIsAsking(false);
    onSuccess?.(result);
  });

  function openDialog(): void {
    write.reset();
    setIsAsking(true);
  }

  return (
    <>
      <OnlineButton variant="quiet" onPress={openDialog} {...buttonProps} />
      {isAsking && (
        <ConfirmDialog
          title={buttonProps.label}
          confirmLabel={buttonProps.label}
          {...question}
          write={write}
          onConfirm={() => write.submit(input)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
