import { addDays, diffDays, type DateRange } from '../time';
import type { RangePage } from './types';

/** Bounds the records of one request: a user has about one entry and one shift per working day. */
const MAX_USER_DAYS_PER_PAGE = 5000;

/** Returns the leading dates of `range` that one request serves for `userCount` users; at least one. */
export function getPageRange(
  { startDate, endDate }: DateRange,
  userCount: number,
): DateRange {
  const maxDayCount = Math.max(
    1,
    Math.floor(MAX_USER_DAYS_PER_PAGE / userCount),
  );
  return {
    startDate,
    endDate: addDays(
      startDate,
      Math.min(maxDayCount - 1, diffDays(startDate, endDate)),
    ),
  };
}

/** Requests the pages of `input` one at a time. `onProgress` receives the completed fraction while pages remain. */
export async function fetchRangePages<Input extends DateRange, Data>(
  input: Input,
  fetchPage: (input: Input) => Promise<RangePage<Data>>,
  onProgress?: (fraction: number) => void,
): Promise<Data[]> {
  const dayCount = diffDays(input.startDate, input.endDate) + 1;
  let page = await fetchPage(input);
  const results = [page.data];
  while (page.nextStartDate !== null) {
    onProgress?.(diffDays(input.startDate, page.nextStartDate) / dayCount);
    page = await fetchPage({ ...input, startDate: page.nextStartDate });
    results.push(page.data);
  }
  return results;
}
