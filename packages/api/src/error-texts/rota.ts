import type { ShiftBlocker } from '@shiftlark/domain/rota';
import type { ErrorTextTable } from './types';

type BlockerDetails = ShiftBlocker['details'];

function formatSubject({ userName }: BlockerDetails): string {
  return userName ? `${userName} is` : 'You’re';
}

export const rotaErrorTexts = {
  shift_overlap: (details: BlockerDetails) =>
    `${formatSubject(details)} already working ${details.shiftText}.`,
  shift_during_leave: (details: BlockerDetails) =>
    `${formatSubject(details)} on leave then.`,
  shift_during_sickness: (details: BlockerDetails) =>
    `${formatSubject(details)} off sick then.`,
  shift_user_not_at_site: (details: BlockerDetails) =>
    `${formatSubject(details)} not on this site’s team.`,
  shift_outside_employment: (details: BlockerDetails) =>
    `${formatSubject(details)} not employed on ${details.shiftText}.`,
  shift_too_long:
    'A shift can’t be longer than 24 hours. The clocks go back during this one.',
  shift_times_skipped:
    'The clocks go forward at that time. Choose different times.',
  shift_break_too_long: 'The break must be shorter than the shift.',
  shift_version_conflict:
    'Someone else has just changed this shift, so nothing was saved. Check the latest details and try again.',
  shift_cancelled: 'This shift has been cancelled.',
  shift_not_open: 'Sorry, this shift has gone.',
  shift_started: 'This shift has already started.',
  swap_shift_unavailable:
    'One of these shifts has started or changed, so they can’t be swapped.',
  swap_user_unavailable: 'Their colleague can’t work that shift any more.',
  swap_already_offered: 'There’s already a swap waiting for these two shifts.',
  swap_not_accepted: 'The colleague hasn’t accepted this swap yet.',
  swap_not_pending: ({ state }: { state: string }) =>
    state === 'expired'
      ? 'It’s too late for this swap: one of the shifts has started.'
      : `This swap has already been ${state}.`,
} satisfies ErrorTextTable;
