/**
 * FlashList, animations and queries update state on real timers, which can fire
 * between two awaited steps. React would report those updates as outside `act`.
 */
export function disableActWarnings(): void {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
}
