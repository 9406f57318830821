import { ACCOUNT_SCENARIOS } from './accountScenarios';
import { CARE_SCENARIOS } from './careScenarios';
import { WATER_SCENARIOS } from './waterScenarios';

export { openScenario, waitForStableScreen } from './openScenario';

export const SCENARIOS = [...ACCOUNT_SCENARIOS, ...WATER_SCENARIOS, ...CARE_SCENARIOS];
