import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';

/** The current timestamp, updated at the start of each minute while the clock runs. */
export const useNow = create<number>(() => Date.now());

/** Returns the function that stops the clock. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function updateTime(): void {
    const now = Date.now();
    useNow.setState(now);
    timer = setTimeout(updateTime, millisecondsInMinute - (now % millisecondsInMinute));
  }
  updateTime();
  return () => clearTimeout(timer);
}
