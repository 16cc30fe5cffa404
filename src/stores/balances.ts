import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { cacheStorage } from '@/services/storage';
import type { Balance } from '@contract/models/ledger';

type BalanceState = { balances: Record<string, Balance>; selectedDinerId: string | null };

export const useBalanceStore = create<BalanceState>()(
  persist((): BalanceState => ({ balances: {}, selectedDinerId: null }), {
    name: 'forschett.balances',
    version: 1,
    storage: createJSONStorage(() => cacheStorage),
    skipHydration: true,
  }),
);

/** Responses and pushes can arrive in any order, so only a higher revision is taken. Returns whether it was. */
export function applyBalance({ dinerId, balanceCents, balanceRevision }: Balance): boolean {
  const { balances } = useBalanceStore.getState();
  if (balanceRevision <= (balances[dinerId]?.balanceRevision ?? -1)) return false;
  useBalanceStore.setState({ balances: { ...balances, [dinerId]: { dinerId, balanceCents, balanceRevision } } });
  return true;
}

export function useBalanceCents(diner: Balance): number {
  return useBalanceStore((state) => (state.balances[diner.dinerId] ?? diner).balanceCents);
}

export function selectDiner(dinerId: string): void {
  useBalanceStore.setState({ selectedDinerId: dinerId });
}
