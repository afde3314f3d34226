import { applyCommand, clampCommandTime, type CommandContext, type CommandResult } from './applyCommand';
import type { TripAction, TripCommand } from './commands';
import type { Trip } from './records';
import { calculateRetryTime } from './startCode';
import { cancelTrip, flagTrip } from './trip';

/** Actions which show that a ride was driven, so that refusing one could cost the driver a fare. */
const RIDE_ACTION_TYPES: TripAction['type'][] = ['start', 'start_without_code', 'end'];

export function isCommandProcessed(trip: Trip, command: TripCommand): boolean {
  return command.sequence <= (trip.processedSequences[command.sessionId] ?? 0);
}

export function markProcessed(trip: Trip, { sessionId, sequence }: TripCommand): Trip {
  return { ...trip, processedSequences: { ...trip.processedSequences, [sessionId]: sequence } };
}

function recordRefusedCode(trip: Trip, code: string, now: number): Trip {
  // A retry after a lost reply must not cost a second try.
  if (trip.refusedStartCodes.includes(code)) return trip;
  const refusedStartCodes = [...trip.refusedStartCodes, code];
  return { ...trip, refusedStartCodes, startCodeRetryAt: calculateRetryTime(refusedStartCodes.length, now) };
}

function escalateToOperator(trip: Trip, time: number): Trip {
  if (trip.cancelReason === 'disputed') return trip;
  if (trip.startedAt !== null || trip.state === 'completed') return flagTrip(trip, 'unapplied_commands');
  return cancelTrip(trip, 'disputed', time);
}

/**
 * Applies `commands` in order, skipping numbers already processed. Only a start code can hold later
 * commands back; any other refusal is consumed, so the outbox never jams. Returns the last refusal.
 */
export function replayCommands(
  initial: Trip,
  commands: TripCommand[],
  context: CommandContext,
): CommandResult {
  let trip = initial;
  let lastRefusal: CommandResult['refusal'] = null;

  for (const command of commands) {
    if (isCommandProcessed(trip, command)) continue;
    const { action } = command;
    const { trip: applied, refusal } = applyCommand(trip, command, context);

    if (refusal === 'start_code_paused') return { trip, refusal };
    if (refusal === 'wrong_start_code' && action.type === 'start') {
      return { trip: recordRefusedCode(trip, action.code, context.latestTime), refusal };
    }

    trip = markProcessed(applied, command);
    if (refusal && RIDE_ACTION_TYPES.includes(action.type)) {
      trip = escalateToOperator(trip, clampCommandTime(trip, command, context.latestTime));
    }
    lastRefusal = refusal ?? lastRefusal;
  }
  return { trip, refusal: lastRefusal };
}
