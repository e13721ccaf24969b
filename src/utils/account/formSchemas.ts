import { z } from 'zod';

import { zPasswordResetRequest, zSignUpRequest } from '@/services/api/generated/zod.gen';

const { email: apiEmail, password: apiNewPassword } = zSignUpRequest.shape;

export const RESET_CODE_LENGTH = zPasswordResetRequest.shape.code.minLength;
export const NEW_PASSWORD_HINT = `At least ${apiNewPassword.minLength} characters. A few words work well.`;

const email = z
  .string()
  .trim()
  .min(1, { error: 'Enter your e-mail address.', abort: true })
  .refine((text) => apiEmail.safeParse(text).success, 'Enter an address like name@example.com.');

const password = z.string().min(1, 'Enter your password.');

const newPassword = z
  .string()
  .refine(
    (text) => apiNewPassword.safeParse(text).success,
    `Use ${apiNewPassword.minLength} to ${apiNewPassword.maxLength} characters.`,
  );

const code = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/\D/g, ''))
  .refine(
    (digits) => digits.length === RESET_CODE_LENGTH,
    `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
  );

export const signUpSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('password'), email, password: newPassword }),
  z.object({ method: z.literal('passkey'), email, password: z.string() }),
]);
export const signInSchema = z.object({ email, password });
export const forgotPasswordSchema = z.object({ email });
export const resetPasswordSchema = z.object({ code, newPassword });
export const changePasswordSchema = z.object({ newPassword });
export const confirmIdentitySchema = z.object({ password });
