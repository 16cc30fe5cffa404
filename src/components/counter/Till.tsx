import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { ConfirmDialog } from '@/components/forms/ConfirmDialog';
import { OnlineButton } from '@/components/forms/WriteControls';
import { Scanner } from '@/components/scanner/Scanner';
import { TwoColumns } from '@/components/shell/TwoColumns';
import { TextField } from '@/components/ui/TextField';
import { describeError } from '@/domain/errors';
import { splitReaderInput } from '@/domain/scanning';
import { parseSale, type SaleEntry } from '@/domain/till';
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
  const [problem, setProblem] = useState<SaleEntry['problem'] | 'notCharged'>();
  const [largeSale, setLargeSale] = useState<Input<'chargeSale'>>();
  const charge = useApiMutation('chargeSale', () => playHaptic('success'));
  const amountField = useReaderFocus({ isActive, usesCamera }, problem ?? charge.data ?? charge.error);
  const cardField = useRef<TextInput>(null);
  const isPaused = !isOnline || charge.isPending || largeSale !== undefined;

  function sendSale(sale: Input<'chargeSale'>): void {
    setLargeSale(undefined);
    void charge.submit(sale);
  }

  function dropLargeSale(): void {
    setLargeSale(undefined);
    setProblem('notCharged');
  }

  function startSale(typedAmount: string, code: string): void {
    // Every scan uses up the amount, so that it is neither charged again nor prefixed to the next one.
    setAmountText('');
    setCardText('');
    if (!charge.isPending) charge.reset();
    const entry = parseSale(typedAmount, code);
    setProblem(isPaused ? 'notCharged' : entry.problem);
    if (isPaused || !entry.sale) playHaptic('warning');
    else if (entry.sale.amountCents > CONFIRM_ABOVE_CENTS) setLargeSale(entry.sale);
    else sendSale(entry.sale);
  }

  function handleCameraScan(code: string): void {
    // A phone's keypad would cover the result.
    Keyboard.dismiss();
    startSale(amountText, code);
  }

  function submitAmount(text: string): void {
    const { typedText, code } = splitReaderInput(text);
    if (code) startSale(typedText, code);
    else if (typedText !== '') cardField.current?.focus();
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
        {isActive && usesCamera && <Scanner isPaused={isPaused} onScan={handleCameraScan} />}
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
            onClose={dropLargeSale}
          />
        )}
      </>
      <>
        {problem && <ResultCard tone="failure" headline={t(`till.problems.${problem}`)} />}
        {charge.data && (
          <ResultCard
            tone="done"
            headline={t('till.paid', { amount: formatMoney(-charge.data.transaction.amountCents) })}
            diner={charge.data.diner}
          />
        )}
        {charge.error && (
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
