import { object, string } from 'yup';
import { createTextSchema, idSchema, noteSchema } from '../common';
import { listRefusalReasons } from './rules';
import {
  PRODUCT_CATEGORIES,
  REFUSAL_REASONS,
  type ProductCategory,
} from './types';

export const MAX_REPORT_PHOTO_COUNT = 5;
const MIN_DESCRIPTION_LENGTH = 10;
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_LOCATION_LENGTH = 200;

const siteIdSchema = idSchema.required('Choose a site');

export const incidentSchema = object({
  siteId: siteIdSchema,
  location: createTextSchema(MAX_LOCATION_LENGTH).required(
    'Say where it happened',
  ),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH)
    .min(
      MIN_DESCRIPTION_LENGTH,
      `Describe what happened in at least ${MIN_DESCRIPTION_LENGTH} characters`,
    )
    .defined(),
  peopleInvolved: noteSchema,
});

export const refusedSaleSchema = object({
  siteId: siteIdSchema,
  productCategory: string()
    .oneOf(PRODUCT_CATEGORIES)
    .required('Choose a product'),
  refusalReason: string()
    .oneOf(REFUSAL_REASONS)
    .required('Choose a reason')
    .test(
      'product',
      'Choose a reason that fits this product',
      (reason, { parent }) =>
        !reason ||
        listRefusalReasons(
          (parent as { productCategory?: ProductCategory }).productCategory,
        ).includes(reason),
    ),
  customerDescription: noteSchema,
});

export const reportReviewSchema = object({
  status: string()
    .oneOf(['reviewed', 'closed'] as const)
    .required(),
  note: noteSchema,
});
