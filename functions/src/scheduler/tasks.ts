import type { Instant } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';

export interface TaskDefinition<Payload extends object> {
  /** Stored in task records; a released value must keep its definition. */
  kind: string;
  /**
   * Runs in the transaction that deletes the task, so its writes happen once.
   * Returning `dueAt` reschedules the task instead.
   */
  runTask(
    context: OrgContext,
    transaction: Transaction,
    payload: Payload,
  ): Promise<{ dueAt: Instant } | void>;
}

/** Creates the task of `kind` for `recordId`, or replaces it. */
export function scheduleTask<Payload extends object>(
  { db, org }: OrgContext,
  transaction: Transaction,
  { kind }: TaskDefinition<Payload>,
  {
    recordId,
    dueAt,
    payload,
  }: { recordId: string; dueAt: Instant; payload: Payload },
): void {
  transaction.set(db.tasks.doc(`${recordId}_${kind}`), {
    orgId: org.id,
    kind,
    dueAt,
    payload,
  });
}

export function cancelTask(
  { db }: OrgContext,
  transaction: Transaction,
  { kind }: { kind: string },
  recordId: string,
): void {
  transaction.delete(db.tasks.doc(`${recordId}_${kind}`));
}
