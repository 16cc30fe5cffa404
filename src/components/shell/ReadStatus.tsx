import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { describeError } from '@/domain/errors';
import type { Read } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useIsOnline } from '@/stores/connectivity';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

const SKELETON_OPACITIES = [1, 0.7, 0.4];

/** The loading, offline or error state of a read. Draws nothing once the read has data. */
export function ReadStatus({ read }: { read: Read<unknown> }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (read.data !== undefined) return null;
  if (!isOnline)
    return <EmptyState icon="cloud-offline-outline" title={t('offline.notStored')} text={t('offline.notStoredHint')} />;
  if (read.error) {
    return (
      <EmptyState icon="alert-circle-outline" title={t('errors.loadFailed')} text={describeError(read.error, locale)}>
        <Button variant="quiet" label={t('common.retry')} onPress={read.refetch} />
      </EmptyState>
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.skeleton, { opacity }]} />
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  skeleton: { height: 68, borderRadius: RADII.card, backgroundColor: palette.tint },
}));
