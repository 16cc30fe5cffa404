import { useState, type ReactNode } from 'react';

import { SubmitButton } from '@/components/forms/WriteControls';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { SearchField } from '@/components/ui/TextField';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import type { Person } from '@contract/endpoints/people';

import { PupilChoices } from './PupilChoices';

export function JoinSheet({
  person,
  onJoined,
  onClose,
}: {
  person: Person;
  onJoined: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState(person.lastName);
  const [selectedId, setSelectedId] = useState<string>();
  const read = useApiPages(
    'searchPeople',
    { query: useDebouncedValue(query), filter: 'withoutLogin' },
    { keepsPreviousData: true },
  );
  const candidates = read.data?.[0]?.people ?? [];
  const target = candidates.find((candidate) => candidate.id === selectedId);
  const join = useApiMutation('joinRecords', () => {
    showSnackbar(t('activity.recordsJoined'));
    onClose();
    onJoined();
  });

  return (
    <Overlay
      kind="sheet"
      title={t('join.title')}
      onClose={onClose}
      footer={
        <SubmitButton
          write={join}
          label={t('join.submit')}
          isDisabled={!target}
          onPress={() => target && join.submit({ id: person.id, rosterDinerId: target.id })}
        />
      }
    >
      <AppText color="muted">{t('join.lead', { email: person.email })}</AppText>
      <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
      <ReadStatus read={read} />
      {read.data && candidates.length === 0 && <Footnote text={t('people.noMatch')} />}
      <PupilChoices pupils={candidates} selectedId={selectedId} onSelect={setSelectedId} />
    </Overlay>
  );
}
