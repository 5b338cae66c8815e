import type {Seed} from '../../dev/seedParameter';
import type {AppDriver} from '../support/appDriver';

/** Waits until `visibleText` is on screen, then inspects the current state. */
export type InspectState = (
  stateName: string,
  visibleText: string | RegExp,
) => Promise<void>;

/** A sequence of UI states, which the screenshots and the axe tests both visit. */
export interface Scenario {
  name: string;
  seed: Seed;
  visitStates: (app: AppDriver, inspectState: InspectState) => Promise<void>;
}
