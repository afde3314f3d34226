import type { CallableInput } from '@tipahiya/domain/api';
import type { CommandResult } from '@tipahiya/domain/applyCommand';
import type { Trip } from '@tipahiya/domain/records';
import { isCommandProcessed } from '@tipahiya/domain/replayCommands';
import { SECOND_MS } from '@tipahiya/domain/time';
import type { CrashReporter } from '../../infrastructure/ports';
import { hasElapsed } from '../../infrastructure/serverClock';
import { createSingleFlight } from '../../infrastructure/singleFlight';
import type { CommandBatch } from './tripJournal';

/** Fixes alone are not urgent, and batching them saves calls, data and battery. */
const FIX_UPLOAD_INTERVAL_MS = 15 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;

export interface SenderDependencies {
  clock: { now(): number };
  crashReporter: CrashReporter;
  isConnected(): boolean;
  submitCommands(input: CallableInput<'submitTripCommands'>): Promise<CommandResult>;
}

interface Queue {
  takeBatch(): Promise<CommandBatch | null>;
  acknowledge(trip: Trip): Promise<void>;
}

/** Neither method rejects: a failure is reported and retried with exponential backoff. */
export interface OutboxSender {
  sendNow(): Promise<void>;
  /** Driven by timestamps and not by a timer, because Android freezes timers in the background. */
  sendIfDue(): Promise<void>;
}

export function createOutboxSender(dependencies: SenderDependencies, queue: Queue): OutboxSender {
  const { clock, crashReporter, isConnected, submitCommands } = dependencies;
  /** When the last attempt ended; null while one is in progress. */
  let lastAttemptAt: number | null = 0;
  let failureCount = 0;
  let hasReportedFailure = false;
  let isSendRequested = false;

  async function sendBatch(): Promise<void> {
    const batch = await queue.takeBatch();
    if (!batch) return;
    const { tripId, commands, hasMore } = batch;
    const { trip } = await submitCommands({ tripId, commands });
    await queue.acknowledge(trip);
    // Commands left unprocessed wait behind a start code, so sending them again at once is useless.
    if (hasMore && commands.every(command => isCommandProcessed(trip, command))) isSendRequested = true;
  }

  const drainOutbox = createSingleFlight(async () => {
    while (isSendRequested) {
      isSendRequested = false;
      lastAttemptAt = null;
      const wasConnected = isConnected();
      try {
        await sendBatch();
        failureCount = 0;
        hasReportedFailure = false;
      } catch (error) {
        failureCount += 1;
        // One report for each run of failures, and none for a known dead zone.
        if (wasConnected && !hasReportedFailure) crashReporter.reportError(error, 'trip sync');
        hasReportedFailure ||= wasConnected;
      }
      lastAttemptAt = clock.now();
    }
  });

  function sendNow(): Promise<void> {
    isSendRequested = true;
    return drainOutbox();
  }

  return {
    sendNow,
    async sendIfDue() {
      const backoffMs = Math.min(MAX_BACKOFF_MS, SECOND_MS * 2 ** failureCount);
      const intervalMs = failureCount > 0 ? backoffMs : FIX_UPLOAD_INTERVAL_MS;
      if (lastAttemptAt === null) await drainOutbox();
      else if (hasElapsed(clock, lastAttemptAt, intervalMs)) await sendNow();
    },
  };
}
