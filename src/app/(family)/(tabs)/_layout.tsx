import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useSceneOptions } from '@/components/shell/navigation';
import { TabBar } from '@/components/shell/TabBar';
import { useUnreadCount } from '@/hooks/support';

export default function FamilyTabs(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <Tabs screenOptions={useSceneOptions()} tabBar={(props) => <TabBar {...props} badges={{ profile: unreadCount }} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="bookings" />
      <Tabs.Screen name="wallet" />
      <Tabs.Screen name="card" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
