import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Column } from '@/components/ui/Layout';
import { joinFacts } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import { formatFullName } from '@contract/formatting';
import type { Profile } from '@contract/models/people';

export function PupilChoices({
  pupils,
  selectedId,
  onSelect,
}: {
  pupils: Profile[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}): ReactNode {
  return (
    <Column role="radiogroup" aria-label={useLocale().t('office.pupils')} gap={6}>
      {pupils.map((pupil) => (
        <ChoiceRow
          key={pupil.id}
          label={formatFullName(pupil)}
          hint={joinFacts(pupil.className, pupil.studentNumber)}
          isSelected={pupil.id === selectedId}
          onPress={() => onSelect(pupil.id)}
        />
      ))}
    </Column>
  );
}
