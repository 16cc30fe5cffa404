import type { ReactNode } from 'react';

import { AllergenTags } from '@/components/dishes/AllergenTags';
import { GrowingList } from '@/components/shell/GrowingList';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FactsCard, type Fact } from '@/components/ui/FactsCard';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/Status';
import { formatDayTitle, joinFacts } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import type { Output } from '@contract/endpoints';

type Result = Output<'importMenus'>;

const CHANGE_LOOKS = {
  added: { icon: 'add-circle', color: 'action' },
  replaced: { icon: 'swap-horizontal', color: 'amber' },
  unchanged: { icon: 'checkmark', color: 'muted' },
  published: { icon: 'lock-closed', color: 'muted' },
} as const;

export function MenuPreview({ result: { rows, days, problems } }: { result: Result }): ReactNode {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  if (problems.length > 0) return null;
  const undeclaredCount = rows.filter((row) => row.allergens === null).length;
  const counts = [...new Set(days.map((day) => day.change))].map((change): Fact => [
    t(`imports.menus.changes.${change}`),
    t('imports.menus.dayCount', { count: days.filter((day) => day.change === change).length }),
  ]);

  function renderDay({ date, change }: Result['days'][number]): ReactNode {
    return (
      <Card key={date}>
        <Row isSpread wraps>
          <AppText variant="bold">{`${formatDayTitle(date, locale)} ${date.slice(0, 4)}`}</AppText>
          <StatusPill {...CHANGE_LOOKS[change]} label={t(`imports.menus.changes.${change}`)} />
        </Row>
        {rows
          .filter((row) => row.date === date)
          .map((row) => (
            <Column key={row.line} gap={4}>
              <Divider />
              <AppText>
                {joinFacts(row.name, formatMoney(row.priceCents), t('imports.menus.seats', { count: row.capacity }))}
              </AppText>
              <AllergenTags allergens={row.allergens} />
            </Column>
          ))}
      </Card>
    );
  }

  return (
    <>
      <FactsCard facts={counts} />
      {undeclaredCount > 0 && (
        <Notice
          icon="warning"
          title={t('imports.menus.undeclared', { count: undeclaredCount })}
          text={t('refusals.allergens_undeclared')}
        />
      )}
      <GrowingList items={days} renderItem={renderDay} />
    </>
  );
}
