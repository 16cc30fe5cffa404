import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secretStorage } from '@/services/storage';
import type { Role } from '@contract/vocabulary';

type SessionState = { session: { token: string; role: Role } | null };

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null }), {
    name: 'forschett.session',
    version: 1,
    storage: createJSONStorage(() => secretStorage),
    skipHydration: true,
  }),
);

export function getToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function useRole(): Role | undefined {
  return useSessionStore((state) => state.session?.role);
}
