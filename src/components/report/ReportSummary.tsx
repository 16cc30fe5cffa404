import type { ReactNode } from 'react';

import { FactsCard, type Fact } from '@/components/ui/FactsCard';
import { Footnote } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/i18n/useLocale';
import type { Output } from '@contract/endpoints';

import { MealChart } from './MealChart';

export function ReportSummary({ report }: { report: Output<'getReport'> }): ReactNode {
  const { t, formatMoney, formatSignedMoney } = useLocale();
  const movementFacts = report.movements
    .filter((movement) => movement.entryCount > 0)
    .map(({ kind, entryCount, amountCents }): Fact => [
      `${t(`movements.${kind}`)} (${entryCount})`,
      formatSignedMoney(amountCents),
    ]);
  const shortfallCents = report.movements.reduce((sum, movement) => sum + movement.shortfallCents, 0);
  const shortfallFacts: Fact[] = shortfallCents > 0 ? [[t('report.shortfall'), formatMoney(shortfallCents)]] : [];
  return (
    <>
      <SectionTitle title={t('report.balances')} />
      <FactsCard
        facts={[
          [t('report.opening'), formatMoney(report.openingCents)],
          ...movementFacts,
          [t('report.closing'), formatMoney(report.closingCents)],
        ]}
      />
      <FactsCard facts={[[t('report.prepaid'), formatMoney(report.prepaidMealCents)], ...shortfallFacts]} />
      <SectionTitle title={t('counter.meals')} />
      {report.meals.length > 0 ? <MealChart days={report.meals} /> : <Footnote text={t('kitchen.empty')} />}
    </>
  );
}
