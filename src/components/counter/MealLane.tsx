import { useState, type ReactNode } from 'react';

import { ErrorNotice } from '@/components/forms/WriteControls';
import { Scanner } from '@/components/scanner/Scanner';
import { TwoColumns } from '@/components/shell/TwoColumns';
import { Footnote, Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/TextField';
import { splitReaderInput } from '@/domain/scanning';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { MealLaneState } from '@/hooks/useMealLane';
import { useReaderFocus, type LaneProps } from '@/hooks/useReaderFocus';
import { useLocale } from '@/i18n/useLocale';
import { useIsOnline } from '@/stores/connectivity';
import { showSnackbar } from '@/stores/snackbar';

import { DishTotals } from './DishTotals';
import { MealListRow } from './MealListRow';
import { MealResult } from './MealResult';

const MIN_QUERY_LENGTH = 2;

export function MealLane({ lane, isActive, usesCamera }: LaneProps & { lane: MealLaneState }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const isPaused = lane.needsAcknowledgement || !isOnline;
  const field = useReaderFocus({ isActive, usesCamera }, lane.needsAcknowledgement || lane.result);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const isSearching = text !== '' && query.length >= MIN_QUERY_LENGTH && !isPaused;
  const search = useApiQuery('searchCounterMeals', { query }, { enabled: isSearching, staleTime: 0 });
  const foundMeals = isSearching ? search.data?.meals : undefined;

  function submitText(submittedText: string): void {
    const { typedText, code } = splitReaderInput(submittedText);
    const matches = query === submittedText.trim() ? foundMeals : undefined;
    // Enter after a name leaves its matches to be tapped, also while they are still loading.
    const isName = matches ? matches.length > 0 : code === undefined && !/\d/.test(typedText);
    if (isName) return;
    setText('');
    if (lane.needsAcknowledgement) showSnackbar(t('counter.acknowledgeFirst'));
    if (!isPaused) lane.scanCode(code ?? typedText);
  }

  function serveFoundMeal(bookingId: string): void {
    setText('');
    lane.serveBooking(bookingId);
  }

  return (
    <TwoColumns>
      <>
        {isActive && usesCamera && <Scanner isPaused={isPaused} onScan={lane.scanCode} />}
        <SearchField
          ref={field}
          label={t('counter.field')}
          value={text}
          onChangeText={setText}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        />
        {!isOnline && <Notice title={t('counter.offline')} />}
        {isSearching && <ErrorNotice error={search.error} />}
        {foundMeals?.length === 0 && <Footnote text={t('counter.noMatch')} />}
        {foundMeals?.map((meal) => (
          <MealListRow key={meal.booking.id} meal={meal} onPress={() => serveFoundMeal(meal.booking.id)} />
        ))}
      </>
      <>
        {(isOnline || lane.needsAcknowledgement || lane.result?.error) && <MealResult lane={lane} />}
        <DishTotals />
      </>
    </TwoColumns>
  );
}
