import { z } from 'zod';

import { t } from '../../i18n';

const PHONE_SEPARATORS = /[\s().\-\u2010-\u2015]/g;
const PHONE_PATTERN = /^(\+7|7|8)?\d{10}$/;

// Each message is a function, so that it is translated when it is shown.
const email = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => t('fields.invalidEmail') });
const name = z
  .string()
  .trim()
  .refine((value) => value.length >= 2 && value.length <= 60, { error: () => t('fields.invalidName') });
const phone = z.string().refine((value) => PHONE_PATTERN.test(value.replace(PHONE_SEPARATORS, '')), {
  error: () => t('fields.invalidPhone'),
});
const newPassword = z.string().min(8, { error: () => t('fields.shortPassword') });
const code = z
  .string()
  .trim()
  .regex(/^\d{6}$/, { error: () => t('fields.invalidCode') });

export const emailSchema = z.object({ email });
export const codeSchema = z.object({ code });
export const profileSchema = z.object({ name, phone });
export const loginSchema = z.object({ email, password: z.string().min(1, { error: () => t('fields.emptyPassword') }) });
export const newPasswordSchema = z.object({ code, password: newPassword });
export const registrationSchema = z.object({
  name,
  phone,
  email,
  password: newPassword,
  consent: z.boolean().refine(Boolean, { error: () => t('fields.consentRequired') }),
});

export type RegistrationValues = z.infer<typeof registrationSchema>;
