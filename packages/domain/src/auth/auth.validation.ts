import { z } from 'zod';

import { roleField, type User } from '../account';
import { requiredText } from '../validation';

export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const DELETION_WORD = 'DELETE';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1024;

const EMAIL_ERROR = { error: 'Enter a valid e-mail address' };
const PASSWORD_ERROR = { error: 'Enter your password' };
const CODE_ERROR = { error: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail` };

const emailField = z
  .string(EMAIL_ERROR)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { ...EMAIL_ERROR, abort: true })
  .check(z.email(EMAIL_ERROR));

const passwordText = z.string(PASSWORD_ERROR).max(MAX_PASSWORD_LENGTH, {
  error: `A password can have at most ${MAX_PASSWORD_LENGTH} characters`,
});

const passwordField = passwordText.min(1, PASSWORD_ERROR);
const newPasswordField = passwordText.min(MIN_PASSWORD_LENGTH, {
  error: `A password needs at least ${MIN_PASSWORD_LENGTH} characters`,
});

const codeField = z
  .string(CODE_ERROR)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_ERROR);

export const signUpSchema = z.object({
  email: emailField,
  password: newPasswordField,
  displayName: requiredText('Name'),
  role: roleField,
});
export type SignUpRequest = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailField, password: passwordField });
export type SignInRequest = z.output<typeof signInSchema>;

export const codeRequestSchema = z.object({ email: emailField });
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const codeVerifySchema = z.object({ email: emailField, code: codeField });
export type CodeVerifyRequest = z.output<typeof codeVerifySchema>;

/** `currentPassword` may be left out just after signing in by code. */
export const passwordChangeSchema = z.object({
  currentPassword: passwordField.optional(),
  newPassword: newPasswordField,
});
export type PasswordChangeRequest = z.output<typeof passwordChangeSchema>;

const DELETION_ERROR = { error: `Type ${DELETION_WORD} to confirm` };

export const accountDeletionSchema = z.object({
  confirm: z
    .string(DELETION_ERROR)
    .trim()
    .regex(new RegExp(`^${DELETION_WORD}$`), DELETION_ERROR),
});
export type AccountDeletionRequest = z.output<typeof accountDeletionSchema>;

export type AuthResponse = { token: string; user: User };
