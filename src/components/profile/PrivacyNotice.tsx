import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/i18n/useLocale';

const TOPICS = ['kept', 'allergies', 'payments', 'visibility', 'retention'] as const;

export function PrivacyNotice(): ReactNode {
  const { t } = useLocale();
  return TOPICS.map((topic) => (
    <Card key={topic}>
      <AppText variant="bold" headingLevel={2}>
        {t(`privacy.${topic}.title`)}
      </AppText>
      <AppText variant="caption">{t(`privacy.${topic}.text`)}</AppText>
    </Card>
  ));
}
