import { CHECKOUT_RETURN_URL } from '@contract/addresses';

/** Returning from the checkout leaves the user on the screen where they started the top-up. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(CHECKOUT_RETURN_URL)) return path;
  return initial ? '/wallet' : null;
}
