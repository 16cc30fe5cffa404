import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { SheetButton } from '@/components/forms/SheetButton';
import { HolidaySheet } from '@/components/menus/HolidaySheet';
import { PagedList } from '@/components/shell/PagedList';
import { ScreenFrame, ScreenTitle } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateRange } from '@/domain/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import type { Holiday } from '@contract/models/menus';

export default function HolidaysScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const read = useApiQuery('listHolidays', {});

  function renderHoliday(holiday: Holiday): ReactNode {
    const removeButton = (
      <ConfirmButton
        isCompact
        label={t('common.remove')}
        spokenLabel={`${t('common.remove')} ${holiday.name}`}
        question={{ title: holiday.name, text: t('holidays.removeText'), isDestructive: true }}
        endpoint="removeHoliday"
        input={{ id: holiday.id }}
      />
    );
    return <ListRow title={holiday.name} hint={formatDateRange(holiday, locale)} trailing={removeButton} />;
  }

  return (
    <ScreenFrame
      footer={
        <SheetButton
          variant="main"
          icon="add"
          label={t('holidays.add')}
          renderSheet={(onClose) => <HolidaySheet onClose={onClose} />}
        />
      }
    >
      <PagedList
        read={read}
        items={read.data?.holidays}
        renderItem={renderHoliday}
        emptyState={<EmptyState icon="sunny-outline" title={t('holidays.empty')} text={t('holidays.hint')} />}
      >
        <ScreenTitle title={t('holidays.title')} />
      </PagedList>
    </ScreenFrame>
  );
}
