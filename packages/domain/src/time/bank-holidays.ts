// Source: GOV.UK (alphagov/frontend, commit fd3946e0). MIT licence, Crown copyright.
import bankHolidayData from './bank-holidays.json';
import { isDateInRange, type DateRange, type LocalDate } from './date';

export const REGIONS = [
  'england-and-wales',
  'scotland',
  'northern-ireland',
] as const;
export type Region = (typeof REGIONS)[number];

export interface BankHoliday {
  date: LocalDate;
  name: string;
  region: Region;
}

const bankHolidays = bankHolidayData as BankHoliday[];

/** The calendar years that the bundled data covers. */
export const BANK_HOLIDAY_RANGE: DateRange = {
  startDate: `${bankHolidays[0]?.date.slice(0, 4)}-01-01`,
  endDate: `${bankHolidays.at(-1)?.date.slice(0, 4)}-12-31`,
};

export function listBankHolidays(
  region: Region,
  range: DateRange,
): BankHoliday[] {
  return bankHolidays.filter(
    (holiday) =>
      holiday.region === region && isDateInRange(holiday.date, range),
  );
}
