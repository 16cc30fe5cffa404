import type { z } from 'zod';

import { authEndpoints } from './auth';
import { bookingEndpoints } from './bookings';
import { cardEndpoints } from './cards';
import { childEndpoints } from './children';
import { closureEndpoints } from './closures';
import { counterEndpoints } from './counter';
import { importEndpoints } from './imports';
import { menuEndpoints } from './menus';
import { officeEndpoints } from './office';
import { overviewEndpoints } from './overview';
import { peopleEndpoints } from './people';
import { preferenceEndpoints } from './preferences';
import { privacyEndpoints } from './privacy';
import { reportEndpoints } from './reports';
import { rosterEndpoints } from './roster';
import { supportEndpoints } from './support';
import { teamEndpoints } from './team';
import { walletEndpoints } from './wallet';

/** Every endpoint by name. The router matches in this order, so the busiest come first. */
export const ENDPOINTS = {
  ...bookingEndpoints,
  ...menuEndpoints,
  ...overviewEndpoints,
  ...walletEndpoints,
  ...counterEndpoints,
  ...authEndpoints,
  ...supportEndpoints,
  ...preferenceEndpoints,
  ...childEndpoints,
  ...cardEndpoints,
  ...privacyEndpoints,
  ...closureEndpoints,
  ...peopleEndpoints,
  ...rosterEndpoints,
  ...importEndpoints,
  ...reportEndpoints,
  ...teamEndpoints,
  ...officeEndpoints,
};

export type EndpointName = keyof typeof ENDPOINTS;

/** An endpoint's input as a client sends it. */
export type RawInput<Name extends EndpointName> = z.input<(typeof ENDPOINTS)[Name]['input']>;
/** An endpoint's input after validation. */
export type Input<Name extends EndpointName> = z.output<(typeof ENDPOINTS)[Name]['input']>;
/** The JSON body of a successful response. */
export type Output<Name extends EndpointName> = z.output<(typeof ENDPOINTS)[Name]['output']>;
