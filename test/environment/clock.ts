import {setProcessTimeZone} from './environmentGlobals';

const DEFAULT_TIME_ZONE = 'Asia/Manila';

const getSystemTimeMs = Date.now;
let getClockTimeMs = getSystemTimeMs;

/** Makes `Date.now()` and `new Date()` read this clock. Timers stay real. */
export function installClock(): void {
  Date.now = () => getClockTimeMs();
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(
        target,
        args.length === 0 ? [Date.now()] : args,
        newTarget,
      ),
  });
  resetClock();
}

/** Sets the local time zone of `Date`. `timeZone` is an IANA name. */
export function setTimeZone(timeZone: string): void {
  // Intl throws for an unknown name, whereas TZ would fall back to UTC.
  Intl.DateTimeFormat('en', {timeZone});
  setProcessTimeZone(timeZone);
}

/** Sets the current time, which then advances in real time. */
export function setClock(isoString: string): void {
  const offsetMs = parseInstant(isoString) - getSystemTimeMs();
  getClockTimeMs = () => getSystemTimeMs() + offsetMs;
}

/**
 * Sets a constant current time. Not for UI tests: throttled functions and
 * animations complete only if the time advances.
 */
export function freezeClock(isoString: string): void {
  const instantMs = parseInstant(isoString);
  getClockTimeMs = () => instantMs;
}

/** Restores the system time and the default time zone. */
export function resetClock(): void {
  getClockTimeMs = getSystemTimeMs;
  setProcessTimeZone(DEFAULT_TIME_ZONE);
}

function parseInstant(isoString: string): number {
  const instantMs = Date.parse(isoString);
  if (Number.isNaN(instantMs)) {
    throw new Error(`isoString "${isoString}" is not an ISO 8601 instant`);
  }
  return instantMs;
}
