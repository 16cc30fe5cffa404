import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { SubmitButton } from '@/components/forms/WriteControls';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InitialTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatNameAndClass } from '@/domain/labels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import type { Output } from '@contract/endpoints';
import type { Person } from '@contract/endpoints/people';
import { formatFullName } from '@contract/formatting';

function Guardians({ pupil, guardians }: { pupil: Person; guardians: Person[] }): ReactNode {
  const { t, formatDateTime } = useLocale();
  const issue = useApiMutation('issueLinkCode');

  function renderGuardian(guardian: Person): ReactNode {
    const name = formatFullName(guardian);
    const question = {
      title: t('children.unlink'),
      confirmLabel: t('children.unlink'),
      text: t('people.revokeText', { guardian: name, name: pupil.firstName }),
      isDestructive: true,
    };
    const revokeButton = (
      <ConfirmButton
        isCompact
        label={t('common.remove')}
        spokenLabel={`${t('common.remove')} ${name}`}
        question={question}
        endpoint="revokeGuardian"
        input={{ id: pupil.id, guardianId: guardian.id }}
      />
    );
    return (
      <ListRow
        key={guardian.id}
        leading={<InitialTile name={name} />}
        title={name}
        hint={guardian.email ?? undefined}
        trailing={revokeButton}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('people.guardians')} />
      {guardians.map(renderGuardian)}
      {issue.data && (
        <Card role="status" variant="selected">
          <AppText testID="link-code" variant="title" isCentered selectable>
            {issue.data.linkCode}
          </AppText>
          <AppText variant="caption" color="muted" isCentered>
            {t('people.linkCodeHint', {
              studentNumber: pupil.studentNumber,
              expiry: formatDateTime(issue.data.expiresAt),
            })}
          </AppText>
        </Card>
      )}
      <SubmitButton
        write={issue}
        variant="quiet"
        icon="link-outline"
        label={t('people.issueLinkCode')}
        isDisabled={pupil.studentNumber === null}
        onPress={() => issue.submit({ id: pupil.id })}
      />
      {pupil.studentNumber === null && <Footnote text={t('people.numberFirst')} />}
    </>
  );
}

export function FamilySection({ page: { person, guardians, children } }: { page: Output<'getPersonPage'> }): ReactNode {
  const { t } = useLocale();
  if (person.role === 'student') return <Guardians pupil={person} guardians={guardians} />;
  return (
    <>
      <SectionTitle title={t('children.title')} />
      {children.length === 0 && <Footnote text={t('children.empty')} />}
      {children.map((child) => (
        <ListRow
          key={child.id}
          leading={<InitialTile name={child.firstName} />}
          title={formatNameAndClass(child)}
          onPress={() => router.push(`/person/${child.id}`)}
        />
      ))}
    </>
  );
}
