import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { formatDateRange } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import type { MenuDay } from '@contract/models/menus';
import type { DateRange } from '@contract/rules/calendar';

export function PublishButton({
  label,
  range,
  onPublished,
}: {
  label: string;
  range: DateRange;
  onPublished?: () => void;
}): ReactNode {
  const locale = useLocale();
  return (
    <ConfirmButton
      isCompact
      label={label}
      question={{ text: locale.t('menus.publishText', { period: formatDateRange(range, locale) }) }}
      endpoint="publishMenus"
      input={range}
      onSuccess={({ publishedDates }) => {
        showSnackbar(locale.t('menus.publishedDays', { count: publishedDates.length }));
        onPublished?.();
      }}
    />
  );
}

export function DraftsNotice({ days, range }: { days: MenuDay[]; range: DateRange }): ReactNode {
  const { t } = useLocale();
  const count = days.filter((day) => !day.published && day.options.length > 0).length;
  if (count === 0) return null;
  return (
    <Notice icon="create-outline" title={t('menus.drafts', { count })}>
      <PublishButton label={t('menus.publishWeek')} range={range} />
    </Notice>
  );
}
