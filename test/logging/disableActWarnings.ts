// Queries, lazy imports and navigation complete on real timers, also between
// two steps of a test and before its cleanup, where no `act` scope is open.
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
