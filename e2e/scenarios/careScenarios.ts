import type { Scenario } from './openScenario';
import { fillField, openTab, tap } from './steps';

const WEEKLY = openTab('Weekly');
const CALCULATOR = tap(/Calculator$/);
const PROBLEMS = tap('Fix a problem');
const GUIDES = tap(/Guides$/);
const PRODUCTS = [openTab('Care'), tap('What each one does')];

/** Weekly care, the calculator, problems, guides and products. */
export const CARE_SCENARIOS: Scenario[] = [
  {
    name: 'weekly-plan',
    owner: 'chlorine',
    steps: [WEEKLY],
    expectedText: 'Weekly plan',
    isInDocs: true,
  },
  {
    name: 'weekly-plan-empty',
    owner: 'withoutTests',
    steps: [WEEKLY],
    expectedText: 'Weekly plan',
  },
  { name: 'weekly-plan-bromine', owner: 'bromine', steps: [WEEKLY], expectedText: 'Weekly plan' },
  { name: 'weekly-plan-imperial', owner: 'imperial', steps: [WEEKLY], expectedText: 'Weekly plan' },
  {
    name: 'weekly-plan-last-week',
    owner: 'chlorine',
    steps: [WEEKLY, tap('Previous week')],
    expectedText: 'Last week',
  },
  { name: 'care', owner: 'longNames', steps: [openTab('Care')], expectedText: 'Solve a problem' },
  {
    name: 'dose-calculator',
    owner: 'chlorine',
    steps: [CALCULATOR],
    expectedText: 'Dose calculator',
    isInDocs: true,
  },
  {
    name: 'dose-calculator-empty',
    owner: 'withoutTests',
    steps: [CALCULATOR],
    expectedText: 'Dose calculator',
  },
  {
    name: 'dose-calculator-imperial',
    owner: 'imperial',
    steps: [CALCULATOR, tap('By product', 'radio')],
    expectedText: 'Dose calculator',
  },
  {
    name: 'dose-calculator-long-names',
    owner: 'longNames',
    steps: [CALCULATOR],
    expectedText: 'Dose calculator',
  },
  {
    name: 'problem-solver',
    owner: 'chlorine',
    steps: [PROBLEMS],
    expectedText: 'Cloudy water',
    isInDocs: true,
  },
  {
    name: 'problem-question',
    owner: 'chlorine',
    steps: [PROBLEMS, tap('Cloudy water')],
    expectedText: 'jets are off?',
  },
  {
    name: 'problem-outcome',
    owner: 'chlorine',
    steps: [PROBLEMS, tap('Cloudy water'), tap('Yes, it clears')],
    expectedText: /^Done$/,
  },
  {
    name: 'problem-foaming',
    owner: 'bromine',
    steps: [PROBLEMS, tap('Foaming')],
    expectedText: /Antifoam/i,
  },
  {
    name: 'guides',
    owner: 'chlorine',
    steps: [GUIDES],
    expectedText: 'Drain and refill',
    isInDocs: true,
  },
  {
    name: 'guide-opening',
    owner: 'bromine',
    steps: [GUIDES, tap('Drain and refill')],
    expectedText: 'Start the guide',
  },
  {
    name: 'guide-steps',
    owner: 'imperial',
    steps: [GUIDES, tap('Drain and refill'), tap('Start the guide')],
    expectedText: 'Next step',
  },
  {
    name: 'products',
    owner: 'chlorine',
    steps: PRODUCTS,
    expectedText: 'Alkalinity Up',
    isInDocs: true,
  },
  {
    name: 'products-empty',
    owner: 'bromine',
    steps: [...PRODUCTS, fillField('Search products', 'bubble bath', 'searchbox')],
    expectedText: 'No products found',
  },
  {
    name: 'product',
    owner: 'imperial',
    steps: [...PRODUCTS, tap('Alkalinity Up')],
    expectedText: 'Open the calculator',
  },
  {
    name: 'product-other-sanitizer',
    owner: 'bromine',
    steps: [...PRODUCTS, tap('Chlorine Granules')],
    expectedText: /bromine/i,
  },
];
