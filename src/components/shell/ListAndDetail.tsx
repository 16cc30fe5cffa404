import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Glyph } from '@/components/ui/Icon';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { WIDE_CONTENT_MAX_WIDTH } from '@/theme/tokens';

import { ScreenFrame } from './Screen';

/** Opens a record beside the list in a wide window, and as its own screen on a phone. */
export function useDetailSelection(getPath: (id: string) => Href): {
  selectedId: string | undefined;
  openDetail: (id: string | undefined) => void;
} {
  const isWide = useIsWideWindow();
  const [selectedId, setSelectedId] = useState<string>();
  return {
    selectedId: isWide ? selectedId : undefined,
    openDetail: (id) => (id !== undefined && !isWide ? router.push(getPath(id)) : setSelectedId(id)),
  };
}

export function ListAndDetail({
  icon,
  prompt,
  detail,
  children,
}: {
  icon: Glyph;
  prompt: string;
  detail: ReactNode;
  children: ReactNode;
}): ReactNode {
  const isWide = useIsWideWindow();
  return (
    <ScreenFrame isTab isWide>
      <View style={styles.panes}>
        <View style={styles.list}>{children}</View>
        {isWide && <View style={styles.detail}>{detail || <EmptyState icon={icon} title={prompt} />}</View>}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: WIDE_CONTENT_MAX_WIDTH, alignSelf: 'center' },
  list: { flex: 4 },
  detail: { flex: 5, justifyContent: 'center' },
});
