import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { DownloadButton } from '@/components/forms/DownloadButton';
import { SheetButton } from '@/components/forms/SheetButton';
import { GuardRows } from '@/components/preferences/GuardRows';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { ScreenTitle, ScrollingContent } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { joinFacts } from '@/domain/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { formatFullName } from '@contract/formatting';

import { CardAdmin } from './CardAdmin';
import { EditPersonSheet } from './EditPersonSheet';
import { FamilySection } from './FamilySection';
import { FreeMealsSection } from './FreeMealsSection';
import { JoinSheet } from './JoinSheet';
import { MoneySection } from './MoneySection';
import { PersonFlag } from './PersonRow';
import { PrintLettersButton } from './PrintLettersButton';

/** `onClosed` is called once the record has been erased or joined into another. */
export function PersonDetail({ id, onClosed }: { id: string; onClosed: () => void }): ReactNode {
  const { t } = useLocale();
  const read = useApiQuery('getPersonPage', { id });
  if (!read.data)
    return (
      <ScrollingContent>
        <ReadStatus read={read} />
      </ScrollingContent>
    );

  const { person, diner, siblings } = read.data;
  const name = formatFullName(person);
  const isPupil = person.role === 'student';
  return (
    <ScrollingContent>
      <ScreenTitle title={name}>
        <PersonFlag person={person} />
      </ScreenTitle>
      <AppText color="muted" selectable>
        {joinFacts(
          t(`roles.${person.role}`),
          person.className,
          person.studentNumber,
          person.email ?? t('people.filters.withoutLogin'),
        )}
      </AppText>
      <Row wraps>
        <SheetButton
          isCompact
          icon="create-outline"
          label={t('people.edit')}
          renderSheet={(onClose) => <EditPersonSheet person={person} onClose={onClose} />}
        />
        {person.email !== null && (
          <Button
            variant="quiet"
            isCompact
            icon="chatbubble-outline"
            label={t('support.message')}
            onPress={() => router.push(`/thread/${id}`)}
          />
        )}
        {isPupil && person.rosterStatus === 'unlisted' && (
          <SheetButton
            isCompact
            icon="git-merge-outline"
            label={t('join.title')}
            renderSheet={(onClose) => <JoinSheet person={person} onJoined={onClosed} onClose={onClose} />}
          />
        )}
        {person.email === null && person.rosterStatus === 'listed' && (
          <PrintLettersButton isCompact label={t('letters.printOne')} input={{ kind: 'claim', dinerId: id }} />
        )}
      </Row>
      {diner && <MoneySection diner={diner} siblings={siblings} />}
      {diner && <CardAdmin diner={diner} />}
      <FamilySection page={read.data} />
      {diner && <SectionTitle title={t('profile.mealsFor', { name: person.firstName })} />}
      {diner && <GuardRows diner={diner} />}
      {diner && isPupil && <FreeMealsSection diner={diner} />}
      <SectionTitle title={t('privacy.title')} />
      {isPupil && person.email !== null && (
        <ConfirmButton
          icon="key-outline"
          label={t('people.removeLogin')}
          question={{ text: t('people.removeLoginText', { email: person.email }), isDestructive: true }}
          endpoint="removePupilLogin"
          input={{ id }}
        />
      )}
      <DownloadButton label={t('privacy.export')} endpoint="exportPersonalData" input={{ id }} />
      <ConfirmButton
        icon="trash-outline"
        label={t('people.erase')}
        question={{ text: t('people.eraseText', { name }), isDestructive: true }}
        endpoint="erasePerson"
        input={{ id }}
        onSuccess={onClosed}
      />
    </ScrollingContent>
  );
}
