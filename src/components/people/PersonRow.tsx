import type { ReactNode } from 'react';

import { InitialTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Status';
import { joinFacts } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import type { Person } from '@contract/endpoints/people';
import { formatFullName } from '@contract/formatting';

/** The one thing about this person that the office should know, if any. */
export function PersonFlag({ person }: { person: Person }): ReactNode {
  const { t } = useLocale();
  if (person.closureRequestedAt)
    return <StatusPill icon="exit-outline" color="amber" label={t('people.filters.closureRequested')} />;
  if (person.rosterStatus === 'left')
    return <StatusPill icon="school-outline" color="muted" label={t('people.filters.left')} />;
  if (person.role === 'student' && person.rosterStatus === 'unlisted')
    return <StatusPill icon="help-circle" color="amber" label={t('people.filters.unlisted')} />;
  return null;
}

export function PersonRow({
  person,
  isSelected,
  onPress,
}: {
  person: Person;
  isSelected?: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <ListRow
      leading={<InitialTile name={person.firstName} />}
      title={formatFullName(person)}
      hint={joinFacts(t(`roles.${person.role}`), person.className, person.studentNumber)}
      trailing={<PersonFlag person={person} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
