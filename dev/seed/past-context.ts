import type { User } from '@shiftlark/domain/org';
import { addDays, toInstant, type LocalTime } from '@shiftlark/domain/time';
import type { RequestContext } from '@shiftlark/functions/context';
import type { SeededOrg } from './org';

/** Returns the context of a request by `user` at a local time `daysAgo` days before today. */
export function createPastContext(
  { context, createRequestContext }: SeededOrg,
  user: User,
  daysAgo: number,
  time: LocalTime,
): RequestContext {
  return createRequestContext(
    user,
    toInstant({
      date: addDays(context.today, -daysAgo),
      time,
      timezone: context.org.timezone,
    }),
  );
}
