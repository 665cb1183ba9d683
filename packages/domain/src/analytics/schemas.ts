import { dateRangeSchema, idSchema } from '../common';

export const siteRangeSchema = dateRangeSchema.shape({ siteId: idSchema });

export const hoursFilterSchema = siteRangeSchema.shape({ userId: idSchema });
