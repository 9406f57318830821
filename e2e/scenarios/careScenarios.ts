import type { Scenario } from './openScenario';
import { fillField, openTab, tapControl } from './steps';

const WEEKLY = openTab('Weekly');
const CALCULATOR = tapControl(/Calculator$/);
const PROBLEMS = tapControl('Fix a problem');
const GUIDES = tapControl(/Guides$/);
const PRODUCTS = [openTab('Care'), tapControl('What each one does')];

/** Weekly care, the calculator, problems, guides and products. */
export const CARE_SCENARIOS: Scenario[] = [
  {
    name: 'weekly-plan',
    accountKind: 'chlorine',
    steps: [WEEKLY],
    expectedText: 'Weekly plan',
    isInDocs: true,
  },
  {
    name: 'weekly-plan-empty',
    accountKind: 'withoutTests',
    steps: [WEEKLY],
    expectedText: 'Weekly plan',
  },
  {
    name: 'weekly-plan-bromine',
    accountKind: 'bromine',
    steps: [WEEKLY],
    expectedText: 'Weekly plan',
  },
  {
    name: 'weekly-plan-imperial',
    accountKind: 'imperial',
    steps: [WEEKLY],
    expectedText: 'Weekly plan',
  },
  {
    name: 'weekly-plan-last-week',
    accountKind: 'chlorine',
    steps: [WEEKLY, tapControl('Previous week')],
    expectedText: 'Last week',
  },
  {
    name: 'care',
    accountKind: 'longNames',
    steps: [openTab('Care')],
    expectedText: 'Solve a problem',
  },
  {
    name: 'dose-calculator',
    accountKind: 'chlorine',
    steps: [CALCULATOR],
    expectedText: 'Dose calculator',
    isInDocs: true,
  },
  {
    name: 'dose-calculator-empty',
    accountKind: 'withoutTests',
    steps: [CALCULATOR],
    expectedText: 'Dose calculator',
  },
  {
    name: 'dose-calculator-imperial',
    accountKind: 'imperial',
    steps: [CALCULATOR, tapControl('By product', 'radio')],
    expectedText: 'Dose calculator',
  },
  {
    name: 'dose-calculator-long-names',
    accountKind: 'longNames',
    steps: [CALCULATOR],
    expectedText: 'Dose calculator',
  },
  {
    name: 'problem-solver',
    accountKind: 'chlorine',
    steps: [PROBLEMS],
    expectedText: 'Cloudy water',
    isInDocs: true,
  },
  {
    name: 'problem-question',
    accountKind: 'chlorine',
    steps: [PROBLEMS, tapControl('Cloudy water')],
    expectedText: 'jets are off?',
  },
  {
    name: 'problem-outcome',
    accountKind: 'chlorine',
    steps: [PROBLEMS, tapControl('Cloudy water'), tapControl('Yes, it clears')],
    expectedText: /^Done$/,
  },
  {
    name: 'problem-foaming',
    accountKind: 'bromine',
    steps: [PROBLEMS, tapControl('Foaming')],
    expectedText: /Antifoam/i,
  },
  {
    name: 'guides',
    accountKind: 'chlorine',
    steps: [GUIDES],
    expectedText: 'Drain and refill',
    isInDocs: true,
  },
  {
    name: 'guide-opening',
    accountKind: 'bromine',
    steps: [GUIDES, tapControl('Drain and refill')],
    expectedText: 'Start the guide',
  },
  {
    name: 'guide-steps',
    accountKind: 'imperial',
    steps: [GUIDES, tapControl('Drain and refill'), tapControl('Start the guide')],
    expectedText: 'Next step',
  },
  {
    name: 'products',
    accountKind: 'chlorine',
    steps: PRODUCTS,
    expectedText: 'Alkalinity Up',
    isInDocs: true,
  },
  {
    name: 'products-empty',
    accountKind: 'bromine',
    steps: [...PRODUCTS, fillField('Search products', 'bubble bath', 'searchbox')],
    expectedText: 'No products found',
  },
  {
    name: 'product',
    accountKind: 'imperial',
    steps: [...PRODUCTS, tapControl('Alkalinity Up')],
    expectedText: 'Open the calculator',
  },
  {
    name: 'product-other-sanitizer',
    accountKind: 'bromine',
    steps: [...PRODUCTS, tapControl('Chlorine Granules')],
    expectedText: /bromine/i,
  },
];
