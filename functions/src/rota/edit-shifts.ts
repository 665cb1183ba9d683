import { ApiError, assertNoViolation } from '@shiftlark/api';
import { indexById } from '@shiftlark/domain/common';
import {
  applyShiftChange,
  assessAssignment,
  cancelShift,
  createDraftShift,
  createShiftInterval,
  excludeShift,
  findShiftTimesViolation,
  formatShift,
  hasSameContent,
  toShiftContent,
  type Shift,
  type ShiftAssessment,
  type ShiftChange,
  type ShiftFormValues,
} from '@shiftlark/domain/rota';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { createNotFoundError, listRecordsByIds } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import { assertFeatureEnabled } from '../http/authorize';
import type { Handler } from '../http/handler';
import { getTeamUser, resolveSiteIds } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { assertRetryUnchanged } from '../retries';
import { propagateShiftChange } from './propagate-shift-change';
import { publishShiftChange } from './rota-notifications';
import { loadSchedule } from './schedules';
import { assertShiftVersion, getManagedShift } from './shift-access';
import { toShiftRecord, writeShifts } from './write-shifts';

interface ShiftVersion {
  shiftId: string;
  version: number;
}

/** Each id derives from the request's `id`, so that a retry addresses the same records. */
function buildDrafts(
  context: RequestContext,
  { id, dates, ...fields }: ShiftFormValues & { id: string; siteId: string },
): Shift[] {
  resolveSiteIds(context, fields.siteId);
  const { timezone } = context.org;
  return dates.map((date) =>
    createDraftShift(
      {
        ...fields,
        ...createShiftInterval({ ...fields, date, timezone }),
        id: `${id}_${date}`,
      },
      context.now,
    ),
  );
}

/** Throws if the times of `shifts` are invalid. All of `shifts` have the same `userId`. */
async function assessShifts(
  context: RequestContext,
  shifts: Shift[],
  replacedShiftId?: string,
  transaction?: Transaction,
): Promise<ShiftAssessment> {
  for (const shift of shifts) assertNoViolation(findShiftTimesViolation(shift));
  const userId = shifts[0]?.userId;
  if (!userId) return { blocker: null, warnings: [] };
  const schedule = await loadSchedule(
    context,
    await getTeamUser(context, userId, transaction),
    shifts,
    transaction,
  );
  return assessAssignment(excludeShift(schedule, replacedShiftId), shifts);
}

export const checkShifts: Handler<'checkShifts'> = (
  context,
  { shiftId, ...values },
) =>
  assessShifts(
    context,
    buildDrafts(context, { ...values, id: 'preview', note: '' }),
    shiftId,
  );

export const createShifts: Handler<'createShifts'> = (context, input) =>
  runScheduleTransaction(context, async (transaction) => {
    const { db, org } = context;
    const drafts = buildDrafts(context, input);
    const storedShifts = await listRecordsByIds(
      db.shifts,
      drafts.map(({ id }) => id),
      transaction,
    );
    if (storedShifts.some(({ siteId }) => siteId !== input.siteId))
      throw createNotFoundError();
    const storedShiftsById = indexById(storedShifts);
    for (const draft of drafts) {
      const storedShift = storedShiftsById.get(draft.id);
      if (storedShift)
        assertRetryUnchanged(storedShift, {
          ...toShiftContent(draft),
          userId: draft.userId,
        });
    }
    const newDrafts = drafts.filter(({ id }) => !storedShiftsById.has(id));
    if (newDrafts.length === 0) return storedShifts;

    if (!input.userId) assertFeatureEnabled(org, 'openShifts');
    const { blocker, warnings } = await assessShifts(
      context,
      newDrafts,
      undefined,
      transaction,
    );
    assertNoViolation(blocker);
    writeShifts(context, transaction, newDrafts, []);
    publishShiftChange(context, transaction, newDrafts);
    writeAuditRecord(context, transaction, {
      action: 'shifts_created',
      recordId: input.id,
      userIds: input.userId ? [input.userId] : [],
      summary: `Added to the draft rota: ${newDrafts.map((draft) => formatShift(draft, org.timezone)).join('; ')}.`,
      details: { overriddenWarnings: warnings },
    });
    return [...storedShifts, ...newDrafts];
  });

function auditShiftEdit(
  context: RequestContext,
  transaction: Transaction,
  verb: string,
  previous: Shift,
  next: Shift,
  details: object = {},
): void {
  const [before, after] = [previous, next].map((shift) => ({
    ...toShiftContent(shift),
    userId: shift.userId,
  }));
  writeAuditRecord(context, transaction, {
    action: `shift_${verb.toLowerCase()}`,
    recordId: previous.id,
    userIds: [previous, next].flatMap(({ userId }) => userId ?? []),
    summary: `${verb} the ${previous.status} shift on ${formatShift(previous, context.org.timezone)}.`,
    details: { before, after, ...details },
  });
}

function changeShift(
  context: RequestContext,
  { shiftId, version }: ShiftVersion,
  change: ShiftChange,
): Promise<Shift> {
  const { org, now } = context;
  return runScheduleTransaction(context, async (transaction) => {
    const previous = await getManagedShift(context, shiftId, transaction);
    if (previous.status === 'cancelled')
      throw new ApiError('shift_cancelled', 'shift.status is cancelled');
    const next = applyShiftChange(previous, change, now, org.timezone);
    // A retry, or a save without changes, succeeds and notifies nobody.
    if (next.userId === previous.userId && hasSameContent(next, previous))
      return previous;
    assertShiftVersion(previous, version);
    if (previous.userId && !next.userId)
      assertFeatureEnabled(org, 'openShifts');
    const { blocker, warnings } = await assessShifts(
      context,
      [next],
      shiftId,
      transaction,
    );
    assertNoViolation(blocker);

    await propagateShiftChange(context, transaction, previous, next);
    auditShiftEdit(
      context,
      transaction,
      next.userId === previous.userId ? 'Changed' : 'Reassigned',
      previous,
      next,
      { overriddenWarnings: warnings },
    );
    writeShifts(context, transaction, [next], [previous]);
    return toShiftRecord(next);
  });
}

export const updateShift: Handler<'updateShift'> = (
  context,
  { userId, breakMin, note, ...input },
) =>
  changeShift(context, input, {
    ...createShiftInterval({ ...input, timezone: context.org.timezone }),
    userId,
    breakMin,
    note,
  });

export const assignShift: Handler<'assignShift'> = (
  context,
  { userId, ...input },
) => changeShift(context, input, { userId });

export const deleteShift: Handler<'deleteShift'> = (
  context,
  { shiftId, version },
) =>
  runScheduleTransaction(context, async (transaction) => {
    const previous = await getManagedShift(context, shiftId, transaction);
    if (previous.status === 'cancelled') return;
    assertShiftVersion(previous, version);
    const next = cancelShift(previous, context.now);
    const isDraft = previous.status === 'draft';

    await propagateShiftChange(context, transaction, previous, next);
    writeShifts(context, transaction, isDraft ? [] : [next], [previous]);
    auditShiftEdit(
      context,
      transaction,
      isDraft ? 'Deleted' : 'Cancelled',
      previous,
      next,
    );
  });
