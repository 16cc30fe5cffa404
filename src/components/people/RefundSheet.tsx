import type { ReactNode } from 'react';

import { HistoryRow } from '@/components/bookings/HistoryRow';
import { FormField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { ENDPOINTS } from '@contract/endpoints';
import type { Booking } from '@contract/models/bookings';

const formSchema = ENDPOINTS.refundBooking.input.pick({ reason: true });

export function RefundSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const form = useValidatedForm(formSchema, { reason: '' });
  const refund = useApiMutation('refundBooking', onClose);
  return (
    <FormSheet
      title={t('people.refund')}
      isDestructive
      form={form}
      write={refund}
      onSubmit={(values) => refund.submit({ id: booking.id, ...values })}
      onClose={onClose}
    >
      <HistoryRow booking={booking} />
      <FormField form={form} name="reason" label={t('fields.reason')} hint={t('fields.reasonHint')} />
    </FormSheet>
  );
}
