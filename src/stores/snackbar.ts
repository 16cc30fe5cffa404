import { create } from 'zustand';

import { announceText } from '@/services/feedback';

/** `message` is an object, so that repeating a text restarts its timer. */
export const useSnackbarStore = create<{ message: { text: string } | null }>(() => ({ message: null }));

export function showSnackbar(text: string): void {
  announceText(text);
  useSnackbarStore.setState({ message: { text } });
}
