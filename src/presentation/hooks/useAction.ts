import { Refusal } from '@tipahiya/domain/refusal';
import { useRef, useState } from 'react';
import { useAppServices } from '../providers/services';

export interface Action<Args extends unknown[] = []> {
  /** Ignores a second call while the first is running, so a double tap acts once. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  refusal: Refusal | null;
  clearRefusal(): void;
}

export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { crashReporter } = useAppServices().ports;
  const [isRunning, setRunning] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunning(true);
    setRefusal(null);
    try {
      await perform(...args);
    } catch (error) {
      if (!(error instanceof Refusal)) crashReporter.reportError(error, 'action');
      setRefusal(error instanceof Refusal ? error : new Refusal('unexpected'));
    }
    isRunningRef.current = false;
    setRunning(false);
  }

  return { run, isRunning, refusal, clearRefusal: () => setRefusal(null) };
}
