import type { Scenario } from './openScenario';
import {
  disconnectNetwork,
  failRequests,
  fillField,
  openTab,
  suspendRequests,
  tap,
  tapTestId,
} from './steps';

const NEW_TEST = tap('New test');
const PLAN = tap('Open plan');
const HISTORY = openTab('History');
const SWATCHES = [/^Alkalinity 40$/, /^pH 7.2$/, /^Free chlorine 3$/].map((name) =>
  tap(name, 'radio'),
);

/** The Dashboard, tests, plans and history. */
export const WATER_SCENARIOS: Scenario[] = [
  { name: 'dashboard', owner: 'chlorine', expectedText: 'Latest test', isInDocs: true },
  { name: 'dashboard-empty', owner: 'withoutTests', expectedText: 'Log your first water test' },
  {
    name: 'dashboard-loading',
    owner: 'chlorine',
    network: suspendRequests('/content'),
    expectedText: 'Evenwater',
  },
  {
    name: 'dashboard-error',
    owner: 'chlorine',
    network: failRequests('/content'),
    expectedText: 'Connect once',
  },
  {
    name: 'dashboard-offline',
    owner: 'chlorine',
    steps: [disconnectNetwork],
    expectedText: /offline/i,
  },
  { name: 'dashboard-bromine', owner: 'bromine', expectedText: 'Good to go' },
  { name: 'dashboard-imperial', owner: 'imperial', expectedText: 'US gal' },
  { name: 'dashboard-long-names', owner: 'longNames', expectedText: 'Latest test' },
  { name: 'dashboard-unsafe', owner: 'unsafeWater', expectedText: 'Stay out' },
  { name: 'dashboard-drain-overdue', owner: 'drainOverdue', expectedText: 'overdue' },
  {
    name: 'dashboard-verdict',
    owner: 'chlorine',
    steps: [tap('Can I get in?')],
    expectedText: 'Can I get in?',
  },
  {
    name: 'new-test',
    owner: 'chlorine',
    steps: [NEW_TEST, ...SWATCHES],
    expectedText: 'Save and see my plan',
    isInDocs: true,
  },
  {
    name: 'new-test-bromine',
    owner: 'bromine',
    steps: [NEW_TEST],
    expectedText: 'Save and see my plan',
  },
  {
    name: 'new-test-invalid',
    owner: 'longNames',
    steps: [NEW_TEST, fillField('pH', '75'), fillField('Alkalinity', '80')],
    expectedText: /pH must/,
  },
  {
    name: 'new-test-discard',
    owner: 'chlorine',
    steps: [NEW_TEST, ...SWATCHES, tap(/^Back$/)],
    expectedText: 'Keep editing',
  },
  {
    name: 'action-plan',
    owner: 'chlorine',
    steps: [PLAN],
    expectedText: 'Step 1 of 3',
    isInDocs: true,
  },
  {
    name: 'action-plan-waiting',
    owner: 'chlorine',
    steps: [PLAN, tap("I've added it")],
    expectedText: 'Let it work',
  },
  { name: 'action-plan-imperial', owner: 'imperial', steps: [PLAN], expectedText: /oz/ },
  {
    name: 'action-plan-unsafe',
    owner: 'unsafeWater',
    steps: [PLAN],
    expectedText: 'Stay out of the water',
  },
  {
    name: 'action-plan-balanced',
    owner: 'bromine',
    steps: [
      NEW_TEST,
      fillField('pH', '7.5'),
      fillField('Bromine', '4'),
      tap('Save and see my plan'),
    ],
    expectedText: 'Water balanced',
  },
  {
    name: 'test-history',
    owner: 'chlorine',
    steps: [HISTORY],
    expectedText: /^History$/,
    isInDocs: true,
  },
  {
    name: 'test-history-empty',
    owner: 'withoutTests',
    steps: [HISTORY],
    expectedText: 'No tests yet',
  },
  {
    name: 'test-history-bromine',
    owner: 'bromine',
    steps: [HISTORY, tap('Bromine', 'radio')],
    expectedText: /^History$/,
  },
  {
    name: 'test-history-long-names',
    owner: 'longNames',
    steps: [HISTORY],
    expectedText: /^History$/,
  },
  {
    name: 'test-detail',
    owner: 'chlorine',
    steps: [HISTORY, tapTestId('history-test')],
    expectedText: 'Delete this test',
  },
];
