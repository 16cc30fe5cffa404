type NavigateEvent = Event & { navigationType: string; userInitiated: boolean };

/** Cancels the browser's own Back, which the router does not let a nested screen prevent. Returns the cleanup. */
export function interceptBrowserBack(onBack: () => void): () => void {
  // Undefined on phones, and in browsers without the Navigation API.
  const { navigation } = globalThis as { navigation?: EventTarget };

  function handleNavigate(event: Event): void {
    const { navigationType, userInitiated, cancelable } = event as NavigateEvent;
    if (navigationType !== 'traverse' || !userInitiated || !cancelable) return;
    event.preventDefault();
    onBack();
  }

  navigation?.addEventListener('navigate', handleNavigate);
  return () => navigation?.removeEventListener('navigate', handleNavigate);
}
