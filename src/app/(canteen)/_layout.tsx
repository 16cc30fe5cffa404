import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSceneOptions } from '@/components/shell/navigation';
import { useOverview } from '@/hooks/overview';
import { useKitchenListPrefetch } from '@/hooks/useKitchenListPrefetch';
import { useRole } from '@/stores/session';

export const unstable_settings = { anchor: '(tabs)' };

export default function CanteenLayout(): ReactNode {
  const isManager = useRole() === 'manager';
  // The overview brings the server's time.
  useOverview();
  useKitchenListPrefetch(isManager);
  return (
    <Stack screenOptions={useSceneOptions()}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isManager}>
        <Stack.Screen name="(manager)" />
      </Stack.Protected>
    </Stack>
  );
}
