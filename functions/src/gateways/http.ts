import * as v from 'valibot';

export interface GatewayRequest {
  /** Starts every error message. */
  gatewayName: string;
  url: string;
  headers: Record<string, string>;
  body: string;
  /** Covers the reply's body as well as its headers. */
  timeoutMs: number;
}

const networkErrorSchema = v.object({ cause: v.object({ code: v.string() }) });

export function joinUrl(baseUrl: string, path: string): string {
  return `${baseUrl.replace(/\/$/, '')}/${path}`;
}

/**
 * Returns the body of a 2xx reply. Errors carry neither a `cause` nor the reply's body, because
 * both can quote the request, and errors are logged.
 */
export async function postRequest({ gatewayName, url, timeoutMs, ...init }: GatewayRequest): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  let response: Response;
  let body: string;
  try {
    response = await fetch(url, { ...init, method: 'POST', signal, redirect: 'manual' });
    body = await response.text();
  } catch (error) {
    if (signal.aborted) throw new Error(`${gatewayName} timed out after ${timeoutMs} ms`);
    const code = v.is(networkErrorSchema, error) ? error.cause.code : 'invalid URL or header';
    throw new Error(`${gatewayName} request failed: ${code}`);
  }
  if (!response.ok) throw new Error(`${gatewayName} replied with HTTP ${response.status}`);
  return body;
}

/** Errors name the invalid field but not its value, which valibot's own messages would quote. */
export function parseJsonBody<Output>(
  gatewayName: string,
  schema: v.GenericSchema<unknown, Output>,
  body: string,
): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), body);
  if (result.success) return result.output;
  throw new Error(
    `${gatewayName} sent a malformed body: invalid ${v.getDotPath(result.issues[0]) ?? 'JSON'}`,
  );
}
