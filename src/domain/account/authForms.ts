import { object, string, type InferType } from 'yup';

export const RESET_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;

const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

/** yup's `email` accepts a host without a top-level domain, which the server rejects. */
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z]{2,}$/;

export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';

const emailSchema = string()
  .trim()
  .lowercase()
  .required('Enter your email address')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .email(INVALID_EMAIL_MESSAGE)
  .matches(TOP_LEVEL_DOMAIN_PATTERN, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true });

const passwordSchema = string()
  .defined()
  .max(MAX_PASSWORD_LENGTH, `A password can be up to ${MAX_PASSWORD_LENGTH} characters`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const signUpSchema = object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = object({
  email: emailSchema,
  password: passwordSchema.required('Enter your password'),
});

export const resetRequestSchema = object({ email: emailSchema });

export const resetConfirmSchema = object({
  code: string()
    .defined()
    .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH} digits from the email`),
  password: newPasswordSchema,
});

export type CredentialValues = InferType<typeof signInSchema>;
export type ResetConfirmValues = InferType<typeof resetConfirmSchema>;

/** Keeps the digits of typed or pasted text, such as "123 456" or "Code: 123-456". */
export function parseResetCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH);
}
