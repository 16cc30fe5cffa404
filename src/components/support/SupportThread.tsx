import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadStatus } from '@/components/shell/ReadStatus';
import { ScrollingContent } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { formatPastDay, joinFacts } from '@/domain/labels';
import { useReadReceipt } from '@/hooks/support';
import { useApiPages } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useToday } from '@/stores/clock';
import { CONTENT_MAX_WIDTH, RADII, TEXT_VARIANTS, type Palette } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import type { SupportMessage } from '@contract/endpoints/support';
import { getSchoolDate } from '@contract/rules/schoolTime';

import { Composer } from './Composer';
import { SupportPhoto } from './SupportPhoto';

/** All managers write as the canteen. */
type Side = 'owner' | 'canteen';

function getSide(message: SupportMessage): Side {
  return message.authorId === message.threadOwnerId ? 'owner' : 'canteen';
}

// A custom message holds text and photo together, and the library does not turn its text into links.
function buildChatMessage(message: SupportMessage): MessageType.Custom {
  return {
    type: 'custom',
    id: message.id,
    author: { id: getSide(message) },
    createdAt: Date.parse(message.createdAt),
    metadata: message,
  };
}

function buildChatTheme(palette: Palette): Theme {
  return {
    ...defaultTheme,
    borders: { ...defaultTheme.borders, messageBorderRadius: RADII.control },
    colors: { ...defaultTheme.colors, background: palette.page, primary: palette.brand, secondary: palette.tint },
    fonts: { ...defaultTheme.fonts, dateDividerTextStyle: { ...TEXT_VARIANTS.label, color: palette.muted } },
  };
}

export function SupportThread({ threadOwnerId, side }: { threadOwnerId: string; side: Side }): ReactNode {
  const locale = useLocale();
  const palette = usePalette();
  const today = useToday();
  const thread = useApiPages('listSupportMessages', { threadOwnerId });
  const messages = thread.data?.flatMap((page) => page.messages) ?? [];
  const latestUnreadId = messages.find((message) => getSide(message) !== side && message.readAt === null)?.id;
  useReadReceipt(threadOwnerId, latestUnreadId);

  function renderMessage({ metadata, author }: MessageType.Custom): ReactNode {
    const { text, photoUrl } = metadata as SupportMessage;
    return (
      <Column style={styles.bubble}>
        {photoUrl !== null && <SupportPhoto photoUrl={photoUrl} />}
        {text !== '' && (
          <AppText selectable color={author.id === side ? 'onBrand' : 'ink'}>
            {text}
          </AppText>
        )}
      </Column>
    );
  }

  function formatDivider(timeMs: number): string {
    const instant = new Date(timeMs).toISOString();
    return joinFacts(formatPastDay(getSchoolDate(instant), today, locale), locale.formatTime(instant));
  }

  return (
    <View style={styles.frame}>
      {messages.length > 0 ? (
        <Chat
          messages={messages.map(buildChatMessage)}
          user={{ id: side }}
          theme={buildChatTheme(palette)}
          renderCustomMessage={renderMessage}
          customDateHeaderText={formatDivider}
          // The library's own input clears before a send succeeds, and avoids only the iOS keyboard.
          customBottomComponent={() => null}
          onSendPress={() => null}
          isLastPage={!thread.hasNextPage}
          onEndReached={async () => thread.loadNextPage()}
          usePreviewData={false}
          disableImageGallery
        />
      ) : (
        <ScrollingContent>
          <ReadStatus read={thread} />
          {thread.data && (
            <EmptyState
              icon="chatbubbles-outline"
              title={locale.t('support.empty')}
              text={side === 'owner' ? locale.t('support.emptyHint') : undefined}
            />
          )}
        </ScrollingContent>
      )}
      <Composer threadOwnerId={threadOwnerId} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  bubble: { padding: 12 },
});
