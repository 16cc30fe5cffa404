import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSceneOptions } from '@/components/shell/navigation';

export default function ManagerLayout(): ReactNode {
  return <Stack screenOptions={useSceneOptions()} />;
}
