import { getIndiaDay, type Day } from '@tipahiya/domain/periods';
import { SECOND_MS } from '@tipahiya/domain/time';
import { useEffect, useState } from 'react';
import { useAppServices } from '../providers/services';

const COUNTDOWN_REFRESH_MS = 250;

/** Re-renders only when `selectValue` gives a new value for the server's time. */
function useClockValue<Value>(selectValue: (now: number) => Value, refreshMs: number): Value {
  const { clock } = useAppServices();
  const [value, setValue] = useState(() => selectValue(clock.now()));
  useEffect(() => {
    const timer = setInterval(() => setValue(selectValue(clock.now())), refreshMs);
    return () => clearInterval(timer);
  }, [clock, selectValue, refreshMs]);
  return value;
}

export function useNow(): number {
  return useClockValue(Math.floor, COUNTDOWN_REFRESH_MS);
}

export function useToday(): Day {
  return useClockValue(getIndiaDay, 5 * SECOND_MS);
}
