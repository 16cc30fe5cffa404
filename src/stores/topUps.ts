import { create } from 'zustand';

import type { Payment } from '@contract/endpoints/wallet';

/** A payment whose outcome the user has yet to see. */
export type TrackedTopUp = Omit<Payment, 'createdAt'> & {
  /** Set while the checkout page has not been opened. The provider's link opens only once. */
  blockedUrl?: string;
};

export const useTopUpStore = create<{ topUps: TrackedTopUp[] }>(() => ({ topUps: [] }));

export function trackTopUp(topUp: TrackedTopUp): void {
  const { topUps } = useTopUpStore.getState();
  if (!topUps.some(({ id }) => id === topUp.id)) useTopUpStore.setState({ topUps: [topUp, ...topUps] });
}

export function updateTopUp(id: string, changes: Partial<TrackedTopUp>): void {
  useTopUpStore.setState(({ topUps }) => ({
    topUps: topUps.map((topUp) => (topUp.id === id ? { ...topUp, ...changes } : topUp)),
  }));
}

export function untrackTopUp(id: string): void {
  useTopUpStore.setState(({ topUps }) => ({ topUps: topUps.filter((topUp) => topUp.id !== id) }));
}
