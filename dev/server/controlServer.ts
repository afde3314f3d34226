import type { SmsMessage } from '@tipahiya/functions/ports';
import cors from 'cors';
import express, { json, type ErrorRequestHandler } from 'express';
import { once } from 'node:events';
import { APP_URL, FUNCTIONS_URL, HOST, PORTS } from '../addresses';
import { postJson } from '../postJson';
import { createBankRouter } from './bank';
import { createPanelRouter } from './panelRouter';

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(500).type('text').send(error.message);
};

/** Hosts the stand-ins that keep state: the SMS inbox, the deadline timer and the bank. */
export async function startControlServer(): Promise<void> {
  const inbox: SmsMessage[] = [];
  const app = express().use(cors({ origin: [APP_URL, `http://localhost:${PORTS.app}`] }), json());

  app.post('/inbox', ({ body }, response) => {
    inbox.unshift(body);
    response.end();
  });
  app.get('/inbox', (_request, response) => {
    response.json(inbox);
  });
  app.post('/deadlines', ({ body: deadline }, response) => {
    const callHandler = (): Promise<void> =>
      postJson(`${FUNCTIONS_URL}/handleOfferDeadline`, { data: deadline }).catch(console.error);
    setTimeout(callHandler, deadline.dueAt - Date.now());
    response.end();
  });
  app.use('/bank', createBankRouter());
  app.use('/panel', createPanelRouter());
  app.use(sendError);

  await once(app.listen(PORTS.control, HOST), 'listening');
}
