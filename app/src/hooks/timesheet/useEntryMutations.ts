import type { RouteInput } from '@shiftlark/api';
import type { Area } from '@shiftlark/domain/common';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import { randomUUID } from 'expo-crypto';
import { useApi, useApiMutation } from '@/hooks/common';

export const ENTRY_AREAS: Area[] = [
  'timesheet',
  'approvals',
  'clock',
  'analytics',
];

export function toEntryTarget({ id, version }: TimesheetEntry) {
  return { entryId: id, version };
}

/** Saves a manager's edit if `canDecide`, and otherwise the signed-in user's proposal. */
export function useSaveEntryTimes(canDecide: boolean) {
  const api = useApi();
  return useApiMutation({
    mutationFn: ({
      userId,
      isApproved,
      ...proposal
    }: RouteInput<'editTimesheetEntry'>) =>
      canDecide
        ? api.editTimesheetEntry({ ...proposal, userId, isApproved })
        : api.proposeTimesheetEntry(proposal),
    areas: ENTRY_AREAS,
    successText: canDecide ? 'Hours saved' : 'Sent to your manager',
  });
}

export function useReplyToQuery(entry: TimesheetEntry) {
  const api = useApi();
  return useApiMutation({
    mutationFn: (note: string) =>
      api.replyToTimesheetQuery({
        ...toEntryTarget(entry),
        id: randomUUID(),
        note,
      }),
    areas: ENTRY_AREAS,
    successText: 'Reply sent',
  });
}
