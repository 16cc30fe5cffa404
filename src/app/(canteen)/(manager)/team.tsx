import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { SheetButton } from '@/components/forms/SheetButton';
import { InviteSheet } from '@/components/office/InviteSheet';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { InitialTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import type { TeamMember } from '@contract/endpoints/team';
import { formatFullName } from '@contract/formatting';

function MemberRow({
  member,
  endpoint,
}: {
  member: TeamMember;
  endpoint: 'removeTeamMember' | 'revokeInvitation';
}): ReactNode {
  const { t } = useLocale();
  const name = formatFullName(member);
  return (
    <ListRow
      leading={<InitialTile name={name} />}
      title={name}
      hint={`${t(`roles.${member.role}`)}\n${member.email}`}
      trailing={
        <ConfirmButton
          isCompact
          label={t('common.remove')}
          spokenLabel={`${t('common.remove')} ${name}`}
          question={{ title: name, text: t(`team.${endpoint}`), isDestructive: true }}
          endpoint={endpoint}
          input={{ id: member.id }}
        />
      }
    />
  );
}

export default function TeamScreen(): ReactNode {
  const { t } = useLocale();
  const read = useApiQuery('getTeam', {});
  const { members = [], invitations = [] } = read.data ?? {};
  return (
    <Screen
      title={t('team.title')}
      footer={
        <SheetButton
          variant="main"
          icon="mail-outline"
          label={t('team.invite')}
          renderSheet={(onClose) => <InviteSheet onClose={onClose} />}
        />
      }
    >
      <ReadStatus read={read} />
      {members.map((member) => (
        <MemberRow key={member.id} member={member} endpoint="removeTeamMember" />
      ))}
      {invitations.length > 0 && <SectionTitle title={t('team.invited')} />}
      {invitations.map((member) => (
        <MemberRow key={member.id} member={member} endpoint="revokeInvitation" />
      ))}
    </Screen>
  );
}
