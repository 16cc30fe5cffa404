import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Column } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { useOverview } from '@/hooks/overview';
import { useLocale } from '@/i18n/useLocale';
import { selectDiner, useBalanceCents } from '@/stores/balances';
import { useToday } from '@/stores/clock';
import type { Diner } from '@contract/models/diners';

function DinerChoice({
  diner,
  isSelected,
  onPress,
}: {
  diner: Diner;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t, formatMoney } = useLocale();
  const today = useToday();
  const balanceCents = useBalanceCents(diner);
  const meal = diner.upcomingBookings.find((booking) => booking.date === today);
  const hint = meal
    ? t('diner.todaysMeal', { dish: meal.dishName, status: t(`status.${meal.status}`) })
    : t('diner.noMealToday');
  return (
    <ChoiceRow
      label={diner.firstName}
      hint={hint}
      value={formatMoney(balanceCents)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

export function DinerSwitcher({ selectedId, onClose }: { selectedId: string; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const diners = useOverview().data?.diners ?? [];

  function chooseDiner(id: string): void {
    onClose();
    selectDiner(id);
  }

  function openChildren(): void {
    onClose();
    router.push('/children');
  }

  return (
    <Overlay
      kind="dialog"
      title={t('diner.switchTitle')}
      onClose={onClose}
      footer={<Button variant="bare" icon="add" label={t('children.add')} onPress={openChildren} />}
    >
      <Column role="radiogroup" aria-label={t('diner.switchTitle')} gap={6}>
        {diners.map((diner) => (
          <DinerChoice
            key={diner.id}
            diner={diner}
            isSelected={diner.id === selectedId}
            onPress={() => chooseDiner(diner.id)}
          />
        ))}
      </Column>
    </Overlay>
  );
}
