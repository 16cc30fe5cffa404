import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { encodeIssue } from '@/domain/validation';

export type ValidatedForm<Values extends FieldValues, Parsed = FieldValues> = UseFormReturn<Values, unknown, Parsed>;

export function useValidatedForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): ValidatedForm<Values, Parsed> {
  return useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema, { error: encodeIssue }), defaultValues });
}
