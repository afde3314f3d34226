import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import pTimeout from 'p-timeout';
import type { DeadlineScheduler, OfferDeadline } from '../ports';

/** The Admin SDK sets no timeout of its own on `enqueue`. */
const ENQUEUE_TIMEOUT_MS = 5_000;

export function createTaskQueueScheduler(app: App, region: string): DeadlineScheduler {
  // A bare function name would address us-central1.
  const queue = getFunctions(app).taskQueue<OfferDeadline>(
    `locations/${region}/functions/handleOfferDeadline`,
  );

  return {
    async scheduleDeadline(deadline): Promise<void> {
      await pTimeout(queue.enqueue(deadline, { scheduleTime: new Date(deadline.dueAt) }), {
        milliseconds: ENQUEUE_TIMEOUT_MS,
        message: `Task queue timed out after ${ENQUEUE_TIMEOUT_MS} ms`,
      });
    },
  };
}
