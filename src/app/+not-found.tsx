import type { ReactNode } from 'react';

import { goHome } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/i18n/useLocale';

export default function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title="Forschett" onBack={null}>
      <EmptyState icon="help-outline" title={t('notFound.title')}>
        <Button label={t('notFound.action')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
