import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Status';
import type { Offer } from '@/domain/days';
import { joinFacts } from '@/domain/labels';
import { describeStatus } from '@/domain/statuses';
import { useLocale } from '@/i18n/useLocale';
import type { Output } from '@contract/endpoints';
import type { Diner } from '@contract/models/diners';
import type { RefusalCode } from '@contract/refusals';

import { ResultScreen } from './ResultScreen';

/** `results` is in the order of `offers`. */
export function WeekResult({
  diner,
  offers,
  results,
}: {
  diner: Diner;
  offers: Offer[];
  results: Output<'bookWeek'>['results'];
}): ReactNode {
  const locale = useLocale();
  const { t, formatMoney, formatDate } = locale;
  const bookings = results.flatMap((result) => result.booking ?? []);
  const isComplete = bookings.length === results.length;
  const totalCents = bookings.reduce((sum, booking) => sum + booking.priceCents, 0);

  return (
    <ResultScreen
      diner={diner}
      isComplete={isComplete}
      title={
        isComplete
          ? t('week.booked', { count: bookings.length })
          : t('week.partlyBooked', { booked: bookings.length, total: results.length })
      }
      facts={[[t('week.total'), formatMoney(totalCents)]]}
    >
      {offers.map(({ option }, index) => {
        const { booking, code } = results[index] ?? {};
        const status = booking
          ? describeStatus('booked', locale)
          : ({ icon: 'alert-circle', color: 'amber', label: t('week.notBooked') } as const);
        return (
          <ListRow
            key={option.id}
            title={option.name}
            hint={joinFacts(
              formatDate(option.date, 'short'),
              booking?.reference ?? t(`refusals.${code as RefusalCode}`),
            )}
            trailing={<StatusPill {...status} />}
          />
        );
      })}
    </ResultScreen>
  );
}
