import { array, boolean, object, string } from 'yup';
import {
  dateRangeSchema,
  dateSchema,
  MAX_RANGE_DAY_COUNT,
  noteSchema,
} from '../common';
import { LEAVE_TYPES, SICKNESS_REASONS } from './types';

export const workDatesSchema = array(dateSchema.required()).max(
  MAX_RANGE_DAY_COUNT,
);

export const leaveRequestSchema = dateRangeSchema
  .shape({
    type: string()
      .oneOf(LEAVE_TYPES, 'Choose a type of leave')
      .required('Choose a type of leave'),
    halfStart: boolean().required(),
    halfEnd: boolean().required(),
    workDates: workDatesSchema,
    note: noteSchema,
  })
  .test(
    'halfDays',
    ({ startDate, endDate, halfStart, halfEnd }, { createError }) =>
      startDate === endDate && halfStart && halfEnd
        ? createError({
            path: 'halfEnd',
            message:
              'For a single day, choose the morning or the afternoon, not both',
          })
        : true,
  );

export const sicknessReportSchema = object({
  startDate: dateSchema.required('Choose the first day off sick'),
  expectedReturn: dateSchema.nullable().default(null),
  reason: string()
    .oneOf(SICKNESS_REASONS, 'Choose a reason')
    .required('Choose a reason'),
});
