import { object, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;

export const orgCodeSchema = string()
  .trim()
  .lowercase()
  .required('Enter your organisation code');

export const emailSchema = string()
  .trim()
  .lowercase()
  .max(254, 'Enter a valid email address')
  .email('Enter a valid email address')
  .matches(/@.+\..+/, {
    message: 'Enter a valid email address',
    excludeEmptyString: true,
  })
  .required('Enter an email address');

export const newPasswordSchema = string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(128, 'Use 128 characters or fewer')
  .required('Enter a new password');

export const credentialsSchema = object({
  orgCode: orgCodeSchema,
  email: emailSchema,
  password: string().required('Enter your password'),
});

export const managerCodeSchema = object({
  code: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? value.replace(/[\s-]/g, '') : value,
    )
    .matches(/^\d{6}$/, 'Enter the 6-digit code')
    .required('Enter the 6-digit code'),
});
