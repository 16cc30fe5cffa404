import type { ReactNode } from 'react';

import { ListAndDetail, useDetailSelection } from '@/components/shell/ListAndDetail';
import { PagedList } from '@/components/shell/PagedList';
import { ScreenTitle } from '@/components/shell/Screen';
import { SupportThread } from '@/components/support/SupportThread';
import { ThreadHeading } from '@/components/support/ThreadHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { InitialTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { CountBadge } from '@/components/ui/Status';
import { useApiPages } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { GUTTER } from '@/theme/tokens';
import type { SupportThread as Thread } from '@contract/endpoints/support';
import { formatFullName } from '@contract/formatting';

const PREVIEW_LENGTH = 60;

function shortenText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

export default function InboxScreen(): ReactNode {
  const { t, formatDateTime } = useLocale();
  const read = useApiPages('listSupportThreads', {});
  const { selectedId, openDetail } = useDetailSelection((id) => `/thread/${id}`);

  function renderThread(thread: Thread): ReactNode {
    return (
      <ListRow
        leading={<InitialTile name={thread.firstName} />}
        title={formatFullName(thread)}
        hint={`${shortenText(thread.lastText) || t('support.photo')}\n${formatDateTime(thread.lastMessageAt)}`}
        trailing={<CountBadge count={thread.unreadCount} />}
        isSelected={thread.id === selectedId}
        onPress={() => openDetail(thread.id)}
      />
    );
  }

  const detail = selectedId && (
    <>
      <Column style={{ paddingHorizontal: GUTTER }}>
        <ThreadHeading threadOwnerId={selectedId} />
      </Column>
      <SupportThread key={selectedId} threadOwnerId={selectedId} side="canteen" />
    </>
  );

  return (
    <ListAndDetail icon="chatbubbles-outline" prompt={t('inbox.choose')} detail={detail}>
      <PagedList
        read={read}
        items={read.data?.flatMap((page) => page.threads)}
        renderItem={renderThread}
        getSectionTitle={(thread) => t(thread.isUnanswered ? 'inbox.unanswered' : 'inbox.answered')}
        emptyState={<EmptyState icon="chatbubbles-outline" title={t('support.empty')} text={t('inbox.emptyHint')} />}
      >
        <ScreenTitle title={t('support.title')} />
      </PagedList>
    </ListAndDetail>
  );
}
