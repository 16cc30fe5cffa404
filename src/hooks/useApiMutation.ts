import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ApiResult } from '@/api/client';
import { scheduleRefresh } from '@/api/queryCache';
import { sendWrite } from '@/api/writes';
import { playHaptic } from '@/services/feedback';
import type { EndpointName, RawInput } from '@contract/endpoints';

export type WriteState = { isPending: boolean; error: Error | null };

export type Write<Name extends EndpointName> = WriteState & {
  data: ApiResult<Name> | undefined;
  /** Resolves undefined when the write failed, or was ignored because another is running. */
  submit: (input: RawInput<Name>, file?: Blob) => Promise<ApiResult<Name> | undefined>;
  reset: () => void;
};

export function useApiMutation<Name extends EndpointName>(
  name: Name,
  onSuccess?: (result: ApiResult<Name>) => unknown,
): Write<Name> {
  // A ref, because several taps can land before `isPending` has rendered.
  const isRunning = useRef(false);
  const { mutateAsync, isPending, error, data, reset } = useMutation({
    mutationFn: ({ input, file }: { input: RawInput<Name>; file?: Blob }) => sendWrite(name, input, file),
    onSuccess: (result) => onSuccess?.(result),
    onError: () => playHaptic('warning'),
    // After a refusal too: it usually means that the screen was out of date.
    onSettled: () => scheduleRefresh('all'),
  });

  async function submit(input: RawInput<Name>, file?: Blob): Promise<ApiResult<Name> | undefined> {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    const result = await mutateAsync({ input, file }).catch(() => undefined);
    isRunning.current = false;
    return result;
  }

  return { submit, isPending, error, data, reset };
}
