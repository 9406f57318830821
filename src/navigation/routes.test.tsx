import { fireEvent, screen } from '@testing-library/react-native';
import { generateHistory } from '../../dev/demo/generateHistory';
import { CHLORINE_PROFILE } from '../../dev/demo/profiles';
import { NOW } from '../../dev/testing/fixtures';
import { pressControl } from '../../dev/testing/pressControl';
import { renderApp } from '../../dev/testing/renderApp';
import { seedContent } from '../../dev/testing/seedContent';
import type { StackParamList, TabParamList } from './routes';

const { tubs, tests, plans, steps, completions, doses } = generateHistory({
  ...CHLORINE_PROFILE,
  testCount: 20,
  seed: 1,
  now: NOW,
  content: seedContent,
});

const SIGNED_OUT = { isSignedIn: false };
const WITHOUT_TUB = {};
const WITH_HISTORY = { tubs, tests, plans, steps, completions, doses };

interface RouteCase {
  options: Parameters<typeof renderApp>[0];
  tab?: keyof TabParamList;
  buttons?: (string | RegExp)[];
  expectedText: string | RegExp;
}

const ROUTE_CASES: Record<Exclude<keyof StackParamList, 'Tabs'> | keyof TabParamList, RouteCase> = {
  Welcome: { options: SIGNED_OUT, expectedText: 'Sign in' },
  SignUp: { options: SIGNED_OUT, buttons: [/^Create/], expectedText: 'Password' },
  SignIn: { options: SIGNED_OUT, buttons: ['Sign in'], expectedText: /^Forgot/ },
  ResetPassword: {
    options: SIGNED_OUT,
    buttons: ['Sign in', /^Forgot/],
    expectedText: 'Send code',
  },
  FirstTub: { options: WITHOUT_TUB, expectedText: 'Set up your tub' },
  AccountSettings: { options: WITHOUT_TUB, buttons: ['Account'], expectedText: 'Sign out' },
  Home: { options: WITH_HISTORY, expectedText: 'Can I get in?' },
  History: { options: WITH_HISTORY, tab: 'History', expectedText: 'Year' },
  Weekly: { options: WITH_HISTORY, tab: 'Weekly', expectedText: 'Weekly plan' },
  Care: { options: WITH_HISTORY, tab: 'Care', expectedText: 'Solve a problem' },
  Settings: { options: WITH_HISTORY, tab: 'Settings', expectedText: 'Weekly reminder' },
  TubSetup: {
    options: WITH_HISTORY,
    tab: 'Settings',
    buttons: [/Garden tub/],
    expectedText: 'Delete tub',
  },
  SyncStatus: {
    options: WITH_HISTORY,
    tab: 'Settings',
    buttons: [/sync/i],
    expectedText: 'Sync now',
  },
  NewTest: { options: WITH_HISTORY, buttons: ['New test'], expectedText: 'When you tested' },
  TestDetail: {
    options: WITH_HISTORY,
    tab: 'History',
    buttons: [/^Test, Today/],
    expectedText: 'Delete this test',
  },
  ActionPlan: {
    options: WITH_HISTORY,
    tab: 'History',
    buttons: [/^Test, Today/, 'Continue the plan'],
    expectedText: 'Mark plan complete',
  },
  DoseCalculator: { options: WITH_HISTORY, buttons: [/Calculator$/], expectedText: 'By product' },
  Problems: { options: WITH_HISTORY, buttons: [/Fix a problem/], expectedText: 'Cloudy water' },
  Problem: {
    options: WITH_HISTORY,
    tab: 'Care',
    buttons: [/Foaming/],
    expectedText: "I've added it",
  },
  Guides: { options: WITH_HISTORY, buttons: [/Guides$/], expectedText: 'Drain and refill' },
  Guide: {
    options: WITH_HISTORY,
    tab: 'Care',
    buttons: [/Drain and refill/, 'Start the guide'],
    expectedText: 'Start over',
  },
  Products: {
    options: WITH_HISTORY,
    tab: 'Care',
    buttons: [/Products/],
    expectedText: 'Alkalinity Up',
  },
  Product: {
    options: WITH_HISTORY,
    tab: 'Care',
    buttons: [/Products/, /Alkalinity Up/],
    expectedText: 'Open the calculator',
  },
};

/** Jest computes no layout, and the chart draws only after it has a width. */
function layOutImages() {
  for (const image of screen.queryAllByRole('img')) {
    fireEvent(image, 'layout', { nativeEvent: { layout: { width: 330, height: 188 } } });
  }
}

afterEach(() => jest.restoreAllMocks());

it.each(Object.entries(ROUTE_CASES))(
  'opens %s without a console error or warning',
  async (_, { options, tab, buttons = [], expectedText }) => {
    const logError = jest.spyOn(console, 'error');
    const logWarning = jest.spyOn(console, 'warn');

    await renderApp(options);
    if (tab) await pressControl('tab', tab);
    for (const name of buttons) await pressControl('button', name);
    layOutImages();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
    expect(logWarning).not.toHaveBeenCalled();
  },
);
