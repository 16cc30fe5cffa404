import type { Balance } from './models/ledger';

export const REALTIME_PATH = '/realtime';

/** WebSocket close code for a missing, invalid or ended token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The first path segment of the GET endpoints whose data changed. */
export type Topic = 'me' | 'menus' | 'bookings' | 'wallet' | 'payments' | 'counter' | 'support' | 'diners';

export type PushMessage = ({ type: 'balance' } & Balance) | { type: 'changed'; topic: Topic };
