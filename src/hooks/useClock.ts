import {getCalendarDate} from '@permea/domain';
import {useEffect, useMemo} from 'react';
import {create} from 'zustand';
import {useOnForeground} from './useOnForeground';
import {useTimeZone} from './useProvider';

const UPDATE_INTERVAL_MS = 30_000;

const useClockStore = create(() => ({nowMs: Date.now()}));

function updateClock(): void {
  useClockStore.setState({nowMs: Date.now()});
}

/** Drives `useNow` and `useToday`. Mounted once. */
export function useClockUpdates(): void {
  useEffect(() => {
    // On Android the store outlives the React root.
    updateClock();
    const timer = setInterval(updateClock, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useOnForeground(updateClock);
}

/** Returns epoch milliseconds, at most `UPDATE_INTERVAL_MS` old. */
export function useNow(): number {
  return useClockStore(state => state.nowMs);
}

/** Returns today's `YYYY-MM-DD` date in the provider's time zone. */
export function useToday(): string {
  const nowMs = useNow();
  const timeZone = useTimeZone();
  return useMemo(() => getCalendarDate(nowMs, timeZone), [nowMs, timeZone]);
}
