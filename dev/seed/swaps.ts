import { randomUUID } from 'node:crypto';
import type { Shift, SwapStatus } from '@shiftlark/domain/rota';
import {
  addDays,
  addMinutes,
  getWeekStart,
  toLocalDate,
} from '@shiftlark/domain/time';
import { rotaHandlers } from '@shiftlark/functions/rota/handlers';
import type { SeededOrg } from './org';

/** A staff member's name, and the date of their shift as days after this week's Monday. */
type SwapSide = [name: string, dayOffset: number];

const SWAP_DEFINITIONS: [SwapStatus, SwapSide, SwapSide][] = [
  ['approved', ['Amara Okafor', -11], ['Callum Reid', -9]],
  ['rejected', ['Amara Okafor', 7], ['Siân Pritchard', 13]],
  ['declined', ['Amara Okafor', 8], ['Yusuf Rahman', 12]],
  ['withdrawn', ['Amara Okafor', 11], ['Callum Reid', 13]],
  ['accepted', ['Callum Reid', 8], ['Yusuf Rahman', 11]],
  ['proposed', ['Callum Reid', 13], ['Amara Okafor', 10]],
];

export async function seedSwaps(
  { context, staff, manager, createRequestContext }: SeededOrg,
  shifts: Shift[],
): Promise<void> {
  function resolveSide([name, dayOffset]: SwapSide) {
    const user = staff.find((member) => member.user.name === name)?.user;
    const date = addDays(getWeekStart(context.today), dayOffset);
    const shift = shifts.find(
      ({ userId, start }) =>
        userId === user?.id &&
        toLocalDate(start, context.org.timezone) === date,
    );
    if (!user || !shift)
      throw new Error(`The seed has no shift for "${name}" on ${date}`);
    return { user, shift };
  }

  for (const [
    index,
    [status, fromSide, toSide],
  ] of SWAP_DEFINITIONS.entries()) {
    const [from, to] = [resolveSide(fromSide), resolveSide(toSide)];
    const latestInstant =
      from.shift.start < context.now ? from.shift.start : context.now;
    const offeredAt = addMinutes(
      latestInstant,
      (index - SWAP_DEFINITIONS.length) * 9 * 60,
    );
    const proposerContext = createRequestContext(from.user, offeredAt);
    const { id: swapId } = await rotaHandlers.offerSwap(proposerContext, {
      id: randomUUID(),
      fromShiftId: from.shift.id,
      toShiftId: to.shift.id,
    });
    if (status === 'withdrawn')
      await rotaHandlers.withdrawSwap(proposerContext, { swapId });
    if (status === 'proposed' || status === 'withdrawn') continue;
    await rotaHandlers.answerSwap(createRequestContext(to.user, offeredAt), {
      swapId,
      status: status === 'declined' ? status : 'accepted',
    });
    if (status === 'approved' || status === 'rejected') {
      const note =
        status === 'rejected'
          ? 'Sorry, I need you on the medication round that Monday.'
          : '';
      await rotaHandlers.decideSwap(createRequestContext(manager, offeredAt), {
        swapId,
        status,
        note,
      });
    }
  }
}
