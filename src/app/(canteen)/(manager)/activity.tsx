import type { ReactNode } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import { ScreenFrame, ScreenTitle } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateRange, formatPastDay, formatStoredName, joinFacts } from '@/domain/labels';
import { useApiPages } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import type { Activity } from '@contract/endpoints/office';
import { getSchoolDate } from '@contract/rules/schoolTime';

function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const locale = useLocale();
  const { t, formatMoney, formatTime } = locale;
  const { label, date, endDate, count, previousCents, amountCents } = activity.details;
  const facts = joinFacts(
    activity.personName !== null && formatStoredName(activity.personName, t),
    label,
    date && formatDateRange({ from: date, to: endDate ?? date }, locale),
    count !== undefined && t('activity.count', { total: count }),
    [previousCents, amountCents].flatMap((cents) => (cents === undefined ? [] : formatMoney(cents))).join(' → '),
  );
  const author = joinFacts(formatTime(activity.createdAt), t('activity.by', { name: activity.actorName }));
  return <ListRow title={t(`activity.${activity.action}`)} hint={`${facts}\n${author}`.trim()} />;
}

export default function ActivityScreen(): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const read = useApiPages('listActivity', {});
  return (
    <ScreenFrame>
      <PagedList
        read={read}
        items={read.data?.flatMap((page) => page.activities)}
        renderItem={(activity) => <ActivityRow activity={activity} />}
        getSectionTitle={(activity) => formatPastDay(getSchoolDate(activity.createdAt), today, locale)}
        emptyState={
          <EmptyState icon="time-outline" title={locale.t('activity.empty')} text={locale.t('activity.hint')} />
        }
      >
        <ScreenTitle title={locale.t('activity.title')} />
      </PagedList>
    </ScreenFrame>
  );
}
