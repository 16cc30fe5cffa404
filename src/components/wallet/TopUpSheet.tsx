import { useState, type ReactNode } from 'react';

import { SubmitButton } from '@/components/forms/WriteControls';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { AppText } from '@/components/ui/AppText';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { ChoiceList } from '@/components/ui/ChoiceRow';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { useTopUp, useWallet } from '@/hooks/wallet';
import { useLocale } from '@/i18n/useLocale';
import { MAX_TOP_UP_CENTS, MIN_TOP_UP_CENTS, TOP_UP_STEP_CENTS } from '@contract/limits';
import type { Diner } from '@contract/models/diners';
import type { PaymentMethod } from '@contract/vocabulary';

const DEFAULT_CENTS = 20_00;
const SUGGESTED_CENTS = [10_00, 20_00, 50_00, 100_00];

export function TopUpSheet({
  diner,
  missingCents = 0,
  onClose,
}: {
  diner: Diner;
  missingCents?: number;
  onClose: () => void;
}): ReactNode {
  const { t, formatMoney } = useLocale();
  const coveringCents = Math.ceil(missingCents / TOP_UP_STEP_CENTS) * TOP_UP_STEP_CENTS;
  const [amountCents, setAmountCents] = useState(Math.min(MAX_TOP_UP_CENTS, Math.max(DEFAULT_CENTS, coveringCents)));
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod>();
  const wallet = useWallet(diner.id);
  const methods = wallet.data?.[0]?.paymentMethods;
  const method = chosenMethod ?? methods?.[0];
  const topUp = useTopUp(onClose);

  const footer = (
    <SubmitButton
      write={topUp}
      label={t('topUp.pay', { amount: formatMoney(amountCents) })}
      isDisabled={!method}
      onPress={() => method && topUp.startTopUp({ dinerId: diner.id, amountCents, method })}
    />
  );

  return (
    <Overlay
      kind="sheet"
      title={t('topUp.titleFor', { name: diner.firstName })}
      onClose={onClose}
      footer={footer}
      {...topUp.sheetProps}
    >
      <Column isCentered>
        <Row gap={12}>
          <IconButton
            icon="remove"
            label={t('topUp.less')}
            isDisabled={amountCents <= MIN_TOP_UP_CENTS}
            onPress={() => setAmountCents(amountCents - TOP_UP_STEP_CENTS)}
          />
          <AppText variant="display" aria-live="polite" isCentered maxFontSizeMultiplier={1} style={{ minWidth: 170 }}>
            {formatMoney(amountCents)}
          </AppText>
          <IconButton
            icon="add"
            label={t('topUp.more')}
            isDisabled={amountCents >= MAX_TOP_UP_CENTS}
            onPress={() => setAmountCents(amountCents + TOP_UP_STEP_CENTS)}
          />
        </Row>
        <SingleChoiceChips
          label={t('fields.amount')}
          values={SUGGESTED_CENTS}
          getLabel={(cents) => t('topUp.euros', { euros: cents / 100 })}
          selected={amountCents}
          onSelect={setAmountCents}
        />
      </Column>
      <ReadStatus read={wallet} />
      {methods?.length === 0 && <Notice title={t('refusals.payment_unavailable')} />}
      {methods && (
        <ChoiceList
          label={t('topUp.method')}
          values={methods}
          selected={method}
          getLabel={(value) => t(`methods.${value}`)}
          onSelect={setChosenMethod}
        />
      )}
      <Footnote text={t('topUp.secure')} />
    </Overlay>
  );
}
