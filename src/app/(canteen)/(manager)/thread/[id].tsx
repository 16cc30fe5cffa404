import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenFrame } from '@/components/shell/Screen';
import { SupportThread } from '@/components/support/SupportThread';
import { ThreadHeading } from '@/components/support/ThreadHeading';

export default function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenFrame header={<ThreadHeading threadOwnerId={id} />}>
      <SupportThread threadOwnerId={id} side="canteen" />
    </ScreenFrame>
  );
}
