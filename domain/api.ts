import * as v from 'valibot';
import type { CommandResult } from './applyCommand';
import { MAX_COMMANDS_PER_BATCH, tripCommandSchema } from './commands';
import { fixSchema, pointSchema } from './fix';
import {
  addressSchema,
  createCodeSchema,
  MAX_AMOUNT_PAISE,
  nameSchema,
  noteSchema,
  phoneSchema,
  photoSchema,
  registrationSchema,
  SIGN_IN_CODE_LENGTH,
} from './input';
import { LANGUAGES } from './language';
import { PAYMENT_METHODS, PROBLEM_TOPICS, type Trip } from './records';

export const FUNCTIONS_REGION = 'asia-south1';

/** Safe as one segment of a document path. */
const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{7,63}$/));
const placeSchema = v.object({ ...pointSchema.entries, address: addressSchema });
const codeSchema = createCodeSchema(SIGN_IN_CODE_LENGTH);
const languageSchema = v.picklist(LANGUAGES);
const starsSchema = v.picklist([1, 2, 3, 4, 5]);

/** The fields that the operator reviews. */
const reviewedEntries = { name: nameSchema, vehicleReg: registrationSchema, licencePhoto: photoSchema };

/** The input of every callable. Ids that the caller generates are idempotency keys. */
export const CALLABLE_SCHEMAS = {
  getServerTime: v.object({}),
  sendSignInCode: v.object({ phone: phoneSchema, language: languageSchema }),
  verifySignInCode: v.object({ phone: phoneSchema, code: codeSchema, app: v.picklist(['driver', 'rider']) }),

  createProfile: v.object({ ...reviewedEntries, payoutWallet: phoneSchema }),
  /** A null `licencePhoto` keeps the stored one. */
  resubmitProfile: v.object({ ...reviewedEntries, licencePhoto: v.nullable(photoSchema) }),
  sendPayoutCode: v.object({ language: languageSchema }),
  changePayoutWallet: v.object({ payoutWallet: phoneSchema, code: codeSchema }),

  acceptRequest: v.object({ requestId: idSchema }),
  declineRequest: v.object({ requestId: idSchema }),
  submitTripCommands: v.object({
    tripId: idSchema,
    commands: v.pipe(v.array(tripCommandSchema), v.nonEmpty(), v.maxLength(MAX_COMMANDS_PER_BATCH)),
  }),
  refreshTripRoute: v.object({ tripId: idSchema, fix: fixSchema }),
  reportProblem: v.object({ tripId: idSchema, topic: v.picklist(PROBLEM_TOPICS), note: noteSchema }),
  rateRider: v.object({ tripId: idSchema, stars: starsSchema }),

  requestWithdrawal: v.object({
    withdrawalId: idSchema,
    amountPaise: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_AMOUNT_PAISE)),
  }),
  /** With a `closingPayoutId`, a positive balance is paid out and the deletion follows that payment. */
  requestDeletion: v.object({ closingPayoutId: v.nullable(idSchema) }),

  requestRide: v.object({
    requestId: idSchema,
    riderName: nameSchema,
    pickup: placeSchema,
    drop: placeSchema,
    paymentMethod: v.picklist(PAYMENT_METHODS),
  }),
  cancelRide: v.object({ requestId: idSchema }),
  rateRide: v.object({ requestId: idSchema, stars: starsSchema }),
};

export interface CodeDelivery {
  resendAfterSeconds: number;
}

interface CallableResults {
  sendSignInCode: CodeDelivery;
  sendPayoutCode: CodeDelivery;
  verifySignInCode: { token: string; sessionId: number | null };
  acceptRequest: Trip;
  submitTripCommands: CommandResult;
  refreshTripRoute: Trip;
  requestDeletion: { state: 'accepted' | 'awaiting_payout' };
}

export type CallableName = keyof typeof CALLABLE_SCHEMAS;
export type CallableInput<Name extends CallableName> = v.InferOutput<(typeof CALLABLE_SCHEMAS)[Name]>;
export type CallableResult<Name extends CallableName> = Name extends keyof CallableResults
  ? CallableResults[Name]
  : void;

/** Every reply carries the server's clock at both ends of the call, from which the phone derives its offset. */
export interface CallableReply<Name extends CallableName> {
  result: CallableResult<Name>;
  receivedAt: number;
  repliedAt: number;
}
