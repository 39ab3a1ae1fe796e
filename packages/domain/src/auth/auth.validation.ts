import { z } from 'zod';

import { roleField, type User } from '../account';
import { requiredText } from '../validation';

export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const DELETION_WORD = 'DELETE';

const MAX_EMAIL_LENGTH = 254;
// bcrypt ignores everything after this many bytes, so a longer password is refused, not cut.
const MAX_PASSWORD_BYTES = 72;

const EMAIL_ERROR = { error: 'Enter a valid e-mail address' };
const PASSWORD_ERROR = { error: 'Enter your password' };
const CODE_ERROR = { error: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail` };

const emailField = z
  .string(EMAIL_ERROR)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { ...EMAIL_ERROR, abort: true })
  .check(z.email(EMAIL_ERROR));

const UTF8_WIDENS_AT = [0, 0x80, 0x800, 0x10000];

function utf8Length(text: string): number {
  return [...text].reduce((bytes, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return bytes + UTF8_WIDENS_AT.filter((start) => codePoint >= start).length;
  }, 0);
}

const passwordText = z
  .string(PASSWORD_ERROR)
  .refine((password) => utf8Length(password) <= MAX_PASSWORD_BYTES, {
    error: `That password is too long. Use at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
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
