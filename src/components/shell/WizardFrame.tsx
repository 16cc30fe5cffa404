import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorNotice } from '@/components/forms/WriteControls';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale } from '@/i18n/useLocale';

import { Screen } from './Screen';

type Props = {
  title: string;
  stepIndex: number;
  stepCount: number;
  error: Error | null;
  onBack?: () => void;
  nextButton: ReactNode;
  children: ReactNode;
};

export function WizardFrame({ title, stepIndex, stepCount, error, onBack, nextButton, children }: Props): ReactNode {
  const { t } = useLocale();
  const header = (
    <Column style={styles.header}>
      <AppText variant="eyebrow" color="muted" aria-live="polite">
        {t('common.step', { step: stepIndex + 1, total: stepCount })}
      </AppText>
      <ProgressBar value={stepIndex + 1} total={stepCount} />
    </Column>
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Row>
        {onBack && <Button variant="quiet" label={t('common.back')} onPress={onBack} />}
        <Column fills>{nextButton}</Column>
      </Row>
    </>
  );
  return (
    <Screen title={title} onBack={null} header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 8 } });
