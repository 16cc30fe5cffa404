import { useRef, useState } from 'react';

import { scheduleRefresh } from '@/api/queryCache';
import { sendWrite } from '@/api/writes';
import { playHaptic } from '@/services/feedback';
import type { CounterMeal } from '@contract/endpoints/counter';
import { MAX_CODE_LENGTH } from '@contract/limits';
import { Refusal } from '@contract/refusals';

type LaneResult = Partial<CounterMeal> & { error: Error | null };

export type MealLaneState = {
  /** What to show: the oldest unacknowledged allergy match, or else the latest result. */
  result: LaneResult | undefined;
  needsAcknowledgement: boolean;
  acknowledgeMatch: () => void;
  scanCode: (code: string) => void;
  serveBooking: (id: string) => void;
  undoServe: (id: string) => void;
};

export function useMealLane(): MealLaneState {
  const [latestResult, setLatestResult] = useState<LaneResult>();
  const [openMatches, setOpenMatches] = useState<LaneResult[]>([]);
  // Scans are sent one after another, so that a quick next diner is neither dropped nor shown out of order.
  const lastRequest = useRef(Promise.resolve());

  function showResult(result: LaneResult): void {
    const isServed = !result.error && result.booking?.status === 'served';
    const hasMatch = isServed && Boolean(result.allergyMatches?.length);
    playHaptic(result.error || hasMatch ? 'warning' : 'success');
    setLatestResult(result);
    if (hasMatch) setOpenMatches((matches) => [...matches, result]);
    scheduleRefresh('counter');
  }

  function sendInOrder(sendRequest: () => Promise<CounterMeal>): void {
    lastRequest.current = lastRequest.current.then(sendRequest).then(
      (meal) => showResult({ ...meal, error: null }),
      (error: Error) => showResult({ ...(error instanceof Refusal ? error.details : {}), error }),
    );
  }

  return {
    result: openMatches[0] ?? latestResult,
    needsAcknowledgement: openMatches.length > 0,
    acknowledgeMatch: () => setOpenMatches((matches) => matches.slice(1)),
    scanCode: (code) => sendInOrder(() => sendWrite('scanCode', { code: code.slice(0, MAX_CODE_LENGTH) })),
    serveBooking: (id) => sendInOrder(() => sendWrite('serveBooking', { id })),
    undoServe: (id) => sendInOrder(() => sendWrite('undoServe', { id })),
  };
}
