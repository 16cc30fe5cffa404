import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { queryClient } from '@/api/queryCache';
import { useSceneOptions } from '@/components/shell/navigation';
import { SnackbarHost } from '@/components/shell/SnackbarHost';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useStartup } from '@/hooks/useStartup';
import { useLocale } from '@/i18n/useLocale';
import { useRole } from '@/stores/session';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { usePalette } from '@/theme/usePalette';
import { CANTEEN_ROLES } from '@contract/vocabulary';

function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column role="main" fills gap={0} style={{ justifyContent: 'center', backgroundColor: usePalette().page }}>
      {children}
    </Column>
  );
}

function RoleStack(): ReactNode {
  const role = useRole();
  const worksInCanteen = role !== undefined && CANTEEN_ROLES.includes(role);
  return (
    <Stack screenOptions={useSceneOptions()}>
      <Stack.Protected guard={role === undefined}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={role !== undefined && !worksInCanteen}>
        <Stack.Screen name="(family)" />
      </Stack.Protected>
      <Stack.Protected guard={worksInCanteen}>
        <Stack.Screen name="(canteen)" />
      </Stack.Protected>
    </Stack>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  return (
    <ThemeProvider>
      <Page>
        <EmptyState icon="alert-circle-outline" title={t('refusals.internal_error')}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Page>
    </ThemeProvider>
  );
}

export default function AppLayout(): ReactNode {
  if (!useStartup()) return null;
  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      <Page>
        <QueryClientProvider client={queryClient}>
          <RoleStack />
        </QueryClientProvider>
        <SnackbarHost />
      </Page>
    </ThemeProvider>
  );
}
