import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import { CHECKOUT_RETURN_URL } from '@contract/addresses';

/** On a phone the checkout covers the app, and its return page closes it through our scheme. */
export const RETURNS_TO_APP = Platform.OS !== 'web';

/** iOS presents the browser from the topmost modal, and can dismiss neither while the other is moving. */
export const WAITS_FOR_SHEET = Platform.OS === 'ios';

let shownPaymentId: string | undefined;

/**
 * Resolves false when the page could not be opened, as when a browser blocks the pop-up.
 * The browser's own result says nothing about the payment: only the server's status does.
 */
export async function openCheckoutPage(paymentId: string, url: string): Promise<boolean> {
  // An earlier pop-up that is still open would be reused without loading this page.
  closeCheckoutPage(shownPaymentId);
  shownPaymentId = paymentId;
  try {
    // An ephemeral session skips the "wants to sign in" prompt on iOS.
    await WebBrowser.openAuthSessionAsync(url, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
    return true;
  } catch {
    return false;
  }
}

export function closeCheckoutPage(paymentId: string | undefined): void {
  if (!RETURNS_TO_APP && paymentId === shownPaymentId) WebBrowser.dismissAuthSession();
}
