import { isRefusal, Refusal } from '@tipahiya/domain/refusal';
import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Connection {
  store: StoreApi<{ isConnected: boolean }>;
  isConnected(): boolean;
  /** Bounds `request` by `timeoutMs` and takes its outcome as evidence of whether anything gets through. */
  observeRequest<T>(request: Promise<T>, timeoutMs: number): Promise<T>;
}

export function createConnection(): Connection {
  const store = createStore(() => ({ isConnected: true }));

  function setConnected(isConnected: boolean): void {
    if (store.getState().isConnected !== isConnected) store.setState({ isConnected });
  }

  return {
    store,
    isConnected: () => store.getState().isConnected,
    async observeRequest(request, timeoutMs) {
      try {
        const result = await pTimeout(request, {
          milliseconds: timeoutMs,
          message: new Refusal('no_connection'),
        });
        setConnected(true);
        return result;
      } catch (error) {
        setConnected(!isRefusal(error, 'no_connection'));
        throw error;
      }
    },
  };
}
