import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { DateRangeFields } from '@/components/calendar/DateField';
import { FormField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import type { RefundTotals } from '@contract/endpoints/closures';
import { nameSchema } from '@contract/fields';
import { Refusal } from '@contract/refusals';
import type { DateRange } from '@contract/rules/calendar';

import { RefundPreview } from './RefundPreview';

const formSchema = z.object({ name: nameSchema });

export function HolidaySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const [range, setRange] = useState({ from: today, to: today });
  const form = useValidatedForm(formSchema, { name: '' });
  const create = useApiMutation('createHoliday', onClose);
  // Over booked days, the first attempt is refused with the totals, and the second confirms them.
  const refunds =
    create.error instanceof Refusal && create.error.code === 'has_bookings'
      ? (create.error.details as RefundTotals)
      : undefined;

  function changeRange(newRange: DateRange): void {
    create.reset();
    setRange(newRange);
  }

  return (
    <FormSheet
      title={t('holidays.add')}
      submitLabel={t(refunds ? 'closure.title' : 'common.save')}
      isDestructive={refunds !== undefined}
      form={form}
      write={refunds ? { ...create, error: null } : create}
      onSubmit={({ name }) => create.submit({ name, ...range, refundBookings: refunds !== undefined })}
      onClose={onClose}
    >
      <FormField form={form} name="name" label={t('fields.name')} hint={t('holidays.nameHint')} />
      <DateRangeFields range={range} onChange={changeRange} />
      {refunds && <RefundPreview totals={refunds} />}
    </FormSheet>
  );
}
