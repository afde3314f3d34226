import {
  CALLABLE_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableReply,
  type CallableResult,
} from '@tipahiya/domain/api';
import { Refusal, type RefusalReason } from '@tipahiya/domain/refusal';
import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import * as v from 'valibot';
import type { ServerContext } from './context';

export interface CallableDefinition<Name extends CallableName, Caller> {
  name: Name;
  identifyCaller(request: CallableRequest): Caller;
  handle(context: ServerContext, caller: Caller, input: CallableInput<Name>): Promise<CallableResult<Name>>;
}

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  not_signed_in: 'unauthenticated',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  resend_too_soon: 'resource-exhausted',
};

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const parsed = v.safeParse(CALLABLE_SCHEMAS[name], data, { abortEarly: true });
  if (parsed.success) return parsed.output;
  throw new Refusal('invalid_input', { field: v.getDotPath(parsed.issues[0]) ?? '' });
}

/** Identifies the caller, validates the input, and reports a `Refusal` as `details.reason`. */
export async function runCallable<Name extends CallableName, Caller>(
  context: ServerContext,
  { name, identifyCaller, handle }: CallableDefinition<Name, Caller>,
  request: CallableRequest,
): Promise<CallableReply<Name>> {
  const receivedAt = context.clock.now();
  try {
    const result = await handle(context, identifyCaller(request), parseInput(name, request.data));
    return { result, receivedAt, repliedAt: context.clock.now() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { reason, details } = error;
    throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', reason, { reason, ...details });
  }
}
