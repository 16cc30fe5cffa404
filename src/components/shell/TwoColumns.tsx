import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

/** Side by side in a wide window, stacked on a phone. Resizing keeps both mounted. */
export function TwoColumns({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const isWide = useIsWideWindow();
  return (
    <View style={isWide ? styles.wide : styles.narrow}>
      <Column fills={isWide}>{first}</Column>
      <Column fills={isWide}>{second}</Column>
    </View>
  );
}

const styles = StyleSheet.create({ narrow: { gap: 8 }, wide: { flexDirection: 'row', gap: 24 } });
