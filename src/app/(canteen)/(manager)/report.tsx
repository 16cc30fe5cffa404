import { useState, type ReactNode } from 'react';

import { DateRangeFields } from '@/components/calendar/DateField';
import { PeriodHeader } from '@/components/calendar/PeriodHeader';
import { DownloadButton } from '@/components/forms/DownloadButton';
import { ReportSummary } from '@/components/report/ReportSummary';
import { PagedList } from '@/components/shell/PagedList';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { ScreenFrame, ScreenTitle } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatStoredName } from '@/domain/labels';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import type { SettledTopUp } from '@contract/endpoints/reports';
import { addMonths, getMonth, getMonthRange, type DateRange } from '@contract/rules/calendar';

export default function ReportScreen(): ReactNode {
  const { t, formatDate, formatDateTime, formatMoney } = useLocale();
  const today = useToday();
  const [pickedPeriod, setPickedPeriod] = useState<DateRange>();
  const period = pickedPeriod ?? getMonthRange(getMonth(today));
  const summary = useApiQuery('getReport', period);
  const topUps = useApiPages('listTopUps', period);
  const monthNames = new Set([period.from, period.to].map((date) => formatDate(date, 'monthWithYear')));

  function renderTopUp(topUp: SettledTopUp): ReactNode {
    return (
      <ListRow
        title={formatStoredName(topUp.dinerName, t)}
        hint={`${formatDateTime(topUp.creditedAt)}\n${topUp.providerRef}`}
        trailing={<AppText variant="amount">{formatMoney(topUp.amountCents)}</AppText>}
      />
    );
  }

  return (
    <ScreenFrame>
      <PagedList
        read={topUps}
        items={topUps.data?.flatMap((page) => page.topUps)}
        renderItem={renderTopUp}
        emptyState={<Footnote text={t('report.noTopUps')} />}
      >
        <ScreenTitle title={t('report.title')} />
        <PeriodHeader
          title={[...monthNames].join(' – ')}
          unit="month"
          onStep={(direction) => setPickedPeriod(getMonthRange(addMonths(getMonth(period.from), direction)))}
        />
        <DateRangeFields range={period} onChange={setPickedPeriod} />
        {topUps.data && <ReadStatus read={summary} />}
        {summary.data && <ReportSummary report={summary.data} />}
        <DownloadButton label={t('report.export')} endpoint="exportLedger" input={period} />
        <SectionTitle title={t('report.topUps')} />
      </PagedList>
    </ScreenFrame>
  );
}
