import {
  formatCount,
  sortBy,
  splitIntoChunks,
  sumBy,
  type Page,
} from '@shiftlark/domain/common';
import { formatDuration } from '@shiftlark/domain/time';
import {
  isBulkApprovable,
  MAX_BULK_APPROVAL_COUNT,
  type EntryDecision,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';
import {
  ENTRY_AREAS,
  toEntryTarget,
} from '@/hooks/timesheet/useEntryMutations';
import { requestConfirmation, showSnackbar } from '@/services/common';

const QUEUE_QUERY_KEY = ['approvals', 'timesheets'] as const;
/** Keeps each request well within the client's timeout. */
const BULK_APPROVAL_CHUNK_SIZE = 100;

const DECISION_TEXTS: Record<EntryDecision, string> = {
  approve: 'Hours approved',
  reject: 'Sent back with your note',
  void: 'Marked as not worked',
};

type QueueData = InfiniteData<Page<TimesheetEntry>>;

export function useTimesheetApprovals() {
  const api = useApi();
  return usePagedQuery({
    queryKey: QUEUE_QUERY_KEY,
    fetchPage: (cursor) => api.listTimesheetApprovals({ cursor }),
    staleTime: 0,
  });
}

export function useQueriedEntries() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['approvals', 'queried-entries'],
    fetchPage: (cursor) => api.listQueriedEntries({ cursor }),
  });
}

export function useRejectedClockEvents() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['approvals', 'rejected-events'],
    fetchPage: (cursor) => api.listRejectedClockEvents({ cursor }),
  });
}

export function useDecideEntry() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useApiMutation({
    mutationFn: ({
      entry,
      ...input
    }: {
      entry: TimesheetEntry;
      decision: EntryDecision;
      note: string;
    }) =>
      api.decideTimesheetEntry({
        ...input,
        ...toEntryTarget(entry),
        id: randomUUID(),
      }),
    areas: ENTRY_AREAS,
    successText: (_entry, { decision }) => DECISION_TEXTS[decision],
    onSuccess(entry) {
      queryClient.setQueryData(['timesheet', 'entry', entry.id], {
        entry,
        canDecide: true,
      });
      queryClient.setQueryData<QueueData>(
        QUEUE_QUERY_KEY,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.filter(({ id }) => id !== entry.id),
            })),
          },
      );
    },
  });
  return {
    decideEntry: mutate,
    getPendingDecision: (entry: TimesheetEntry) =>
      isPending && variables.entry.id === entry.id
        ? variables.decision
        : undefined,
  };
}

/** Loads the rest of the queue, asks for confirmation of the totals, and approves those versions. */
export function useApproveAllWithoutFlags() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function listApprovableEntries(): Promise<TimesheetEntry[]> {
    const pages = [
      ...(queryClient.getQueryData<QueueData>(QUEUE_QUERY_KEY)?.pages ?? []),
    ];
    for (
      let cursor = pages.at(-1)?.nextCursor;
      cursor;
      cursor = pages.at(-1)?.nextCursor
    ) {
      pages.push(
        await api.listTimesheetApprovals({
          cursor,
          pageSize: MAX_BULK_APPROVAL_COUNT,
        }),
      );
    }
    return pages.flatMap(({ items }) => items.filter(isBulkApprovable));
  }

  return useApiMutation({
    areas: ENTRY_AREAS,
    async mutationFn() {
      const entries = await listApprovableEntries();
      if (entries.length === 0)
        return showSnackbar('Every entry has a flag to check');
      const peopleText = formatCount(
        new Set(entries.map(({ userId }) => userId)).size,
        'person',
        'people',
      );
      const confirmation = await requestConfirmation({
        title: `Approve ${formatCount(entries.length, 'entry', 'entries')}?`,
        message: `That’s ${formatDuration(sumBy(entries, ({ workedMin }) => workedMin))} for ${peopleText}. Anything with a flag stays here for you to check.`,
        confirmLabel: 'Approve all',
      });
      if (!confirmation) return;
      let skippedCount = 0;
      for (const chunk of splitIntoChunks(
        sortBy(entries, ({ userId }) => userId),
        BULK_APPROVAL_CHUNK_SIZE,
      )) {
        skippedCount += (
          await api.approveTimesheetEntries({
            id: randomUUID(),
            targets: chunk.map(toEntryTarget),
          })
        ).skippedCount;
      }
      const approvedText = `${formatCount(entries.length - skippedCount, 'entry', 'entries')} approved`;
      showSnackbar(
        skippedCount > 0
          ? `${approvedText}. ${skippedCount} had just changed.`
          : approvedText,
      );
    },
  });
}
