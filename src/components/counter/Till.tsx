import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { ConfirmDialog } from '@/components/forms/ConfirmDialog';
import { OnlineButton } from '@/components/forms/WriteControls';
import { Scanner } from '@/components/scanner/Scanner';
import { TwoColumns } from '@/components/shell/TwoColumns';
import { TextField } from '@/components/ui/TextField';
import { describeError } from '@/domain/errors';
import { parseSale, splitTillInput, type SaleEntry } from '@/domain/till';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useReaderFocus, type LaneProps } from '@/hooks/useReaderFocus';
import { useLocale } from '@/i18n/useLocale';
import { playHaptic } from '@/services/feedback';
import { useIsOnline } from '@/stores/connectivity';
import type { Input } from '@contract/endpoints';
import type { DinerLabel } from '@contract/endpoints/counter';
import { Refusal } from '@contract/refusals';

import { getErrorTone, ResultCard } from './ResultCard';
import { SalesList } from './SalesList';

const CONFIRM_ABOVE_CENTS = 20_00;

export function Till({ isActive, usesCamera }: LaneProps): ReactNode {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const isOnline = useIsOnline();
  const [amountText, setAmountText] = useState('');
  const [cardText, setCardText] = useState('');
  const [problem, setProblem] = useState<SaleEntry['problem']>();
  const [largeSale, setLargeSale] = useState<Input<'chargeSale'>>();
  const charge = useApiMutation('chargeSale', () => playHaptic('success'));
  const amountField = useReaderFocus({ isActive, usesCamera }, charge.data ?? charge.error);
  const cardField = useRef<TextInput>(null);
  const isPaused = !isOnline || charge.isPending || largeSale !== undefined;

  function sendSale(sale: Input<'chargeSale'>): void {
    // With the amount gone, a second scan or a stray Enter cannot repeat the charge.
    setAmountText('');
    setLargeSale(undefined);
    void charge.submit(sale);
  }

  function startSale(typedAmount: string, code: string): void {
    setCardText('');
    if (isPaused) return;
    const entry = parseSale(typedAmount, code);
    setProblem(entry.problem);
    if (!entry.sale) playHaptic('warning');
    else if (entry.sale.amountCents > CONFIRM_ABOVE_CENTS) setLargeSale(entry.sale);
    else sendSale(entry.sale);
  }

  function submitAmount(text: string): void {
    const parts = splitTillInput(text);
    setAmountText(parts.amountText);
    if (parts.code) startSale(parts.amountText, parts.code);
    else if (parts.amountText !== '') cardField.current?.focus();
  }

  function changeAmount(text: string): void {
    setAmountText(text);
    setProblem(undefined);
  }

  return (
    <TwoColumns>
      <>
        <TextField
          ref={amountField}
          label={t('till.amount')}
          inputMode="decimal"
          value={amountText}
          onChangeText={changeAmount}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => submitAmount(nativeEvent.text)}
        />
        {isActive && usesCamera && <Scanner isPaused={isPaused} onScan={(code) => startSale(amountText, code)} />}
        <TextField
          ref={cardField}
          label={t('fields.cardNumber')}
          isLabelInside
          icon="card-outline"
          inputMode="numeric"
          autoComplete="off"
          value={cardText}
          onChangeText={setCardText}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => nativeEvent.text !== '' && startSale(amountText, nativeEvent.text)}
        />
        {(cardText !== '' || charge.isPending) && (
          <OnlineButton
            label={t('till.charge')}
            isBusy={charge.isPending}
            onPress={() => startSale(amountText, cardText)}
          />
        )}
        {largeSale && (
          <ConfirmDialog
            title={t('till.confirmTitle', { amount: formatMoney(largeSale.amountCents) })}
            text={t('till.confirmText', { limit: formatMoney(CONFIRM_ABOVE_CENTS) })}
            confirmLabel={t('till.charge')}
            onConfirm={() => sendSale(largeSale)}
            onClose={() => setLargeSale(undefined)}
          />
        )}
      </>
      <>
        {problem && <ResultCard tone="failure" headline={t(`till.problems.${problem}`)} />}
        {!problem && charge.data && (
          <ResultCard
            tone="done"
            headline={t('till.paid', { amount: formatMoney(-charge.data.transaction.amountCents) })}
            diner={charge.data.diner}
          />
        )}
        {!problem && charge.error && (
          <ResultCard
            tone={getErrorTone(charge.error)}
            headline={describeError(charge.error, locale)}
            diner={charge.error instanceof Refusal ? (charge.error.details.diner as DinerLabel | undefined) : undefined}
          />
        )}
        <SalesList onVoided={charge.reset} />
      </>
    </TwoColumns>
  );
}
