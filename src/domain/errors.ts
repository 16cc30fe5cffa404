import { ConnectionError } from '@/api/errors';
import type { Locale } from '@/i18n/useLocale';
import { Refusal } from '@contract/refusals';

type RefusalDetails = { servedAt?: string; priceCents?: number; retryAt?: string; dates?: string[] };

/** Any failure in plain words. */
export function describeError(error: Error, { t, formatTime, formatMoney, formatDate }: Locale): string {
  if (error instanceof ConnectionError) return t('errors.connection');
  if (!(error instanceof Refusal)) return t('refusals.internal_error');

  const { servedAt, priceCents, retryAt, dates } = error.details as RefusalDetails;
  if (servedAt) return t('errors.alreadyServedAt', { time: formatTime(servedAt) });
  if (priceCents !== undefined) return t('errors.priceIsNow', { price: formatMoney(priceCents) });
  if (retryAt) return t('errors.retryAfter', { time: formatTime(retryAt) });
  if (dates) return t('errors.undeclaredOn', { dates: dates.map((date) => formatDate(date, 'short')).join(' · ') });
  return t(`refusals.${error.code}`);
}
