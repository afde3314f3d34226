import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTaskQueueScheduler } from './taskQueue';

const { enqueue, taskQueue, getFunctions } = vi.hoisted(() => ({
  enqueue: vi.fn(),
  taskQueue: vi.fn(),
  getFunctions: vi.fn(),
}));

vi.mock('firebase-admin/functions', () => ({ getFunctions }));

const app = { name: 'test', options: {} };
const deadline = { requestId: 'request-1', dueAt: 1_800_000_020_000 };

function scheduleDeadline() {
  return createTaskQueueScheduler(app, 'asia-south1').scheduleDeadline(deadline);
}

beforeEach(() => {
  vi.useFakeTimers();
  getFunctions.mockReturnValue({ taskQueue });
  taskQueue.mockReturnValue({ enqueue });
  enqueue.mockResolvedValue(undefined);
});

afterEach(() => {
  vi.useRealTimers();
  vi.resetAllMocks();
});

it('addresses the function of the given app and region', async () => {
  await scheduleDeadline();
  expect(getFunctions).toHaveBeenCalledWith(app);
  expect(taskQueue).toHaveBeenCalledWith('locations/asia-south1/functions/handleOfferDeadline');
});

it('enqueues the deadline for its due time', async () => {
  await scheduleDeadline();
  expect(enqueue).toHaveBeenCalledExactlyOnceWith(deadline, { scheduleTime: new Date(deadline.dueAt) });
});

it('rejects when the queue refuses the task', async () => {
  enqueue.mockRejectedValue(new Error('Unexpected response with status: 503'));
  await expect(scheduleDeadline()).rejects.toThrow('503');
});

it('rejects when the queue does not reply', async () => {
  enqueue.mockReturnValue(new Promise(() => {}));
  const result = scheduleDeadline();
  vi.advanceTimersByTime(5_000);
  await expect(result).rejects.toThrow('Task queue timed out after 5000 ms');
});
