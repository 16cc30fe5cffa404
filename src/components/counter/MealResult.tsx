import type { ReactNode } from 'react';

import { OnlineButton } from '@/components/forms/WriteControls';
import { Button } from '@/components/ui/Button';
import { describeError } from '@/domain/errors';
import { formatDayTitle, joinFacts } from '@/domain/labels';
import type { MealLaneState } from '@/hooks/useMealLane';
import { useLocale } from '@/i18n/useLocale';
import { isRefusal } from '@contract/refusals';

import { getErrorTone, ResultCard } from './ResultCard';

export function MealResult({ lane }: { lane: MealLaneState }): ReactNode {
  const locale = useLocale();
  const { t, formatAllergens, formatTime } = locale;
  if (!lane.result) return null;
  const { error, diner, booking, allergyMatches = [] } = lane.result;
  const allergyText = t('counter.allergy', { allergens: formatAllergens(allergyMatches) });

  if (lane.needsAcknowledgement) {
    return (
      <ResultCard tone="attention" headline={allergyText} diner={diner} detail={booking?.dishName}>
        <Button variant="quiet" label={t('counter.acknowledge')} onPress={lane.acknowledgeMatch} />
      </ResultCard>
    );
  }

  const isOtherDay = isRefusal(error, 'booked_other_day');
  const outcome = booking?.servedAt
    ? ({ tone: 'done', headline: t('counter.servedAt', { time: formatTime(booking.servedAt) }) } as const)
    : ({ tone: 'attention', headline: t('counter.undone') } as const);
  const { tone, headline } = error ? { tone: getErrorTone(error), headline: describeError(error, locale) } : outcome;
  return (
    <>
      <ResultCard
        tone={tone}
        headline={headline}
        diner={diner}
        detail={
          booking && isOtherDay
            ? formatDayTitle(booking.date, locale)
            : joinFacts(booking?.dishName, allergyMatches.length > 0 ? allergyText : undefined)
        }
      >
        {booking && isRefusal(error, 'meal_missed') && (
          <OnlineButton
            variant="quiet"
            label={t('counter.serveAnyway')}
            onPress={() => lane.serveBooking(booking.id)}
          />
        )}
      </ResultCard>
      {booking?.status === 'served' && !isOtherDay && (
        <OnlineButton
          variant="bare"
          isCompact
          icon="arrow-undo-outline"
          label={t('counter.undo')}
          onPress={() => lane.undoServe(booking.id)}
        />
      )}
    </>
  );
}
