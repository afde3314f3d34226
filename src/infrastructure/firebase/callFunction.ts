import type { CallableInput, CallableName, CallableReply, CallableResult } from '@tipahiya/domain/api';
import { Refusal, REFUSAL_REASONS, type RefusalDetails, type RefusalReason } from '@tipahiya/domain/refusal';
import { SECOND_MS } from '@tipahiya/domain/time';
import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';
import type { Connection } from '../connection';
import type { ServerClock } from '../serverClock';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/** Photos and long command batches need longer on a 2G connection. */
const TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  createProfile: 90 * SECOND_MS,
  resubmitProfile: 90 * SECOND_MS,
  submitTripCommands: 30 * SECOND_MS,
};

export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableResult<Name>>;

function classifyError(error: FunctionsError): Error {
  const { reason, ...details } = (error.details ?? {}) as RefusalDetails & { reason?: RefusalReason };
  // The SDK sends a call without its token when the token refresh does not get through.
  if (error.code === 'functions/unauthenticated') return new Refusal('no_connection');
  if (reason) return REFUSAL_REASONS.includes(reason) ? new Refusal(reason, details) : error;
  // A failed request and a crashed function share a code; only the function's message is in capitals.
  const isTransportFailure =
    (error.code === 'functions/internal' && !error.message.startsWith('INTERNAL')) ||
    error.code === 'functions/deadline-exceeded' ||
    error.code === 'functions/unavailable';
  return isTransportFailure ? new Refusal('no_connection') : error;
}

export function createCallFunction(
  functions: Functions,
  connection: Connection,
  clock: ServerClock,
): CallFunction {
  return async <Name extends CallableName>(name: Name, input: CallableInput<Name>) => {
    const timeout = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
    const callable = httpsCallable<CallableInput<Name>, CallableReply<Name>>(functions, name, { timeout });
    const finishSync = clock.beginSync();
    const request = callable(input).catch(error => Promise.reject(classifyError(error)));
    const { data } = await connection.observeRequest(request, timeout);
    finishSync(data);
    return data.result;
  };
}
