/** The web build lives below this path, because screen paths and API paths would collide. */
export const WEB_APP_PATH = '/app';

/** Closes the checkout browser on a phone. The scheme is the one in app.json. */
export const CHECKOUT_RETURN_URL = 'forschett://checkout-return';
