import { toLocalDate } from '../time';
import { recalculateEntry } from './entry';
import { ENTRY_DECISIONS, type EntryDecision } from './schemas';
import type {
  EntryAction,
  EntryChange,
  EntryEvent,
  TimesheetEntry,
  WorkTimes,
} from './types';
import { pickWorkTimes } from './work-times';

/** Limits an employee's corrections and replies, which bounds the size of an entry. */
export const MAX_ENTRY_CHANGE_COUNT = 50;

export type ChangeSource = Pick<EntryChange, 'id' | 'at' | 'actor' | 'note'>;

const DECISION_ACTIONS: EntryAction[] = [
  'approved',
  'queried',
  'proposal_declined',
  'voided',
];

function appendChange(
  entry: TimesheetEntry,
  source: ChangeSource,
  action: EntryAction,
  times: WorkTimes | null = null,
): TimesheetEntry {
  const isNew = entry.events.length === 0 && entry.history.length === 0;
  const previousTimes = times && !isNew ? pickWorkTimes(entry) : null;
  return {
    ...entry,
    history: [
      ...entry.history,
      { ...source, action: isNew ? 'added' : action, times, previousTimes },
    ],
  };
}

function supersedeEvent(event: EntryEvent): EntryEvent {
  return { ...event, effect: 'superseded' };
}

function setManualTimes(
  entry: TimesheetEntry,
  times: WorkTimes,
  timezone: string,
  isSelfReported = false,
): TimesheetEntry {
  return recalculateEntry({
    ...entry,
    ...times,
    date: toLocalDate(times.start, timezone),
    status: times.end === null ? 'running' : 'pending',
    events: entry.events.map(supersedeEvent),
    manualTimes: times,
    proposedTimes: null,
    isSelfReported,
  });
}

/** A manager's edit or manual entry. */
export function editEntry(
  entry: TimesheetEntry,
  source: ChangeSource,
  times: WorkTimes,
  timezone: string,
): TimesheetEntry {
  return setManualTimes(
    appendChange(entry, source, 'edited', times),
    times,
    timezone,
  );
}

/**
 * An employee's correction or missing entry. A finished entry keeps its figures until
 * approval. An unfinished one has none, so `times` apply at once and set the clock state.
 */
export function proposeEntryTimes(
  entry: TimesheetEntry,
  source: ChangeSource,
  times: WorkTimes,
  timezone: string,
): TimesheetEntry {
  const changedEntry = appendChange(entry, source, 'proposed', times);
  if (entry.end === null)
    return setManualTimes(changedEntry, times, timezone, true);
  return recalculateEntry({
    ...changedEntry,
    proposedTimes: times,
    status: entry.status === 'approved' ? 'approved' : 'pending',
  });
}

export function replyToQuery(
  entry: TimesheetEntry,
  source: ChangeSource,
): TimesheetEntry {
  return recalculateEntry({
    ...appendChange(entry, source, 'replied'),
    status: 'pending',
  });
}

/** Applies any proposed times. A running entry has its start confirmed and keeps running. */
export function approveEntry(
  entry: TimesheetEntry,
  source: ChangeSource,
  timezone: string,
): TimesheetEntry {
  const correctedEntry = entry.proposedTimes
    ? setManualTimes(entry, entry.proposedTimes, timezone)
    : entry;
  return recalculateEntry({
    ...appendChange(correctedEntry, source, 'approved'),
    status: entry.status === 'running' ? 'running' : 'approved',
    events: correctedEntry.events.map((event) =>
      event.effect === 'late' ? supersedeEvent(event) : event,
    ),
    isSelfReported: false,
  });
}

/** Discards any proposed times. Declining a correction of approved hours leaves them approved. */
export function rejectEntry(
  entry: TimesheetEntry,
  source: ChangeSource,
): TimesheetEntry {
  const hasProposal = entry.proposedTimes !== null;
  return recalculateEntry({
    ...appendChange(
      entry,
      source,
      hasProposal ? 'proposal_declined' : 'queried',
    ),
    status: hasProposal && entry.status === 'approved' ? 'approved' : 'queried',
    proposedTimes: null,
  });
}

export function voidEntry(
  entry: TimesheetEntry,
  source: ChangeSource,
): TimesheetEntry {
  return recalculateEntry({
    ...appendChange(entry, source, 'voided'),
    status: 'approved',
    isVoid: true,
    isSelfReported: false,
    proposedTimes: null,
  });
}

/** Returns the manager's decision that stands, or `undefined` if the entry awaits one. */
export function findStandingDecision({
  history,
  needsReview,
}: TimesheetEntry): EntryChange | undefined {
  const change = history.at(-1);
  return change && !needsReview && DECISION_ACTIONS.includes(change.action)
    ? change
    : undefined;
}

/** An expired entry needs a finish time before approval. A queried one needs no reply. */
export function listAllowedDecisions({
  status,
  end,
  needsReview,
  isVoid,
}: TimesheetEntry): EntryDecision[] {
  const isAllowed = {
    approve:
      end === null
        ? needsReview && status === 'running'
        : needsReview || status === 'queried',
    reject: needsReview && status !== 'running',
    void: !isVoid,
  };
  return ENTRY_DECISIONS.filter((decision) => isAllowed[decision]);
}

export function isBulkApprovable({ status, flags }: TimesheetEntry): boolean {
  return status === 'pending' && flags.length === 0;
}
