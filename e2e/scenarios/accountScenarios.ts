import { createUniqueEmail } from '../support';
import type { Scenario } from './openScenario';
import {
  disconnectNetwork,
  failRequests,
  fillField,
  openTab,
  rejectMutations,
  suspendRequests,
  tapControl,
} from './steps';

const SETTINGS = openTab('Settings');
const SUBMIT_SIGN_IN = [
  tapControl('Sign in'),
  fillField('Email', 'nobody@example.com'),
  fillField('Password', 'wrong password'),
  tapControl(/^Sign in$/),
];
const CHANGE_UNITS = [SETTINGS, tapControl('Imperial', 'radio')];

/** Signing in, tubs, settings and sync. */
export const ACCOUNT_SCENARIOS: Scenario[] = [
  { name: 'welcome', expectedText: 'no guesswork', isInDocs: true },
  {
    name: 'sign-up',
    steps: [tapControl('Create account')],
    expectedText: 'I already have an account',
  },
  {
    name: 'sign-up-invalid',
    steps: [tapControl('Create account'), fillField('Email', 'sam@'), tapControl('Create account')],
    expectedText: /8 characters/,
  },
  { name: 'sign-in', steps: [tapControl('Sign in')], expectedText: 'Welcome back' },
  {
    name: 'sign-in-offline',
    network: failRequests('/auth/login'),
    steps: SUBMIT_SIGN_IN,
    expectedText: 'Try again',
  },
  {
    name: 'reset-password',
    steps: [tapControl('Sign in'), tapControl('Forgot your password?')],
    expectedText: 'Reset password',
  },
  {
    name: 'reset-password-code',
    steps: [
      tapControl('Sign in'),
      tapControl('Forgot your password?'),
      fillField('Email', createUniqueEmail()),
      tapControl(/^Send/),
    ],
    expectedText: 'Send a new code',
  },
  {
    name: 'first-pull-loading',
    accountKind: 'withoutTub',
    network: suspendRequests('/sync'),
    expectedText: 'Getting your records',
  },
  {
    name: 'first-pull-error',
    accountKind: 'withoutTub',
    network: failRequests('/sync'),
    expectedText: 'download your records once',
  },
  {
    name: 'tub-setup',
    accountKind: 'withoutTub',
    steps: [
      fillField('Name', 'Garden tub'),
      fillField('Water volume', '1500'),
      tapControl('Chlorine', 'radio'),
    ],
    expectedText: 'Set up your tub',
    isInDocs: true,
  },
  {
    name: 'tub-setup-invalid',
    accountKind: 'withoutTub',
    steps: [fillField('Water volume', '50'), fillField('Name', 'Garden tub')],
    expectedText: 'Volume must be',
  },
  {
    name: 'tub-setup-estimator',
    accountKind: 'withoutTub',
    steps: [tapControl('Help me estimate')],
    expectedText: 'Estimate volume',
  },
  {
    name: 'tub-setup-imperial',
    accountKind: 'imperial',
    steps: [SETTINGS, tapControl(/^Garden tub/)],
    expectedText: 'Delete tub',
  },
  {
    name: 'tub-setup-long-names',
    accountKind: 'longNames',
    steps: [SETTINGS, tapControl(/^Grandma/)],
    expectedText: 'Delete tub',
  },
  {
    name: 'tub-switcher-long-names',
    accountKind: 'longNames',
    steps: [tapControl('switch tub')],
    expectedText: 'Your tubs',
  },
  {
    name: 'settings',
    accountKind: 'chlorine',
    steps: [SETTINGS],
    expectedText: 'Weekly reminder',
    isInDocs: true,
  },
  {
    name: 'settings-long-names',
    accountKind: 'longNames',
    steps: [SETTINGS],
    expectedText: 'Weekly reminder',
  },
  {
    name: 'settings-delete-account',
    accountKind: 'chlorine',
    steps: [SETTINGS, tapControl('Delete account')],
    expectedText: 'Delete your account?',
  },
  {
    name: 'settings-sign-out-offline',
    accountKind: 'chlorine',
    steps: [disconnectNetwork, ...CHANGE_UNITS, tapControl('Sign out')],
    expectedText: 'Stay signed in',
  },
  {
    name: 'sync-offline',
    accountKind: 'chlorine',
    steps: [disconnectNetwork, ...CHANGE_UNITS, tapControl(/offline/i)],
    expectedText: 'Waiting to sync',
  },
  {
    name: 'sync-rejected',
    accountKind: 'chlorine',
    network: rejectMutations,
    steps: [...CHANGE_UNITS, tapControl(/not synced/i)],
    expectedText: 'Discard',
  },
];
