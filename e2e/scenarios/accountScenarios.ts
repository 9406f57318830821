import { createUniqueEmail } from '../support';
import type { Scenario } from './openScenario';
import {
  disconnectNetwork,
  failRequests,
  fillField,
  openTab,
  rejectMutations,
  suspendRequests,
  tap,
} from './steps';

const SETTINGS = openTab('Settings');
const SUBMIT_SIGN_IN = [
  tap('Sign in'),
  fillField('Email', 'nobody@example.com'),
  fillField('Password', 'wrong password'),
  tap(/^Sign in$/),
];
const CHANGE_UNITS = [SETTINGS, tap('Imperial', 'radio')];

/** Signing in, tubs, settings and sync. */
export const ACCOUNT_SCENARIOS: Scenario[] = [
  { name: 'welcome', expectedText: 'no guesswork', isInDocs: true },
  { name: 'sign-up', steps: [tap('Create account')], expectedText: 'I already have an account' },
  {
    name: 'sign-up-invalid',
    steps: [tap('Create account'), fillField('Email', 'sam@'), tap('Create account')],
    expectedText: /8 characters/,
  },
  { name: 'sign-in', steps: [tap('Sign in')], expectedText: 'Welcome back' },
  {
    name: 'sign-in-offline',
    network: failRequests('/auth/login'),
    steps: SUBMIT_SIGN_IN,
    expectedText: 'Try again',
  },
  {
    name: 'reset-password',
    steps: [tap('Sign in'), tap('Forgot your password?')],
    expectedText: 'Reset password',
  },
  {
    name: 'reset-password-code',
    steps: [
      tap('Sign in'),
      tap('Forgot your password?'),
      fillField('Email', createUniqueEmail()),
      tap(/^Send/),
    ],
    expectedText: 'Send a new code',
  },
  {
    name: 'first-pull-loading',
    owner: 'withoutTub',
    network: suspendRequests('/sync'),
    expectedText: 'Getting your records',
  },
  {
    name: 'first-pull-error',
    owner: 'withoutTub',
    network: failRequests('/sync'),
    expectedText: 'download your records once',
  },
  {
    name: 'tub-setup',
    owner: 'withoutTub',
    steps: [
      fillField('Name', 'Garden tub'),
      fillField('Water volume', '1500'),
      tap('Chlorine', 'radio'),
    ],
    expectedText: 'Set up your tub',
    isInDocs: true,
  },
  {
    name: 'tub-setup-invalid',
    owner: 'withoutTub',
    steps: [fillField('Water volume', '50'), fillField('Name', 'Garden tub')],
    expectedText: 'Volume must be',
  },
  {
    name: 'tub-setup-estimator',
    owner: 'withoutTub',
    steps: [tap('Help me estimate')],
    expectedText: 'Estimate volume',
  },
  {
    name: 'tub-setup-imperial',
    owner: 'imperial',
    steps: [SETTINGS, tap(/^Garden tub/)],
    expectedText: 'Delete tub',
  },
  {
    name: 'tub-setup-long-names',
    owner: 'longNames',
    steps: [SETTINGS, tap(/^Grandma/)],
    expectedText: 'Delete tub',
  },
  {
    name: 'tub-switcher-long-names',
    owner: 'longNames',
    steps: [tap('switch tub')],
    expectedText: 'Your tubs',
  },
  {
    name: 'settings',
    owner: 'chlorine',
    steps: [SETTINGS],
    expectedText: 'Weekly reminder',
    isInDocs: true,
  },
  {
    name: 'settings-long-names',
    owner: 'longNames',
    steps: [SETTINGS],
    expectedText: 'Weekly reminder',
  },
  {
    name: 'settings-delete-account',
    owner: 'chlorine',
    steps: [SETTINGS, tap('Delete account')],
    expectedText: 'Delete your account?',
  },
  {
    name: 'settings-sign-out-offline',
    owner: 'chlorine',
    steps: [disconnectNetwork, ...CHANGE_UNITS, tap('Sign out')],
    expectedText: 'Stay signed in',
  },
  {
    name: 'sync-offline',
    owner: 'chlorine',
    steps: [disconnectNetwork, ...CHANGE_UNITS, tap(/offline/i)],
    expectedText: 'Waiting to sync',
  },
  {
    name: 'sync-rejected',
    owner: 'chlorine',
    network: rejectMutations,
    steps: [...CHANGE_UNITS, tap(/not synced/i)],
    expectedText: 'Discard',
  },
];
