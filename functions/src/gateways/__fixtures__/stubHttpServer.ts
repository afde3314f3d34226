import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface RecordedRequest {
  method: string | undefined;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

export type RequestHandler = (response: ServerResponse, request: RecordedRequest) => void;

export function replyWithText(status: number, body: string): RequestHandler {
  return response => response.writeHead(status).end(body);
}

export function replyWithJson(status: number, body: unknown): RequestHandler {
  return replyWithText(status, JSON.stringify(body));
}

function echoRequest(status: number): RequestHandler {
  return (response, request) => response.writeHead(status).end(`<html>${JSON.stringify(request)}</html>`);
}

/** Long enough that only the faults that never finish reach it on a busy machine. */
export const FAULT_TIMEOUT_MS = 1_000;

/** The failures that every HTTP adapter must turn into a rejection that quotes no request data. */
export const HTTP_FAULTS: { name: string; handler: RequestHandler; expectedMessage: string }[] = [
  { name: 'no reply', handler: () => {}, expectedMessage: 'timed out' },
  { name: 'an unfinished body', handler: response => response.write('{'), expectedMessage: 'timed out' },
  { name: 'a closed connection', handler: response => response.destroy(), expectedMessage: 'request failed' },
  { name: 'a 4xx', handler: echoRequest(403), expectedMessage: 'HTTP 403' },
  { name: 'a 5xx', handler: echoRequest(503), expectedMessage: 'HTTP 503' },
  {
    name: 'a redirect',
    handler: response => response.writeHead(307, { Location: '/moved' }).end(),
    expectedMessage: 'HTTP 307',
  },
  { name: 'an empty body', handler: replyWithText(202, ''), expectedMessage: 'malformed body' },
  { name: 'an HTML body', handler: echoRequest(200), expectedMessage: 'malformed body' },
  { name: 'an empty JSON object', handler: replyWithJson(200, {}), expectedMessage: 'malformed body' },
];

/** Listens on a free loopback port until the current test finishes. */
export async function startStubHttpServer(
  handler: RequestHandler,
): Promise<{ url: string; requests: RecordedRequest[] }> {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (message, response) => {
    const { pathname, searchParams } = new URL(message.url ?? '/', 'http://127.0.0.1');
    const request = {
      method: message.method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: message.headers,
      body: await text(message),
    };
    requests.push(request);
    handler(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
