import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeScreen } from '@/components/auth/CodeScreen';

/** For someone who left the app between signing up and entering the code. */
export default function VerifyScreen(): ReactNode {
  return <CodeScreen purpose="verify" email={useLocalSearchParams<{ email?: string }>().email} />;
}
