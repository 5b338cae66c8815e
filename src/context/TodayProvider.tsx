import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
} from 'react';
import {AppState} from 'react-native';

import {getPeriodRange, type TimeRange} from '../domain/period';
import {useRequiredContext} from './useRequiredContext';

// Polling also detects a changed clock or time zone; a midnight timer does not.
const POLL_INTERVAL_MS = 1_000;

const TodayContext = createContext<TimeRange | null>(null);

export function TodayProvider({children}: PropsWithChildren) {
  const [today, setToday] = useState(() => getPeriodRange('day', Date.now()));

  useEffect(() => {
    function refreshToday() {
      const currentDay = getPeriodRange('day', Date.now());
      if (currentDay.startMs !== today.startMs) {
        setToday(currentDay);
      }
    }
    const intervalId = setInterval(refreshToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The current local day. It advances at midnight and when the app resumes. */
export function useToday(): TimeRange {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
