import type { ReactNode } from 'react';

import { CardSummary } from '@/components/card/CardSummary';
import { LinkCardSheet } from '@/components/card/LinkCardSheet';
import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { SheetButton } from '@/components/forms/SheetButton';
import { Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/i18n/useLocale';
import type { Diner } from '@contract/models/diners';

export function CardAdmin({ diner: { id, card } }: { diner: Diner }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <SectionTitle title={t('card.studentCard')} />
      <CardSummary card={card}>
        <Row wraps>
          {card?.status === 'active' && (
            <ConfirmButton
              isCompact
              label={t('card.block')}
              question={{ text: t('card.blockText'), isDestructive: true }}
              endpoint="blockCard"
              input={{ id: card.id }}
            />
          )}
          {card?.status === 'blocked' && (
            <ConfirmButton
              isCompact
              label={t('card.unblock')}
              question={{ text: t('card.unblockText') }}
              endpoint="unblockCard"
              input={{ id: card.id }}
            />
          )}
          <SheetButton
            isCompact
            label={t(card ? 'card.replace' : 'card.link')}
            renderSheet={(onClose) => <LinkCardSheet endpoint="replaceCard" dinerId={id} onClose={onClose} />}
          />
        </Row>
      </CardSummary>
    </>
  );
}
