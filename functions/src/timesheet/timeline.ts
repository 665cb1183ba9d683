import { EARLY_CLOCK_IN_MINUTES } from '@shiftlark/domain/clock';
import { sortBy } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import { MAX_SHIFT_MIN, type Shift } from '@shiftlark/domain/rota';
import { addMinutes, type Instant } from '@shiftlark/domain/time';
import {
  applySchedule,
  expireEntry,
  type AdjacentEntries,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { ClockStateRecord } from '../db/collections/clock';
import { findRecord, listRecords, listRecordsByIds } from '../db/read';
import { listUserShifts } from '../rota/shift-queries';
import { queryUserEntries } from './entry-queries';

/** Returns, with one query, the shifts that can affect `entries`, which belong to one user and are oldest first. */
export async function listEntryShifts(
  context: OrgContext,
  entries: TimesheetEntry[],
): Promise<Shift[]> {
  const [firstEntry, lastEntry] = [entries[0], entries.at(-1)];
  if (!firstEntry || !lastEntry) return [];
  const end =
    lastEntry.end ??
    addMinutes(lastEntry.start, EARLY_CLOCK_IN_MINUTES + MAX_SHIFT_MIN);
  return listUserShifts(context, firstEntry.userId, {
    start: firstEntry.start,
    end,
  });
}

/** Returns `entry` with the schedule and expiry of the current rota. */
export async function applyCurrentSchedule(
  context: OrgContext,
  entry: TimesheetEntry,
): Promise<TimesheetEntry> {
  return applySchedule(entry, await listEntryShifts(context, [entry]));
}

/** A unit of work over one user's entries. It reads them on demand and buffers changes for `saveTimeline`. */
export class Timeline {
  readonly storedEntries = new Map<string, TimesheetEntry>();
  readonly changedEntries = new Map<string, TimesheetEntry>();

  constructor(
    readonly context: OrgContext,
    readonly transaction: Transaction,
    readonly user: Pick<User, 'id' | 'name' | 'siteIds'>,
    /** It must have been read in `transaction`. */
    readonly storedState: ClockStateRecord | undefined,
  ) {
    if (storedState?.latestEntry)
      this.storedEntries.set(
        storedState.latestEntry.id,
        storedState.latestEntry,
      );
  }

  /** The result can include another user's entry; the caller checks `userId`. */
  async listEntries(entryIds: string[]): Promise<TimesheetEntry[]> {
    const entries = await listRecordsByIds(
      this.context.db.timesheetEntries,
      entryIds,
      this.transaction,
    );
    for (const entry of entries) this.storedEntries.set(entry.id, entry);
    return entries;
  }

  setEntry(entry: TimesheetEntry): void {
    this.changedEntries.set(entry.id, entry);
  }

  /** Returns the entries read or changed so far, except void ones, oldest first. */
  listKnownEntries(): TimesheetEntry[] {
    const entries = [
      ...new Map([...this.storedEntries, ...this.changedEntries]).values(),
    ];
    return sortBy(
      entries.filter(({ isVoid }) => !isVoid),
      ({ start }) => start,
      ({ end, expiresAt }) => end ?? expiresAt,
    );
  }

  async findAdjacentEntries(
    instant: Instant,
    excludedId?: string,
  ): Promise<AdjacentEntries> {
    const latestEntry = this.storedState?.latestEntry;
    if (
      latestEntry &&
      (instant < latestEntry.start || excludedId === latestEntry.id)
    ) {
      const query = queryUserEntries(this.context, this.user.id)
        .where('isVoid', '==', false)
        .limit(excludedId ? 2 : 1);
      const results = await Promise.all([
        listRecords(
          query.where('start', '<=', instant).orderBy('start', 'desc'),
          this.transaction,
        ),
        listRecords(
          query.where('start', '>', instant).orderBy('start'),
          this.transaction,
        ),
      ]);
      for (const entry of results.flat())
        this.storedEntries.set(entry.id, entry);
    }
    const entries = this.listKnownEntries().filter(
      ({ id }) => id !== excludedId,
    );
    let previous = entries.findLast(({ start }) => start <= instant);
    // A clock-in stores the default expiry without reading the rota; a long shift extends it.
    if (previous?.status === 'running' && instant >= previous.expiresAt)
      previous = await this.refreshExpiry(previous, instant);
    return { previous, next: entries.find(({ start }) => start > instant) };
  }

  /** Expires a running entry if its expiry under the current rota, or `successorStart`, is not after `instant`. */
  async refreshExpiry(
    runningEntry: TimesheetEntry,
    instant: Instant,
    successorStart?: Instant,
  ): Promise<TimesheetEntry> {
    let entry = await applyCurrentSchedule(this.context, runningEntry);
    if (successorStart && successorStart < entry.expiresAt)
      entry = { ...entry, expiresAt: successorStart };
    if (successorStart || instant >= entry.expiresAt)
      entry = expireEntry(entry);
    this.setEntry(entry);
    return entry;
  }
}

export async function loadTimeline(
  context: OrgContext,
  transaction: Transaction,
  user: Timeline['user'],
): Promise<Timeline> {
  return new Timeline(
    context,
    transaction,
    user,
    await findRecord(context.db.clockStates.doc(user.id), transaction),
  );
}
