import {
  INVALID_EMAIL_MESSAGE,
  parseResetCode,
  resetConfirmSchema,
  signInSchema,
  signUpSchema,
} from './authForms';

const CREDENTIALS = { email: 'owner@example.com', password: 'warm water' };

describe('signUpSchema', () => {
  it('trims and lowercases the email', () => {
    const { email } = signUpSchema.validateSync({ ...CREDENTIALS, email: ' Owner@Example.COM ' });
    expect(email).toBe('owner@example.com');
  });

  it('keeps the spaces around a password', () => {
    const password = ' warm water ';
    expect(signUpSchema.validateSync({ ...CREDENTIALS, password }).password).toBe(password);
  });

  it.each(['owner', 'owner@example', 'owner@example,com', 'own er@example.com'])(
    'rejects the email "%s"',
    (email) => {
      expect(() => signUpSchema.validateSync({ ...CREDENTIALS, email })).toThrow(
        INVALID_EMAIL_MESSAGE,
      );
    },
  );

  it.each([
    [7, false],
    [8, true],
    [128, true],
    [129, false],
  ])('validates a password of %d characters as %s', (length, expectedValidity) => {
    const password = 'x'.repeat(length);
    expect(signUpSchema.isValidSync({ ...CREDENTIALS, password })).toBe(expectedValidity);
  });
});

describe('signInSchema', () => {
  it('requires a password', () => {
    expect(() => signInSchema.validateSync({ ...CREDENTIALS, password: '' })).toThrow(
      'Enter your password',
    );
  });
});

describe('the reset code', () => {
  it.each(['012345', '012 345', ' 012345\n', 'Code: 012-345', '0123456'])(
    'is parsed from %j',
    (text) => {
      expect(parseResetCode(text)).toBe('012345');
    },
  );

  it('is rejected with fewer than six digits', () => {
    expect(resetConfirmSchema.isValidSync({ code: '12345', password: 'warm water' })).toBe(false);
  });
});
