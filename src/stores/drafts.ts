import { create } from 'zustand';

/** Unsent support messages by thread, kept while the user looks at other screens. */
export const useDraftStore = create<{ drafts: Record<string, string> }>(() => ({ drafts: {} }));

export function useDraft(threadOwnerId: string): string {
  return useDraftStore((state) => state.drafts[threadOwnerId] ?? '');
}

export function setDraft(threadOwnerId: string, text: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [threadOwnerId]: text } }));
}
