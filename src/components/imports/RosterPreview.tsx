import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GrowingList } from '@/components/shell/GrowingList';
import { AppText } from '@/components/ui/AppText';
import { FactsCard, type Fact } from '@/components/ui/FactsCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatNameAndClass, joinFacts } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import type { Output } from '@contract/endpoints';
import { ROSTER_CHANGE_KINDS, type RosterChange } from '@contract/endpoints/imports';

export function RosterPreview({
  result: { rows, changes, leavers, problems },
}: {
  result: Output<'importRoster'>;
}): ReactNode {
  const { t, formatMoney } = useLocale();
  if (problems.length > 0) return null;
  const counts = ROSTER_CHANGE_KINDS.map((kind): Fact => [
    t(`imports.roster.changes.${kind}`),
    String(changes.filter((change) => change.kinds.includes(kind)).length),
  ]);

  function describeChange({ kinds, previousClassName, className, studentNumber }: RosterChange): string {
    return joinFacts(
      studentNumber,
      ...kinds.map((kind) =>
        kind === 'moved' ? `${previousClassName ?? '–'} → ${className}` : t(`imports.roster.changes.${kind}`),
      ),
    );
  }

  return (
    <>
      <FactsCard
        facts={[[t('imports.roster.inFile'), String(rows.length)], ...counts.filter(([, count]) => count !== '0')]}
      />
      <GrowingList
        title={t('imports.roster.leavers')}
        items={leavers}
        renderItem={(pupil) => (
          <ListRow
            key={pupil.id}
            title={formatNameAndClass(pupil)}
            trailing={<AppText variant="amount">{formatMoney(pupil.balanceCents)}</AppText>}
            onPress={() => router.push(`/person/${pupil.id}`)}
          />
        )}
      />
      <GrowingList
        title={t('imports.changes')}
        items={changes}
        renderItem={(change) => (
          <ListRow key={change.line} title={formatNameAndClass(change)} hint={describeChange(change)} />
        )}
      />
    </>
  );
}
