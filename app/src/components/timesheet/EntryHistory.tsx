import type { ClockMethod } from '@shiftlark/domain/clock';
import { sortBy } from '@shiftlark/domain/common';
import {
  diffMinutes,
  formatDate,
  formatDateTime,
  toLocalDate,
} from '@shiftlark/domain/time';
import type {
  EntryAction,
  EntryChange,
  EntryEvent,
  TimesheetEntry,
  WorkTimes,
} from '@shiftlark/domain/timesheet';
import { HistorySection } from '@/components/common';
import { useTimezone } from '@/hooks/common';
import type { Tone } from '@/theme';
import { EVENT_LABELS, formatWorkTimes } from './entry-labels';

/** An event that took longer to arrive was queued offline. */
const MAX_ONLINE_DELAY_MIN = 1;

const METHOD_SUFFIXES: Record<ClockMethod, string> = {
  tap: '',
  plate: ' at the plate',
  location: ' with location',
};

const ACTIONS: Record<EntryAction, [predicate: string, tone: Tone]> = {
  added: ['added these hours', 'primary'],
  edited: ['changed the times', 'primary'],
  proposed: ['sent a correction', 'warning'],
  replied: ['replied', 'warning'],
  approved: ['approved this', 'success'],
  queried: ['queried this', 'danger'],
  proposal_declined: ['declined the correction', 'danger'],
  voided: ['marked this as not worked', 'danger'],
};

function joinLines(...lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** The entry's clock events and changes in chronological order. */
export function EntryHistory({ entry }: { entry: TimesheetEntry }) {
  const timezone = useTimezone();

  function describeEvent({
    type,
    method,
    at,
    deviceAt,
    receivedAt,
    effect,
  }: EntryEvent) {
    const description = joinLines(
      diffMinutes(at, receivedAt) > MAX_ONLINE_DELAY_MIN &&
        `Arrived ${formatDateTime(receivedAt, timezone)}`,
      diffMinutes(at, deviceAt) > MAX_ONLINE_DELAY_MIN &&
        `The phone showed ${formatDateTime(deviceAt, timezone)}`,
      effect === 'late' && 'Not counted in these hours',
    );
    return {
      at,
      title: EVENT_LABELS[type] + METHOD_SUFFIXES[method],
      description,
      tone: effect === 'late' ? 'warning' : 'neutral',
    } as const;
  }

  function formatTimes(times: WorkTimes): string {
    const date = toLocalDate(times.start, timezone);
    return (
      (date === entry.date ? '' : `${formatDate(date)}, `) +
      formatWorkTimes(times, timezone).toLowerCase()
    );
  }

  function describeChange({
    action,
    at,
    actor,
    note,
    times,
    previousTimes,
  }: EntryChange) {
    const [predicate, tone] = ACTIONS[action];
    const description = joinLines(
      times && `New: ${formatTimes(times)}`,
      previousTimes && `Was: ${formatTimes(previousTimes)}`,
      note && `“${note}”`,
    );
    return { at, title: `${actor.name} ${predicate}`, description, tone };
  }

  const items = sortBy(
    [...entry.events.map(describeEvent), ...entry.history.map(describeChange)],
    ({ at }) => at,
  );
  return <HistorySection items={items} />;
}
