import { CHECKOUT_RETURN_URL, WEB_APP_PATH } from '@contract/addresses';
import type { Payment } from '@contract/endpoints/wallet';
import type { Language } from '@contract/vocabulary';

import { renderDocument } from './document';

const TEXTS: Record<Language, Record<Payment['status'] | 'hint' | 'link', string>> = {
  en: {
    succeeded: 'Payment received',
    pending: 'Payment not confirmed yet',
    failed: 'Payment failed. Nothing was charged',
    expired: 'Payment expired',
    hint: 'You can close this page. The app shows your balance.',
    link: 'Back to Forschett',
  },
  fr: {
    succeeded: 'Paiement reçu',
    pending: 'Paiement pas encore confirmé',
    failed: 'Le paiement a échoué. Rien n’a été débité',
    expired: 'Paiement expiré',
    hint: 'Vous pouvez fermer cette page. L’application affiche votre solde.',
    link: 'Retour à Forschett',
  },
  de: {
    succeeded: 'Zahlung eingegangen',
    pending: 'Zahlung noch nicht bestätigt',
    failed: 'Zahlung fehlgeschlagen. Es wurde nichts abgebucht',
    expired: 'Zahlung abgelaufen',
    hint: 'Sie können diese Seite schließen. Die App zeigt Ihr Guthaben.',
    link: 'Zurück zu Forschett',
  },
};

export function renderReturnPage(status: Payment['status'], language: Language, client: 'app' | 'web'): string {
  const texts = TEXTS[language];
  const url = client === 'app' ? CHECKOUT_RETURN_URL : `${WEB_APP_PATH}/wallet`;
  return renderDocument({
    language,
    title: texts[status],
    headHtml:
      client === 'app' ? `<meta http-equiv="refresh" content="0;url=${url}">` : '<link rel="icon" href="data:,">',
    bodyHtml: `<p>${texts.hint}</p><p><a style="color:#28502E;font-weight:700" href="${url}">${texts.link}</a></p>`,
  });
}
