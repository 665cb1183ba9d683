import { array, object } from 'yup';
import { createTextSchema, idSchema } from '../common';
import { MAX_SITES_PER_USER } from '../org';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ANNOUNCEMENT_TITLE_LENGTH = 100;

export const messageBodySchema =
  createTextSchema(MAX_MESSAGE_LENGTH).required('Write a message');

export const announcementSchema = object({
  title: createTextSchema(MAX_ANNOUNCEMENT_TITLE_LENGTH).required(
    'Add a title',
  ),
  body: messageBodySchema,
  siteIds: array(idSchema.required())
    .min(1, 'Choose at least one site')
    .max(MAX_SITES_PER_USER)
    .required(),
});
