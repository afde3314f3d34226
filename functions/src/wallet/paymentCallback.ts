import { isRefusal } from '@tipahiya/domain/refusal';
import type { Request } from 'firebase-functions/https';
import type { ServerContext } from '../context';
import type { HttpReply } from '../httpReply';
import type { TransferResult } from '../ports';
import { settleTransfer } from './transfers';

export async function receivePaymentCallback(context: ServerContext, request: Request): Promise<HttpReply> {
  if (!context.payments) return { status: 404 };
  let result: TransferResult;
  try {
    result = context.payments.verifyCallback(
      request.rawBody.toString(),
      request.headers as Record<string, string>,
    );
  } catch {
    return { status: 401 };
  }
  try {
    await settleTransfer(context, result);
    return { status: 204 };
  } catch (error) {
    if (isRefusal(error, 'not_found')) return { status: 404 };
    if (isRefusal(error, 'invalid_input')) return { status: 409 };
    throw error;
  }
}
