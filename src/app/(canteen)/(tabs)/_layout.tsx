import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { refetchStaleReads } from '@/api/queryCache';
import { useSceneOptions } from '@/components/shell/navigation';
import { TabBar } from '@/components/shell/TabBar';
import { useUnreadCount } from '@/hooks/support';
import { useRole } from '@/stores/session';

export default function CanteenTabs(): ReactNode {
  const isManager = useRole() === 'manager';
  const unreadCount = useUnreadCount();
  return (
    <Tabs
      screenOptions={useSceneOptions()}
      screenListeners={{ focus: refetchStaleReads }}
      tabBar={(props) => <TabBar {...props} badges={{ inbox: unreadCount }} />}
    >
      <Tabs.Protected guard={isManager}>
        <Tabs.Screen name="menus" />
      </Tabs.Protected>
      <Tabs.Screen name="counter" />
      <Tabs.Protected guard={isManager}>
        <Tabs.Screen name="people" />
        <Tabs.Screen name="inbox" />
        <Tabs.Screen name="office" />
      </Tabs.Protected>
      <Tabs.Protected guard={!isManager}>
        <Tabs.Screen name="account" />
      </Tabs.Protected>
    </Tabs>
  );
}
