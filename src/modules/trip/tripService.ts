import type { TripAction } from '@tipahiya/domain/commands';
import { calculateFare } from '@tipahiya/domain/fare';
import type { Fix } from '@tipahiya/domain/fix';
import { readOdometer } from '@tipahiya/domain/odometer';
import type { DriverCancelReason, Trip } from '@tipahiya/domain/records';
import { Refusal } from '@tipahiya/domain/refusal';
import { calculateCheckDigit, calculateRetryTime } from '@tipahiya/domain/startCode';
import { SECOND_MS } from '@tipahiya/domain/time';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { StoreApi } from 'zustand/vanilla';
import { createOutboxSender, type OutboxSender, type SenderDependencies } from './outboxSender';
import { loadTripJournal, type JournalDependencies } from './tripJournal';
import { getOutcome, type TripState } from './tripState';

/** After this the trip starts as it would with no signal, and the code is confirmed later. */
const CODE_VERIFICATION_TIMEOUT_MS = 10 * SECOND_MS;

export interface TripDependencies extends JournalDependencies, SenderDependencies {
  position: {
    getRecentFix(): Fix | null;
    /** Resolves to a new fix if tracking has delivered none lately; otherwise, or on failure, to null. */
    fetchFixIfStale(): Promise<Fix | null>;
  };
}

export interface TripService extends OutboxSender {
  store: StoreApi<TripState>;
  receiveServerTrip(trip: Trip): Promise<void>;
  recordFixes(fixes: Fix[]): Promise<void>;
  markArrived(): Promise<void>;
  startTrip(code: string): Promise<void>;
  /** Gives up on a refused start code, which hands the ride to the operator as a dispute. */
  abandonStartCode(): Promise<void>;
  endTrip(): Promise<void>;
  cancelTrip(reason: DriverCancelReason): Promise<void>;
  collectCash(): Promise<void>;
  reportUnpaid(): Promise<void>;
  /** Acknowledges how the trip ended. */
  dismissTrip(): Promise<void>;
  /** Stops sending and removes the saved trip. Unsent commands stay for the driver's next sign-in. */
  close(): Promise<void>;
}

export function quoteFare(trip: Trip): number {
  return calculateFare(readOdometer(trip.odometer).distanceMeters).farePaise;
}

export async function loadTripService(dependencies: TripDependencies): Promise<TripService> {
  const { clock, crashReporter, isConnected, position } = dependencies;
  const journal = await loadTripJournal(dependencies);
  const { store } = journal;
  const serialize = pLimit(1);
  /** Fixes whose write failed stay here and are retried before the next write. */
  const unsavedFixes: Fix[] = [];
  let isClosed = false;

  /** Screens, the location task and the sender all reach the journal through this queue. */
  function runExclusive<T>(operation: () => Promise<T> | T): Promise<T> {
    return serialize(operation).catch(error => {
      if (error instanceof Refusal) throw error;
      crashReporter.reportError(error, 'trip storage');
      throw new Refusal('storage_failed');
    });
  }

  function receiveServerTrip(trip: Trip): Promise<void> {
    return runExclusive(() => (isClosed ? undefined : journal.receiveServerTrip(trip)));
  }

  const sender = createOutboxSender(dependencies, {
    takeBatch: () =>
      runExclusive(() =>
        isClosed || store.getState().pendingCode === 'refused' ? null : journal.takeBatch(),
      ),
    acknowledge: receiveServerTrip,
  });

  async function saveFixes(): Promise<void> {
    while (unsavedFixes.length > 0) {
      await journal.recordFix(unsavedFixes[0]);
      unsavedFixes.shift();
    }
  }

  async function saveAction(action: TripAction): Promise<void> {
    await saveFixes();
    await journal.recordAction(action, position.getRecentFix());
  }

  async function saveEnd(): Promise<void> {
    await saveFixes();
    const { trip } = store.getState();
    if (trip?.state === 'in_trip') await saveAction({ type: 'end', quotedFarePaise: quoteFare(trip) });
  }

  async function saveDismissal(): Promise<void> {
    const { trip } = store.getState();
    if (trip) await journal.updateSavedTrip(() => ({ dismissedOutcome: getOutcome(trip) }));
  }

  /** Resolves once `save` has finished; the screen never waits for the network. */
  function saveAndSend(save: () => Promise<void>): Promise<void> {
    return runExclusive(save).finally(() => void sender.sendNow());
  }

  function finishWith(action: TripAction): Promise<void> {
    return saveAndSend(() => saveAction(action).then(saveDismissal));
  }

  async function refuseCode(): Promise<never> {
    await runExclusive(() =>
      journal.updateSavedTrip(({ codeFailureCount }) => ({
        codeFailureCount: codeFailureCount + 1,
        codeRetryAt: calculateRetryTime(codeFailureCount + 1, clock.now()),
      })),
    );
    throw new Refusal('wrong_start_code');
  }

  async function startTrip(code: string): Promise<void> {
    const { trip, pendingCode, codeRetryAt } = store.getState();
    if (!trip) throw new Refusal('wrong_state');
    if (clock.now() < codeRetryAt) throw new Refusal('start_code_paused');
    if (calculateCheckDigit(code) !== trip.startCodeCheckDigit || trip.refusedStartCodes.includes(code)) {
      return refuseCode();
    }

    const isCorrection = pendingCode === 'refused';
    const action: TripAction = { type: 'start', code };
    store.setState({ isVerifyingCode: isConnected() });
    try {
      await runExclusive(() => (isCorrection ? journal.replaceStart(action) : saveAction(action)));
      const sending = sender.sendNow();
      if (!store.getState().isVerifyingCode) return;
      await pTimeout(sending, { milliseconds: CODE_VERIFICATION_TIMEOUT_MS, message: false });
      if (store.getState().pendingCode !== 'refused') return;
      // Refused on the spot, so the trip never started and the next code gets its own start time.
      if (!isCorrection) await runExclusive(() => journal.replaceStart(null));
      await refuseCode();
    } finally {
      store.setState({ isVerifyingCode: false });
    }
  }

  return {
    ...sender,
    store,
    receiveServerTrip,
    startTrip,
    recordFixes(fixes) {
      unsavedFixes.push(...fixes);
      // A failure is already reported, and the fixes stay queued.
      return runExclusive(saveFixes).catch(() => {});
    },
    markArrived: () => saveAndSend(() => saveAction({ type: 'arrive' })),
    abandonStartCode: () =>
      saveAndSend(() => saveEnd().then(() => journal.replaceStart({ type: 'start_without_code' }))),
    async endTrip() {
      // After a relaunch, ending before the first fix would lose the stretch driven while the app was dead.
      const fix = await position.fetchFixIfStale();
      if (fix) unsavedFixes.push(fix);
      await saveAndSend(saveEnd);
    },
    cancelTrip: reason => finishWith({ type: 'cancel', reason }),
    collectCash: () => finishWith({ type: 'collect_cash' }),
    reportUnpaid: () => finishWith({ type: 'report_unpaid' }),
    dismissTrip: () => runExclusive(saveDismissal),
    close() {
      isClosed = true;
      return runExclusive(journal.clear);
    },
  };
}
