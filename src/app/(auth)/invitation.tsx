import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeScreen } from '@/components/auth/CodeScreen';

export default function InvitationScreen(): ReactNode {
  return <CodeScreen purpose="invitation" email={useLocalSearchParams<{ email?: string }>().email} />;
}
