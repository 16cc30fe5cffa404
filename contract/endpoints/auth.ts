import { z } from 'zod';

import { defineEndpoint } from '../endpoint';
import {
  classNameSchema,
  codeSchema,
  emailSchema,
  emptySchema,
  nameSchema,
  newPasswordSchema,
  passwordSchema,
} from '../fields';
import { profileSchema } from '../models/people';
import { LANGUAGES } from '../vocabulary';

export const SIGN_UP_ROLES = ['student', 'parent', 'staff'] as const;

const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

const emailInputSchema = z.object({ email: emailSchema });
const codeWithNewPasswordSchema = z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema });

export const authEndpoints = {
  signIn: defineEndpoint({
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    summary: 'Starts a session.',
    input: z.object({ email: emailSchema, password: passwordSchema }),
    output: sessionSchema,
    refusals: ['wrong_credentials'],
  }),
  signUp: defineEndpoint({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: "Mails a 6-digit code. With `claimCode` from a pupil's letter, the login joins that pupil's record.",
    input: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      role: z.enum(SIGN_UP_ROLES),
      firstName: nameSchema,
      lastName: nameSchema,
      className: classNameSchema.nullish(),
      language: z.enum(LANGUAGES).default('fr'),
      claimCode: codeSchema.optional(),
    }),
    output: emptySchema,
    refusals: ['invalid_claim_code'],
  }),
  verifySignUp: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Creates the account from the sign-up that was made with this password.',
    input: z.object({ email: emailSchema, code: codeSchema, password: passwordSchema }),
    output: sessionSchema,
    refusals: ['invalid_code', 'wrong_password'],
  }),
  resendSignUpCode: defineEndpoint({
    method: 'POST',
    path: '/auth/resend',
    access: 'public',
    summary: 'Replaces the code of a pending sign-up.',
    input: emailInputSchema,
    output: emptySchema,
  }),
  requestPasswordReset: defineEndpoint({
    method: 'POST',
    path: '/auth/forgot',
    access: 'public',
    summary: 'Mails a reset code if the address has an account.',
    input: emailInputSchema,
    output: emptySchema,
  }),
  resetPassword: defineEndpoint({
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Sets a new password, ends every session and starts one.',
    input: codeWithNewPasswordSchema,
    output: sessionSchema,
    refusals: ['invalid_code'],
  }),
  acceptInvitation: defineEndpoint({
    method: 'POST',
    path: '/auth/invitation',
    access: 'public',
    summary: 'Creates the login of an invited manager or counter worker.',
    input: codeWithNewPasswordSchema,
    output: sessionSchema,
    refusals: ['invalid_code', 'email_in_use'],
  }),
  changePassword: defineEndpoint({
    method: 'POST',
    path: '/auth/password',
    access: 'signedIn',
    summary: "Changes the password and ends the caller's other sessions.",
    input: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    output: emptySchema,
    refusals: ['wrong_password'],
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/signout',
    access: 'signedIn',
    summary: 'Ends this session and closes its sockets.',
    input: emptySchema,
    output: emptySchema,
  }),
};
