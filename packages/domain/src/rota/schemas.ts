import { array, number, object, type InferType } from 'yup';
import {
  dateSchema,
  idSchema,
  noteSchema,
  removeDuplicates,
  timeSchema,
} from '../common';
import { getWeekday, getWeekStart, isValidDate } from '../time';
import { MAX_SHIFT_MIN } from './shift';

const BREAK_MESSAGE = 'Enter the break in whole minutes';

export const weekStartSchema = dateSchema
  .required()
  .test(
    'monday',
    '${path} must be a Monday',
    (value) => getWeekday(value) === 1,
  );

export const siteWeekSchema = object({
  siteId: idSchema.required(),
  weekStart: weekStartSchema,
});
export type SiteWeek = InferType<typeof siteWeekSchema>;

export const shiftFieldsSchema = object({
  userId: idSchema.nullable().defined('Choose who is working'),
  startTime: timeSchema.required('Choose a start time'),
  endTime: timeSchema.required('Choose an end time'),
  breakMin: number()
    .typeError(BREAK_MESSAGE)
    .required(BREAK_MESSAGE)
    .integer(BREAK_MESSAGE)
    .min(0, BREAK_MESSAGE)
    .lessThan(MAX_SHIFT_MIN, 'The break must be shorter than the shift'),
  note: noteSchema.defined(),
});

/** One pattern on one or more dates of a week. */
export const shiftFormSchema = shiftFieldsSchema.shape({
  dates: array(dateSchema.required())
    .required()
    .min(1, 'Choose at least one day')
    .max(7, 'Choose 7 days or fewer')
    .test('week', 'Choose different days in one week', (dates = []) => {
      const weekStarts = removeDuplicates(
        dates.filter(isValidDate).map(getWeekStart),
      );
      return (
        weekStarts.length <= 1 &&
        removeDuplicates(dates).length === dates.length
      );
    }),
});
export type ShiftFormValues = InferType<typeof shiftFormSchema>;

export const shiftCheckSchema = shiftFormSchema.omit(['note']);
