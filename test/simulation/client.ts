import type { EndpointName } from '@contract/endpoints';

import { assertMatch, copyBookingIds } from './comparison';
import type { Context, SimulatedRequest } from './context';
import type { Answer } from './inProcessServer';
import { predictOnce } from './model/idempotency';
import { PredictedRefusal, type Person } from './model/state';

/** Listed apart from the contract, so that an endpoint that stops honouring its key fails the run. */
const KEYED_ENDPOINTS = new Set<EndpointName>([
  'createBooking',
  'bookWeek',
  'cancelBooking',
  'changeBooking',
  'refundBooking',
  'closeService',
  'createHoliday',
  'scanCode',
  'serveBooking',
  'chargeSale',
  'voidSale',
  'startTopUp',
  'adjustBalance',
  'transferBalance',
  'changePreferences',
  'joinRecords',
]);
const CALLBACK_ENDPOINTS = new Set<EndpointName>(['receivePaymentNotification', 'receivePaymentReturn']);
const RETRY_HISTORY_LENGTH = 300;

/** Sends requests as an unreliable network does, and checks every answer against the model. */
export function createClient(context: Context, recordAnswer: (endpoint: EndpointName, code: string) => void) {
  const { model, random, server } = context;
  const history: { request: SimulatedRequest; key: string }[] = [];

  function predictAnswer(request: SimulatedRequest, actor: Person, key?: string): Answer {
    try {
      request.checkPreconditions?.(actor);
      if (!key) return { code: 'ok', body: request.predictBody(actor) };
      const fingerprint = JSON.stringify([request.endpoint, request.input]);
      return { code: 'ok', body: predictOnce(model, actor, key, fingerprint, () => request.predictBody(actor)) };
    } catch (error) {
      if (!(error instanceof PredictedRefusal)) throw error;
      return { code: error.code, body: error.details };
    }
  }

  /** Sends `copyCount` copies of the request concurrently. */
  async function sendCopies(request: SimulatedRequest, key?: string, copyCount = 1) {
    const { endpoint, input } = request;
    // A login moves to the record that it was merged into.
    const actor = request.actor.mergedInto ?? request.actor;
    const isKeyStored = key !== undefined && actor.answersByKey.has(key);
    const calls = Array.from({ length: copyCount }, () => server.callEndpoint(endpoint, actor, input, key));

    for (const [index, answer] of (await Promise.all(calls)).entries()) {
      assertMatch(endpoint, answer, predictAnswer(request, actor, key));
      recordAnswer(endpoint, answer.code);
      const isFirstSuccess = answer.code === 'ok' && index === 0 && !isKeyStored;
      if (!isFirstSuccess) continue;
      request.copyIds?.(answer.body);
      copyBookingIds(context);
      // A replay must repeat the whole body, generated ids included.
      if (key) actor.answersByKey.get(key)!.body = answer.body;
    }
  }

  async function sendWithNewKey(request: SimulatedRequest) {
    const key = `00000000-0000-4000-8000-${String(history.length).padStart(12, '0')}`;
    history.push({ request, key });
    await sendCopies(request, key, random.drawBoolean(0.03) ? 3 : 1);
    const isReplyLost = random.drawBoolean(0.05);
    if (isReplyLost) await sendCopies(request, key);
  }

  return {
    sendRequest(request: SimulatedRequest) {
      if (CALLBACK_ENDPOINTS.has(request.endpoint)) return sendCopies(request, undefined, random.pickItem([1, 1, 2]));
      if (!KEYED_ENDPOINTS.has(request.endpoint) || random.drawBoolean(0.4)) return sendCopies(request);
      if (random.drawBoolean(0.98)) return sendWithNewKey(request);
      const usedKey = history.findLast((sent) => sent.request.actor === request.actor)?.key;
      return sendCopies(request, usedKey);
    },
    /** Repeats a request after other operations, and possibly clock jumps, have intervened. */
    async retryEarlierRequest() {
      const sent = random.pickItem(history.slice(-RETRY_HISTORY_LENGTH));
      if (sent) await sendCopies(sent.request, sent.key);
    },
  };
}
