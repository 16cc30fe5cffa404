import express, { json, type ErrorRequestHandler, type Express } from 'express';
import { z } from 'zod';

import type { DevServer } from './devServer';
import { CHECKOUT_OUTCOMES } from './payments/checkouts';
import { createTestPerson } from './people';

const clockSchema = z.object({
  now: z.iso
    .datetime({ offset: true })
    .or(z.iso.datetime({ offset: true, precision: -1 }))
    .nullable(),
});
const paymentsSchema = z.object({ outcome: z.enum(CHECKOUT_OUTCOMES), notify: z.boolean().default(true) });
const networkSchema = z.object({ online: z.boolean() });
const mailQuerySchema = z.object({ to: z.string().optional() });

const reportError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(400).json({ message: error instanceof z.ZodError ? z.prettifyError(error) : error.message });
};

export function createControls(server: DevServer): Express {
  const controls = express();
  controls.use(json());

  controls.get('/', (_request, response) => response.sendFile('controls.html', { root: __dirname }));
  controls.put('/clock', async (request, response) => {
    await server.setClock(clockSchema.parse(request.body).now);
    response.json({ now: server.clock.getNow() });
  });
  controls.put('/payments', (request, response) => {
    server.provider.state.behavior = paymentsSchema.parse(request.body);
    response.json(server.provider.state.behavior);
  });
  controls.put('/network', (request, response) => {
    const { online } = networkSchema.parse(request.body);
    server.setOnline(online);
    response.json({ online });
  });
  controls.get('/mail', async (request, response) => {
    response.json(await server.readMail(mailQuerySchema.parse(request.query).to));
  });
  controls.post('/people', async (request, response) => {
    response.json(await createTestPerson(server.app.services, request.body));
  });

  return controls.use(reportError);
}
