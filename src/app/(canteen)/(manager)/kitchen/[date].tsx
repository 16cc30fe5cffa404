import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DateHeader } from '@/components/calendar/DateHeader';
import { MealListRow } from '@/components/counter/MealListRow';
import { PagedList } from '@/components/shell/PagedList';
import { ScreenFrame, ScreenTitle } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactsCard } from '@/components/ui/FactsCard';
import { Notice } from '@/components/ui/Notice';
import { describeAllergyMeals } from '@/domain/kitchen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDateParam } from '@/hooks/useDateParam';
import { useLocale } from '@/i18n/useLocale';
import { renderKitchenList } from '@/printing/kitchenList';
import { printHtml } from '@/services/printing';

export default function KitchenScreen(): ReactNode {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const date = useDateParam();
  const read = useApiQuery('getKitchenList', { date });
  const list = read.data;
  const allergyLines = describeAllergyMeals(list?.meals ?? [], locale);

  return (
    <ScreenFrame>
      <PagedList
        read={read}
        items={list?.meals.map((meal) => ({ id: meal.booking.id, ...meal }))}
        renderItem={(meal) => <MealListRow meal={meal} />}
        getSectionTitle={({ diner }) => diner.className?.toUpperCase() ?? t('roles.staff')}
        emptyState={<EmptyState icon="list-outline" title={t('kitchen.empty')} />}
      >
        <ScreenTitle title={t('kitchen.title')}>
          <Button
            variant="quiet"
            isCompact
            icon="print-outline"
            label={t('common.print')}
            isDisabled={!list}
            onPress={() => list && printHtml(renderKitchenList(date, list, locale))}
          />
        </ScreenTitle>
        <DateHeader
          title={formatDate(date, 'long')}
          unit="day"
          date={date}
          onChange={(value) => router.setParams({ date: value })}
        />
        {list && list.dishes.length > 0 && (
          <FactsCard facts={list.dishes.map((dish) => [dish.name, String(dish.bookedCount)])} />
        )}
        {allergyLines.length > 0 && (
          <Notice icon="warning" title={t('kitchen.allergyMatches')} text={allergyLines.join('\n')} />
        )}
      </PagedList>
    </ScreenFrame>
  );
}
