import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonDetail } from '@/components/people/PersonDetail';
import { goBack } from '@/components/shell/navigation';
import { ScreenFrame } from '@/components/shell/Screen';

export default function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenFrame>
      <PersonDetail id={id} onClosed={goBack} />
    </ScreenFrame>
  );
}
