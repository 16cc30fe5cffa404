import { pino } from 'pino';

import { createApp } from '../app';
import type { Services } from '../context';
import { createProductionDependencies } from '../production';
import type { Settings } from '../settings';

/** Commands print their own results, so the structured log is off. */
export async function openServices(settings: Settings): Promise<Services> {
  return createApp(await createProductionDependencies(settings, pino({ enabled: false }))).services;
}
