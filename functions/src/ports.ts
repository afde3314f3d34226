import type { Point } from '@tipahiya/domain/geometry';
import type { Language } from '@tipahiya/domain/language';
import type { Route } from '@tipahiya/domain/route';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export type CodePurpose = 'sign_in' | 'payout_change';

export interface SmsMessage {
  /** E.164. */
  phone: string;
  text: string;
  /** With `language`, selects the registered DLT template. */
  purpose: CodePurpose;
  language: Language;
}

export interface SmsGateway {
  /** Rejects unless the gateway accepted `message` for delivery. */
  sendMessage(message: SmsMessage): Promise<void>;
}

export interface Router {
  /** Rejects when there is no route. `heading` is the vehicle's direction at `origin`, in degrees. */
  findRoute(origin: Point, destination: Point, heading: number | null): Promise<Route>;
}

export type TransferKind = 'charge' | 'refund' | 'payout';
export type TransferState = 'pending' | 'succeeded' | 'failed';

export interface TransferOrder {
  /** Also the idempotency key. */
  id: string;
  kind: TransferKind;
  amountPaise: number;
  /** The rider's user id for a charge or refund; the wallet number (E.164) for a payout. */
  account: string;
  /** The id of the charge that a refund reverses; otherwise null. */
  chargeId: string | null;
}

export interface TransferResult {
  id: string;
  state: TransferState;
  amountPaise: number;
}

export interface PaymentGateway {
  /**
   * Starts the transfer, or returns its current state when `order.id` was submitted before.
   * Rejects when the outcome is unknown; `failed` is only ever a definite failure.
   */
  submitTransfer(order: TransferOrder): Promise<TransferResult>;
  /** Throws unless the signature is valid and recent and `body` is a well-formed result. */
  verifyCallback(body: string, headers: Record<string, string>): TransferResult;
}

export interface OfferDeadline {
  requestId: string;
  /** Epoch milliseconds. */
  dueAt: number;
}

export interface DeadlineScheduler {
  /** Calls the `handleOfferDeadline` function with `deadline` at or after `deadline.dueAt`. */
  scheduleDeadline(deadline: OfferDeadline): Promise<void>;
}

export interface ServerPorts {
  firestore: Firestore;
  auth: Auth;
  clock: { now(): number };
  sms: SmsGateway;
  router: Router;
  /** Null runs the service cash-only, with payouts settled by the operator. */
  payments: PaymentGateway | null;
  deadlines: DeadlineScheduler;
  /** Keys every HMAC: sign-in codes, start codes, rate-limit keys and deleted identities. */
  hashSecret: string;
  /** The operator's number (E.164) that both parties of a trip dial. */
  maskedPhone: string;
  /** The bearer token with which the operator's phone exchange authenticates. */
  exchangeToken: string;
}
