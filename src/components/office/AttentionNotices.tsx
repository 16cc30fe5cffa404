import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { ErrorNotice, SubmitButton } from '@/components/forms/WriteControls';
import { GrowingList } from '@/components/shell/GrowingList';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatStoredName, joinFacts } from '@/domain/labels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';
import { useIsOnline } from '@/stores/connectivity';
import type { MailProblem, PaymentProblem } from '@contract/endpoints/office';
import { MINUTE_MS } from '@contract/rules/calendar';

function PaymentNotice({ payment }: { payment: PaymentProblem }): ReactNode {
  const { t, formatMoney, formatDateTime } = useLocale();
  const recheck = useApiMutation('recheckPayment');
  const facts = joinFacts(
    formatStoredName(payment.dinerName, t),
    formatMoney(payment.amountCents),
    formatDateTime(payment.createdAt),
    t('office.orderId', { id: payment.orderId }),
  );
  return (
    <Notice icon="card-outline" title={t(`office.payment.${payment.problem}`)} text={facts}>
      <SubmitButton
        write={recheck}
        variant="quiet"
        isCompact
        label={t('office.recheck')}
        onPress={() => recheck.submit({ id: payment.id })}
      />
      <ConfirmButton
        isCompact
        label={t('office.settled')}
        question={{ text: t('office.settledText') }}
        endpoint="dismissPaymentProblem"
        input={{ id: payment.id }}
      />
    </Notice>
  );
}

function MailNotice({ problem: { recipient, mailCount, since } }: { problem: MailProblem }): ReactNode {
  const { t, formatDateTime } = useLocale();
  const retry = useApiMutation('resolveMailProblem');
  return (
    <Notice
      icon="mail-unread-outline"
      title={t('office.mailFailing', { recipient })}
      text={t('office.mailCount', { count: mailCount, since: formatDateTime(since) })}
    >
      <SubmitButton
        write={retry}
        variant="quiet"
        isCompact
        label={t('common.retry')}
        onPress={() => retry.submit({ recipient, action: 'retry' })}
      />
      <ConfirmButton
        isCompact
        label={t('discard.confirm')}
        question={{ text: t('office.discardMailText'), isDestructive: true }}
        endpoint="resolveMailProblem"
        input={{ recipient, action: 'discard' }}
      />
    </Notice>
  );
}

/** Whatever needs a person. Draws nothing when all is well. */
export function AttentionNotices(): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { data: status, error } = useApiQuery('getOfficeStatus', {}, { refetchInterval: MINUTE_MS });
  if (!status) return isOnline && <ErrorNotice error={error} />;

  const auditFailureCount = status.audit?.failures.length ?? 0;
  return (
    <>
      {auditFailureCount > 0 && (
        <Notice tone="error" title={t('office.auditFailed', { count: auditFailureCount })} text={t('office.tellIt')} />
      )}
      {status.failingJobs.length > 0 && (
        <Notice
          tone="error"
          title={t('office.jobsFailing', { names: status.failingJobs.join(', ') })}
          text={t('office.tellIt')}
        />
      )}
      <GrowingList
        step={3}
        items={status.paymentProblems}
        renderItem={(payment) => <PaymentNotice key={payment.id} payment={payment} />}
      />
      <GrowingList
        step={3}
        items={status.mailProblems}
        renderItem={(problem) => <MailNotice key={problem.recipient} problem={problem} />}
      />
      {status.closureRequestCount > 0 && (
        <Notice icon="exit-outline" title={t('office.closureRequests', { count: status.closureRequestCount })}>
          <Button
            variant="quiet"
            isCompact
            label={t('common.review')}
            onPress={() => router.navigate('/people?filter=closureRequested')}
          />
        </Notice>
      )}
    </>
  );
}
