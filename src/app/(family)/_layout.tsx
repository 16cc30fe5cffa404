import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSceneOptions } from '@/components/shell/navigation';
import { PaymentWatcher } from '@/components/wallet/PaymentWatcher';
import { useUpcomingMenus } from '@/hooks/menus';

export const unstable_settings = { anchor: '(tabs)' };

export default function FamilyLayout(): ReactNode {
  // Requested here, so that the menus do not wait for the overview.
  useUpcomingMenus();
  return (
    <>
      <Stack screenOptions={useSceneOptions()} />
      <PaymentWatcher />
    </>
  );
}
