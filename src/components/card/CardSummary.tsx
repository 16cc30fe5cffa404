import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { StatusPill } from '@/components/ui/Status';
import { formatCardNumber } from '@/domain/labels';
import { useLocale } from '@/i18n/useLocale';
import type { StudentCard } from '@contract/models/people';

const STATUS_LOOKS = {
  active: { icon: 'checkmark-circle', color: 'action' },
  blocked: { icon: 'lock-closed', color: 'amber' },
} as const;

/** `children` are the actions on the card. */
export function CardSummary({ card, children }: { card: StudentCard | null; children: ReactNode }): ReactNode {
  const { t } = useLocale();
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="card-outline" />
        <Row fills wraps isSpread gap={4}>
          <Column gap={0} style={{ flexShrink: 1 }}>
            <AppText variant="amount">{card ? formatCardNumber(card.cardNumber) : t('card.none')}</AppText>
            <AppText variant="caption" color="muted">
              {t(card ? 'card.studentCard' : 'card.noneHint')}
            </AppText>
          </Column>
          {card && <StatusPill {...STATUS_LOOKS[card.status]} label={t(`card.${card.status}`)} />}
        </Row>
      </Row>
      {children}
    </Card>
  );
}
