/** Why an action was refused. The app words each reason. */
export const REFUSAL_REASONS = [
  'invalid_input',
  'not_signed_in',
  'not_found',
  'session_replaced',
  'account_closed',
  'resend_too_soon',
  'rate_limited',
  'sms_failed',
  'code_incorrect',
  'code_expired',
  'code_exhausted',
  'profile_missing',
  'not_approved',
  'suspended',
  'trip_in_progress',
  'request_unavailable',
  'driver_offline',
  'too_far_from_pickup',
  'not_at_pickup',
  'wait_not_over',
  'wrong_start_code',
  'start_code_paused',
  'wrong_state',
  'route_unavailable',
  'too_many_reports',
  'below_minimum',
  'insufficient_balance',
  'balance_remaining',
  'transfer_pending',
  'rider_blocked',
  'ride_in_progress',
  'invalid_ride_length',
  'cash_only',
  // The rest arise only on the phone.
  'no_connection',
  'withdrawal_unconfirmed',
  'camera_denied',
  'photo_unreadable',
  'app_missing',
  'location_needed',
  'unsent_work',
  'storage_failed',
  'unexpected',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export interface RefusalDetails {
  triesLeft?: number;
  retryAfterSeconds?: number;
  /** The path of the input field that failed validation. */
  field?: string;
}

export class Refusal extends Error {
  readonly reason: RefusalReason;
  readonly details: RefusalDetails;

  constructor(reason: RefusalReason, details: RefusalDetails = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

export function isRefusal(error: unknown, ...reasons: RefusalReason[]): error is Refusal {
  return error instanceof Refusal && reasons.includes(error.reason);
}
