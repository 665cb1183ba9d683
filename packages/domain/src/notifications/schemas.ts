import { object, string } from 'yup';
import { PUSH_PLATFORMS } from './types';

/** An APNs token becomes a URL path segment, so `/`, `?` and `.` are excluded. */
export const deviceTokenSchema = string()
  .max(4096)
  .matches(/^[\w:-]+$/, '${path} must be an APNs or FCM token')
  .required();

export const pushRegistrationSchema = object({
  platform: string().oneOf(PUSH_PLATFORMS).required(),
  deviceToken: deviceTokenSchema,
});

/** A Firestore read time in microseconds since the epoch. */
export const changeCursorSchema = string().matches(
  /^\d{1,16}$/,
  '${path} must be the cursor of a previous poll',
);
