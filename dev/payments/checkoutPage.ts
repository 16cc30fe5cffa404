import { Router, type Response } from 'express';

import { FORMATTERS } from '@contract/formatting';

import { renderDocument } from '../../server/pages/document';

import type { Checkout, ProviderState } from './checkouts';

const BUTTON_STYLE = 'font:inherit;padding:12px 28px;margin-right:8px';

function sendPage(response: Response, bodyHtml: string): void {
  response.send(
    renderDocument({ language: 'en', title: 'Test checkout', headHtml: '<link rel="icon" href="data:,">', bodyHtml }),
  );
}

export function createCheckoutPage(state: ProviderState): Router {
  const router = Router();

  async function finishCheckout(checkout: Checkout, isPaid: boolean, response: Response): Promise<void> {
    if (checkout.status === 'NOT_STARTED' || checkout.status === 'IN_PROGRESS') {
      // Cards need a capture; other methods arrive captured.
      const paidStatus = checkout.method === 'VISA' ? 'AUTHORIZED' : 'CAPTURED';
      checkout.status = isPaid ? paidStatus : 'DECLINED';
    }
    if (!state.behavior.notify) return sendPage(response, '<p>Done. The server has not been told.</p>');
    // A notification to a server that is down is lost, as in real life.
    await fetch(checkout.notifyUrl).catch(() => null);
    response.redirect(303, checkout.returnUrl);
  }

  router.all('/:token{/:choice}', async (request, response) => {
    const checkout = state.checkouts.get(request.params.token);
    if (!checkout) return response.sendStatus(404);
    const outcome = request.method === 'POST' ? request.params.choice : state.behavior.outcome;
    if (outcome === 'succeed' || outcome === 'fail') return finishCheckout(checkout, outcome === 'succeed', response);

    if (checkout.status === 'NOT_STARTED') checkout.status = 'IN_PROGRESS';
    if (outcome === 'pending') return sendPage(response, '<p>This payment stays pending.</p>');
    sendPage(
      response,
      `<p>${FORMATTERS.en.formatMoney(Number(checkout.amount.Value))}. No real money moves.</p>
       <form method="post">
         <button style="${BUTTON_STYLE}" formaction="${checkout.token}/succeed">Pay</button>
         <button style="${BUTTON_STYLE}" formaction="${checkout.token}/fail">Decline</button>
       </form>`,
    );
  });

  return router;
}
