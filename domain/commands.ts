import * as v from 'valibot';
import { fixSchema, type Fix } from './fix';
import { createCodeSchema, START_CODE_LENGTH } from './input';
import { DRIVER_CANCEL_REASONS } from './records';

export const MAX_FIXES_PER_COMMAND = 30;
export const MAX_COMMANDS_PER_BATCH = 20;

const tripActionSchema = v.variant('type', [
  v.object({ type: v.literal('arrive') }),
  v.object({ type: v.literal('start'), code: createCodeSchema(START_CODE_LENGTH) }),
  // Replaces a `start` whose code the server refused, when the driver cannot get the right one.
  v.object({ type: v.literal('start_without_code') }),
  v.object({
    type: v.literal('fixes'),
    fixes: v.pipe(v.array(fixSchema), v.nonEmpty(), v.maxLength(MAX_FIXES_PER_COMMAND)),
  }),
  v.object({ type: v.literal('end'), quotedFarePaise: v.pipe(v.number(), v.safeInteger()) }),
  v.object({ type: v.literal('cancel'), reason: v.picklist(DRIVER_CANCEL_REASONS) }),
  v.object({ type: v.literal('collect_cash') }),
  v.object({ type: v.literal('report_unpaid') }),
]);

const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

export const tripCommandSchema = v.object({
  /** The sign-in that issued the command. Each session numbers its own, so two phones never collide. */
  sessionId: positiveIntegerSchema,
  sequence: positiveIntegerSchema,
  /** The phone's estimate of server time. */
  time: v.pipe(v.number(), v.safeInteger()),
  fix: v.nullable(fixSchema),
  action: tripActionSchema,
});

export type TripAction = v.InferOutput<typeof tripActionSchema>;
export type TripCommand = v.InferOutput<typeof tripCommandSchema>;

export function listCommandFixes({ action, fix }: TripCommand): Fix[] {
  if (action.type === 'fixes') return action.fixes;
  return fix ? [fix] : [];
}
