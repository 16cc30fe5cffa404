import type { ReactNode } from 'react';

import { CardSummary } from '@/components/card/CardSummary';
import { LinkCardSheet } from '@/components/card/LinkCardSheet';
import { PassCard } from '@/components/card/PassCard';
import { BalanceHeader } from '@/components/diner/BalanceHeader';
import { WithDiner } from '@/components/diner/WithDiner';
import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { SheetButton } from '@/components/forms/SheetButton';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import type { Diner } from '@contract/models/diners';

function PassAndCard({ diner }: { diner: Diner }): ReactNode {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { card } = diner;
  const nextBooking = diner.upcomingBookings.find((booking) => booking.date >= today);
  return (
    <Screen isTab title={t('card.title')} header={<BalanceHeader diner={diner} />}>
      {nextBooking?.date === today ? (
        <PassCard booking={nextBooking} />
      ) : (
        <Card>
          <EmptyState
            icon="qr-code-outline"
            title={t('diner.noMealToday')}
            text={
              nextBooking ? t('card.nextPass', { date: formatDate(nextBooking.date, 'long') }) : t('card.noPassHint')
            }
          />
        </Card>
      )}
      <CardSummary card={card}>
        {card?.status === 'blocked' && <Footnote text={t('card.blockedHint')} />}
        {card?.status === 'active' ? (
          <ConfirmButton
            label={t('card.blockLost')}
            question={{ text: t('card.blockText'), confirmLabel: t('card.block'), isDestructive: true }}
            endpoint="blockCard"
            input={{ id: card.id }}
          />
        ) : (
          <SheetButton
            label={t('card.link')}
            renderSheet={(onClose) => <LinkCardSheet endpoint="linkCard" dinerId={diner.id} onClose={onClose} />}
          />
        )}
      </CardSummary>
    </Screen>
  );
}

export default function CardScreen(): ReactNode {
  return <WithDiner isTab>{(diner) => <PassAndCard diner={diner} />}</WithDiner>;
}
