import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SheetButton } from '@/components/forms/SheetButton';
import { AddPupilSheet } from '@/components/people/AddPupilSheet';
import { PersonDetail } from '@/components/people/PersonDetail';
import { PersonRow } from '@/components/people/PersonRow';
import { ListAndDetail, useDetailSelection } from '@/components/shell/ListAndDetail';
import { PagedList } from '@/components/shell/PagedList';
import { ScreenTitle } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/TextField';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocale } from '@/i18n/useLocale';
import { PEOPLE_FILTERS } from '@contract/endpoints/people';

export default function PeopleScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const params = useLocalSearchParams();
  const filter = PEOPLE_FILTERS.find((value) => value === params.filter) ?? 'all';
  const read = useApiPages('searchPeople', { query: useDebouncedValue(query), filter }, { keepsPreviousData: true });
  const { selectedId, openDetail } = useDetailSelection((id) => `/person/${id}`);

  const emptyState =
    query === '' && filter === 'all' ? (
      <EmptyState icon="people-outline" title={t('people.empty')}>
        <Button label={t('imports.roster.title')} onPress={() => router.push('/import/roster')} />
      </EmptyState>
    ) : (
      <EmptyState icon="search-outline" title={t('people.noMatch')} text={t('people.noMatchHint')} />
    );

  return (
    <ListAndDetail
      icon="person-outline"
      prompt={t('people.choose')}
      detail={selectedId && <PersonDetail key={selectedId} id={selectedId} onClosed={() => openDetail(undefined)} />}
    >
      <PagedList
        read={read}
        items={read.data?.flatMap((page) => page.people)}
        renderItem={(person) => (
          <PersonRow person={person} isSelected={person.id === selectedId} onPress={() => openDetail(person.id)} />
        )}
        emptyState={emptyState}
      >
        <ScreenTitle title={t('tabs.people')}>
          <SheetButton
            isCompact
            icon="person-add-outline"
            label={t('people.addPupil')}
            renderSheet={(onClose) => <AddPupilSheet onAdded={openDetail} onClose={onClose} />}
          />
        </ScreenTitle>
        <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
        <SingleChoiceChips
          label={t('people.filter')}
          values={PEOPLE_FILTERS}
          getLabel={(value) => t(`people.filters.${value}`)}
          selected={filter}
          onSelect={(value) => router.setParams({ filter: value })}
        />
      </PagedList>
    </ListAndDetail>
  );
}
