import {z} from 'zod';
import {MIN_PASSWORD_LENGTH} from '../../src/core/forms/credentials';
import {Refusal} from '../Refusal';

const MAX_PASSWORD_LENGTH = 200;
const BAD_EMAIL = 'Enter an email address, such as name@example.com.';

export const email = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, {error: BAD_EMAIL, abort: true})
  .regex(/^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u, BAD_EMAIL);

export const password = z
  .string('Enter your password.')
  .max(
    MAX_PASSWORD_LENGTH,
    `A password can have at most ${MAX_PASSWORD_LENGTH} characters.`,
  );

export const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** Refuses in the rule's own words, which are written for the sign-in screen. */
export function readCredential(rule: z.ZodString, input: unknown): string {
  const result = rule.safeParse(input);
  if (!result.success) {
    throw new Refusal(400, result.error.issues[0].message);
  }
  return result.data;
}
