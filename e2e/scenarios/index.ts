import {BACKUP_SCENARIOS} from './backupScenarios';
import {BALANCE_SCENARIOS} from './balanceScenarios';
import {ENTRY_SCENARIOS} from './entryScenarios';
import {FAILURE_SCENARIOS} from './failureScenarios';
import {LONGEST_CONTENT_SCENARIOS} from './longestContentScenarios';
import {REPORT_SCENARIOS} from './reportScenarios';
import {SETTINGS_SCENARIOS} from './settingsScenarios';

export const SCENARIOS = [
  ...ENTRY_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BALANCE_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...FAILURE_SCENARIOS,
  ...LONGEST_CONTENT_SCENARIOS,
];
