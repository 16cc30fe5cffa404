import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DishEditor } from '@/components/menus/DishEditor';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { findEditableDay } from '@/domain/menuEditing';
import { useWeekMenus } from '@/hooks/menus';
import { useDateParam } from '@/hooks/useDateParam';
import { useLocale } from '@/i18n/useLocale';

export default function DishScreen(): ReactNode {
  const { t } = useLocale();
  const date = useDateParam();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const read = useWeekMenus(date);
  if (read.data) return <DishEditor day={findEditableDay(read.data.days, date)} dishId={id} />;
  return (
    <Screen title={t('menus.dishes')}>
      <ReadStatus read={read} />
    </Screen>
  );
}
