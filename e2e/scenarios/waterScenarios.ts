import type { Scenario } from './openScenario';
import {
  disconnectNetwork,
  failRequests,
  fillField,
  openTab,
  suspendRequests,
  tapControl,
  tapTestId,
} from './steps';

const NEW_TEST = tapControl('New test');
const PLAN = tapControl('Open plan');
const HISTORY = openTab('History');
const SWATCHES = [/^Alkalinity 40$/, /^pH 7.2$/, /^Free chlorine 3$/].map((name) =>
  tapControl(name, 'radio'),
);

/** The Dashboard, tests, plans and history. */
export const WATER_SCENARIOS: Scenario[] = [
  { name: 'dashboard', accountKind: 'chlorine', expectedText: 'Latest test', isInDocs: true },
  {
    name: 'dashboard-empty',
    accountKind: 'withoutTests',
    expectedText: 'Log your first water test',
  },
  {
    name: 'dashboard-loading',
    accountKind: 'chlorine',
    network: suspendRequests('/content'),
    expectedText: 'Evenwater',
  },
  {
    name: 'dashboard-error',
    accountKind: 'chlorine',
    network: failRequests('/content'),
    expectedText: 'Connect once',
  },
  {
    name: 'dashboard-offline',
    accountKind: 'chlorine',
    steps: [disconnectNetwork],
    expectedText: /offline/i,
  },
  { name: 'dashboard-bromine', accountKind: 'bromine', expectedText: 'Good to go' },
  { name: 'dashboard-imperial', accountKind: 'imperial', expectedText: 'US gal' },
  { name: 'dashboard-long-names', accountKind: 'longNames', expectedText: 'Latest test' },
  { name: 'dashboard-unsafe', accountKind: 'unsafeWater', expectedText: 'Stay out' },
  { name: 'dashboard-drain-overdue', accountKind: 'drainOverdue', expectedText: 'overdue' },
  {
    name: 'dashboard-verdict',
    accountKind: 'chlorine',
    steps: [tapControl('Can I get in?')],
    expectedText: 'Can I get in?',
  },
  {
    name: 'new-test',
    accountKind: 'chlorine',
    steps: [NEW_TEST, ...SWATCHES],
    expectedText: 'Save and see my plan',
    isInDocs: true,
  },
  {
    name: 'new-test-bromine',
    accountKind: 'bromine',
    steps: [NEW_TEST],
    expectedText: 'Save and see my plan',
  },
  {
    name: 'new-test-invalid',
    accountKind: 'longNames',
    steps: [NEW_TEST, fillField('pH', '75'), fillField('Alkalinity', '80')],
    expectedText: /pH must/,
  },
  {
    name: 'new-test-discard',
    accountKind: 'chlorine',
    steps: [NEW_TEST, ...SWATCHES, tapControl(/^Back$/)],
    expectedText: 'Keep editing',
  },
  {
    name: 'action-plan',
    accountKind: 'chlorine',
    steps: [PLAN],
    expectedText: 'Step 1 of 3',
    isInDocs: true,
  },
  {
    name: 'action-plan-waiting',
    accountKind: 'chlorine',
    steps: [PLAN, tapControl("I've added it")],
    expectedText: 'Let it work',
  },
  { name: 'action-plan-imperial', accountKind: 'imperial', steps: [PLAN], expectedText: /oz/ },
  {
    name: 'action-plan-unsafe',
    accountKind: 'unsafeWater',
    steps: [PLAN],
    expectedText: 'Stay out of the water',
  },
  {
    name: 'action-plan-balanced',
    accountKind: 'bromine',
    steps: [
      NEW_TEST,
      fillField('pH', '7.5'),
      fillField('Bromine', '4'),
      tapControl('Save and see my plan'),
    ],
    expectedText: 'Water balanced',
  },
  {
    name: 'test-history',
    accountKind: 'chlorine',
    steps: [HISTORY],
    expectedText: /^History$/,
    isInDocs: true,
  },
  {
    name: 'test-history-empty',
    accountKind: 'withoutTests',
    steps: [HISTORY],
    expectedText: 'No tests yet',
  },
  {
    name: 'test-history-bromine',
    accountKind: 'bromine',
    steps: [HISTORY, tapControl('Bromine', 'radio')],
    expectedText: /^History$/,
  },
  {
    name: 'test-history-long-names',
    accountKind: 'longNames',
    steps: [HISTORY],
    expectedText: /^History$/,
  },
  {
    name: 'test-detail',
    accountKind: 'chlorine',
    steps: [HISTORY, tapTestId('history-test')],
    expectedText: 'Delete this test',
  },
];
