import { applyCommand } from '@tipahiya/domain/applyCommand';
import {
  MAX_COMMANDS_PER_BATCH,
  MAX_FIXES_PER_COMMAND,
  type TripAction,
  type TripCommand,
} from '@tipahiya/domain/commands';
import type { Fix } from '@tipahiya/domain/fix';
import type { Trip } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { isCommandProcessed, markProcessed } from '@tipahiya/domain/replayCommands';
import { HIDDEN_RIDER_DETAILS, isTripCurrent, isTripLive } from '@tipahiya/domain/trip';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadOutbox, type KeyValueStorage, type OutboxEntry } from './outbox';
import {
  deriveLocalState,
  deriveTripState,
  findPendingStart,
  INITIAL_TRIP_STATE,
  PHONE_COMMAND_CONTEXT,
  type SavedTrip,
  type TripState,
} from './tripState';

export interface JournalDependencies {
  storage: KeyValueStorage;
  driverId: string;
  sessionId: number;
  clock: { now(): number };
}

export interface CommandBatch {
  tripId: string;
  commands: TripCommand[];
  /** Whether the outbox holds commands beyond this batch. */
  hasMore: boolean;
}

/** The trip's durable state: every change is saved before it is shown. Calls must not overlap. */
export interface TripJournal {
  store: StoreApi<TripState>;
  recordAction(action: TripAction, fix: Fix | null): Promise<void>;
  recordFix(fix: Fix): Promise<void>;
  /** Swaps the action of the unconfirmed start command, keeping its time. Null removes the command. */
  replaceStart(action: TripAction | null): Promise<void>;
  updateSavedTrip(getChange: (saved: SavedTrip) => Partial<SavedTrip>): Promise<void>;
  receiveServerTrip(trip: Trip): Promise<void>;
  takeBatch(): CommandBatch | null;
  /** Removes the saved trip, unless commands are still unsent. */
  clear(): Promise<void>;
}

export async function loadTripJournal(dependencies: JournalDependencies): Promise<TripJournal> {
  const { storage, driverId, sessionId, clock } = dependencies;
  const tripKey = `trip:v1:${driverId}`;
  const outbox = await loadOutbox(storage, driverId);
  const store = createStore<TripState>(() => INITIAL_TRIP_STATE);
  let saved: SavedTrip | null = JSON.parse((await storage.getItem(tripKey)) ?? 'null');
  /** The last entry while it can take more fixes. Once it may have been sent, it must never change. */
  let openEntry: OutboxEntry | null = null;

  function publishState(): void {
    store.setState(deriveTripState(saved, outbox.listEntries()));
  }

  async function writeSavedTrip(next: SavedTrip): Promise<void> {
    const { trip } = store.getState();
    const hasEnded = !isTripLive(next.serverTrip) || (trip?.id === next.serverTrip.id && !isTripLive(trip));
    // No screen needs the rider's details after the end, so the phone does not keep them.
    const stored = hasEnded ? { ...next, serverTrip: { ...next.serverTrip, ...HIDDEN_RIDER_DETAILS } } : next;
    await storage.setItem(tripKey, JSON.stringify(stored));
    saved = next;
  }

  function createCommand(trip: Trip, action: TripAction, fix: Fix | null): TripCommand {
    return {
      sessionId,
      sequence: (trip.processedSequences[sessionId] ?? 0) + 1,
      time: clock.now(),
      fix,
      action,
    };
  }

  /** Applies the command to the shown trip alone, so its cost does not grow with the outbox. */
  async function recordAction(action: TripAction, fix: Fix | null): Promise<void> {
    const { trip, pendingCode } = store.getState();
    if (!trip) throw new Refusal('wrong_state');
    const command = createCommand(trip, action, fix);
    const applied = applyCommand(trip, command, PHONE_COMMAND_CONTEXT);
    if (applied.refusal) throw new Refusal(applied.refusal);
    openEntry = await outbox.appendEntry(trip.id, command);
    store.setState({
      trip: markProcessed(applied.trip, command),
      hasUnsentWork: true,
      pendingCode: action.type === 'start' ? 'unconfirmed' : pendingCode,
    });
  }

  async function recordFix(fix: Fix): Promise<void> {
    const { trip } = store.getState();
    if (!trip || !isTripLive(trip)) return;
    const addition: TripAction = { type: 'fixes', fixes: [fix] };
    const openAction = openEntry?.command.action;
    if (!openEntry || openAction?.type !== 'fixes' || openAction.fixes.length >= MAX_FIXES_PER_COMMAND) {
      return recordAction(addition, null);
    }
    const { command } = openEntry;
    const extended: TripAction = { type: 'fixes', fixes: [...openAction.fixes, fix] };
    openEntry = await outbox.replaceCommand(openEntry, { ...command, action: extended });
    store.setState({
      trip: applyCommand(trip, { ...command, action: addition }, PHONE_COMMAND_CONTEXT).trip,
    });
  }

  async function replaceStart(action: TripAction | null): Promise<void> {
    const start = saved && findPendingStart(saved.serverTrip, outbox.listEntries());
    if (!start) return;
    openEntry = null;
    if (action) await outbox.replaceCommand(start, { ...start.command, action });
    else await outbox.removeEntries(entry => entry === start);
    publishState();
  }

  async function receiveServerTrip(serverTrip: Trip): Promise<void> {
    // The trip is saved before its commands are removed: a kill in between must not lose their effect.
    if (saved?.serverTrip.id === serverTrip.id) {
      if (serverTrip.revision > saved.serverTrip.revision) await writeSavedTrip({ ...saved, serverTrip });
    } else if (isTripCurrent(serverTrip) && serverTrip.createdAt >= (saved?.serverTrip.createdAt ?? 0)) {
      await writeSavedTrip({ serverTrip, dismissedOutcome: null, codeFailureCount: 0, codeRetryAt: null });
      openEntry = null;
    }
    await outbox
      .removeEntries(
        ({ tripId, command }) => tripId === serverTrip.id && isCommandProcessed(serverTrip, command),
      )
      .finally(publishState);
  }

  function takeBatch(): CommandBatch | null {
    const queued = outbox.listEntries();
    if (queued.length === 0) return null;
    const { tripId } = queued[0];
    const entries = queued.slice(0, MAX_COMMANDS_PER_BATCH).filter(entry => entry.tripId === tripId);
    const hasMore = queued.length > entries.length;
    // End travels with the command after it, so a fare already taken in cash is never charged online.
    if (hasMore && entries.length > 1 && entries.at(-1)?.command.action.type === 'end') entries.pop();
    if (openEntry && entries.includes(openEntry)) openEntry = null;
    return { tripId, commands: entries.map(({ command }) => command), hasMore };
  }

  publishState();
  return {
    store,
    recordAction,
    recordFix,
    replaceStart,
    receiveServerTrip,
    takeBatch,
    async updateSavedTrip(getChange) {
      if (!saved) return;
      await writeSavedTrip({ ...saved, ...getChange(saved) });
      const { trip } = store.getState();
      if (trip) store.setState(deriveLocalState(saved, trip));
    },
    async clear() {
      if (outbox.listEntries().length === 0) await storage.multiRemove([tripKey]);
    },
  };
}
